import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import LinesetMark from '@components/atoms/LinesetMark';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { selectSession } from '@store/selectors';
import { dismissSignInState, signIn } from '@store/thunks';

import { createStyles } from './SignInScreen.styles';

const NOTICE_TONES = {
  cancelled: 'primary',
  offline: 'warning',
  expired: 'warning',
  server_error: 'error',
};

const NoAccessPanel = () => {
  const { t } = useTranslation('auth');
  const runAction = useAction();
  return (
    <>
      <Notice tone="error" title={t('noAccess.title')}>
        <AppText color="error">{t('noAccess.message')}</AppText>
      </Notice>
      <Button
        isLarge
        variant="onHeader"
        label={t('signOut')}
        onPress={() => runAction(dismissSignInState())}
      />
    </>
  );
};

const SignInPanel = ({ signInState, expiredUnsentCount }) => {
  const { t } = useTranslation('auth');
  const runAction = useAction();
  const isWaiting = signInState === 'waiting';
  const tone = NOTICE_TONES[signInState];
  const hasHeldWork = signInState === 'expired' && expiredUnsentCount > 0;

  return (
    <>
      {tone && (
        <Notice
          tone={tone}
          title={t(`state.${signInState}.title`)}
          message={
            hasHeldWork
              ? t('heldWork', { count: expiredUnsentCount })
              : t(`state.${signInState}.message`)
          }
        />
      )}
      <Button
        isLarge
        variant="inverse"
        isBusy={isWaiting}
        label={isWaiting ? t('waiting') : t('signIn')}
        onPress={() => runAction(signIn())}
      />
    </>
  );
};

const SignInScreen = () => {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { signInState, expiredUnsentCount } = useSelector(selectSession);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.topSpace} />
        <View style={styles.mark}>
          <LinesetMark size={88} />
        </View>
        <AppText role="heading" variant="display" color="onHeader">
          {t('common:appName')}
        </AppText>
        <AppText color="onHeaderMuted" style={styles.tagline}>
          {t('tagline')}
        </AppText>
        <View style={styles.actions}>
          {signInState === 'no_access' ? (
            <NoAccessPanel />
          ) : (
            <SignInPanel signInState={signInState} expiredUnsentCount={expiredUnsentCount} />
          )}
          <AppText variant="caption" color="onHeaderMuted" style={styles.audience}>
            {t('audience')}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
};

export default SignInScreen;
