import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { QUESTION_STATUS_APPEARANCE } from '@constants/appearance';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import TeamReply from '@screens/App/Questions/TeamReply';

import { createStyles } from './AssistantSheet.styles';

/** Shows an escalated question's status, or its reply. */
const EscalationNotice = ({ question: { status, reply, repliedAt }, onOpenQuestions }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const title = status === 'replied' ? null : t(`escalation.${status}.title`);
  useAnnouncement(title);
  if (status === 'replied') return <TeamReply reply={reply} repliedAt={repliedAt} />;

  return (
    <>
      <Notice {...QUESTION_STATUS_APPEARANCE[status]} title={title}>
        <AppText variant="caption">{t(`escalation.${status}.message`)}</AppText>
      </Notice>
      <Button
        variant="text"
        label={t('openQuestions')}
        onPress={onOpenQuestions}
        style={styles.textButton}
      />
    </>
  );
};

export default EscalationNotice;
