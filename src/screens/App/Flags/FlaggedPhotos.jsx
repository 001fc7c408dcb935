import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import ActionTile from '@components/molecules/ActionTile';
import { useStyles } from '@hooks/useStyles';
import MessagePhotos from '@screens/App/Questions/MessagePhotos';
import { selectFlags, selectStepPhotos } from '@store/selectors';
import { spacing } from '@themes/metrics';

import { createStyles } from './Flags.styles';

const MAX_PHOTO_SIZE = 480;

/** A step's photos that a reviewer has ringed, each with Retake. */
const FlaggedPhotos = ({ target, canRetake }) => {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const size = Math.min(useSafeAreaFrame().width - 2 * spacing.lg, MAX_PHOTO_SIZE);
  const { installId, deviceId, stepId } = target;
  const photos = useSelector((state) => selectStepPhotos(state, installId, deviceId, stepId));
  const rings = useSelector((state) => selectFlags(state, installId)).flatMap((flag) => flag.rings);

  return photos
    .filter(({ id }) => rings.some(({ mediaId }) => mediaId === id))
    .map(({ id }) => (
      <Fragment key={id}>
        <View style={styles.photo}>
          <MessagePhotos installId={installId} photoIds={[id]} rings={rings} size={size} />
        </View>
        {canRetake && (
          <ActionTile
            icon={faCamera}
            label={t('retake.action')}
            onPress={() => navigation.navigate('Camera', { ...target, replacedPhotoId: id })}
            style={styles.retake}
          />
        )}
      </Fragment>
    ));
};

export default FlaggedPhotos;
