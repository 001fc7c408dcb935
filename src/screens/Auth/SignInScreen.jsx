import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import LinesetMark from '@components/atoms/LinesetMark';
import Notice from '@components/molecules/Notice';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { selectSession } from '@store/selectors';
import { dismissSignInState, signIn } from '@store/thunks';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './SignInScreen.styles';

const NOTICE_TONES = {
  cancelled: 'primary',
  offline: 'warning',
  expired: 'warning',
  server_error: 'error',
};

const SignInNotice = ({ signInState, unsentText }) => {
  const { t } = useTranslation('auth');
  const tone = NOTICE_TONES[signInState];

  if (signInState === 'no_access') {
    return (
      <Notice tone="error" title={t('noAccess.title')}>
        <AppText color="error">{t('noAccess.message')}</AppText>
      </Notice>
    );
  }
  if (!tone) return null;
  return (
    <Notice
      isAnnounced
      tone={tone}
      title={t(`state.${signInState}.title`)}
      message={(signInState === 'expired' && unsentText) || t(`state.${signInState}.message`)}
    />
  );
};

const SignInButton = ({ signInState }) => {
  const { t, i18n } = useTranslation('auth');
  const theme = useTheme().paper.dark ? 'dark' : 'light';
  const runAction = useAction();
  const isWaiting = signInState === 'waiting';

  if (signInState === 'no_access') {
    return (
      <Button
        isLarge
        variant="onHeader"
        label={t('signOut')}
        onPress={() => runAction(dismissSignInState())}
      />
    );
  }
  return (
    <Button
      isLarge
      variant="inverse"
      isBusy={isWaiting}
      label={isWaiting ? t('waiting') : t('signIn')}
      onPress={() => runAction(signIn({ language: i18n.language, theme }))}
    />
  );
};

const SignInScreen = () => {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { signInState, expiredUnsentCount } = useSelector(selectSession);
  const unsentText =
    expiredUnsentCount > 0 ? t('unsentItems', { count: expiredUnsentCount }) : null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.mark}>
          <LinesetMark size={88} />
        </View>
        <AppText role="heading" variant="display" color="onHeader">
          {t('common:appName')}
        </AppText>
        <AppText
          color="onHeaderMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.tagline}
        >
          {t('tagline')}
        </AppText>
        <View style={styles.notice}>
          <SignInNotice signInState={signInState} unsentText={unsentText} />
          {unsentText && signInState !== 'expired' && (
            <Notice tone="warning" message={unsentText} />
          )}
        </View>
      </ScrollView>
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <View style={styles.actions}>
          <SignInButton signInState={signInState} />
          <AppText variant="caption" color="onHeaderMuted" style={styles.audience}>
            {t('audience')}
          </AppText>
        </View>
      </FontScaleLimitContext>
    </View>
  );
};

export default SignInScreen;
