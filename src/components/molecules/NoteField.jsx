import { useTranslation } from 'react-i18next';

import TextField from '@components/molecules/TextField';
import { LIMITS } from '@domain/limits';

const LENGTH_WARNING_MARGIN = 200;
const INPUT_STYLE = { minHeight: 80 };

/** A note that counts down as it nears the length limit. The props go to the TextField. */
const NoteField = ({ value, ...fieldProps }) => {
  const { t } = useTranslation('survey');
  const remainingLength = LIMITS.noteLength - value.length;

  return (
    <TextField
      multiline
      hint={
        remainingLength <= LENGTH_WARNING_MARGIN && t('note.remaining', { count: remainingLength })
      }
      value={value}
      maxLength={LIMITS.noteLength}
      inputStyle={INPUT_STYLE}
      {...fieldProps}
    />
  );
};

export default NoteField;
