export const EQUIPMENT_LABELS = Object.freeze({
  gateway: 'Gateway',
  controller: 'Controller',
  thermostat: 'Thermostat',
  refrigeration_unit: 'Refrigeration unit',
  temp_sensor: 'Temperature sensor',
});

/** Returns the label of a planned device that was given no name, such as "Thermostat 2". */
export function getDefaultDeviceLabel(equipmentType, ordinal) {
  return `${EQUIPMENT_LABELS[equipmentType]} ${ordinal}`;
}

/** A submitted install can still be reassigned, so that a return reaches someone else. */
export function canChangeAssignment(status) {
  return status !== 'approved';
}

/** Once a phone has downloaded the install, it may hold work that the server has not received. */
export function isWorkUnderWay({ status, lastContactAt }) {
  return status !== 'assigned' || lastContactAt !== null;
}
