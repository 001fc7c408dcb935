import { INCIDENT_DEFAULTS } from '@domain/incidents';
import { flushOutbox } from '@store/thunks';

import { createClientError } from '../../fakes/api';
import { waitForever } from '../../fakes/faults';

const COOLER = 'Walk-in cooler';
const OTHER_AUTHOR = { id: 'former-assignee', displayName: 'Marco Ruiz' };

function findBundle({ api, installId }) {
  return api.server.bundles.find(({ install }) => install.id === installId);
}

function removeFromServer({ api, socket, installId }) {
  api.server.bundles = api.server.bundles.filter(({ install }) => install.id !== installId);
  return socket.emitChange();
}

/** Makes the fake server treat the technician as a former assignee whose 7 days have ended. */
export function reassignInstall(app) {
  const message = 'This install is no longer assigned to you. Your work stays on this phone.';
  const reject = () => Promise.reject(createClientError(403, 'install_reassigned', message));
  Object.assign(app.api, { getInstallStatus: reject, getBundle: reject, sendAnswers: reject });
  return removeFromServer(app);
}

/** Takes the setpoints off the fake server, as a restore does. */
function loseAnswers(app) {
  return app.changeInOffice((bundle) => {
    bundle.answers = bundle.answers.filter(({ value }) => !value?.unit);
  });
}

function addConflict(app) {
  const { deviceId } = app.getTarget(COOLER);
  const answer = findBundle(app).answers.find(
    (row) => row.deviceId === deviceId && row.value?.unit,
  );
  return app
    .changeInOffice((bundle) => {
      const value = { text: '5', unit: '°C' };
      const { updatedAt } = answer;
      answer.conflicts = [{ value, updatedAt, version: { other: 1 }, authorId: OTHER_AUTHOR.id }];
      bundle.authors = [OTHER_AUTHOR];
    })
    .then(() => ({ deviceId, stepId: answer.stepId }));
}

function addIncidentConflict(app) {
  const { deviceId } = app.getTarget(COOLER);
  return app.changeInOffice((bundle) => {
    const { updatedAt } = bundle.answers[0];
    const edit = { ...INCIDENT_DEFAULTS, updatedAt, reason: 'on_arrival' };
    const otherEdit = { note: 'Door gasket is torn', version: { b: 1 }, authorId: OTHER_AUTHOR.id };
    bundle.incidents.push({
      ...edit,
      id: 'finding',
      kind: 'finding',
      deviceId,
      note: 'Door does not close',
      recordedAt: updatedAt,
      conflicts: [{ ...edit, ...otherEdit }],
    });
    bundle.authors = [OTHER_AUTHOR];
  });
}

const createState = (screenName, prepare) => async (app) => {
  await app.launch({ completedCount: 8 });
  const params = await prepare(app);
  await app.showScreen(screenName, screenName === 'Survey' ? params : undefined);
};

const showMissingInstall = createState('Install', removeFromServer);

export const RECORD_STATES = {
  'records-resending': createState('Install', (app) => {
    app.api.sendAnswers = waitForever;
    return loseAnswers(app);
  }),
  'records-resent': createState('Install', async (app) => {
    await loseAnswers(app);
    await app.dispatch(flushOutbox());
  }),
  'records-missing': showMissingInstall,
  async 'records-missing-remove'(app) {
    await showMissingInstall(app);
    await app.tap('records:remove.action');
  },
  async 'records-missing-sites'(app) {
    await app.launch();
    await removeFromServer(app);
    await app.show();
  },
  async 'records-missing-sign-out'(app) {
    await app.launch();
    await removeFromServer(app);
    await app.show();
    await app.tap('common:openMenu');
    await app.tap('common:destination.Settings');
    await app.tap('auth:signOut');
  },
  'records-reassigned': createState('Install', reassignInstall),
  'records-reassigned-questions': createState('Questions', reassignInstall),
  'records-conflict-step': createState('Survey', addConflict),
  'records-conflict-incident': createState('Checkout', addIncidentConflict),
  'records-conflict-checkout': createState('Checkout', addConflict),
};
