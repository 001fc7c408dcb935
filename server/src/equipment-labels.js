export const EQUIPMENT_LABELS = Object.freeze({
  gateway: 'Gateway',
  controller: 'Controller',
  thermostat: 'Thermostat',
  refrigeration_unit: 'Refrigeration unit',
  temp_sensor: 'Temperature sensor',
});

/** Returns an equipment type's label as it is written inside a sentence. */
export function getEquipmentNoun(equipmentType) {
  return EQUIPMENT_LABELS[equipmentType].toLowerCase();
}

/** Returns the label of a planned device that was given no name, such as "Thermostat 2". */
export function getDefaultDeviceLabel(equipmentType, ordinal) {
  return `${EQUIPMENT_LABELS[equipmentType]} ${ordinal}`;
}
