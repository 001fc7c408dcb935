import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './QuantityStepper.styles';

/** Sets a quantity from 1 to `maxQuantity`. */
const QuantityStepper = ({ quantity, maxQuantity, onChange }) => {
  const { t } = useTranslation('install');
  const styles = useStyles(createStyles);

  const renderButton = (icon, label, newQuantity) => {
    const isDisabled = newQuantity < 1 || newQuantity > maxQuantity;
    return (
      <IconButton
        icon={icon}
        label={label}
        color={isDisabled ? 'outline' : 'primary'}
        isDisabled={isDisabled}
        onPress={() => onChange(newQuantity)}
        style={styles.button}
      />
    );
  };

  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label}>
        {t('addDevice.quantity')}
      </AppText>
      {renderButton(faMinus, t('addDevice.fewer'), quantity - 1)}
      <AppText aria-live="polite" variant="headline" style={styles.quantity}>
        {quantity}
      </AppText>
      {renderButton(faPlus, t('addDevice.more'), quantity + 1)}
    </View>
  );
};

export default QuantityStepper;
