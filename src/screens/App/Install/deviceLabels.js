import { isLabelTaken } from '@domain/device-label';

/** Returns `count` labels such as "Thermostat 4", numbered after the devices of the same type. */
export function suggestDeviceLabels({ devices, equipmentType, typeName, count }) {
  const labels = [];
  let number = devices.filter((device) => device.equipmentType === equipmentType).length;
  while (labels.length < count) {
    number += 1;
    const label = `${typeName} ${number}`;
    if (!isLabelTaken(devices, label)) labels.push(label);
  }
  return labels;
}
