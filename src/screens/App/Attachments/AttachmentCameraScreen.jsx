import { useTranslation } from 'react-i18next';

import CameraGate from '@screens/App/Survey/camera/CameraGate';
import ShutterView from '@screens/App/Survey/camera/ShutterView';
import { useCloseCamera } from '@screens/App/Survey/camera/useCloseCamera';
import { addAttachment } from '@store/thunks';

/** Takes one photo for the incident or message `ownerId`. */
const AttachmentCameraScreen = ({ route }) => {
  const { t } = useTranslation('attachments');
  const { installId, ownerId, title } = route.params;
  const closeCamera = useCloseCamera();

  return (
    <CameraGate title={title} closeLabel={t('survey:back')} onClose={closeCamera}>
      <ShutterView
        isLastPhoto
        title={t('add')}
        subtitle={title}
        hint={t('hint')}
        createSaveAction={(picture) => addAttachment({ installId, ownerId, picture })}
        onClose={closeCamera}
      />
    </CameraGate>
  );
};

export default AttachmentCameraScreen;
