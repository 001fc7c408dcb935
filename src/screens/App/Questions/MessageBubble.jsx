import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './Conversation.styles';
import MessagePhotos from './MessagePhotos';

const PHOTO_SIZE = 220;

/** A question or a message: a technician's on the right, and the team's on the left. */
const MessageBubble = ({ installId, message, caption, onPlaceRing, children }) => {
  const styles = useStyles(createStyles);
  const { isFromTeam, text, photoIds, rings } = message;

  return (
    <View style={[styles.bubble, isFromTeam ? styles.teamBubble : styles.ownBubble]}>
      {caption ? (
        <AppText variant="caption" color={isFromTeam ? 'textMuted' : 'onPrimary'}>
          {caption}
        </AppText>
      ) : null}
      <MessagePhotos
        installId={installId}
        photoIds={photoIds}
        rings={rings}
        size={PHOTO_SIZE}
        onPlaceRing={onPlaceRing}
      />
      {text ? (
        <AppText selectable color={isFromTeam ? 'text' : 'onPrimary'}>
          {text}
        </AppText>
      ) : null}
      {children}
    </View>
  );
};

export default MessageBubble;
