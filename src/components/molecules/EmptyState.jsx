import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import IconTile from '@components/atoms/IconTile';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './EmptyState.styles';

/** A centred icon, title and message, with any actions as children. */
const EmptyState = ({ icon, tone = 'primary', title, message, style, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={96} isRound />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

export default EmptyState;
