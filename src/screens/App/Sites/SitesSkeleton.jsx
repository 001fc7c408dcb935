import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@components/atoms/Card';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './SitesSkeleton.styles';

const TITLE_WIDTHS = ['52%', '40%', '60%'];

const SitesSkeleton = () => {
  const { t } = useTranslation('sites');
  const styles = useStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <View style={[styles.bar, styles.sectionTitle]} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} isDivided>
          <View style={styles.block}>
            <View style={[styles.bar, styles.title, { width }]} />
            <View style={[styles.bar, styles.detail]} />
          </View>
          <View style={styles.block}>
            <View style={[styles.bar, styles.syncLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
};

export default SitesSkeleton;
