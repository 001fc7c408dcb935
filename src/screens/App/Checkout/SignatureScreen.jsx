import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { useAdapters } from '@context/AdaptersContext';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/useAction';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useCloseWhenReadOnly } from '@hooks/useCloseWhenReadOnly';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useStyles } from '@hooks/useStyles';
import { useTemperatureUnit } from '@hooks/useTemperatureUnit';
import ReadOnlyNotice from '@screens/App/Survey/ReadOnlyNotice';
import { selectInstall, selectManagerName } from '@store/selectors';
import { saveSignature } from '@store/thunks';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './SignatureScreen.styles';
import { isSignatureDrawn } from './signatureStrokes';

/** The signature pad. It is a separate screen because a scroll view captures vertical strokes. */
const SignatureScreen = ({ route, navigation }) => {
  const { installId } = route.params;
  const { t } = useTranslation('checkout');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const { signaturePad, system } = useAdapters();
  const { SignaturePad } = signaturePad;
  const siteName = useSelector((state) => selectInstall(state, installId)?.site.name);
  const isInstallOpen = useSelector((state) => selectInstall(state, installId)?.isOpen);
  const managerName = useSelector((state) => selectManagerName(state, installId));
  const temperatureUnit = useTemperatureUnit();
  const padRef = useRef(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [hasStrokes, setHasStrokes] = useState(false);
  const { allowExit, dialogProps } = useDiscardGuard(hasStrokes && !isSaving && isInstallOpen);
  // A drawing stays on screen in a read-only install, so that nobody takes it for saved.
  const isLocked = hasStrokes && isInstallOpen === false;
  useCloseWhenReadOnly(isInstallOpen || isLocked, allowExit);

  useAnnouncement(isInvalid && t('pad.invalid'));

  const hint = isInvalid ? t('pad.invalid') : t('pad.hint');

  const handleClear = () => {
    padRef.current.clear();
    setHasStrokes(false);
    setIsInvalid(false);
  };

  const handleStrokeEnd = () => {
    setHasStrokes(true);
    setIsInvalid(false);
  };

  const saveDrawing = async (dispatch) => {
    const drawing = await padRef.current.readSignature();
    const isDrawn = drawing !== null && isSignatureDrawn(drawing.strokes);
    setIsInvalid(!isDrawn);
    if (!isDrawn) return;
    const { base64Png } = drawing;
    const timeZone = system.getTimeZone();
    await dispatch(saveSignature({ installId, base64Png, temperatureUnit, timeZone }));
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
          {isLocked ? (
            <ReadOnlyNotice installId={installId} title={t('pad.notSaved')} />
          ) : (
            <AppText color="textMuted">{t('pad.statement')}</AppText>
          )}
          <View testID="signature-pad" style={[styles.frame, isInvalid && styles.invalidFrame]}>
            <SignaturePad
              ref={padRef}
              penColor={colors.ink}
              onStrokeEnd={handleStrokeEnd}
              style={styles.pad}
            />
            <View style={styles.baseline}>
              <AppText variant="caption" color="brand" numberOfLines={1}>
                {managerName.trim() || (!isLocked && t('pad.signHere'))}
              </AppText>
            </View>
          </View>
          <AppText
            variant="captionStrong"
            color={isInvalid ? 'error' : 'textMuted'}
            style={styles.hint}
          >
            {!isLocked && hint}
          </AppText>
        </View>
      </FontScaleLimitContext>
      {isLocked ? (
        <ActionDock primary={{ label: t('common:close'), onPress: () => navigation.goBack() }} />
      ) : (
        <ActionDock
          secondary={{ label: t('signOff.clear'), onPress: handleClear }}
          primary={{ label: t('common:done'), isBusy: isSaving, onPress: handleDone }}
        />
      )}
      <ConfirmDialog
        {...dialogProps}
        title={t('pad.leaveTitle')}
        message={t('pad.leaveMessage')}
        confirmLabel={t('survey:unsaved.leave')}
        cancelLabel={t('survey:unsaved.stay')}
      />
    </Screen>
  );
};

export default SignatureScreen;
