import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '@components/molecules/EmptyState';
import OfflineBanner from '@components/molecules/OfflineBanner';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import SyncNotices from '@components/organisms/SyncNotices';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { useStyles } from '@hooks/useStyles';
import { needsAttention } from '@hooks/useSyncConditionText';
import { selectInstalls, selectOutboxItems, selectSyncStatus } from '@store/selectors';

import { createStyles } from './CheckoutScreen.styles';
import OutboxItemCard from './OutboxItemCard';

/** The unsent items of one install, or of every install when the route has no `installId`. */
const OutboxScreen = ({ route }) => {
  const installId = route.params?.installId;
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const contentStyle = useScreenContentStyle();
  const items = useSelector((state) => selectOutboxItems(state, installId));
  const { conditions } = useSelector((state) => selectSyncStatus(state, installId));
  const isAllSent = conditions.length === 0;
  const installs = useSelector(selectInstalls);
  const getSiteName = (id) => installs.find((install) => install.id === id)?.site.name;
  const failedFirst = [
    ...items.filter(({ state }) => state === 'failed'),
    ...items.filter(({ state }) => state !== 'failed'),
  ];

  return (
    <Screen>
      <ScreenHeader title={t('outbox.title')} subtitle={getSiteName(installId)} />
      <OfflineBanner />
      <FlatList
        data={failedFirst}
        renderItem={({ item }) => (
          <OutboxItemCard item={item} siteName={installId ? null : getSiteName(item.installId)} />
        )}
        ListHeaderComponent={
          conditions.some(needsAttention) ? (
            <View style={styles.block}>
              <SyncNotices installId={installId} isOnOutboxScreen />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={isAllSent ? faCircleCheck : faInbox}
            tone={isAllSent ? 'success' : 'neutral'}
            title={t('outbox.empty')}
            message={isAllSent && t('common:allSent')}
          />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default OutboxScreen;
