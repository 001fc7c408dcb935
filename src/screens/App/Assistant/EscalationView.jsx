import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { QUESTION_STATUS_APPEARANCE } from '@constants/appearance';
import { isWithdrawn } from '@domain/conversation';
import { useAction } from '@hooks/useAction';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import TeamReply from '@screens/App/Questions/TeamReply';
import { useQuestionFailureText, useStatusHint } from '@screens/App/Questions/useStatusHint';
import { selectInstall } from '@store/selectors';
import { sendMessage } from '@store/thunks';

import { createStyles } from './AssistantSheet.styles';

const StatusNotice = ({ question }) => {
  const { t } = useTranslation('assistant');
  const { installId, status } = question;
  const failureText = useQuestionFailureText(question);
  const statusHint = useStatusHint(question);
  // The sheet's own message says to carry on, which a read-only install does not allow.
  const isInstallOpen = useSelector((state) => selectInstall(state, installId)?.isOpen);
  const message = isInstallOpen ? (failureText ?? t(`escalation.${status}.message`)) : statusHint;
  const title = t(`escalation.${status}.title`);
  useAnnouncement(title);
  return (
    <Notice {...QUESTION_STATUS_APPEARANCE[status]} title={title}>
      <AppText variant="caption">{message}</AppText>
    </Notice>
  );
};

/** Follows an escalated question from waiting to send, through open, to a reply or its withdrawal. */
const EscalationView = ({ question, hasGuideResult, suggestionList, onNavigate }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const failureText = useQuestionFailureText(question);
  const { id: questionId, installId, reply, repliedAt, messages } = question;
  const buttonProps = { variant: 'text', style: styles.textButton };

  if (isWithdrawn(question)) {
    const message = messages.at(-1).isUnsent
      ? (failureText ?? t('withdrawalUnsent'))
      : t('withdrawn');
    return <Notice isAnnounced tone="neutral" icon={faRotateLeft} message={message} />;
  }
  if (repliedAt) {
    return (
      <>
        <TeamReply reply={reply} repliedAt={repliedAt} />
        <Button
          {...buttonProps}
          label={t('openConversation')}
          onPress={() => onNavigate('Conversation', { installId, questionId })}
        />
      </>
    );
  }
  return (
    <>
      <StatusNotice question={question} />
      {suggestionList}
      {hasGuideResult && (
        <Button
          {...buttonProps}
          label={t('withdraw')}
          onPress={() => runAction(sendMessage({ installId, questionId, isClosing: true }))}
        />
      )}
      <Button
        {...buttonProps}
        label={t('openQuestions')}
        onPress={() => onNavigate('Questions', { installId })}
      />
    </>
  );
};

export default EscalationView;
