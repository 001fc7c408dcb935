import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import TextField from '@components/molecules/TextField';
import BottomSheet from '@components/organisms/BottomSheet';
import { isLabelTaken } from '@domain/device-label';
import { LIMITS } from '@domain/limits';
import { useAction } from '@hooks/useAction';
import { useStoredDraft } from '@hooks/useStoredDraft';
import { DRAFT_IDS, selectDevices } from '@store/selectors';
import { renameDevice } from '@store/thunks';

const RenameForm = ({ installId, device, onClose }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const devices = useSelector((state) => selectDevices(state, installId));
  const draft = useStoredDraft(installId, DRAFT_IDS.deviceLabel(device.id));
  const initialLabel = draft.restoredValues?.label ?? device.label;
  const isResumed = initialLabel !== device.label;

  const validate = ({ label }) => {
    if (!label.trim()) return { label: t('rename.required') };
    const otherDevices = devices.filter(({ id }) => id !== device.id);
    return isLabelTaken(otherDevices, label) ? { label: t('rename.taken') } : {};
  };

  const formik = useFormik({
    initialValues: { label: initialLabel },
    validate,
    onSubmit: async ({ label }) => {
      const edit = renameDevice({ installId, deviceId: device.id, label: label.trim() });
      if (!(await runAction(edit))) return;
      draft.deleteValues();
      onClose();
    },
  });

  const handleChangeText = (label) => {
    formik.setFieldValue('label', label);
    if (label.trim()) draft.saveValues({ label });
    else draft.deleteValues();
  };

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus={!isResumed}
        label={t('rename.label')}
        hint={isResumed ? t('rename.unsaved', { device: device.label }) : t('rename.hint')}
        error={formik.submitCount > 0 && formik.errors.label}
        maxLength={LIMITS.deviceLabelLength}
        enterKeyHint="done"
        value={formik.values.label}
        onChangeText={handleChangeText}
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
