import { memo } from 'react';
import { FlatList, View } from 'react-native';

import Card from '@components/atoms/Card';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './GuideScreen.styles';
import { useGuideNavigation } from './useGuideNavigation';

/** Groups consecutive sections of one chapter, keeping the guide's order. */
function groupByChapter(sections) {
  const chapters = [];
  for (const section of sections) {
    if (chapters.at(-1)?.name !== section.chapter) {
      chapters.push({ key: section.id, name: section.chapter, sections: [] });
    }
    chapters.at(-1).sections.push(section);
  }
  return chapters;
}

const GuideContents = ({ sections }) => {
  const styles = useStyles(createStyles);
  const contentStyle = useScreenContentStyle();
  const { openSection } = useGuideNavigation();

  const renderChapter = ({ item: chapter }) => (
    <View style={styles.chapter}>
      <SectionTitle>{chapter.name}</SectionTitle>
      <Card isDivided>
        {chapter.sections.map(({ id, title }) => (
          <ListRow key={id} title={title} onPress={() => openSection(id)} />
        ))}
      </Card>
    </View>
  );

  return (
    <FlatList
      data={groupByChapter(sections)}
      renderItem={renderChapter}
      initialNumToRender={4}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
};

export default memo(GuideContents);
