import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import Overlay from '@components/atoms/Overlay';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './ImageViewer.styles';

const MAX_ZOOM_SCALE = 6;

/** A full-screen image with pinch and double-tap zoom. Render it only while it is open. */
const ImageViewer = ({ source, title, actions, onClose }) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const { width, height } = useSafeAreaFrame();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay title={title} onDismiss={onClose} style={styles.modal}>
      <View role="dialog" aria-label={title} style={[styles.viewer, { width, height }]}>
        {source ? (
          <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
            <Image source={source} alt={title} contentFit="contain" style={{ width, height }} />
          </ResumableZoom>
        ) : (
          <View style={styles.missing}>
            <AppText color="onHeader">{t('syncStatus:image.offline')}</AppText>
          </View>
        )}
        <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton icon={faXmark} label={t('close')} color="onHeader" onPress={onClose} />
          <AppText
            variant="bodyStrong"
            color="onHeader"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </View>
      </View>
    </Overlay>
  );
};

export default ImageViewer;
