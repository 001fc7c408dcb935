import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import { splitPassages } from '@domain/guide-search/index';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import { selectGuideSection } from '@store/selectors';

import { createStyles } from './AssistantSheet.styles';
import CitationChip from './CitationChip';

/** Returns the words that the guide emphasizes in a passage, or '' when the phone lacks it. */
function useCitedSubject({ sectionId, passageIndex }) {
  const body = useSelector((state) => selectGuideSection(state, sectionId)?.body);
  return splitPassages(body ?? '')[passageIndex]?.subject ?? '';
}

/** Splits `answer` around `subject` where that opens the answer or ends its first line. */
function splitAtSubject(answer, subject) {
  const [firstLine] = answer.split('\n');
  if (answer.startsWith(subject)) return ['', subject, answer.slice(subject.length)];
  if (!firstLine.endsWith(`: ${subject}`)) return [answer, '', ''];
  return [firstLine.slice(0, -subject.length), subject, answer.slice(firstLine.length)];
}

const AnswerBubble = ({ answer, passages, isFromPhone, onOpenCitation }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const [before, subject, after] = splitAtSubject(answer, useCitedSubject(passages[0]));
  useAnnouncement(answer);

  return (
    <View style={styles.answerBubble}>
      {isFromPhone && (
        <AppText variant="captionStrong" color="textMuted">
          {t('fromDownloadedGuide')}
        </AppText>
      )}
      <AppText selectable>
        {before}
        <Text style={styles.subject}>{subject}</Text>
        {after}
      </AppText>
      {passages.map((citation) => (
        <CitationChip
          key={citation.sectionId}
          sectionId={citation.sectionId}
          onPress={() => onOpenCitation(citation)}
        />
      ))}
    </View>
  );
};

export default AnswerBubble;
