import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import IconButton from '@components/atoms/IconButton';
import IconTile from '@components/atoms/IconTile';
import ProgressBar from '@components/atoms/ProgressBar';
import ListRow from '@components/molecules/ListRow';
import { COMMISSION_STATE_APPEARANCE, EQUIPMENT_ICONS } from '@constants/appearance';
import { countExceptions, listDeviceExceptions } from '@domain/exceptions';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useStyles } from '@hooks/useStyles';
import { EXCEPTION_APPEARANCE } from '@screens/App/Incidents/appearance';
import { selectClearance, selectDeviceEvaluation } from '@store/selectors';
import { TONES } from '@themes/colors';

import { createStyles } from './DeviceRow.styles';

/** Returns the row's tone, which is `success` only when commissioned with no blank and no problem. */
function getTone({ device: { commissionState }, blankCount, notInstalled }, hasFinding) {
  if (notInstalled) return 'neutral';
  if (hasFinding && commissionState !== 'failed') return 'warning';
  const isUnfinished =
    commissionState === 'not_started' || (commissionState === 'commissioned' && blankCount > 0);
  return isUnfinished ? 'primary' : COMMISSION_STATE_APPEARANCE[commissionState].tone;
}

/** Returns what marks the row: why the device is not installed, its problems and untested checks. */
function describeExceptions(t, { notInstalled }, exceptions) {
  const counts = ['finding', 'not_tested'].map((type) => [type, countExceptions(exceptions, type)]);
  return [
    notInstalled && t('incidents:not_installed.state'),
    notInstalled &&
      notInstalled.reason !== 'other' &&
      t(`incidents:not_installed.reason.${notInstalled.reason}`),
    ...counts.map(([type, count]) => count > 0 && t(`incidents:${type}.count`, { count })),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One row of an equipment group's card. Without `onOpenMenu` it has no menu button. */
const DeviceRow = ({ installId, deviceId, isFirst, isLast, onOpen, onOpenMenu }) => {
  const { t } = useTranslation('install');
  const styles = useStyles(createStyles);
  const deviceEvaluation = useDeepSelector((state) =>
    selectDeviceEvaluation(state, installId, deviceId),
  );
  const { device, doneStepCount, totalStepCount, notInstalled } = deviceEvaluation;
  const clearance = useSelector((state) => selectClearance(state, installId, deviceId));
  const clearanceText = clearance && t('review:cleared', { name: clearance.reviewerName });
  const exceptions = listDeviceExceptions(deviceEvaluation);
  const exceptionText = describeExceptions(t, deviceEvaluation, exceptions);
  const hasFinding = countExceptions(exceptions, 'finding') > 0;
  const isCommissionStarted = device.commissionState !== 'not_started';
  const tone = getTone(deviceEvaluation, hasFinding);
  const counts = { done: doneStepCount, total: totalStepCount };
  const progressText = isCommissionStarted
    ? t('device.progressWithState', {
        ...counts,
        state: t(`common:commissionState.${device.commissionState}`),
      })
    : t('device.progress', counts);

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ListRow
        title={device.label}
        aria-label={[device.label, progressText, exceptionText, clearanceText]
          .filter(Boolean)
          .join(', ')}
        leading={
          <IconTile
            icon={
              notInstalled
                ? EXCEPTION_APPEARANCE.not_installed.icon
                : EQUIPMENT_ICONS[device.equipmentType]
            }
            tone={tone}
          />
        }
        trailing={!onOpenMenu && <Icon icon={faChevronRight} color="textMuted" size={14} />}
        onPress={() => onOpen(deviceEvaluation)}
        style={[styles.summary, onOpenMenu && styles.summaryBesideMenu]}
      >
        {exceptionText ? (
          <AppText variant="captionStrong" color={hasFinding ? 'warning' : 'textMuted'}>
            {exceptionText}
          </AppText>
        ) : null}
        <View style={styles.progressRow}>
          <ProgressBar
            progress={doneStepCount / totalStepCount}
            color={TONES[tone].color}
            style={styles.progressBar}
          />
          <AppText variant="caption" color={isCommissionStarted ? tone : 'textMuted'}>
            {progressText}
          </AppText>
        </View>
        {clearance && (
          <View style={styles.clearance}>
            <Icon icon={faCheckDouble} color="success" size={13} />
            <AppText variant="captionStrong" color="success" style={styles.clearanceText}>
              {clearanceText}
            </AppText>
          </View>
        )}
      </ListRow>
      {onOpenMenu && (
        <IconButton
          icon={faEllipsisVertical}
          size={18}
          label={t('device.menu', { device: device.label })}
          onPress={() => onOpenMenu(device)}
        />
      )}
    </View>
  );
};

export default memo(DeviceRow);
