import { faArrowRotateRight } from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@components/atoms/Button';
import EmptyState from '@components/molecules/EmptyState';
import { useTheme } from '@context/ThemeContext';

import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';

/** Replaces the whole app after a render error (`crash`) or an unreadable store (`storage`). */
const FatalErrorView = ({ reason, onRetry }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScreenScrollView>
        <EmptyState
          icon={faTriangleExclamation}
          tone="error"
          title={t(`fatalError.${reason}.title`)}
          message={t(`fatalError.${reason}.message`)}
        >
          <Button
            isLarge
            icon={faArrowRotateRight}
            label={t(`fatalError.${reason}.action`)}
            onPress={onRetry}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};

export default FatalErrorView;
