/** Returns `count` labels such as "Thermostat 4", numbered after the devices of the same type. */
export function suggestDeviceLabels({ devices, equipmentType, typeName, count }) {
  const usedLabels = new Set(devices.map(({ label }) => label));
  const labels = [];
  let number = devices.filter((device) => device.equipmentType === equipmentType).length;
  while (labels.length < count) {
    number += 1;
    const label = `${typeName} ${number}`;
    if (!usedLabels.has(label)) labels.push(label);
  }
  return labels;
}
