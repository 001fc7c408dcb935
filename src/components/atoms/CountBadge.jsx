import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';

import AppText from './AppText';
import { createStyles } from './CountBadge.styles';

/** Renders nothing for a count of zero. */
const CountBadge = ({ count, style }) => {
  const styles = useStyles(createStyles);
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="chip" color="surface" maxFontSizeMultiplier={1.2}>
        {count}
      </AppText>
    </View>
  );
};

export default CountBadge;
