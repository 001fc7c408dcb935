import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import ListRow from '@components/molecules/ListRow';
import { splitPassages } from '@domain/guide-search/index';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { useStyles } from '@hooks/useStyles';

import GuideCallout from './GuideCallout';
import GuideMarkdown from './GuideMarkdown';
import GuideTableRow from './GuideTableRow';
import OtherVersionQuote from './OtherVersionQuote';
import { createStyles } from './SectionReader.styles';
import { useGuideNavigation } from './useGuideNavigation';
import { useScrollToPassage } from './useScrollToPassage';

const Passage = ({ passage, passages, isCited }) => {
  const styles = useStyles(createStyles);
  if (passage.kind === 'tableRow') {
    // The rows of one table share their headings array.
    const tableRows = passages
      .map(({ row }) => row)
      .filter((row) => row?.headings === passage.row.headings);
    return <GuideTableRow row={passage.row} tableRows={tableRows} isCited={isCited} />;
  }
  return (
    <View style={[styles.block, isCited && styles.citedBlock]}>
      {passage.kind === 'callout' ? (
        <GuideCallout markdown={passage.markdown} />
      ) : (
        <GuideMarkdown markdown={passage.markdown} />
      )}
    </View>
  );
};

/** A section's text, scrolled to its cited passage and with that passage highlighted. */
const SectionReader = ({ section, nextSection, citedPassageIndex, otherVersionText }) => {
  const { t } = useTranslation('guide');
  const styles = useStyles(createStyles);
  const contentStyle = useScreenContentStyle();
  const { replaceSection } = useGuideNavigation();
  const passages = useMemo(() => splitPassages(section.body), [section.body]);
  const { scrollViewProps, onPassageLayout } = useScrollToPassage();
  const citedProps = { testID: 'cited-passage', onLayout: onPassageLayout };

  return (
    <ScrollView {...scrollViewProps} contentContainerStyle={[contentStyle, styles.content]}>
      {otherVersionText && (
        <View style={styles.block}>
          <OtherVersionQuote text={otherVersionText} />
        </View>
      )}
      <AppText role="heading" variant="headline" style={styles.block}>
        {section.title}
      </AppText>
      {passages.map((passage, index) => (
        <View key={index} {...(index === citedPassageIndex && citedProps)}>
          <Passage passage={passage} passages={passages} isCited={index === citedPassageIndex} />
        </View>
      ))}
      {nextSection && (
        <Card style={styles.nextSection}>
          <ListRow
            title={nextSection.title}
            titleColor="primary"
            subtitle={t('nextSection')}
            onPress={() => replaceSection(nextSection.id)}
          />
        </Card>
      )}
    </ScrollView>
  );
};

export default SectionReader;
