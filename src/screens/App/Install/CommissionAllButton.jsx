import { faPlug } from '@fortawesome/free-solid-svg-icons/faPlug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { getCommissionStatus } from '@screens/App/Survey/commissionStatus';
import { getOrderedDevices } from '@screens/App/Survey/surveyOrder';
import { selectEvaluation } from '@store/selectors';
import { commissionDevice } from '@store/thunks';

/** Queues every ready device, gateway first. Renders nothing when none is ready. */
const CommissionAllButton = ({ installId }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const [isQueueing, setIsQueueing] = useState(false);
  const readyIds = useDeepSelector((state) =>
    getOrderedDevices(selectEvaluation(state, installId))
      .filter((deviceEvaluation) => getCommissionStatus(deviceEvaluation, false) === 'ready')
      .map(({ device }) => device.id),
  );
  if (readyIds.length === 0) return null;

  const handlePress = async () => {
    setIsQueueing(true);
    for (const deviceId of readyIds) {
      if (!(await runAction(commissionDevice({ installId, deviceId })))) break;
    }
    setIsQueueing(false);
  };

  return (
    <Button
      variant="outlined"
      icon={faPlug}
      label={t('commissionAll', { count: readyIds.length })}
      isBusy={isQueueing}
      onPress={handlePress}
    />
  );
};

export default CommissionAllButton;
