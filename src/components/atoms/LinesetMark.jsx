import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';

/** The two bent lines of the Lineset mark, for a navy background. */
const LinesetMark = ({ size }) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 88 88" fill="none" strokeLinecap="round">
      <Path d="M25 20v28a18 18 0 0 0 18 18h24" stroke={colors.accent} strokeWidth={10} />
      <Path d="M42 20v22a7 7 0 0 0 7 7h18" stroke={colors.onHeader} strokeWidth={6} />
    </Svg>
  );
};

export default LinesetMark;
