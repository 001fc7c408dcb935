import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import IconButton from '@components/atoms/IconButton';
import IconTile from '@components/atoms/IconTile';
import ProgressBar from '@components/atoms/ProgressBar';
import ListRow from '@components/molecules/ListRow';
import { COMMISSION_STATE_APPEARANCE, EQUIPMENT_ICONS } from '@constants/appearance';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './DeviceRow.styles';

/** Returns the row's tone, which is `success` only when commissioned with no blanks. */
function getTone({ device: { commissionState }, blankCount }) {
  const isUnfinished =
    commissionState === 'not_started' || (commissionState === 'commissioned' && blankCount > 0);
  return isUnfinished ? 'primary' : COMMISSION_STATE_APPEARANCE[commissionState].tone;
}

/** One row of an equipment group's card. Without `onOpenMenu` it has no menu button. */
const DeviceRow = ({ deviceEvaluation, isFirst, isLast, onOpen, onOpenMenu }) => {
  const { t } = useTranslation('install');
  const styles = useStyles(createStyles);
  const { device, doneStepCount, totalStepCount } = deviceEvaluation;
  const isCommissionStarted = device.commissionState !== 'not_started';
  const tone = getTone(deviceEvaluation);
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
        aria-label={`${device.label}, ${progressText}`}
        leading={<IconTile icon={EQUIPMENT_ICONS[device.equipmentType]} tone={tone} />}
        trailing={!onOpenMenu && <Icon icon={faChevronRight} color="textMuted" size={14} />}
        onPress={() => onOpen(deviceEvaluation)}
        style={[styles.summary, onOpenMenu && styles.summaryBesideMenu]}
      >
        <View style={styles.progressRow}>
          <ProgressBar
            progress={doneStepCount / totalStepCount}
            color={tone}
            style={styles.progressBar}
          />
          <AppText variant="caption" color={isCommissionStarted ? tone : 'textMuted'}>
            {progressText}
          </AppText>
        </View>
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
