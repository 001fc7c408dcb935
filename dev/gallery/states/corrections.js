import { commissionDevice, flushOutbox } from '@store/thunks';

import { REJECTED_SERIAL } from '../../seed/serials';
import { completeDevice } from './preparations';

export const CORRECTION_STATES = {
  async 'survey-change-serial'(app) {
    await app.launch();
    await app.showStep('Kitchen', 'thermostat-id');
    await app.tap('survey:serialLock.change');
  },
  async 'survey-serial-rejected'(app) {
    await app.launch();
    await completeDevice(app, 'Dining room', REJECTED_SERIAL);
    await app.dispatch(commissionDevice(app.getTarget('Dining room')));
    await app.dispatch(flushOutbox());
    await app.showStep('Dining room', 'thermostat-id');
  },
  async 'survey-gap-warning'(app) {
    await app.launch();
    await app.saveAnswers('Kitchen', {
      'thermostat-heat-setpoint': { text: '80', unit: '°F' },
      'thermostat-cool-setpoint': { text: '60', unit: '°F' },
    });
    await app.showStep('Kitchen', 'thermostat-cool-setpoint');
  },
  async 'survey-starts-negative'(app) {
    await app.launch();
    await app.saveAnswers('Walk-in freezer', { 'refrigeration-box-type': 'Freezer' });
    await app.showStep('Walk-in freezer', 'refrigeration-freezer-setpoint');
  },
};
