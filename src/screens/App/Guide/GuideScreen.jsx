import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { selectGuide } from '@store/selectors';

import GuideContents from './GuideContents';
import GuideDownloadView from './GuideDownloadView';
import GuideSearchField from './GuideSearchField';
import GuideSearchResults from './GuideSearchResults';

const GuideScreen = ({ route }) => {
  const { t } = useTranslation('guide');
  const guide = useSelector(selectGuide);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  if (!guide) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} />
        <GuideDownloadView />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={t('savedSections', { count: guide.sections.length })}
      >
        <GuideSearchField
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={route.params?.isSearchFocused}
        />
      </ScreenHeader>
      {deferredSearchText.trim() ? (
        <GuideSearchResults guide={guide} searchText={deferredSearchText} />
      ) : (
        <GuideContents sections={guide.sections} />
      )}
    </Screen>
  );
};

export default GuideScreen;
