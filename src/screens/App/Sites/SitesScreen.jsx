import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '@components/atoms/Icon';
import IconButton from '@components/atoms/IconButton';
import SectionTitle from '@components/atoms/SectionTitle';
import OfflineBanner from '@components/molecules/OfflineBanner';
import PullToRefresh from '@components/molecules/PullToRefresh';
import TextField from '@components/molecules/TextField';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { LIST_WINDOW_SIZE } from '@constants/lists';
import { useAdapters } from '@context/AdaptersContext';
import { useToday } from '@context/TodayContext';
import { useAndroidBack } from '@hooks/useAndroidBack';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { useStyles } from '@hooks/useStyles';
import { selectInstalls, selectIsOnline, selectPullError, selectReminders } from '@store/selectors';

import DownloadReminder from './DownloadReminder';
import RefreshFailureNotice from './RefreshFailureNotice';
import SiteCard from './SiteCard';
import { filterInstalls, findDueDownloads, groupInstalls } from './siteList';
import SitesPlaceholder from './SitesPlaceholder';
import { createStyles } from './SitesScreen.styles';

const SitesScreen = () => {
  const { t } = useTranslation('sites');
  const styles = useStyles(createStyles);
  const contentStyle = useScreenContentStyle();
  const { clock } = useAdapters();
  const today = useToday();
  const installs = useDeepSelector(selectInstalls);
  const isOnline = useSelector(selectIsOnline);
  const pullError = useSelector(selectPullError);
  const reminders = useDeepSelector(selectReminders);
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');

  const sections = groupInstalls(filterInstalls(installs, query), today, reminders);
  const dueDownloads = findDueDownloads(installs, clock.now());
  const hasReminder = dueDownloads.length > 0 && !isSearching;
  const hasRefreshFailed = pullError !== null && installs.length > 0;

  const handleToggleSearch = () => {
    setIsSearching(!isSearching);
    setQuery('');
  };
  useAndroidBack(handleToggleSearch, isSearching);

  const searchButton = (
    <IconButton
      icon={isSearching ? faXmark : faMagnifyingGlass}
      label={isSearching ? t('search.close') : t('search.open')}
      color="onHeader"
      onPress={handleToggleSearch}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('common:destination.Sites')}
        actions={(installs.length > 0 || isSearching) && searchButton}
      >
        {isSearching && (
          <TextField
            autoFocus
            isLabelHidden
            label={t('search.label')}
            placeholder={t('search.label')}
            leading={<Icon icon={faMagnifyingGlass} color="textMuted" />}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
            inputStyle={styles.searchInput}
          />
        )}
      </ScreenHeader>
      <OfflineBanner />
      <SectionList
        testID="site-list"
        sections={sections}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <SiteCard installId={item.id} isOnline={isOnline} />}
        renderSectionHeader={({ section }) => (
          <SectionTitle>{t(`group.${section.key}`)}</SectionTitle>
        )}
        ListHeaderComponent={
          hasReminder || hasRefreshFailed ? (
            <>
              {hasRefreshFailed && <RefreshFailureNotice error={pullError} />}
              {hasReminder && <DownloadReminder installs={dueDownloads} isOnline={isOnline} />}
            </>
          ) : null
        }
        ListEmptyComponent={<SitesPlaceholder unmatchedQuery={query.trim()} />}
        refreshControl={<PullToRefresh />}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default SitesScreen;
