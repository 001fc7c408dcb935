import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import TextField from '@components/molecules/TextField';
import BottomSheet from '@components/organisms/BottomSheet';
import { LIMITS } from '@domain/limits';
import { findQuestionError } from '@domain/question';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { selectDeviceEvaluation } from '@store/selectors';
import { escalateQuestion } from '@store/thunks';
import { showToast } from '@utils/toast';

const ReasonForm = ({ installId, deviceId, stepId = null, draft, onDraftChange, onSent }) => {
  const { t } = useTranslation('survey');
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const deviceLabel = useSelector(
    (state) => selectDeviceEvaluation(state, installId, deviceId)?.device.label,
  );
  const formik = useFormik({
    initialValues: { reason: draft },
    validate: ({ reason }) =>
      findQuestionError(reason) ? { reason: t('cannotInstall.reasonMissing') } : {},
    onSubmit: async ({ reason }, { setStatus }) => {
      const text = reason.trim();
      try {
        await dispatch(
          escalateQuestion({ installId, deviceId, stepId, kind: 'cannot_install', text }),
        );
      } catch (error) {
        setStatus(getErrorMessage(error));
        return;
      }
      showToast({ tone: 'primary', message: t('cannotInstall.saved') });
      onSent();
    },
  });

  const handleChangeText = (reason) => {
    formik.setFieldValue('reason', reason);
    onDraftChange(reason);
  };

  return (
    <>
      <AppText color="textMuted">{t('cannotInstall.explanation', { device: deviceLabel })}</AppText>
      <TextField
        multiline
        label={t('cannotInstall.reason')}
        placeholder={t('cannotInstall.placeholder')}
        maxLength={LIMITS.questionLength}
        value={formik.values.reason}
        error={formik.touched.reason && formik.errors.reason}
        onChangeText={handleChangeText}
      />
      {formik.status ? <Notice tone="error" message={formik.status} /> : null}
      <Button
        isLarge
        icon={faPaperPlane}
        label={t('cannotInstall.send')}
        isBusy={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </>
  );
};

/** Asks the install team to take a device out of the install. Closing it keeps the typed reason. */
const CannotInstallSheet = ({ isVisible, onClose, ...target }) => {
  const { t } = useTranslation('survey');
  const [drafts, setDrafts] = useState({});
  const setDraft = (draft) => setDrafts({ ...drafts, [target.deviceId]: draft });

  const handleSent = () => {
    setDraft('');
    onClose();
  };

  return (
    <BottomSheet isVisible={isVisible} title={t('cannotInstall.title')} onClose={onClose}>
      <ReasonForm
        {...target}
        draft={drafts[target.deviceId] ?? ''}
        onDraftChange={setDraft}
        onSent={handleSent}
      />
    </BottomSheet>
  );
};

export default CannotInstallSheet;
