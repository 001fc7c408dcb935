import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import MediaImage from '@components/molecules/MediaImage';
import { getMediaKey } from '@domain/media-key';
import { useStyles } from '@hooks/useStyles';
import { selectMediaPath } from '@store/selectors';

import { createStyles } from './RingedPhoto.styles';

const DEFAULT_ASPECT_RATIO = 4 / 3;

const clampFraction = (value) => Number(Math.min(Math.max(value, 0), 1).toFixed(4));

/**
 * An uncropped photo of an install, as large as `maxWidth` and `maxHeight` allow, with those of
 * `rings` that are on it. With `onPoint`, a touch or a drag reports its position as a `Ring`.
 */
const RingedPhoto = ({ installId, mediaId, rings, maxWidth, maxHeight, onPoint }) => {
  const styles = useStyles(createStyles);
  const localUri = useSelector((state) => selectMediaPath(state, installId, mediaId));
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  const height = width / aspectRatio;

  const handleTouch = ({ nativeEvent: { locationX, locationY } }) =>
    onPoint({ mediaId, x: clampFraction(locationX / width), y: clampFraction(locationY / height) });
  const touchProps = onPoint && {
    testID: 'ring-surface',
    onStartShouldSetResponder: () => true,
    onResponderGrant: handleTouch,
    onResponderMove: handleTouch,
  };

  return (
    <View style={[styles.frame, { width, height }]} {...touchProps}>
      {/* Touches pass through, so that their location is relative to the frame. */}
      <View style={styles.content}>
        <MediaImage
          localUri={localUri}
          remoteKey={getMediaKey(installId, mediaId)}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={styles.image}
        />
        {rings
          .filter((ring) => ring.mediaId === mediaId)
          .map(({ x, y }) => (
            <View
              key={`${x},${y}`}
              testID="ring"
              style={[styles.ring, { left: x * width, top: y * height }]}
            >
              <View style={styles.ringLine} />
            </View>
          ))}
      </View>
    </View>
  );
};

export default RingedPhoto;
