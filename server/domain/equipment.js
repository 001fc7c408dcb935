/** In display and commissioning order: other devices join the platform through the gateway. */
export const EQUIPMENT_TYPES = Object.freeze([
  'gateway',
  'controller',
  'thermostat',
  'refrigeration_unit',
  'temp_sensor',
]);

/**
 * Groups device evaluations in `EQUIPMENT_TYPES` order, omitting types that have no device.
 * @template {{ device: { equipmentType: string } }} T
 * @param {T[]} deviceEvaluations
 * @returns {{ equipmentType: string, devices: T[] }[]}
 */
export function groupByEquipmentType(deviceEvaluations) {
  return EQUIPMENT_TYPES.map((equipmentType) => ({
    equipmentType,
    devices: deviceEvaluations.filter(({ device }) => device.equipmentType === equipmentType),
  })).filter((group) => group.devices.length > 0);
}

/** Returns the equipment types for which a template's steps have a survey. */
export function listSurveyedTypes(steps) {
  return EQUIPMENT_TYPES.filter((type) => steps.some((step) => step.equipmentType === type));
}
