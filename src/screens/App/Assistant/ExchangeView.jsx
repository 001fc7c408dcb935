import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPlaneUp } from '@fortawesome/free-solid-svg-icons/faPlaneUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Spinner from '@components/atoms/Spinner';
import Notice from '@components/molecules/Notice';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';
import { selectIsOnline, selectQuestions } from '@store/selectors';

import AnswerBubble from './AnswerBubble';
import { createStyles } from './AssistantSheet.styles';
import EscalationNotice from './EscalationNotice';

/** The actions for a question that is not escalated. */
const ExchangeActions = ({ exchange: { source, answer, error }, onRetry, onEscalate }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);

  if (source === 'server' && isOnline) {
    return (
      <Button
        variant="text"
        label={t('notHelpful')}
        onPress={onEscalate}
        style={styles.textButton}
      />
    );
  }
  return (
    <>
      {source === 'failed' && <Notice tone="error" message={getErrorMessage(error)} />}
      {source === 'offline' && !answer && (
        <Notice tone="warning" icon={faPlaneUp} message={t('noOfflineAnswer')} />
      )}
      <View style={styles.wrappingRow}>
        {source === 'failed' && (
          <Button
            variant="outlined"
            label={t('common:retry')}
            onPress={onRetry}
            style={styles.growingButton}
          />
        )}
        <Button
          variant="outlined"
          icon={faPaperPlane}
          label={isOnline ? t('askTeam') : t('sendWhenOnline')}
          onPress={onEscalate}
          style={styles.growingButton}
        />
      </View>
    </>
  );
};

const ExchangeView = ({
  exchange,
  installId,
  onLayout,
  onRetry,
  onEscalate,
  onOpenCitation,
  onOpenQuestions,
}) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const { questionId, text, source, answer, passages } = exchange;
  const escalatedQuestion = useSelector((state) =>
    selectQuestions(state, installId).find(({ id }) => id === questionId),
  );

  return (
    <View style={styles.exchange} onLayout={onLayout}>
      <View style={styles.questionBubble}>
        <AppText color="onPrimary">{text}</AppText>
      </View>
      {source === 'waiting' ? (
        <View style={[styles.answerBubble, styles.waitingBubble]}>
          <Spinner />
          <AppText color="textMuted">{t('waiting')}</AppText>
        </View>
      ) : (
        <>
          {answer ? (
            <AnswerBubble
              answer={answer}
              passages={passages}
              isFromPhone={source !== 'server'}
              onOpenCitation={onOpenCitation}
            />
          ) : null}
          {escalatedQuestion ? (
            <EscalationNotice question={escalatedQuestion} onOpenQuestions={onOpenQuestions} />
          ) : (
            <ExchangeActions exchange={exchange} onRetry={onRetry} onEscalate={onEscalate} />
          )}
        </>
      )}
    </View>
  );
};

export default ExchangeView;
