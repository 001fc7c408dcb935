import { faPlaneUp } from '@fortawesome/free-solid-svg-icons/faPlaneUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Spinner from '@components/atoms/Spinner';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import KeptQuestionActions from '@screens/App/Questions/KeptQuestionActions';
import MessageBubble from '@screens/App/Questions/MessageBubble';
import { selectConversation, selectIsOnline } from '@store/selectors';
import { escalateAsk } from '@store/thunks';

import AnswerBubble from './AnswerBubble';
import { createStyles } from './AssistantSheet.styles';
import EscalationView from './EscalationView';
import SuggestionList from './SuggestionList';

/** What follows a question that has not gone to the install team. */
const UnsentAskView = ({ ask: { id, result }, suggestionList }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const isOnline = useSelector(selectIsOnline);

  if (result.answer && isOnline) {
    return (
      <Button
        variant="text"
        label={t('notHelpful')}
        onPress={() => runAction(escalateAsk({ askId: id }))}
        style={styles.textButton}
      />
    );
  }
  return (
    <>
      {!result.answer && (
        <Notice
          tone="warning"
          icon={isOnline ? undefined : faPlaneUp}
          message={isOnline ? t('notSent') : t('noOfflineAnswer')}
        />
      )}
      <KeptQuestionActions askId={id} canDiscard={!result.answer} />
      {suggestionList}
    </>
  );
};

const ExchangeView = ({
  ask,
  isWaiting,
  onLayout,
  onOpenCitation,
  onOpenSuggestion,
  onNavigate,
}) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const question = useSelector((state) => selectConversation(state, ask.id));
  const isEscalated = question && question.status !== 'not_sent';
  const suggestionList = (
    <SuggestionList
      ask={ask}
      title={isEscalated ? t('suggestions.whileWaiting') : t('suggestions.title')}
      onOpen={onOpenSuggestion}
    />
  );

  return (
    <View style={styles.exchange} onLayout={onLayout}>
      <MessageBubble installId={ask.installId} message={ask} />
      {isWaiting ? (
        <View style={[styles.answerBubble, styles.waitingBubble]}>
          <Spinner />
          <AppText color="textMuted">{t('waiting')}</AppText>
        </View>
      ) : (
        <>
          {ask.result.answer ? (
            <AnswerBubble
              result={ask.result}
              isFromPhone={ask.source === 'phone'}
              onOpenCitation={onOpenCitation}
            />
          ) : null}
          {isEscalated ? (
            <EscalationView
              question={question}
              hasGuideResult={ask.result.suggestions.length + ask.result.citations.length > 0}
              suggestionList={suggestionList}
              onNavigate={onNavigate}
            />
          ) : (
            <UnsentAskView ask={ask} suggestionList={suggestionList} />
          )}
        </>
      )}
    </View>
  );
};

export default ExchangeView;
