import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { TONES } from '@themes/colors';

import { createStyles } from './Card.styles';

function insertDividers(children, dividerStyle) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider style={dividerStyle} />}
      {child}
    </Fragment>
  ));
}

/** A bordered surface. `isDivided` draws a line between children; `stripeTone` adds a stripe. */
const Card = ({
  stripeTone,
  isPadded = false,
  isDivided = false,
  style,
  children,
  ...viewProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps}>
      {isDivided ? insertDividers(children, styles.divider) : children}
      {stripeTone && (
        <View style={[styles.stripe, { backgroundColor: colors[TONES[stripeTone].color] }]} />
      )}
    </View>
  );
};

export default Card;
