import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import EmptyState from '@components/molecules/EmptyState';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import AttachmentField from '@screens/App/Attachments/AttachmentField';
import FlagNotice from '@screens/App/Flags/FlagNotice';
import { useNextIncompleteStep } from '@screens/App/Survey/useNextIncompleteStep';
import { selectFlags, selectInstall, selectIsIncidentEditable } from '@store/selectors';
import { withdrawIncident } from '@store/thunks';

import { EXCEPTION_APPEARANCE } from './appearance';
import { createStyles } from './Incidents.styles';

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

  const getPrimaryButton = () => {
    if (!isOpen) return { label: t('common:done'), onPress: () => navigation.goBack() };
    return {
      label: nextStep ? t('survey:commission.nextDevice') : t('survey:commission.checkout'),
      trailingIcon: faArrowRight,
      onPress: () =>
        nextStep
          ? navigation.setParams({ deviceId: nextStep.device.id, stepId: nextStep.stepId })
          : navigation.popTo('Checkout', { installId }),
    };
  };

  return (
    <Screen>
      <ScreenHeader title={device.label} subtitle={site.name} />
      <ScreenScrollView>
        {flags
          .filter((flag) => flag.deviceId === deviceId)
          .map((flag) => (
            <FlagNotice key={flag.id} installId={installId} flag={flag} />
          ))}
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
            <Button
              variant="outlined"
              icon={faRotateLeft}
              label={t('not_installed.undo')}
              onPress={() => runAction(withdrawIncident({ installId, incidentId }))}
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
    </Screen>
  );
};

export default NotInstalledPage;
