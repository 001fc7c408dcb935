import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import EmptyState from '@components/molecules/EmptyState';

import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';
import SyncNotices from './SyncNotices';

/** Replaces a screen whose install the server no longer lists for this technician. */
const InstallGoneView = () => {
  const { t } = useTranslation('install');
  const navigation = useNavigation();
  const { installId } = useRoute().params;

  return (
    <Screen>
      <ScreenHeader title={t('common:destination.Sites')} />
      <ScreenScrollView>
        <SyncNotices installId={installId} />
        <EmptyState icon={faStoreSlash} title={t('gone.title')} message={t('gone.message')}>
          <Button
            isLarge
            variant="tonal"
            label={t('gone.action')}
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};

export default InstallGoneView;
