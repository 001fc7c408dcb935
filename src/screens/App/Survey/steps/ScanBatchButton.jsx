import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import { selectDeviceEvaluation, selectEvaluation } from '@store/selectors';

import { planScanBatch } from '../scanBatch';
import { getDevicesAfter } from '../surveyOrder';

/** Offers one camera session for this device and the others of its type that have no serial. */
const ScanBatchButton = ({ target, onScan }) => {
  const { t } = useTranslation('survey');
  const { installId, deviceId } = target;
  const evaluation = useSelector((state) => selectDeviceEvaluation(state, installId, deviceId));
  const installEvaluation = useSelector((state) => selectEvaluation(state, installId));
  const siblings = getDevicesAfter(installEvaluation, deviceId).filter(
    ({ device }) => device.equipmentType === evaluation.device.equipmentType,
  );
  const batch = planScanBatch([evaluation, ...siblings]);
  if (batch?.deviceId !== deviceId) return null;

  return (
    <Button
      variant="outlined"
      icon={faLayerGroup}
      label={t('batch.scan', { total: batch.nextDeviceIds.length + 1 })}
      onPress={() => onScan({ installId, ...batch })}
    />
  );
};

export default ScanBatchButton;
