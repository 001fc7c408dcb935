import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listDeviceExceptions } from '@domain/exceptions';
import { useStyles } from '@hooks/useStyles';

import ExceptionList from './ExceptionList';
import IncidentButton from './IncidentButton';
import { createStyles } from './Incidents.styles';

/** What went wrong with a device, and what can be done about it, for its Commission page. */
const DeviceIncidents = ({ installId, evaluation, isCommissioningBlocked }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const target = { installId, deviceId: evaluation.device.id };

  return (
    <>
      <ExceptionList
        installId={installId}
        title={t('checkout.tellManager')}
        exceptions={listDeviceExceptions(evaluation).filter(({ type }) => type !== 'unrated')}
      />
      <View style={styles.deviceActions}>
        {evaluation.serial !== null && <IncidentButton {...target} kind="replacement" />}
        {isCommissioningBlocked && <IncidentButton {...target} kind="not_installed" />}
      </View>
    </>
  );
};

export default DeviceIncidents;
