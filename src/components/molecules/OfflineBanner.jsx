import { faPlaneUp } from '@fortawesome/free-solid-svg-icons/faPlaneUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import { useStyles } from '@hooks/useStyles';
import { selectIsOnline, selectUnsentCount } from '@store/selectors';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './OfflineBanner.styles';

/** Renders nothing while the phone is online. */
const OfflineBanner = () => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const isOnline = useSelector(selectIsOnline);
  const unsentCount = useSelector((state) => (isOnline ? 0 : selectUnsentCount(state)));
  if (isOnline) return null;

  return (
    <View style={styles.banner}>
      <Icon icon={faPlaneUp} color="warning" />
      <AppText
        variant="captionStrong"
        color="warning"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {unsentCount > 0 ? t('offlineWithItems', { count: unsentCount }) : t('offline')}
      </AppText>
    </View>
  );
};

export default OfflineBanner;
