import { faPlug } from '@fortawesome/free-solid-svg-icons/faPlug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import { useAction } from '@hooks/useAction';
import { getCommissionStatus } from '@screens/App/Survey/commissionStatus';
import { getOrderedDevices } from '@screens/App/Survey/surveyOrder';
import { commissionDevice } from '@store/thunks';

/** Queues every ready device, gateway first. Renders nothing when none is ready. */
const CommissionAllButton = ({ installId, evaluation }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const [isQueueing, setIsQueueing] = useState(false);
  const readyDevices = getOrderedDevices(evaluation).filter(
    (deviceEvaluation) => getCommissionStatus(deviceEvaluation, false) === 'ready',
  );
  if (readyDevices.length === 0) return null;

  const handlePress = async () => {
    setIsQueueing(true);
    for (const { device } of readyDevices) {
      if (!(await runAction(commissionDevice({ installId, deviceId: device.id })))) break;
    }
    setIsQueueing(false);
  };

  return (
    <Button
      variant="outlined"
      icon={faPlug}
      label={t('commissionAll', { count: readyDevices.length })}
      isBusy={isQueueing}
      onPress={handlePress}
    />
  );
};

export default CommissionAllButton;
