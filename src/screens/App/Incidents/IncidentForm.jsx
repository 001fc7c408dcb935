import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import ConfirmButton from '@components/molecules/ConfirmButton';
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
import { selectIsIncidentEditable } from '@store/selectors';
import { saveIncident, withdrawIncident } from '@store/thunks';

import ArrivalQuestion from './ArrivalQuestion';
import ReasonField from './ReasonField';
import RemoteEditNotice from './RemoteEditNotice';
import { useIncidentForm } from './useIncidentForm';

/**
 * The reason, note and photos of a reported problem, a device left out, or an early departure.
 * Without `stored`, it records a new one.
 */
const IncidentForm = ({ target, stored, presetReason, subject }) => {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const runAction = useAction();
  const { installId, kind } = target;
  const isNew = !stored;
  const isFinding = kind === 'finding';
  const isEditable = useSelector((state) => selectIsIncidentEditable(state, installId, target));
  const [isRemoving, setIsRemoving] = useState(false);
  const isRemovedElsewhere = Boolean(stored?.isWithdrawn) && !isRemoving;

  const closeForm = () => {
    allowExit();
    navigation.goBack();
  };
  const handleSaved = () => {
    allowExit();
    if (kind === 'early_departure') navigation.popToTop();
    else navigation.goBack();
  };
  const { formik, errors, hasUnsavedInput, discardDraft, resetToStored } = useIncidentForm({
    target,
    stored,
    presetValues: presetReason && { reason: presetReason },
    createSaveAction: saveIncident,
    onSaved: handleSaved,
  });
  // A read-only form keeps its draft, because a return or an undone cancellation reopens it.
  const { allowExit, dialogProps } = useDiscardGuard(isEditable && hasUnsavedInput, discardDraft);
  const { id, reason, note } = formik.values;

  const handleRemove = async () => {
    setIsRemoving(true);
    if (await runAction(withdrawIncident({ installId, incidentId: id }))) {
      await discardDraft();
      closeForm();
    } else {
      setIsRemoving(false);
    }
  };

  const setReason = (newReason) => formik.setFieldValue('reason', newReason);
  const saveButton = {
    label: isNew || isRemovedElsewhere ? t(`${kind}.action`) : t('save'),
    isBusy: formik.isSubmitting,
    onPress: formik.submitForm,
  };

  return (
    <Screen>
      <ScreenHeader title={t(`${kind}.title`)} subtitle={subject} />
      <ScreenScrollView>
        {!isEditable && (
          <Notice
            tone="neutral"
            icon={faLock}
            message={hasUnsavedInput ? t('readOnlyUnsaved') : t('readOnly')}
          />
        )}
        {!isNew && !isRemoving && (
          <RemoteEditNotice
            stored={stored}
            values={formik.values}
            isEditable={isEditable}
            onUseStored={resetToStored}
          />
        )}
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
        {!isRemovedElsewhere && (
          <AttachmentField
            installId={installId}
            ownerId={id}
            title={subject}
            isEditable={isEditable}
          />
        )}
        {(isEditable || !hasUnsavedInput) && (
          <AppText variant="caption" color="textMuted">
            {isFinding ? t('audience') : t(`${kind}.explanation`)}
          </AppText>
        )}
        {isFinding && isEditable && !isNew && !isRemovedElsewhere && (
          <ConfirmButton
            variant="danger"
            label={t('finding.remove')}
            title={t('finding.removeTitle')}
            message={t('finding.removeMessage')}
            confirmLabel={t('finding.removeConfirm')}
            onConfirm={handleRemove}
          />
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
