import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import { useTheme } from '@context/ThemeContext';
import { useMediaSource } from '@hooks/useMediaSource';
import { useStyles } from '@hooks/useStyles';
import { selectIsOnline } from '@store/selectors';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './MediaImage.styles';

/**
 * A photo or signature, from its local file or else from the server. An image that cannot be shown
 * says why, and loads again on reconnection. `frameStyle` styles a view around the image, which the
 * placeholder does not get. Other props go to the `Image`.
 */
const MediaImage = ({ localUri, remoteKey, style, frameStyle, onLoad, ...imageProps }) => {
  const { t } = useTranslation('syncStatus');
  const styles = useStyles(createStyles);
  const { isNarrow } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  const source = useMediaSource({ localUri, remoteKey });
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedSource, setFailedSource] = useState();
  const needsConnection = !isOnline && !localUri && !isLoaded;

  if (needsConnection || source === failedSource) {
    return (
      <View style={[styles.placeholder, style]}>
        {!isNarrow && <Icon icon={faImage} color="textMuted" size={20} />}
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.message}
        >
          {isOnline ? t('image.failed') : t('image.offline')}
        </AppText>
      </View>
    );
  }
  const image = (
    <Image
      {...imageProps}
      source={source}
      onLoad={(event) => {
        setIsLoaded(true);
        onLoad?.(event);
      }}
      onError={() => setFailedSource(source)}
      style={style}
    />
  );
  return frameStyle ? <View style={frameStyle}>{image}</View> : image;
};

export default MediaImage;
