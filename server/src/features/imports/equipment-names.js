import { EQUIPMENT_LABELS } from '../../infrastructure/labels.js';

const ALIASES = { refrigeration_unit: ['Refrigeration'], temp_sensor: ['Temp sensor', 'Sensor'] };

/** Returns the names that a file may use for an equipment type, singular and plural. */
export function getEquipmentNames(equipmentType) {
  const names = [EQUIPMENT_LABELS[equipmentType], ...(ALIASES[equipmentType] ?? [])];
  return names.flatMap((name) => [name, `${name}s`]);
}
