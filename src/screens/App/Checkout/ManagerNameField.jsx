import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import TextField from '@components/molecules/TextField';
import { LIMITS } from '@domain/limits';
import { isManagerNameValid, isSignatureNamed } from '@domain/submit';
import { useAction } from '@hooks/useAction';
import { selectManagerName, selectSignature } from '@store/selectors';
import { applyManagerNameDraft, saveManagerNameDraft } from '@store/thunks';

/** A name typed after signing goes to the signature when the field loses focus, and is then fixed. */
const ManagerNameField = ({ installId, isEditable }) => {
  const { t } = useTranslation('checkout');
  const runAction = useAction();
  const savedName = useSelector((state) => selectManagerName(state, installId));
  const isLocked = useSelector((state) => isSignatureNamed(selectSignature(state, installId)));
  // Local state, because the store updates only after the asynchronous write.
  const [typedName, setTypedName] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  const name = isLocked ? savedName : (typedName ?? savedName);
  const hasError = name !== '' && !isTyping && !isManagerNameValid(name);

  const handleChange = async (managerName) => {
    setTypedName(managerName);
    const isSaved = await runAction(saveManagerNameDraft({ installId, managerName }));
    if (isSaved) setTypedName((latestName) => (latestName === managerName ? null : latestName));
  };

  const handleBlur = () => {
    setIsTyping(false);
    runAction(applyManagerNameDraft({ installId }));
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
      hint={isEditable && isLocked && t('signOff.nameLocked')}
      readOnly={!isEditable || isLocked}
      maxLength={LIMITS.managerNameMaxLength}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      value={name}
      onChangeText={handleChange}
      onFocus={() => setIsTyping(true)}
      onBlur={handleBlur}
    />
  );
};

export default memo(ManagerNameField);
