import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import IconTile from '@components/atoms/IconTile';
import Touchable from '@components/atoms/Touchable';
import ImageViewer from '@components/organisms/ImageViewer';
import { useLocalImageSource } from '@hooks/useLocalImageSource';
import { useStyles } from '@hooks/useStyles';
import { selectGuide } from '@store/selectors';
import { getGuideImageSource } from '@store/thunks';

import { createStyles } from './GuideImage.styles';

/** A small picture, such as a symbol, is enlarged only enough to hold the zoom hint. */
const MIN_FRAME_WIDTH = 120;

const ZoomableImage = ({ image, description }) => {
  const { t } = useTranslation('guide');
  const styles = useStyles(createStyles);
  const source = useLocalImageSource(getGuideImageSource, image.key);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <>
      <Touchable
        aria-label={description ? t('enlargeImage', { description }) : t('enlargeUnnamedImage')}
        isDisabled={!source}
        onPress={() => setIsZoomed(true)}
        style={[styles.frame, { maxWidth: Math.max(image.width, MIN_FRAME_WIDTH) }]}
      >
        <Image
          source={source}
          contentFit="contain"
          style={{ aspectRatio: image.width / image.height }}
        />
        <View style={styles.zoomHint}>
          <IconTile icon={faMagnifyingGlassPlus} size={32} isRound />
        </View>
      </Touchable>
      {isZoomed && (
        <ImageViewer source={source} title={description} onClose={() => setIsZoomed(false)} />
      )}
    </>
  );
};

/** Shows an image only when it is one of the downloaded guide's, so nothing loads from a network. */
const GuideImage = ({ imageKey, description }) => {
  const styles = useStyles(createStyles);
  const image = useSelector((state) =>
    selectGuide(state)?.images.find(({ key }) => key === imageKey),
  );

  return (
    <View style={styles.figure}>
      {image && <ZoomableImage image={image} description={description} />}
      {description ? (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
};

export default GuideImage;
