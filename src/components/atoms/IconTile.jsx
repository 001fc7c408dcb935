import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { TONES } from '@themes/colors';

import Icon from './Icon';

const ICON_TO_TILE_RATIO = 0.44;

/** An icon on its tone's container colour. */
const IconTile = ({ icon, tone = 'primary', size = 44, isRound = false }) => {
  const { colors, radius } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isRound ? radius.pill : radius.md,
    backgroundColor: colors[TONES[tone].container],
  };
  return (
    <View style={style}>
      <Icon icon={icon} color={TONES[tone].color} size={Math.round(size * ICON_TO_TILE_RATIO)} />
    </View>
  );
};

export default IconTile;
