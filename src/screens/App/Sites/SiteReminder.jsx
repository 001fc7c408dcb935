import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { useCommissionError } from '@screens/App/Survey/useCommissionError';
import { selectDeviceEvaluation, selectReminders } from '@store/selectors';
import { spacing } from '@themes/metrics';

const NOTICE_STYLE = { marginTop: spacing.sm };

const CommissionFailure = ({ evaluation }) => {
  const { t } = useTranslation('sites');
  const { message } = useCommissionError(evaluation);
  const title = t('attention.commissionFailed', { device: evaluation.device.label });
  return (
    <Notice tone="error" isAnnounced={false} title={title} message={message} style={NOTICE_STYLE} />
  );
};

/** Why a site needs attention. Renders nothing when the install has no reminder. */
const SiteReminder = ({ installId }) => {
  const { t } = useTranslation('sites');
  const reminder = useSelector((state) => selectReminders(state)[installId], shallowEqual);
  const evaluation = useSelector(
    (state) => reminder?.deviceId && selectDeviceEvaluation(state, installId, reminder.deviceId),
  );

  if (evaluation) return <CommissionFailure evaluation={evaluation} />;
  if (!reminder) return null;
  return <Notice tone="warning" message={t('attention.readyToSubmit')} style={NOTICE_STYLE} />;
};

export default SiteReminder;
