import { useTranslation } from 'react-i18next';

import TextField from '@components/molecules/TextField';
import { LIMITS } from '@domain/limits';

const INPUT_STYLE = { minHeight: 160 };
const LENGTH_WARNING_MARGIN = 200;

const NoteStep = ({ step, form, isEditable }) => {
  const { t } = useTranslation('survey');
  const text = form.value ?? '';
  const remainingLength = LIMITS.noteLength - text.length;

  return (
    <TextField
      multiline
      label={step.required ? step.label : t('note.optionalLabel', { label: step.label })}
      hint={
        remainingLength <= LENGTH_WARNING_MARGIN && t('note.remaining', { count: remainingLength })
      }
      value={text}
      onChangeText={(newText) => form.changeValue(newText || null)}
      readOnly={!isEditable}
      maxLength={LIMITS.noteLength}
      inputStyle={INPUT_STYLE}
    />
  );
};

export default NoteStep;
