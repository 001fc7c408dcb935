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

import { createStyles } from './QuestionCard.styles';
import TeamReply from './TeamReply';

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

const QuestionCard = ({ question, isNew, isSiteShown }) => {
  const { t } = useTranslation('questions');
  const styles = useStyles(createStyles);
  const { formatDateTime } = useFormatters();
  const { installId, kind, status, text, reply, repliedAt, createdAt } = question;
  const siteName = useSelector((state) => selectInstall(state, installId)?.site.name);
  const caption = [isSiteShown && siteName, kind === 'cannot_install' && t('cannotInstall')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card stripeTone={isNew ? 'success' : undefined}>
      <View style={styles.body}>
        <View style={[styles.line, styles.statusLine]}>
          <StatusChip
            {...QUESTION_STATUS_APPEARANCE[status]}
            label={isNew ? t('newReply') : t(`status.${status}`)}
          />
          <AppText variant="caption" color="textMuted">
            {formatDateTime(createdAt)}
          </AppText>
        </View>
        <View>
          {caption ? (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          ) : null}
          <AppText variant="bodyStrong">{text}</AppText>
        </View>
        {status === 'replied' ? (
          <TeamReply reply={reply} repliedAt={repliedAt} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {t(`statusHint.${status}`)}
          </AppText>
        )}
      </View>
      <StepLink question={question} />
    </Card>
  );
};

export default QuestionCard;
