import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faServer } from '@fortawesome/free-solid-svg-icons/faServer';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import StatusChip from '@components/atoms/StatusChip';
import InstallStatusChip from '@components/molecules/InstallStatusChip';
import Notice from '@components/molecules/Notice';
import { INSTALL_STATUS_APPEARANCE } from '@constants/appearance';
import {
  canChangeDevices,
  isAwaitingReview,
  isInstallStarted,
  isReviewDecided,
} from '@domain/install-status';
import { isSelfResolving } from '@domain/submit';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import { useSyncConditionText } from '@hooks/useSyncConditionText';
import {
  selectInstallUnsentCount,
  selectIsSubmitBlocked,
  selectSubmitBlockers,
  selectSyncStatus,
  selectUploadSummary,
} from '@store/selectors';
import { cancelSubmit } from '@store/thunks';

import QueuePosition from './QueuePosition';
import RemoveInstallButton from './RemoveInstallButton';
import { createStyles } from './ReviewStatus.styles';

const StatusCard = ({ tone, chip, time, message, children }) => {
  const styles = useStyles(createStyles);
  return (
    <Card isPadded stripeTone={tone} style={styles.card}>
      <View style={styles.chipRow}>
        {chip}
        <AppText variant="caption" color="textMuted">
          {time}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {children}
    </Card>
  );
};

const ReassignedCard = ({ install }) => {
  const { t } = useTranslation('install');
  const navigation = useNavigation();
  const count = useSelector((state) => selectInstallUnsentCount(state, install.id));
  return (
    <StatusCard
      tone="warning"
      chip={<StatusChip tone="warning" icon={faUserSlash} label={t('sites:reassigned')} />}
      message={count > 0 ? t('records:reassigned.unsent', { count }) : t('records:reassigned.sent')}
    >
      {count > 0 && (
        <Button
          variant="tonal"
          label={t('auth:signOutBlocked.action')}
          onPress={() => navigation.navigate('Outbox', { installId: install.id })}
        />
      )}
      <RemoveInstallButton install={install} />
    </StatusCard>
  );
};

const MissingCard = ({ install }) => {
  const { t } = useTranslation('install');
  return (
    <StatusCard
      tone="error"
      chip={<StatusChip tone="error" icon={faServer} label={t('records:missing.chip')} />}
      message={t('records:missing.message')}
    >
      <RemoveInstallButton install={install} />
    </StatusCard>
  );
};

const CancelledCard = ({ install: { id, cancellation, status } }) => {
  const { t } = useTranslation('install');
  const unsentCount = useSelector((state) => selectInstallUnsentCount(state, id));
  const { formatDateTime } = useFormatters();
  return (
    <StatusCard
      tone="error"
      chip={<StatusChip tone="error" icon={faBan} label={t('sites:cancelled.chip')} />}
      time={formatDateTime(cancellation.at)}
      message={t('sites:cancelled.message', { reason: cancellation.reason })}
    >
      {(isInstallStarted(status) || unsentCount > 0) && (
        <AppText color="textMuted">{t('sites:cancelled.workKept')}</AppText>
      )}
    </StatusCard>
  );
};

const QueuedSubmitCard = ({ install }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const remainingCount = useSelector((state) => {
    const { totalMediaCount, uploadedMediaCount } = selectUploadSummary(state, install.id);
    return totalMediaCount - uploadedMediaCount;
  });
  const queuedCount = useSelector(
    (state) => selectSubmitBlockers(state, install.id).find(isSelfResolving)?.count,
  );

  const isBlocked = useSelector((state) => selectIsSubmitBlocked(state, install.id));
  const getMessage = () => {
    if (isBlocked) return t('status.queuedBehindRejection');
    if (queuedCount) return t('checkout:autoSubmit.queued', { count: queuedCount });
    return remainingCount > 0
      ? t('status.queuedWithUploads', { count: remainingCount })
      : t('status.queuedWithoutUploads');
  };

  return (
    <StatusCard
      tone="warning"
      chip={<StatusChip tone="warning" icon={faCloudArrowUp} label={t('status.queued')} />}
      message={getMessage()}
    >
      {install.submit.canCancel && (
        <Button
          variant="outlined"
          label={t('status.cancelSubmit')}
          onPress={() => runAction(cancelSubmit({ installId: install.id }))}
        />
      )}
    </StatusCard>
  );
};

const ReviewCard = ({ install: { id, status, reviewComment, reviewedAt } }) => {
  const { t } = useTranslation('install');
  const { formatDateTime } = useFormatters();
  const isDecided = isReviewDecided(status);
  return (
    <StatusCard
      tone={INSTALL_STATUS_APPEARANCE[status].tone}
      chip={<InstallStatusChip status={status} />}
      time={isDecided && reviewedAt ? formatDateTime(reviewedAt) : null}
      message={(isDecided && reviewComment) || t(`status.message.${status}`)}
    >
      {isAwaitingReview(status) && <QueuePosition installId={id} />}
    </StatusCard>
  );
};

const RejectedSubmitNotice = ({ installId }) => {
  const getConditionText = useSyncConditionText();
  const condition = useDeepSelector((state) =>
    selectSyncStatus(state, installId).conditions.find(({ rejectedSubmit }) => rejectedSubmit),
  );
  return condition ? <Notice {...getConditionText(condition)} /> : null;
};

/** An install's submit, review or cancellation state. Renders nothing while it has none. */
const ReviewStatus = ({ install }) => {
  const { status, submit, isReassigned } = install;

  if (install.isMissing) return <MissingCard install={install} />;
  if (isReassigned) return <ReassignedCard install={install} />;
  if (install.cancellation) return <CancelledCard install={install} />;
  if (submit.state !== 'none') return <QueuedSubmitCard install={install} />;
  return (
    <>
      <RejectedSubmitNotice installId={install.id} />
      {!canChangeDevices(status) && <ReviewCard install={install} />}
    </>
  );
};

export default ReviewStatus;
