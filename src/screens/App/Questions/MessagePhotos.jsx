import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Touchable from '@components/atoms/Touchable';
import RingedPhoto from '@components/organisms/RingedPhoto';
import RingedPhotoViewer from '@components/organisms/RingedPhotoViewer';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './Conversation.styles';

/** The photos of a message or a draft. A tap opens one, with `onPlaceRing` and `onRemove(mediaId)`. */
const MessagePhotos = ({ installId, photoIds, rings, size, onPlaceRing, onRemove }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const [openId, setOpenId] = useState(null);
  if (photoIds.length === 0) return null;

  const getLabel = (mediaId, index) =>
    rings.some((ring) => ring.mediaId === mediaId)
      ? t('photo.openRinged', { number: index + 1 })
      : t('photo.open', { number: index + 1 });

  return (
    <View style={styles.photos}>
      {photoIds.map((mediaId, index) => (
        <Touchable
          key={mediaId}
          aria-label={getLabel(mediaId, index)}
          onPress={() => setOpenId(mediaId)}
        >
          <RingedPhoto
            installId={installId}
            mediaId={mediaId}
            rings={rings}
            maxWidth={size}
            maxHeight={size}
          />
        </Touchable>
      ))}
      {openId && (
        <RingedPhotoViewer
          installId={installId}
          mediaId={openId}
          rings={rings}
          onPlaceRing={onPlaceRing}
          onRemove={onRemove && (() => onRemove(openId))}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
};

export default MessagePhotos;
