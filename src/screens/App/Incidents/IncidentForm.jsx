import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import NoteField from '@components/molecules/NoteField';
import Notice from '@components/molecules/Notice';
import ActionDock from '@components/organisms/ActionDock';
import { IncidentConflictNotices } from '@components/organisms/ConflictNotices';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { isNoteRequired } from '@domain/incidents';
import { useAction } from '@hooks/useAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import AttachmentField from '@screens/App/Attachments/AttachmentField';
import { selectAttachments, selectIsIncidentEditable } from '@store/selectors';
import { deleteAttachmentsOf, saveIncident } from '@store/thunks';

import ArrivalQuestion from './ArrivalQuestion';
import ReasonField from './ReasonField';
import RemoveFindingButton from './RemoveFindingButton';
import { useIncidentForm } from './useIncidentForm';

/** The reason, note and photos of a reported problem, a device left out, or an early departure. */
const IncidentForm = ({ installId, incident, isNew, subject }) => {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const runAction = useAction();
  const { id, kind } = incident;
  const isFinding = kind === 'finding';
  const isEditable = useSelector((state) => selectIsIncidentEditable(state, installId, incident));
  const hasPhotos = useSelector((state) => selectAttachments(state, installId, id).length > 0);

  const closeForm = () => {
    allowExit();
    if (isNew && kind === 'early_departure') navigation.popToTop();
    else navigation.goBack();
  };
  const { formik, errors, hasUnsavedInput, deleteDraft } = useIncidentForm({
    installId,
    incident,
    isNew,
    createSaveAction: (values) => saveIncident({ installId, ...values }),
    onSaved: closeForm,
  });
  const { allowExit, dialogProps } = useDiscardGuard(
    hasUnsavedInput || (isNew && hasPhotos),
    () => {
      if (!isNew) return;
      deleteDraft();
      runAction(deleteAttachmentsOf({ installId, ownerId: id }));
    },
  );
  const { reason, note } = formik.values;
  const setReason = (newReason) => formik.setFieldValue('reason', newReason);
  const saveButton = {
    label: isNew ? t(`${kind}.action`) : t('save'),
    isBusy: formik.isSubmitting,
    onPress: formik.submitForm,
  };

  return (
    <Screen>
      <ScreenHeader title={t(`${kind}.title`)} subtitle={subject} />
      <ScreenScrollView>
        {!isEditable && <Notice tone="neutral" icon={faLock} message={t('readOnly')} />}
        <IncidentConflictNotices installId={installId} incidentId={id} />
        {kind === 'not_installed' && (
          <ReasonField
            kind={kind}
            value={reason}
            error={errors.reason}
            isEditable={isEditable}
            onChange={setReason}
          />
        )}
        {kind === 'early_departure' && (
          <AppText role="heading" variant="headline">
            {t(`early_departure.reason.${reason}`)}
          </AppText>
        )}
        <NoteField
          label={isNoteRequired(formik.values) ? t(`${kind}.note`) : t('optionalNote')}
          value={note}
          error={errors.note}
          readOnly={!isEditable}
          onChangeText={formik.handleChange('note')}
        />
        {isFinding && <ArrivalQuestion value={reason} onChange={isEditable && setReason} />}
        <AttachmentField
          installId={installId}
          ownerId={id}
          title={subject}
          isEditable={isEditable}
        />
        <AppText variant="caption" color="textMuted">
          {isFinding ? t('audience') : t(`${kind}.explanation`)}
        </AppText>
        {isFinding && isEditable && !isNew && (
          <RemoveFindingButton installId={installId} incidentId={id} onRemoved={closeForm} />
        )}
      </ScreenScrollView>
      <ActionDock
        caption={errors.reason ?? errors.note}
        primary={isEditable ? saveButton : { label: t('common:done'), onPress: closeForm }}
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
};

export default IncidentForm;
