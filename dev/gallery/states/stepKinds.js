import { createWiring } from '../../seed/surveys';
import { addFlag } from './preparations';

const BLANK_DEVICE = 'Dining room';
const FINISHED_DEVICE = 'Kitchen';
const NOTE = {
  'thermostat-note': 'The transformer is on breaker 14, in the panel by the back door.',
};

/** One thermostat step of each kind. A note has no invalid value, and a photo step has no value. */
const STEPS_BY_KIND = {
  identifier: {
    stepId: 'thermostat-id',
    invalidValue: 'A4C1380F72',
    comment: 'The label ends in B9.',
  },
  wiring: {
    stepId: 'thermostat-wiring',
    invalidValue: createWiring({ R: 'red', W1: 'white' }),
    comment: 'The photo shows black on C.',
  },
  setpoint: {
    stepId: 'thermostat-heat-setpoint',
    invalidValue: { text: '68', unit: '°C' },
    comment: 'The customer asked for 21 °C.',
  },
  photo: { stepId: 'thermostat-photos', comment: 'Terminal letters are out of focus.' },
  choice: { stepId: 'thermostat-cool-check', comment: 'Run cooling for ten minutes first.' },
  note: { stepId: 'thermostat-note', comment: 'Say which breaker feeds the unit.' },
};

async function launchWithThermostats(app) {
  await app.launch();
  await app.saveAnswers(BLANK_DEVICE, { 'thermostat-system': 'Conventional' });
  await app.saveAnswers(FINISHED_DEVICE, NOTE);
}

const setStatus = (app, status) =>
  app.changeInOffice(({ install }) => {
    install.status = status;
  });

function createKindStates([kind, { stepId, invalidValue, comment }]) {
  const createState = (label, prepare) => async (app) => {
    await launchWithThermostats(app);
    await prepare?.(app);
    await app.showStep(label, stepId);
  };

  return {
    [`step-${kind}-empty`]: createState(BLANK_DEVICE),
    [`step-${kind}-valid`]: createState(FINISHED_DEVICE),
    ...(invalidValue && {
      [`step-${kind}-invalid`]: createState(BLANK_DEVICE, (app) =>
        app.saveAnswers(BLANK_DEVICE, { [stepId]: invalidValue }),
      ),
    }),
    [`step-${kind}-read-only`]: createState(FINISHED_DEVICE, (app) => setStatus(app, 'submitted')),
    [`step-${kind}-flagged`]: createState(FINISHED_DEVICE, async (app) => {
      await setStatus(app, 'returned');
      await addFlag(app, { label: FINISHED_DEVICE, stepId, kind: 'return', comment });
    }),
  };
}

export const STEP_KIND_STATES = {
  ...Object.assign({}, ...Object.entries(STEPS_BY_KIND).map(createKindStates)),

  async 'step-photo-invalid'(app) {
    await launchWithThermostats(app);
    app.setOnline(false);
    await app.addPhoto(BLANK_DEVICE, 'thermostat-photos', 'thermostat-wiring');
    await app.showStep(BLANK_DEVICE, 'thermostat-photos');
  },
  async 'step-choice-invalid'(app) {
    await launchWithThermostats(app);
    await app.changeInOffice(({ answers }) => {
      answers.find(({ stepId }) => stepId === 'thermostat-cool-check').value = 'Not an option';
    });
    await app.showStep(FINISHED_DEVICE, 'thermostat-cool-check');
  },
};
