import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Spinner from '@components/atoms/Spinner';
import Touchable from '@components/atoms/Touchable';
import { useAdapters } from '@context/AdaptersContext';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { showToast } from '@utils/toast';

import { createStyles } from './ShutterView.styles';
import Viewfinder from './Viewfinder';

/**
 * A viewfinder with a shutter. `createSaveAction(picture)` returns the thunk that stores a photo.
 * With `isLastPhoto`, the camera closes after the next one.
 */
const ShutterView = ({
  title,
  subtitle,
  hint,
  isLastPhoto,
  createSaveAction,
  onClose,
  children,
}) => {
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

  const capturePhoto = async () => {
    const picture = await previewRef.current.takePicture().catch(() => null);
    if (picture) return runAction(createSaveAction(picture));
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
    if (isSaved && isLastPhoto) {
      onClose();
      return;
    }
    isLockedRef.current = false;
    setIsSaving(false);
  };

  return (
    <Viewfinder
      title={title}
      subtitle={subtitle}
      previewProps={{ ref: previewRef, onReady: handleReady }}
      onClose={onClose}
    >
      {children}
      <AppText color="onHeader" numberOfLines={4} style={styles.hint}>
        {hint}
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

export default ShutterView;
