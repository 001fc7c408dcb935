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
  const formik = useFormik({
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
        error={formik.submitCount > 0 && formik.errors.label}
        maxLength={LIMITS.deviceLabelLength}
        enterKeyHint="done"
        value={formik.values.label}
        onChangeText={formik.handleChange('label')}
        onSubmitEditing={formik.submitForm}
      />
      <Button
        isLarge
        label={t('common:save')}
        isBusy={formik.isSubmitting}
        onPress={formik.submitForm}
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
