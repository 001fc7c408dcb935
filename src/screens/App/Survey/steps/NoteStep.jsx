import { useTranslation } from 'react-i18next';

import NoteField from '@components/molecules/NoteField';

const INPUT_STYLE = { minHeight: 160 };

const NoteStep = ({ step, form, isEditable }) => {
  const { t } = useTranslation('survey');

  return (
    <NoteField
      label={step.required ? step.label : t('note.optionalLabel', { label: step.label })}
      value={form.value ?? ''}
      onChangeText={(newText) => form.changeValue(newText || null)}
      readOnly={!isEditable}
      inputStyle={INPUT_STYLE}
    />
  );
};

export default NoteStep;
