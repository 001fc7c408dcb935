import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '@components/atoms/IconButton';
import TextField from '@components/molecules/TextField';
import { findQuestionError } from '@domain/question';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './AssistantSheet.styles';

/**
 * The question box. It owns its text, because a value passed through the sheet's portal arrives one
 * render late and moves the caret; `onDraftChange` lets the parent restore the text on reopening.
 */
const QuestionComposer = ({ initialText, placeholder, onDraftChange, onSubmit }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  const handleChangeText = (nextText) => {
    setText(nextText);
    setError(null);
    onDraftChange(nextText);
  };

  const handleSubmit = () => {
    const question = text.trim();
    const questionError = findQuestionError(question);
    if (questionError) {
      setError({ ...questionError, length: question.length });
      return;
    }
    handleChangeText('');
    onSubmit(question);
  };

  return (
    <View style={styles.composer}>
      <TextField
        label={t('questionLabel')}
        isLabelHidden
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholder={placeholder}
        value={text}
        error={error && t(`error.${error.code}`, error)}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        enterKeyHint="send"
        // Off because autocorrect rewrites terminals and codes, and the assistant corrects spelling itself.
        autoCorrect={false}
        style={styles.composerField}
      />
      <IconButton
        icon={faPaperPlane}
        color="onPrimary"
        label={t('send')}
        onPress={handleSubmit}
        style={styles.sendButton}
      />
    </View>
  );
};

export default QuestionComposer;
