import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import ImageViewer from '@components/organisms/ImageViewer';
import { useLocalImageSource } from '@hooks/useLocalImageSource';
import { useStyles } from '@hooks/useStyles';
import { getExamplePhotoSource } from '@store/thunks';

import { createStyles } from './ExamplePhoto.styles';

/** Shows the maker's example of a step's photo, which a tap enlarges. */
const ExamplePhoto = ({ photo }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const source = useLocalImageSource(getExamplePhotoSource, photo.key);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <>
      <Touchable isDisabled={!source} onPress={() => setIsZoomed(true)} style={styles.card}>
        <Image source={source} contentFit="cover" style={styles.image} />
        <AppText variant="bodyStrong" style={styles.label}>
          {t('photo.example')}
        </AppText>
        <Icon icon={faMagnifyingGlassPlus} color="primary" size={20} />
      </Touchable>
      {isZoomed && (
        <ImageViewer
          source={source}
          title={t('photo.example')}
          onClose={() => setIsZoomed(false)}
        />
      )}
    </>
  );
};

export default ExamplePhoto;
