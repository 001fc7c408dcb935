import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import { getWireColorHex } from '@domain/wiring';
import { useStyles } from '@hooks/useStyles';
import { getColorName } from '@utils/wiringText';

import { createStyles } from './WireRow.styles';

/** A terminal block, its wire, and the colour's name. `color` is `null` without a wire. */
const WireRow = ({ terminal, color, onPress }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const hex = getWireColorHex(color);
  const title = getColorName(t, color) ?? (onPress ? t('wiring.chooseColor') : t('wiring.noWire'));

  return (
    <ListRow
      accessible
      aria-label={`${terminal.id}, ${title}, ${terminal.description}`}
      title={title}
      titleColor={!color && onPress ? 'primary' : 'text'}
      subtitle={terminal.description}
      onPress={onPress}
      style={styles.row}
      leading={
        <View style={styles.drawing}>
          <View style={styles.terminal}>
            <AppText variant="captionStrong" color="onHeader" maxFontSizeMultiplier={1.5}>
              {terminal.id}
            </AppText>
          </View>
          <View
            style={[styles.wire, !color && styles.missingWire, hex && { backgroundColor: hex }]}
          />
        </View>
      }
    />
  );
};

export default WireRow;
