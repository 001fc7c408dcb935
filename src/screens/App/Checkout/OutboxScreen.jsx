import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '@components/molecules/EmptyState';
import OfflineBanner from '@components/molecules/OfflineBanner';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { selectOutboxItems, selectInstalls } from '@store/selectors';

import OutboxItemCard from './OutboxItemCard';

/** The unsent items of one install, or of every install when the route has no `installId`. */
const OutboxScreen = ({ route }) => {
  const installId = route.params?.installId;
  const { t } = useTranslation('checkout');
  const contentStyle = useScreenContentStyle();
  const items = useSelector((state) => selectOutboxItems(state, installId));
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
        ListEmptyComponent={
          <EmptyState
            icon={faCircleCheck}
            tone="success"
            title={t('outbox.empty')}
            message={t('common:allSent')}
          />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default OutboxScreen;
