import { useStyles } from '@hooks/useStyles';

import Icon from './Icon';
import { createStyles } from './IconButton.styles';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
const IconButton = ({ icon, label, color = 'textMuted', size = 20, style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
};

export default IconButton;
