import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import { hasMessageContent } from '@domain/conversation';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import CitationChip from '@screens/App/Assistant/CitationChip';
import { getQuoteParams } from '@screens/App/Guide/quotes';
import { selectSession } from '@store/selectors';

import { createStyles } from './Conversation.styles';
import MessageBubble from './MessageBubble';
import { useQuestionFailureText } from './useStatusHint';

const NO_PHOTOS = { photoIds: [], rings: [] };

/** The question, the assistant's answer if it gave one, and the messages. */
const ConversationThread = ({ question, onPlaceRing }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const accountId = useSelector((state) => selectSession(state).technician?.id);
  const failureText = useQuestionFailureText(question);
  const { installId, answer, messages, repliedAt } = question;

  const getSenderCaption = ({ isFromTeam, isUnsent, authorId, authorName, createdAt }) => {
    if (isUnsent) return t('status.pending_send');
    const time = formatRecentTime(createdAt);
    if (isFromTeam) {
      return `${authorName ? t('teamMember', { name: authorName }) : t('installTeam')} · ${time}`;
    }
    return authorName && authorId !== accountId ? `${authorName} · ${time}` : null;
  };
  const getCaption = (message) =>
    [getSenderCaption(message), message.isLost && t('lostMessage')].filter(Boolean).join(' · ');
  const getClosingText = ({ isUnsent, authorName: name, createdAt }) => {
    if (isUnsent) return failureText ?? t('closingUnsent');
    const values = { name, time: formatRecentTime(createdAt) };
    return repliedAt ? t('closedBy', values) : t('withdrawnBy', values);
  };

  return (
    <>
      <MessageBubble
        installId={installId}
        message={question}
        caption={getCaption(question)}
        onPlaceRing={onPlaceRing}
      />
      {answer ? (
        <MessageBubble
          message={{ ...NO_PHOTOS, isFromTeam: true, text: answer }}
          caption={t('assistantAnswer')}
        />
      ) : null}
      {messages.map((message) => (
        <Fragment key={message.id}>
          {hasMessageContent(message) && (
            <MessageBubble
              installId={installId}
              message={message}
              caption={getCaption(message)}
              onPlaceRing={onPlaceRing}
            >
              {message.quote && (
                <>
                  <AppText selectable>{message.quote.text}</AppText>
                  <CitationChip
                    title={message.quote.title}
                    onPress={() =>
                      navigation.navigate('GuideSection', getQuoteParams(message.quote))
                    }
                  />
                </>
              )}
            </MessageBubble>
          )}
          {message.isClosing && (
            <AppText variant="caption" color="textMuted" style={styles.event}>
              {getClosingText(message)}
            </AppText>
          )}
        </Fragment>
      ))}
    </>
  );
};

export default ConversationThread;
