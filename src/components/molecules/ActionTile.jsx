import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './ActionTile.styles';

/** A dashed tile that opens the camera or the signature pad. `style` gives its size. */
const ActionTile = ({ icon, label, onPress, style }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={[styles.tile, style]}>
      <Icon icon={icon} color="primary" size={32} />
      <AppText variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default ActionTile;
