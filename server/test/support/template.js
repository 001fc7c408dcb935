const STEP_DEFAULTS = {
  hint: null,
  required: true,
  guideSectionId: null,
  showWhen: null,
  pattern: null,
  formatHint: null,
  isSerial: false,
  min: null,
  max: null,
  unit: null,
  minPhotos: null,
  options: null,
  isFunctionalCheck: false,
  terminals: [],
  wiringRules: [],
};

const SERIAL_FIELDS = { kind: 'identifier', pattern: '[0-9A-F]{12}', isSerial: true };

function createSteps(equipmentType, steps) {
  return steps.map((step, index) => ({
    ...STEP_DEFAULTS,
    equipmentType,
    order: index + 1,
    prompt: step.id,
    label: step.id,
    ...step,
  }));
}

/** A thermostat with every kind of step, and a gateway with only a serial. */
export const TEMPLATE_STEPS = [
  ...createSteps('thermostat', [
    { id: 'serial', ...SERIAL_FIELDS },
    {
      id: 'wiring',
      kind: 'wiring',
      terminals: [{ id: 'R', description: 'Power', required: true, usualColor: 'red' }],
    },
    { id: 'setpoint', kind: 'setpoint', min: 10, max: 30, unit: '°C' },
    { id: 'photos', kind: 'photo', minPhotos: 1 },
    { id: 'system', kind: 'choice', options: ['Furnace', 'Heat pump'], required: false },
    {
      id: 'valve',
      kind: 'choice',
      options: ['O', 'B'],
      showWhen: { stepId: 'system', options: ['Heat pump'] },
    },
    { id: 'note', kind: 'note', required: false },
  ]),
  ...createSteps('gateway', [{ id: 'gateway-serial', ...SERIAL_FIELDS }]),
];
