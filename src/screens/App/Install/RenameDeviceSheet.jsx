import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import TextField from '@components/molecules/TextField';
import BottomSheet from '@components/organisms/BottomSheet';
import { isLabelTaken } from '@domain/device-label';
import { LIMITS } from '@domain/limits';
import { useAction } from '@hooks/useAction';
import { selectDevices } from '@store/selectors';
import { renameDevice } from '@store/thunks';

const RenameForm = ({ installId, device, onClose }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const devices = useSelector((state) => selectDevices(state, installId));

  const validate = ({ label }) => {
    if (!label.trim()) return { label: t('rename.required') };
    const otherDevices = devices.filter(({ id }) => id !== device.id);
    return isLabelTaken(otherDevices, label) ? { label: t('rename.taken') } : {};
  };

  const formik = useFormik({
    initialValues: { label: device.label },
    validate,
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
