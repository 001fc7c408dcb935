import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { useAdapters } from '@context/AdaptersContext';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/useAction';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import { selectInstall, selectManagerName } from '@store/selectors';
import { saveSignature } from '@store/thunks';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './SignatureScreen.styles';
import { isSignatureDrawn } from './signatureStrokes';

/** The pad has a screen of its own because a scroll view would take its vertical strokes. */
const SignatureScreen = ({ route, navigation }) => {
  const { installId } = route.params;
  const { t } = useTranslation('checkout');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const { SignaturePad } = useAdapters().signaturePad;
  const siteName = useSelector((state) => selectInstall(state, installId)?.site.name);
  const managerName = useSelector((state) => selectManagerName(state, installId));
  const padRef = useRef(null);
  const [isRefused, setIsRefused] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  useAnnouncement(isRefused && t('pad.refused'));

  const handleClear = () => {
    padRef.current.clear();
    setIsRefused(false);
  };

  const saveDrawing = async (dispatch) => {
    const drawing = await padRef.current.readSignature();
    const isDrawn = drawing !== null && isSignatureDrawn(drawing.strokes);
    setIsRefused(!isDrawn);
    if (!isDrawn) return;
    await dispatch(saveSignature({ installId, base64Png: drawing.base64Png }));
    if (navigation.isFocused()) navigation.goBack();
  };

  const handleDone = async () => {
    setIsSaving(true);
    await runAction(saveDrawing);
    setIsSaving(false);
  };

  return (
    <Screen>
      <ScreenHeader title={t('signOff.title')} subtitle={siteName} />
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <View style={styles.content}>
          <AppText color="textMuted">{t('pad.statement')}</AppText>
          <View testID="signature-pad" style={[styles.frame, isRefused && styles.refusedFrame]}>
            <SignaturePad
              ref={padRef}
              penColor={colors.ink}
              onStrokeEnd={() => setIsRefused(false)}
              style={styles.pad}
            />
            <View style={styles.baseline}>
              <AppText variant="caption" color="brand" numberOfLines={1}>
                {managerName.trim() || t('pad.signHere')}
              </AppText>
            </View>
          </View>
          <AppText
            variant="captionStrong"
            color={isRefused ? 'error' : 'textMuted'}
            style={styles.hint}
          >
            {isRefused ? t('pad.refused') : t('pad.hint')}
          </AppText>
        </View>
      </FontScaleLimitContext>
      <ActionDock
        secondary={{ label: t('signOff.clear'), onPress: handleClear }}
        primary={{ label: t('common:done'), isBusy: isSaving, onPress: handleDone }}
      />
    </Screen>
  );
};

export default SignatureScreen;
