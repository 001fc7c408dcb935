import { failWithFullDisk } from '../../fakes/faults';
import { createWiring } from '../../seed/surveys';
import { addFlag } from './preparations';

async function showBlankWiring(app) {
  await app.launch();
  await app.saveAnswers('Dining room', {
    'thermostat-id': 'A4C1380F72B9',
    'thermostat-system': 'Conventional',
  });
  await app.showStep('Dining room', 'thermostat-wiring');
}

async function failToSave(app) {
  await app.launch();
  await app.showStep('Dining room', 'thermostat-heat-setpoint');
  app.adapters.keyValueStorage.setItems = failWithFullDisk;
  await app.tap('survey:setpoint.increase');
}

export const SURVEY_STATES = {
  async 'survey-step-list'(app) {
    await showBlankWiring(app);
    await app.tap('survey:stepList');
  },
  async 'survey-usual-wiring'(app) {
    await showBlankWiring(app);
    await app.tap('survey:wiring.usual');
  },
  async 'survey-wire-color'(app) {
    await app.launch();
    await app.showStep('Kitchen', 'thermostat-wiring');
    await app.tapName('Y1,');
  },
  async 'survey-wiring-warning'(app) {
    await app.launch();
    const wiring = createWiring({ R: 'red', C: 'blue', Y1: 'yellow', W1: 'white' });
    await app.saveAnswers('Kitchen', { 'thermostat-wiring': wiring });
    await app.showStep('Kitchen', 'thermostat-wiring');
  },
  async 'survey-same-as'(app) {
    await showBlankWiring(app);
    await app.tap('survey:sameAs.device', { device: app.getDevice('Kitchen').label });
  },
  async 'survey-below-zero'(app) {
    await app.launch({ completedCount: 7 });
    await app.showStep('Walk-in freezer', 'refrigeration-freezer-setpoint');
  },
  async 'survey-duplicate-serial'(app) {
    await app.launch();
    await app.saveAnswers('Dining room', { 'thermostat-id': app.getDevice('Kitchen').serial });
    await app.showStep('Dining room', 'thermostat-id');
  },
  async 'survey-advice-flag'(app) {
    await app.launch();
    const comment = 'The C terminal is hidden. Take one more before the cover goes on.';
    await addFlag(app, { label: 'Kitchen', stepId: 'thermostat-photos', kind: 'advice', comment });
    await app.showStep('Kitchen', 'thermostat-photos');
  },
  'survey-save-failed': failToSave,
  async 'survey-leave-unsaved'(app) {
    await failToSave(app);
    await app.tap('survey:next');
  },
  async 'survey-device-removed'(app) {
    await showBlankWiring(app);
    await app.changeInOffice((bundle) => {
      const index = bundle.devices.findIndex(({ id }) => id === app.getDevice('Dining room').id);
      bundle.removed.devices = bundle.devices.splice(index, 1);
    });
  },
};
