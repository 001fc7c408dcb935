export const HEX_PATTERN = '[0-9A-F]{12}';

/** Builds a required thermostat step with the defaults that the server fills in. */
export function buildStep(id, kind, overrides) {
  return {
    id,
    kind,
    label: id,
    equipmentType: 'thermostat',
    order: 0,
    required: true,
    showWhen: null,
    isSerial: false,
    minPhotos: null,
    terminals: [],
    wiringRules: [],
    ...overrides,
  };
}

export const SERIAL_STEP = buildStep('serial', 'identifier', {
  pattern: HEX_PATTERN,
  isSerial: true,
});

export const SETPOINT_STEP = buildStep('setpoint', 'setpoint', { min: -30, max: 10, unit: '°C' });

export const WIRING_STEP = buildStep('wiring', 'wiring', {
  terminals: [
    { id: 'R', required: true, usualColor: 'red' },
    { id: 'Y1', required: false, usualColor: 'yellow' },
    { id: 'Y2', required: false, usualColor: null },
  ],
  wiringRules: [{ terminal: 'Y2', needs: 'Y1', message: 'Y2 needs Y1' }],
});

export const SYSTEM_STEP = buildStep('system', 'choice', { options: ['Furnace', 'Heat pump'] });

export const HEAT_PUMP_WIRING_STEP = {
  ...WIRING_STEP,
  order: 1,
  showWhen: { stepId: 'system', options: ['Heat pump'] },
};

export function buildDevice(id, overrides) {
  return {
    id,
    label: id,
    equipmentType: 'thermostat',
    commissionState: 'not_started',
    ...overrides,
  };
}

export function buildAnswer(deviceId, stepId, value, updatedAt = '2027-01-10T10:00:00.000Z') {
  return { deviceId, stepId, value, updatedAt };
}
