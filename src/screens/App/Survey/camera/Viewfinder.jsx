import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import Screen from '@components/organisms/Screen';
import { useAdapters } from '@context/AdaptersContext';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';
import { showToast } from '@utils/toast';

import { createStyles } from './Viewfinder.styles';

/** The live preview between a title bar with the torch and the controls in `children`. */
const Viewfinder = ({ title, subtitle, previewProps, overlay, onClose, children }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { CameraPreview } = useAdapters().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);

  const handleError = () => showToast({ tone: 'error', message: t('camera.startFailed') });

  return (
    <Screen background="viewfinder">
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <View style={[styles.bar, { marginTop: insets.top }]}>
          <IconButton icon={faXmark} label={t('camera.close')} color="onHeader" onPress={onClose} />
          <View style={styles.titles}>
            <AppText role="heading" variant="title" color="onHeader" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="onHeaderMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={faBolt}
            label={t('camera.torch')}
            color={isTorchOn ? 'viewfinder' : 'onHeader'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.litTorch]}
          />
        </View>
        <View style={styles.stage}>
          {isFocused && (
            <CameraPreview
              style={styles.preview}
              isTorchOn={isTorchOn}
              onError={handleError}
              {...previewProps}
            />
          )}
          {overlay}
        </View>
        <View style={[styles.controls, { marginBottom: insets.bottom }]}>{children}</View>
      </FontScaleLimitContext>
    </Screen>
  );
};

export default Viewfinder;
