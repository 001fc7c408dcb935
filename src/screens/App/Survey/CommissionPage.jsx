import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPlug } from '@fortawesome/free-solid-svg-icons/faPlug';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import EmptyState from '@components/molecules/EmptyState';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { useAction } from '@hooks/useAction';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useFormatters } from '@hooks/useFormatters';
import { useSendFailureText } from '@hooks/useSendFailureText';
import { useStyles } from '@hooks/useStyles';
import ConnectionCard from '@screens/App/CheckIns/ConnectionCard';
import DeviceIncidents from '@screens/App/Incidents/DeviceIncidents';
import { selectInstall, selectIsCommissionSending, selectIsOnline } from '@store/selectors';
import { commissionDevice } from '@store/thunks';

import CommissionChecklist from './CommissionChecklist';
import { createStyles } from './CommissionPage.styles';
import { getCommissionStatus, needsCommissioning } from './commissionStatus';
import ReadOnlyNotice from './ReadOnlyNotice';
import SurveyLayout from './SurveyLayout';
import { useCommissionError } from './useCommissionError';
import { useNextIncompleteStep } from './useNextIncompleteStep';
import { useSurveyNavigation } from './useSurveyNavigation';

const STATUS_APPEARANCE = {
  blocked: { tone: 'neutral', icon: faListCheck },
  ready: { tone: 'primary', icon: faPlug },
  queued: { tone: 'warning', icon: faClock },
  sending: { tone: 'primary', icon: faTowerBroadcast },
  commissioned: { tone: 'success', icon: faCheck },
  failed: { tone: 'error', icon: faTriangleExclamation },
};

const NEXT_DEVICE_DELAY_MS = 2000;
/** A commissioning request waits for the creation of its device. */
const COMMISSIONING_ITEM_KINDS = ['device', 'commission'];

/** The last page of a device: queues its commissioning, shows the state, then opens the next one. */
const CommissionPage = ({ installId, evaluation }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useAction();
  const commissionError = useCommissionError(evaluation);
  const { formatRecentTime } = useFormatters();
  const { device } = evaluation;
  const target = { installId, deviceId: device.id, stepId: COMMISSION_STEP_ID };
  const { openStep, openPreviousStep } = useSurveyNavigation(target);
  const isInstallOpen = useSelector((state) => selectInstall(state, installId).isOpen);
  const siteName = useSelector((state) => selectInstall(state, installId).site.name);
  const isSending = useSelector((state) => selectIsCommissionSending(state, installId, device.id));
  const isOnline = useSelector(selectIsOnline);
  const failureText = useSendFailureText(
    installId,
    ({ deviceId, kind }) => deviceId === device.id && COMMISSIONING_ITEM_KINDS.includes(kind),
  );
  const [isFirstAttempt, setIsFirstAttempt] = useState(false);
  const nextStep = useNextIncompleteStep(installId, device.id);
  const status = getCommissionStatus(evaluation, isSending);
  const isFailed = status === 'failed';
  const title = t(`commission.${status}.title`);
  useAnnouncement(title);

  const getMessage = () => {
    if (status === 'queued' && failureText) return failureText;
    if (device.serialReleasedAt) {
      return t('commission.released', { time: formatRecentTime(device.serialReleasedAt) });
    }
    if (isFailed) return commissionError.message;
    // These two messages are instructions, which a read-only install cannot follow.
    if (!isInstallOpen && ['blocked', 'ready'].includes(status)) return null;
    return t(`commission.${status}.message`, { device: device.label, site: siteName });
  };

  const handleCommission = () => {
    setIsFirstAttempt(!isFailed);
    runAction(commissionDevice({ installId, deviceId: device.id }));
  };

  const openNextDevice = () =>
    navigation.setParams({ deviceId: nextStep.device.id, stepId: nextStep.stepId });

  const isRequested = !needsCommissioning(device);
  const hasNextDevice = isInstallOpen && isRequested && nextStep !== null;
  // Online, auto-advance waits for the response, so that a rejection shows on this page.
  const isResultKnown = status === 'commissioned' || (status === 'queued' && !isOnline);
  const shouldAdvance =
    hasNextDevice && isFirstAttempt && isResultKnown && evaluation.blankCount === 0;

  const getPrimaryButton = () => {
    if (!isInstallOpen) return { label: t('common:done'), onPress: () => navigation.goBack() };
    if (hasNextDevice) {
      return {
        label: t('commission.nextDevice'),
        trailingIcon: faArrowRight,
        onPress: openNextDevice,
      };
    }
    if (isRequested) {
      const openCheckout = () => navigation.popTo('Checkout', { installId });
      return { label: t('commission.checkout'), trailingIcon: faArrowRight, onPress: openCheckout };
    }
    return {
      label: isFailed ? t('common:retry') : t('commission.action'),
      icon: isFailed ? faRotateRight : faPlug,
      isDisabled: status === 'blocked',
      onPress: handleCommission,
    };
  };

  return (
    <SurveyLayout
      target={target}
      evaluation={evaluation}
      onBack={openPreviousStep}
      onOpenStep={openStep}
      primary={getPrimaryButton()}
      dockCaption={hasNextDevice && t('commission.upNext', { device: nextStep.device.label })}
      autoAdvance={
        shouldAdvance ? { delayMs: NEXT_DEVICE_DELAY_MS, onAdvance: openNextDevice } : null
      }
    >
      {!isInstallOpen && status !== 'commissioned' && <ReadOnlyNotice installId={installId} />}
      <EmptyState
        {...STATUS_APPEARANCE[status]}
        title={title}
        message={getMessage()}
        style={styles.summary}
      />
      {status === 'commissioned' && <ConnectionCard target={target} evaluation={evaluation} />}
      <CommissionChecklist
        installId={installId}
        evaluation={evaluation}
        isInstallOpen={isInstallOpen}
        isSerialRejected={Boolean(commissionError?.isSerialRejected)}
        onOpenStep={openStep}
      />
      {device.commissionAttemptedAt ? (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {t(`commission.${device.commissionState}.time`, {
            time: formatRecentTime(device.commissionAttemptedAt),
          })}
        </AppText>
      ) : null}
      <DeviceIncidents
        installId={installId}
        evaluation={evaluation}
        isCommissioningBlocked={isFailed || status === 'blocked'}
      />
    </SurveyLayout>
  );
};

export default CommissionPage;
