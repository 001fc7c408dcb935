import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faMobileScreenButton } from '@fortawesome/free-solid-svg-icons/faMobileScreenButton';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '@components/atoms/IconButton';
import StatusChip from '@components/atoms/StatusChip';
import Touchable from '@components/atoms/Touchable';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import MediaImage from '@components/molecules/MediaImage';
import ImageViewer from '@components/organisms/ImageViewer';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useAction } from '@hooks/useAction';
import { useMediaSource } from '@hooks/useMediaSource';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './PhotoTile.styles';

const UPLOAD_STATE_APPEARANCE = {
  pending: { tone: 'warning', icon: faMobileScreenButton },
  uploading: { tone: 'primary', icon: faCloudArrowUp },
  uploaded: { tone: 'success', icon: faCheck },
  failed: { tone: 'error', icon: faTriangleExclamation },
};

/** A photo with its upload state. It opens a viewer, which offers to dispatch `deleteAction`. */
const PhotoTile = ({ photo, title, deleteAction, style }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const source = useMediaSource(photo);
  const [isViewing, setIsViewing] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const stateLabel = t(`photo.uploadState.${photo.uploadState}`);

  const handleDelete = () => {
    setIsConfirming(false);
    runAction(deleteAction);
  };

  return (
    <>
      <Touchable
        aria-label={`${title}, ${stateLabel}`}
        onPress={() => setIsViewing(true)}
        style={[styles.tile, style]}
      >
        <MediaImage
          localUri={photo.localUri}
          remoteKey={photo.remoteKey}
          alt=""
          contentFit="cover"
          style={styles.image}
        />
        <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
          <StatusChip
            {...UPLOAD_STATE_APPEARANCE[photo.uploadState]}
            label={stateLabel}
            style={styles.chip}
          />
        </FontScaleLimitContext>
      </Touchable>
      {isViewing && (
        <ImageViewer
          source={source}
          title={title}
          onClose={() => setIsViewing(false)}
          actions={
            deleteAction && (
              <IconButton
                icon={faTrashCan}
                label={t('photo.delete')}
                color="onHeader"
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('photo.deleteTitle')}
        message={t('photo.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default PhotoTile;
