import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import ProgressBar from '@components/atoms/ProgressBar';
import SectionTitle from '@components/atoms/SectionTitle';
import ActionTile from '@components/molecules/ActionTile';
import Notice from '@components/molecules/Notice';
import { getMinPhotos } from '@domain/answer';
import { LIMITS } from '@domain/limits';
import { useStyles } from '@hooks/useStyles';
import { selectStepPhotos } from '@store/selectors';
import { deletePhoto } from '@store/thunks';

import CameraAccessNotice from '../camera/CameraAccessNotice';
import { useCameraPermission } from '../camera/useCameraPermission';
import ExamplePhoto from './ExamplePhoto';
import { createStyles } from './PhotoStep.styles';
import PhotoTile from './PhotoTile';

const PhotoStep = ({ target, step, isEditable }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isCameraDenied = useCameraPermission().permission === 'denied';
  const { installId, deviceId, stepId } = target;
  const photos = useSelector((state) => selectStepPhotos(state, installId, deviceId, stepId));
  const minPhotos = getMinPhotos(step);
  const hasEnough = photos.length >= minPhotos;
  const isFull = photos.length >= LIMITS.photosPerStep;
  const countLabel = hasEnough
    ? t('summary.photos', { count: photos.length })
    : t('photo.progress', { taken: photos.length, count: minPhotos });

  return (
    <>
      {isEditable && step.examplePhoto && <ExamplePhoto photo={step.examplePhoto} />}
      <View style={styles.countRow}>
        <SectionTitle style={styles.count}>{countLabel}</SectionTitle>
        <ProgressBar
          label={countLabel}
          progress={photos.length / minPhotos}
          color={hasEnough ? 'success' : 'primary'}
          trackColor="border"
          style={styles.progress}
        />
      </View>
      {isEditable && isCameraDenied && <CameraAccessNotice message={t('photo.accessMessage')} />}
      {isEditable && isFull && (
        <Notice tone="warning" message={t('photo.limit', { limit: LIMITS.photosPerStep })} />
      )}
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            title={t('photo.title', { number: index + 1 })}
            deleteAction={isEditable && deletePhoto({ installId, photoId: photo.id })}
            style={styles.tile}
          />
        ))}
        {isEditable && !isFull && !isCameraDenied && (
          <ActionTile
            icon={faCamera}
            label={t('photo.take')}
            onPress={() => navigation.navigate('Camera', target)}
            style={photos.length > 0 ? styles.tile : styles.firstAddTile}
          />
        )}
      </View>
    </>
  );
};

export default PhotoStep;
