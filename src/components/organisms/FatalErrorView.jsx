import { faArrowRotateRight } from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import LinesetMark from '@components/atoms/LinesetMark';
import EmptyState from '@components/molecules/EmptyState';
import { useAction } from '@hooks/useAction';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import { shareDiagnosticLog } from '@store/thunks';

import { createStyles } from './FatalErrorView.styles';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';

/** Replaces the whole app after a render error (`crash`) or an unreadable store (`storage`). */
const FatalErrorView = ({ reason, onRetry }) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const runAction = useAction();
  const title = t(`fatalError.${reason}.title`);
  useAnnouncement(title);

  return (
    <Screen>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <LinesetMark size={60} />
        <AppText variant="title" color="onHeader">
          {t('appName')}
        </AppText>
      </View>
      <ScreenScrollView>
        <EmptyState
          icon={faTriangleExclamation}
          tone="error"
          title={title}
          message={t(`fatalError.${reason}.message`)}
        >
          <Button
            isLarge
            icon={faArrowRotateRight}
            label={t(`fatalError.${reason}.action`)}
            onPress={onRetry}
          />
          <Button
            variant="text"
            label={t('settings:diagnostics.share')}
            onPress={() => runAction(shareDiagnosticLog())}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};

export default FatalErrorView;
