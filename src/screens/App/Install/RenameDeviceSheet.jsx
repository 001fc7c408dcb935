import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import TextField from '@components/molecules/TextField';
import BottomSheet from '@components/organisms/BottomSheet';
import { LIMITS } from '@domain/limits';
import { useAction } from '@hooks/useAction';
import { renameDevice } from '@store/thunks';

const RenameForm = ({ installId, device, onClose }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const form = useFormik({
    initialValues: { label: device.label },
    validate: ({ label }) => (label.trim() ? {} : { label: t('rename.required') }),
    onSubmit: async ({ label }) => {
      const edit = renameDevice({ installId, deviceId: device.id, label: label.trim() });
      if (await runAction(edit)) onClose();
    },
  });

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('rename.label')}
        hint={t('rename.hint')}
        error={form.submitCount > 0 && form.errors.label}
        maxLength={LIMITS.deviceLabelLength}
        enterKeyHint="done"
        value={form.values.label}
        onChangeText={form.handleChange('label')}
        onSubmitEditing={form.submitForm}
      />
      <Button
        isLarge
        label={t('common:save')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
};

const RenameDeviceSheet = (formProps) => {
  const { t } = useTranslation('install');
  return (
    <BottomSheet isVisible title={t('rename.title')} onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </BottomSheet>
  );
};

export default RenameDeviceSheet;
