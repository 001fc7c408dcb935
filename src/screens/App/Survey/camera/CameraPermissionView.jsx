import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useTranslation } from 'react-i18next';

import EmptyState from '@components/molecules/EmptyState';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useAdapters } from '@context/AdaptersContext';

/** Asks for the camera, or links to the system settings once `permission` is `'denied'`. */
const CameraPermissionView = ({ permission, title, closeLabel, onRequest, onClose }) => {
  const { t } = useTranslation('survey');
  const { system } = useAdapters();
  const isDenied = permission === 'denied';

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <EmptyState
          icon={faCamera}
          tone={isDenied ? 'warning' : 'primary'}
          title={t(`camera.${permission}.title`)}
          message={t(`camera.${permission}.message`)}
        />
      </ScreenScrollView>
      <ActionDock
        secondary={{ label: closeLabel, onPress: onClose }}
        primary={{
          label: t(`camera.${permission}.action`),
          onPress: isDenied ? () => system.openSettings() : onRequest,
        }}
      />
    </Screen>
  );
};

export default CameraPermissionView;
