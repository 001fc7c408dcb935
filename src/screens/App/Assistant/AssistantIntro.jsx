import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import { useStyles } from '@hooks/useStyles';
import { selectGuideSection, selectIsOnline } from '@store/selectors';

import { createStyles } from './AssistantSheet.styles';
import CitationChip from './CitationChip';

const MAX_SUGGESTION_COUNT = 3;

/** The sheet before the first question: the step's guide section, and one-tap questions. */
const AssistantIntro = ({ step, onAsk, onOpenSection }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const isOnline = useSelector(selectIsOnline);
  const sectionId = step?.guideSectionId;
  const section = useSelector((state) => selectGuideSection(state, sectionId));
  const suggestions = (step?.terminals ?? [])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id }) => t('terminalSuggestion', { terminal: id }));

  return (
    <>
      <AppText color="textMuted">{isOnline ? t('intro') : t('offlineIntro')}</AppText>
      {section && (
        <CitationChip title={section.title} onPress={() => onOpenSection({ sectionId })} />
      )}
      {suggestions.length > 0 && (
        <View style={styles.wrappingRow}>
          {suggestions.map((text) => (
            <Button
              key={text}
              variant="outlined"
              label={text}
              onPress={() => onAsk(text)}
              style={styles.growingButton}
            />
          ))}
        </View>
      )}
    </>
  );
};

export default AssistantIntro;
