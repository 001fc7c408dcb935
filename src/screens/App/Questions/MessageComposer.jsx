import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '@components/atoms/IconButton';
import TextField from '@components/molecules/TextField';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './Conversation.styles';
import MessagePhotos from './MessagePhotos';

const DRAFT_PHOTO_SIZE = 96;

/**
 * The box for a question or a message, which edits `draft` (from `useMessageDraft`). It has its own
 * copy of the text, because a value passed through a sheet's portal arrives one render late and
 * moves the caret. `onSubmit({ id, text, photoIds, rings })` resolves to whether it succeeded; if
 * not, the draft comes back.
 */
const MessageComposer = ({
  draft,
  label,
  sendLabel,
  placeholder,
  autoFocus,
  findError,
  onOpenCamera = draft.openCamera,
  onSubmit,
}) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const [text, setText] = useState(draft.text);
  const [error, setError] = useState(null);
  const [isJustSent, setIsJustSent] = useState(false);

  const handleChangeText = (nextText) => {
    setText(nextText);
    setError(null);
    setIsJustSent(false);
    draft.setText(nextText);
  };

  const handleSubmit = async () => {
    const trimmedText = text.trim();
    const textError = findError(trimmedText);
    if (textError) {
      // The second tap of a double tap finds the field empty, which is not an error.
      if (!isJustSent) setError({ ...textError, length: trimmedText.length });
      return;
    }
    setText('');
    setError(null);
    setIsJustSent(true);
    const isSaved = await draft.submit((fields) => onSubmit({ ...fields, text: trimmedText }));
    if (!isSaved) handleChangeText(trimmedText);
  };

  return (
    <View style={styles.composer}>
      <MessagePhotos
        installId={draft.installId}
        photoIds={draft.photoIds}
        rings={draft.rings}
        size={DRAFT_PHOTO_SIZE}
        onPlaceRing={draft.placeRing}
        onRemove={draft.removePhoto}
      />
      <View style={styles.composerRow}>
        {draft.canTakePhoto && (
          <IconButton
            icon={faCamera}
            color="primary"
            label={t('attachments:add')}
            onPress={onOpenCamera}
            style={[styles.composerButton, styles.cameraButton]}
          />
        )}
        <TextField
          label={label}
          isLabelHidden
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          placeholder={placeholder}
          autoFocus={autoFocus}
          value={text}
          error={error && t(`error.${error.code}`, error)}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="send"
          // Autocorrect rewrites terminals and codes.
          autoCorrect={false}
          style={styles.growing}
          inputStyle={styles.composerInput}
        />
        <IconButton
          icon={faPaperPlane}
          color="onPrimary"
          label={sendLabel}
          onPress={handleSubmit}
          style={styles.composerButton}
        />
      </View>
    </View>
  );
};

export default MessageComposer;
