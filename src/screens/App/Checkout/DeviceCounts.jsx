import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import { countExceptions } from '@domain/exceptions';
import { useStyles } from '@hooks/useStyles';
import { findIncompleteStepId } from '@screens/App/Survey/surveyOrder';

import { createStyles } from './DeviceCounts.styles';

/** A count of zero is left out, because unrated checks can hide a problem. Installed always shows. */
const DeviceCounts = ({ evaluation, exceptions }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const unfinishedCount = evaluation.devices.filter(findIncompleteStepId).length;
  const installedCount = evaluation.devices.length - unfinishedCount;
  const findingCount = countExceptions(exceptions, 'finding');
  const counts = [
    {
      label: t('checkout.installed', { count: installedCount }),
      count: installedCount,
      color: 'success',
    },
    { label: t('checkout.unfinished'), count: unfinishedCount, color: 'primary' },
    {
      label: t('checkout.findings', { count: findingCount }),
      count: findingCount,
      color: 'warning',
    },
    { label: t('not_tested.state'), count: countExceptions(exceptions, 'not_tested') },
    { label: t('checkout.notInstalled'), count: countExceptions(exceptions, 'not_installed') },
  ].filter(({ count }, index) => index === 0 || count > 0);

  return (
    <Card isPadded style={styles.card}>
      {counts.map(({ label, count, color = 'text' }) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.count}>
          <AppText variant="headline" color={count > 0 ? color : 'textMuted'}>
            {count}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

export default DeviceCounts;
