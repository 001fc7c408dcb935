import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '@components/molecules/EmptyState';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';

/** Replaces the survey when its device or install is no longer on this phone. */
const MissingDeviceView = () => {
  const { t } = useTranslation('survey');
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('missing.header')} />
      <ScreenScrollView>
        <EmptyState
          icon={faBoxOpen}
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </ScreenScrollView>
      <ActionDock primary={{ label: t('back'), onPress: () => navigation.goBack() }} />
    </Screen>
  );
};

export default MissingDeviceView;
