import { EXCEPTION_LABELS } from './incident-labels.js';

const EXCEPTION_CHANGE_LABELS = {
  exception_added: 'added',
  exception_changed: 'changed',
  exception_removed: 'no longer applies',
};

/** @param {import('../../domain/read-back.js').ReadBackChange} change */
export function describeReadBackChange({ type, deviceLabel, stepLabel, before, after, exception }) {
  if (exception) {
    const text = [EXCEPTION_LABELS[exception.type], exception.text].filter(Boolean).join(' · ');
    return `${deviceLabel || 'Site'} · ${EXCEPTION_CHANGE_LABELS[type]}: ${text}`;
  }
  if (type === 'device_added') return `${deviceLabel} was added`;
  if (type === 'device_removed') return `${deviceLabel} was removed`;
  if (type === 'device_renamed') return `${before} was renamed to ${after}`;
  return `${deviceLabel} · ${stepLabel}: was ${before ?? 'blank'}, now ${after ?? 'blank'}`;
}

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

export const STATUS_LABELS = Object.freeze({
  assigned: 'Assigned',
  in_progress: 'In progress',
  submitted: 'Awaiting review',
  returned: 'Returned',
  approved: 'Approved',
});
