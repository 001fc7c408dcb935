import { faHeadset } from '@fortawesome/free-solid-svg-icons/faHeadset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './QuestionCard.styles';

const TeamReply = ({ reply, repliedAt }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const { formatRecentTime } = useFormatters();

  return (
    <View style={styles.reply}>
      <View style={styles.line}>
        <Icon icon={faHeadset} color="success" size={14} />
        <AppText variant="captionStrong" color="success" style={styles.growingText}>
          {t('installTeam')}
        </AppText>
        {repliedAt ? (
          <AppText variant="caption" color="textMuted">
            {formatRecentTime(repliedAt)}
          </AppText>
        ) : null}
      </View>
      <AppText>{reply ?? t('lostReply')}</AppText>
    </View>
  );
};

export default TeamReply;
