import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Spinner from '@components/atoms/Spinner';
import Touchable from '@components/atoms/Touchable';
import { useAdapters } from '@context/AdaptersContext';
import { getMinPhotos } from '@domain/answer';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { addPhoto } from '@store/thunks';
import { showToast } from '@utils/toast';

import { createStyles } from './CaptureView.styles';
import Viewfinder from './Viewfinder';

/** Takes photos, and stays open until the step has its minimum. */
const CaptureView = ({ target, device, stepEvaluation, onClose }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const { haptics } = useAdapters();
  const previewRef = useRef(null);
  // A second press can arrive before `isSaving` has rendered.
  const isLockedRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  const { step, value: photoCount } = stepEvaluation;
  const minPhotos = getMinPhotos(step);

  const capturePhoto = async () => {
    const picture = await previewRef.current.takePicture().catch(() => null);
    if (picture) return runAction(addPhoto({ ...target, picture }));
    showToast({ tone: 'error', message: t('camera.captureFailed') });
    return false;
  };

  const handleShutter = async () => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSaving(true);
    const isSaved = await capturePhoto();
    if (isSaved) haptics.notifySuccess();
    else haptics.notifyError();
    if (isSaved && photoCount + 1 >= minPhotos) {
      onClose();
      return;
    }
    isLockedRef.current = false;
    setIsSaving(false);
  };

  const position =
    photoCount < minPhotos
      ? t('camera.photoPosition', { number: photoCount + 1, total: minPhotos })
      : t('photo.title', { number: photoCount + 1 });

  return (
    <Viewfinder
      title={step.label}
      subtitle={`${device.label} · ${position}`}
      previewProps={{ ref: previewRef, onReady: handleReady }}
      onClose={onClose}
    >
      <AppText color="onHeader" numberOfLines={4} style={styles.hint}>
        {step.hint ?? step.prompt}
      </AppText>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={isSaving}
        isDisabled={!isReady || isSaving}
        onPress={handleShutter}
        style={styles.shutter}
      >
        <View style={styles.shutterFace}>
          {(isSaving || !isReady) && <Spinner aria-hidden color="brand" />}
        </View>
      </Touchable>
    </Viewfinder>
  );
};

export default CaptureView;
