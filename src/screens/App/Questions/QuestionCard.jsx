import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import Icon from '@components/atoms/Icon';
import StatusChip from '@components/atoms/StatusChip';
import Touchable from '@components/atoms/Touchable';
import { EQUIPMENT_ICONS, QUESTION_STATUS_APPEARANCE } from '@constants/appearance';
import { useFormatters } from '@hooks/useFormatters';
import { useStepContext } from '@hooks/useStepContext';
import { useStyles } from '@hooks/useStyles';
import { selectInstall } from '@store/selectors';

import KeptQuestionActions from './KeptQuestionActions';
import { createStyles } from './QuestionCard.styles';
import TeamReply from './TeamReply';
import { useStatusHint } from './useStatusHint';

/** Opens the step that a question was asked on. Renders nothing when its device is not on the phone. */
const StepLink = ({ question: { installId, deviceId, stepId } }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const stepContext = useStepContext({ installId, deviceId, stepId });
  if (!stepContext || !stepId) return null;

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Survey', { installId, deviceId, stepId }, { pop: true })}
      style={[styles.line, styles.stepLink]}
    >
      <Icon icon={EQUIPMENT_ICONS[stepContext.device.equipmentType]} color="primary" />
      <AppText variant="bodyStrong" color="primary" style={styles.growingText}>
        {stepContext.label}
      </AppText>
      <Icon icon={faChevronRight} color="primary" size={14} />
    </Touchable>
  );
};

const QuestionSummary = ({ question, isSiteShown }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const { formatDateTime } = useFormatters();
  const { installId, kind, status, text, reply, repliedAt, createdAt, isUnread } = question;
  const siteName = useSelector((state) => selectInstall(state, installId)?.site.name);
  const caption = [isSiteShown && siteName, kind === 'cannot_install' && t('cannotInstall')]
    .filter(Boolean)
    .join(' · ');
  const statusLabel = question.closedAt ? t('closed') : t(`status.${status}`);
  const statusHint = useStatusHint(question);
  const isReplyShown = isUnread || status === 'replied';

  return (
    <>
      <View style={[styles.line, styles.statusLine]}>
        <StatusChip
          {...QUESTION_STATUS_APPEARANCE[isReplyShown ? 'replied' : status]}
          label={isUnread ? t('newReply') : statusLabel}
        />
        <AppText variant="caption" color="textMuted">
          {formatDateTime(createdAt)}
        </AppText>
      </View>
      <View style={styles.line}>
        <View style={styles.growingText}>
          {caption ? (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          ) : null}
          <AppText variant="bodyStrong">{text}</AppText>
        </View>
        {status !== 'not_sent' && <Icon icon={faChevronRight} color="textMuted" size={14} />}
      </View>
      {isReplyShown ? (
        <TeamReply reply={reply} repliedAt={repliedAt} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {statusHint}
        </AppText>
      )}
    </>
  );
};

/** A question in the list. It opens its conversation or, while it is not sent, offers to send it. */
const QuestionCard = ({ question, isSiteShown }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { id: questionId, installId, status, isUnread } = question;
  const summary = <QuestionSummary question={question} isSiteShown={isSiteShown} />;

  return (
    <Card stripeTone={isUnread ? 'success' : undefined}>
      {status === 'not_sent' ? (
        <View style={styles.body}>
          {summary}
          <KeptQuestionActions askId={questionId} canDiscard />
        </View>
      ) : (
        <Touchable
          onPress={() => navigation.navigate('Conversation', { installId, questionId })}
          style={styles.body}
        >
          {summary}
        </Touchable>
      )}
      <StepLink question={question} />
    </Card>
  );
};

export default QuestionCard;
