import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@context/ThemeContext';

const Spinner = ({ color = 'primary', ...viewProps }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t('working')} {...viewProps} />;
};

export default Spinner;
