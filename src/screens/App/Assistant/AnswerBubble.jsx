import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import { findQuotedPassage, getQuoteParams } from '@screens/App/Guide/quotes';
import { selectGuide } from '@store/selectors';

import { createStyles } from './AssistantSheet.styles';
import CitationChip from './CitationChip';

/** Splits `answer` around `subject` where that opens the answer or ends its first line. */
function splitAtSubject(answer, subject) {
  const [firstLine] = answer.split('\n');
  if (answer.startsWith(subject)) return ['', subject, answer.slice(subject.length)];
  if (!firstLine.endsWith(`: ${subject}`)) return [answer, '', ''];
  return [firstLine.slice(0, -subject.length), subject, answer.slice(firstLine.length)];
}

const AnswerBubble = ({
  result: { answer, quotes, equipmentTypes },
  isFromPhone,
  onOpenCitation,
}) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const guide = useSelector(selectGuide);
  const emphasizedWords = findQuotedPassage(guide, quotes[0])?.passage.subject ?? '';
  const [before, subject, after] = splitAtSubject(answer, emphasizedWords);
  const equipment = equipmentTypes.map((type) => t(`common:equipment.${type}`)).join(', ');
  const scope = equipment ? t('about', { equipment }) : t('aboutAll');
  useAnnouncement(`${scope}. ${answer}`);

  return (
    <View style={styles.answerBubble}>
      <View>
        <AppText variant="captionStrong" color="primary">
          {scope}
        </AppText>
        {isFromPhone && (
          <AppText variant="caption" color="textMuted">
            {t('fromDownloadedGuide')}
          </AppText>
        )}
      </View>
      <AppText selectable>
        {before}
        <Text style={styles.subject}>{subject}</Text>
        {after}
      </AppText>
      {quotes.map((quote) => (
        <CitationChip
          key={quote.sectionId}
          title={quote.title}
          onPress={() => onOpenCitation(getQuoteParams(quote))}
        />
      ))}
    </View>
  );
};

export default AnswerBubble;
