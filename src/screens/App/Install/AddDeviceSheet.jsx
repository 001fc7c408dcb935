import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import Notice from '@components/molecules/Notice';
import BottomSheet from '@components/organisms/BottomSheet';
import { EQUIPMENT_ICONS } from '@constants/appearance';
import { EQUIPMENT_TYPES } from '@domain/equipment';
import { LIMITS } from '@domain/limits';
import { useAction } from '@hooks/useAction';
import { selectEvaluation, selectSteps } from '@store/selectors';
import { addDevices } from '@store/thunks';

import { suggestDeviceLabels } from './deviceLabels';
import QuantityStepper from './QuantityStepper';

const AddDeviceSheet = ({ installId, onClose }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const [quantity, setQuantity] = useState(1);
  const steps = useSelector((state) => selectSteps(state, installId));
  const evaluation = useSelector((state) => selectEvaluation(state, installId));
  const devices = evaluation.allDevices.map(({ device }) => device);
  const equipmentTypes = EQUIPMENT_TYPES.filter((type) =>
    steps.some((step) => step.equipmentType === type),
  );

  const handleAdd = (equipmentType) => {
    const typeName = t(`common:equipment.${equipmentType}`);
    const labels = suggestDeviceLabels({ devices, equipmentType, typeName, count: quantity });
    onClose();
    runAction(addDevices({ installId, equipmentType, labels }));
  };

  return (
    <BottomSheet isVisible title={t('addDevice.title')} onClose={onClose}>
      {devices.length >= LIMITS.devicesPerInstall ? (
        <Notice tone="warning" message={t('addDevice.full', { limit: LIMITS.devicesPerInstall })} />
      ) : (
        <>
          <QuantityStepper
            quantity={quantity}
            maxQuantity={LIMITS.devicesPerInstall - devices.length}
            onChange={setQuantity}
          />
          <Card isDivided>
            {equipmentTypes.map((equipmentType) => (
              <ListRow
                key={equipmentType}
                title={t(`common:equipment.${equipmentType}`)}
                leading={<IconTile icon={EQUIPMENT_ICONS[equipmentType]} />}
                onPress={() => handleAdd(equipmentType)}
              />
            ))}
          </Card>
        </>
      )}
    </BottomSheet>
  );
};

export default AddDeviceSheet;
