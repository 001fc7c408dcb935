import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/useAction';
import { refreshAll } from '@store/thunks';

/** A list's `refreshControl`. Android passes it the list as children, so all props are forwarded. */
const PullToRefresh = (refreshControlProps) => {
  const { colors } = useTheme();
  const runAction = useAction();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await runAction(refreshAll());
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
};

export default PullToRefresh;
