import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import IconButton from '@components/atoms/IconButton';
import Overlay from '@components/atoms/Overlay';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import RingedPhoto from './RingedPhoto';
import { createStyles } from './RingedPhoto.styles';

const MAX_ZOOM_SCALE = 6;
/** The height of the title bar and the button together. */
const CONTROLS_HEIGHT = 170;

/**
 * A full-screen photo with its rings. With `onPlaceRing` the technician can point at a spot, and
 * with `onRemove` remove the photo; both close it. Render it only while it is open.
 */
const RingedPhotoViewer = ({ installId, mediaId, rings, onPlaceRing, onRemove, onClose }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [newRing, setNewRing] = useState(null);
  const title = newRing ? t('photo.pointHint') : t('photo.title');
  const maxHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const photoProps = { installId, mediaId, maxWidth: width, maxHeight };

  const closeAfter = (action) => () => {
    action();
    onClose();
  };
  const buttonProps = newRing
    ? { label: t('photo.usePoint'), onPress: closeAfter(() => onPlaceRing(newRing)) }
    : {
        label: t('photo.point'),
        icon: faCircleDot,
        onPress: () => setNewRing({ mediaId, x: 0.5, y: 0.5 }),
      };

  return (
    <Overlay title={title} onDismiss={onClose} style={styles.modal}>
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <View
          role="dialog"
          aria-label={title}
          style={[
            styles.viewer,
            { width, height, paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.bar}>
            <IconButton
              icon={faXmark}
              label={t('common:close')}
              color="onHeader"
              onPress={onClose}
            />
            <AppText variant="bodyStrong" color="onHeader" style={styles.title}>
              {title}
            </AppText>
            {onRemove && (
              <IconButton
                icon={faTrashCan}
                label={t('photo.remove')}
                color="onHeader"
                onPress={closeAfter(onRemove)}
              />
            )}
          </View>
          <View style={[styles.stage, newRing && styles.centered]}>
            {newRing ? (
              <RingedPhoto {...photoProps} rings={[newRing]} onPoint={setNewRing} />
            ) : (
              <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
                <RingedPhoto {...photoProps} rings={rings} />
              </ResumableZoom>
            )}
          </View>
          <View style={styles.footer}>{onPlaceRing && <Button isLarge {...buttonProps} />}</View>
        </View>
      </FontScaleLimitContext>
    </Overlay>
  );
};

export default RingedPhotoViewer;
