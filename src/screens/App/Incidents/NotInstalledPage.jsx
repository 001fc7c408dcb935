import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ConfirmButton from '@components/molecules/ConfirmButton';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import EmptyState from '@components/molecules/EmptyState';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import AttachmentField from '@screens/App/Attachments/AttachmentField';
import FlagNotice from '@screens/App/Flags/FlagNotice';
import ReadOnlyNotice from '@screens/App/Survey/ReadOnlyNotice';
import { useNextIncompleteStep } from '@screens/App/Survey/useNextIncompleteStep';
import { useUnsavedGuard } from '@screens/App/Survey/useUnsavedGuard';
import {
  selectAttachments,
  selectFlags,
  selectInstall,
  selectIsIncidentEditable,
} from '@store/selectors';
import { withdrawIncident } from '@store/thunks';

import { EXCEPTION_APPEARANCE } from './appearance';
import { createStyles } from './Incidents.styles';

/** Asks first when the undo would delete a note or photos. */
const UndoButton = ({ installId, incident, onUndo }) => {
  const { t } = useTranslation('incidents');
  const hasPhotos = useSelector(
    (state) => selectAttachments(state, installId, incident.id).length > 0,
  );
  const buttonProps = { variant: 'outlined', icon: faRotateLeft, label: t('not_installed.undo') };
  if (!hasPhotos && !incident.note) return <Button {...buttonProps} onPress={onUndo} />;

  return (
    <ConfirmButton
      {...buttonProps}
      title={t('not_installed.undoTitle')}
      message={t('not_installed.undoMessage')}
      confirmLabel={t('not_installed.undoConfirm')}
      onConfirm={onUndo}
    />
  );
};

/** Replaces the survey of a device that is not installed, until the technician undoes that. */
const NotInstalledPage = ({ installId, evaluation: { device, notInstalled } }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useAction();
  const { id: incidentId, kind, deviceId, reason, note } = notInstalled;
  const { isOpen, site } = useSelector((state) => selectInstall(state, installId));
  const flags = useSelector((state) => selectFlags(state, installId));
  const isEditable = useSelector((state) =>
    selectIsIncidentEditable(state, installId, notInstalled),
  );
  const nextStep = useNextIncompleteStep(installId, deviceId);
  const { leaveStep, registerUnsentReply, dialogProps } = useUnsavedGuard();

  const openNextPage = () =>
    nextStep
      ? navigation.setParams({ deviceId: nextStep.device.id, stepId: nextStep.stepId })
      : navigation.popTo('Checkout', { installId });

  const getPrimaryButton = () => {
    if (!isOpen) return { label: t('common:done'), onPress: () => navigation.goBack() };
    return {
      label: nextStep ? t('survey:commission.nextDevice') : t('survey:commission.checkout'),
      trailingIcon: faArrowRight,
      onPress: () => leaveStep(openNextPage),
    };
  };

  return (
    <Screen>
      <ScreenHeader title={device.label} subtitle={site.name} />
      <ScreenScrollView>
        {flags
          .filter((flag) => flag.deviceId === deviceId)
          .map((flag) => (
            <FlagNotice
              key={flag.id}
              installId={installId}
              flag={flag}
              registerUnsentReply={registerUnsentReply}
            />
          ))}
        {!isEditable && <ReadOnlyNotice installId={installId} />}
        <EmptyState
          {...EXCEPTION_APPEARANCE.not_installed}
          title={t('not_installed.state')}
          message={[reason !== 'other' && t(`not_installed.reason.${reason}`), note]
            .filter(Boolean)
            .join('\n')}
          style={styles.summary}
        />
        <AttachmentField installId={installId} ownerId={incidentId} />
        {isEditable && (
          <>
            <UndoButton
              installId={installId}
              incident={notInstalled}
              onUndo={() => leaveStep(() => runAction(withdrawIncident({ installId, incidentId })))}
            />
            <Button
              variant="text"
              label={t('edit')}
              onPress={() =>
                navigation.navigate('Incident', { installId, incidentId, kind, deviceId })
              }
            />
          </>
        )}
      </ScreenScrollView>
      <ActionDock primary={getPrimaryButton()} />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
};

export default NotInstalledPage;
