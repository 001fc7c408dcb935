import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import { useStyles } from '@hooks/useStyles';
import { selectEarlyDeparture } from '@store/selectors';

import { DEPARTURE_ICONS } from './appearance';
import { createStyles } from './Incidents.styles';

/** Says on a site's card why the technician left early. */
const DepartureLine = ({ installId }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const departure = useSelector((state) => selectEarlyDeparture(state, installId));
  if (!departure) return null;

  return (
    <View style={styles.line}>
      <Icon icon={DEPARTURE_ICONS[departure.reason]} color="warning" size={14} />
      <AppText variant="captionStrong" color="warning" style={styles.lineText}>
        {t(`early_departure.summary.${departure.reason}`)}
      </AppText>
    </View>
  );
};

export default DepartureLine;
