import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useTheme } from '@context/ThemeContext';

const Spinner = ({ size = 18, color = 'primary' }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('working')} />;
};

export default Spinner;
