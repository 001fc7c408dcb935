import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import TextField from '@components/molecules/TextField';
import { LIMITS } from '@domain/limits';
import { isManagerNameValid } from '@domain/submit';
import { useAction } from '@hooks/useAction';
import { selectManagerName } from '@store/selectors';
import { saveManagerNameDraft } from '@store/thunks';

const ManagerNameField = ({ installId, isEditable }) => {
  const { t } = useTranslation('checkout');
  const runAction = useAction();
  const savedName = useSelector((state) => selectManagerName(state, installId));
  // Local state, because the store updates only after the asynchronous write.
  const [typedName, setTypedName] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  const name = typedName ?? savedName;
  const hasError = name !== '' && !isTyping && !isManagerNameValid(name);

  const handleChange = async (managerName) => {
    setTypedName(managerName);
    const isSaved = await runAction(saveManagerNameDraft({ installId, managerName }));
    if (isSaved) setTypedName((latestName) => (latestName === managerName ? null : latestName));
  };

  return (
    <TextField
      label={t('signOff.name')}
      error={
        hasError &&
        t('signOff.nameInvalid', {
          min: LIMITS.managerNameMinLength,
          max: LIMITS.managerNameMaxLength,
        })
      }
      readOnly={!isEditable}
      maxLength={LIMITS.managerNameMaxLength}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      value={name}
      onChangeText={handleChange}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
    />
  );
};

export default memo(ManagerNameField);
