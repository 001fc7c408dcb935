import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import SectionTitle from '@components/atoms/SectionTitle';
import EmptyState from '@components/molecules/EmptyState';
import ListRow from '@components/molecules/ListRow';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { searchGuide } from '@domain/guide-search/index';
import { useStyles } from '@hooks/useStyles';
import { selectGuideIndex } from '@store/selectors';

import { createStyles } from './GuideScreen.styles';
import { useGuideNavigation } from './useGuideNavigation';

const SearchResultRow = ({ section, snippet, onPress }) => {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      title={section.title}
      subtitle={section.chapter}
      subtitleColor="primary"
      onPress={onPress}
    >
      <AppText variant="caption" color="textMuted" numberOfLines={3} style={styles.snippet}>
        {snippet.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
    </ListRow>
  );
};

const GuideSearchResults = ({ guide, searchText }) => {
  const { t } = useTranslation('guide');
  const { openSection } = useGuideNavigation();
  const results = searchGuide(useSelector(selectGuideIndex), searchText);

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {results.length === 0 ? (
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      ) : (
        <>
          <SectionTitle>{t('resultCount', { count: results.length })}</SectionTitle>
          <Card isDivided>
            {results.map(({ sectionId, passageIndex, snippet }) => (
              <SearchResultRow
                key={sectionId}
                section={guide.sections.find(({ id }) => id === sectionId)}
                snippet={snippet}
                onPress={() => openSection(sectionId, passageIndex)}
              />
            ))}
          </Card>
        </>
      )}
    </ScreenScrollView>
  );
};

export default memo(GuideSearchResults);
