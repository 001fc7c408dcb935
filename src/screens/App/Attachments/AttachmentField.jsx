import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import { LIMITS } from '@domain/limits';
import { useStyles } from '@hooks/useStyles';
import PhotoTile from '@screens/App/Survey/steps/PhotoTile';
import { selectAttachments } from '@store/selectors';
import { deleteAttachment } from '@store/thunks';

import { createStyles } from './AttachmentField.styles';

/**
 * Shows and takes the photos of an incident or a message. The owner need not be saved yet: dispatch
 * `deleteAttachmentsOf` if it never is. `title` heads the camera, and `onBeforeAdd` runs before it
 * opens.
 */
const AttachmentField = ({ installId, ownerId, title, isEditable, onBeforeAdd }) => {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const attachments = useSelector((state) => selectAttachments(state, installId, ownerId));
  const isFull = attachments.length >= LIMITS.photosPerStep;

  const openCamera = () => {
    onBeforeAdd?.();
    navigation.navigate('AttachmentCamera', { installId, ownerId, title });
  };

  return (
    <>
      {attachments.length > 0 && (
        <View style={styles.grid}>
          {attachments.map((attachment, index) => (
            <PhotoTile
              key={attachment.id}
              photo={attachment}
              title={t('survey:photo.title', { number: index + 1 })}
              deleteAction={
                isEditable && deleteAttachment({ installId, attachmentId: attachment.id })
              }
              style={styles.tile}
            />
          ))}
        </View>
      )}
      {isEditable && !isFull && (
        <Button variant="tonal" icon={faCamera} label={t('add')} onPress={openCamera} />
      )}
      {isEditable && isFull && (
        <AppText variant="caption" color="textMuted">
          {t('limit', { limit: LIMITS.photosPerStep })}
        </AppText>
      )}
    </>
  );
};

export default AttachmentField;
