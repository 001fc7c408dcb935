import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import SectionTitle from '@components/atoms/SectionTitle';
import { useTheme } from '@context/ThemeContext';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import { selectHistory } from '@store/selectors';

import { createStyles } from './InstallHistory.styles';

const EVENT_COLORS = {
  signed: 'success',
  submitted: 'success',
  approved: 'success',
  returned: 'error',
  device_removed: 'warning',
  device_not_installed: 'warning',
  unit_replaced: 'warning',
  left_early: 'warning',
};

/** Excludes reviews, whose `detail` is the comment that ReviewStatus shows. */
const EVENTS_WITH_DETAIL = [
  'device_removed',
  'rescheduled',
  'device_not_installed',
  'device_reinstated',
  'unit_replaced',
  'left_early',
];

const InstallHistory = ({ installId }) => {
  const { t } = useTranslation('install');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatDate, formatDateTime } = useFormatters();
  const history = useSelector((state) => selectHistory(state, installId));
  if (history.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('history.title')}</SectionTitle>
      <Card isPadded style={styles.card}>
        {history.map(({ id, type, at, detail }) => (
          <View key={id} style={styles.event}>
            <View
              style={[styles.dot, { backgroundColor: colors[EVENT_COLORS[type] ?? 'outline'] }]}
            />
            <View style={styles.texts}>
              <AppText>
                {type === 'signed' && detail
                  ? t('history.signedBy', { name: detail })
                  : t(`history.event.${type}`)}
              </AppText>
              {detail && EVENTS_WITH_DETAIL.includes(type) ? (
                <AppText variant="caption">
                  {type === 'rescheduled' ? formatDate(detail) : detail}
                </AppText>
              ) : null}
              <AppText variant="caption" color="textMuted">
                {formatDateTime(at)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
};

export default InstallHistory;
