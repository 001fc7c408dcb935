import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import EmptyState from '@components/molecules/EmptyState';
import OfflineBanner from '@components/molecules/OfflineBanner';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useTheme } from '@context/ThemeContext';
import { findMessageError } from '@domain/conversation';
import { useAction } from '@hooks/useAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { usePullOnMount } from '@hooks/usePullOnMount';
import { useStepContext } from '@hooks/useStepContext';
import { useStyles } from '@hooks/useStyles';
import { DRAFT_IDS, selectConversation, selectInstall } from '@store/selectors';
import { sendMessage } from '@store/thunks';

import { createStyles } from './Conversation.styles';
import ConversationThread from './ConversationThread';
import MessageComposer from './MessageComposer';
import { useMarkReplyRead } from './useMarkReplyRead';
import { useMessageDraft } from './useMessageDraft';
import { useStatusHint } from './useStatusHint';

const ConversationView = ({ question, title }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const runAction = useAction();
  const { id: questionId, installId, closedAt, repliedAt } = question;
  const draft = useMessageDraft({
    installId,
    draftId: DRAFT_IDS.message(questionId),
    cameraTitle: title,
  });
  const scrollViewRef = useRef(null);
  const statusHint = useStatusHint(question);
  const { dialogProps } = useDiscardGuard(draft.hasContent, draft.discard);
  useMarkReplyRead(question);

  const send = (content) => runAction(sendMessage({ installId, questionId, ...content }));
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  const findError = (text) => {
    const error = findMessageError({ text, photoIds: draft.photoIds });
    return error?.code === 'question_empty' ? { code: 'message_empty' } : error;
  };

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.growing}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.thread}
      >
        <ConversationThread
          question={question}
          onPlaceRing={draft.isFull ? undefined : draft.placeRing}
        />
        {(closedAt || statusHint) && (
          <AppText variant="caption" color="textMuted" style={styles.event}>
            {closedAt ? t('reopenHint') : statusHint}
          </AppText>
        )}
        {!closedAt && (
          <Button
            variant="text"
            label={repliedAt ? t('close') : t('withdraw')}
            onPress={() => send({ isClosing: true })}
          />
        )}
      </ScrollView>
      <View
        style={[
          styles.dock,
          { paddingBottom: Math.max(isKeyboardVisible ? 0 : insets.bottom, spacing.md) },
        ]}
      >
        <MessageComposer
          draft={draft}
          label={t('message')}
          placeholder={t('message')}
          sendLabel={t('sendMessage')}
          findError={findError}
          onSubmit={({ id, ...content }) => send({ messageId: id, ...content })}
        />
      </View>
      <ConfirmDialog {...dialogProps} />
    </KeyboardAvoidingView>
  );
};

/** The conversation of the question `questionId`. */
const ConversationScreen = ({ route }) => {
  const { t } = useTranslation('questions');
  const { installId, questionId } = route.params;
  const question = useSelector((state) => selectConversation(state, questionId));
  const siteName = useSelector((state) => selectInstall(state, installId)?.site.name);
  const title = useStepContext(question ?? {})?.label ?? t('conversationTitle');
  usePullOnMount();

  return (
    <Screen background="surface">
      <ScreenHeader title={title} subtitle={siteName} />
      <OfflineBanner />
      {question ? (
        <ConversationView key={questionId} question={question} title={title} />
      ) : (
        <ScreenScrollView>
          <EmptyState icon={faComments} title={t('missing.title')} message={t('missing.message')} />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default ConversationScreen;
