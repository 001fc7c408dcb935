import { getOptionLabel } from '@domain/step-text';
import { DRAFT_IDS, selectSteps } from '@store/selectors';
import { addAttachment, flushOutbox, replaceUnit, saveDraft, saveIncident } from '@store/thunks';

import { previewCommands } from '../../preview/controls';
import { SAMPLE_INSTALLS } from '../../seed/installs';
import { UNUSED_SERIALS } from '../../seed/serials';
import { signInstall } from './preparations';

const SPARE_SERIAL = UNUSED_SERIALS.thermostat[20];
const LONG_NOTE =
  'The condenser fan on the roof unit above the dining room does not start, and its contactor is burnt. '.repeat(
    3,
  );

async function addIncident(app, label, fields) {
  const id = crypto.randomUUID();
  const deviceId = label && app.getDevice(label).id;
  await app.dispatch(saveIncident({ installId: app.installId, id, deviceId, ...fields }));
  return id;
}

const attachPhoto = (app, ownerId) =>
  app.dispatch(
    addAttachment({
      installId: app.installId,
      ownerId,
      picture: { uri: app.content.photoUris['thermostat-wiring'] },
    }),
  );

async function failCheck(app) {
  const stepId = 'thermostat-cool-check';
  await app.saveAnswers('Dining room', { [stepId]: 'No cooling' });
  const finding = { kind: 'finding', stepId, reason: 'on_arrival', note: 'Contactor is burnt.' };
  return addIncident(app, 'Dining room', finding);
}

const leaveDeviceOut = (app, label = 'Line reach-in') =>
  addIncident(app, label, { kind: 'not_installed', reason: 'damaged' });

const leaveEarly = (app) =>
  addIncident(app, null, {
    kind: 'early_departure',
    reason: 'another_day',
    note: 'The roof key is with the landlord until Thursday.',
  });

/** Finishes the reference site with one exception of each type. */
async function launchWithExceptions(app) {
  await app.launch({ completedCount: 13 });
  await attachPhoto(app, await failCheck(app));
  await leaveDeviceOut(app);
  await app.saveAnswers('Bar', { 'thermostat-cool-check': 'Too cold outside to test' });
  await addIncident(app, null, { kind: 'finding', note: 'Water pools under the roof hatch.' });
  const { id: deviceId, serial: previousSerial } = app.getDevice('Kitchen');
  const replacement = { id: crypto.randomUUID(), deviceId, reason: 'dead', previousSerial };
  await app.dispatch(
    replaceUnit({ installId: app.installId, ...replacement, serial: SPARE_SERIAL }),
  );
}

async function showForm(app, kind, label) {
  await app.launch({ completedCount: 4 });
  await app.showScreen('Incident', { kind, deviceId: label && app.getDevice(label).id });
}

async function openSiteMenu(app) {
  await app.launch({ completedCount: 4 });
  await app.showScreen('Install');
  await app.tap('incidents:menu');
}

async function openLeaveEarly(app) {
  await openSiteMenu(app);
  await app.tap('incidents:early_departure.title');
}

/** Types over the note of a saved problem, and then applies `changeBundle` on the server. */
async function editFinding(app, changeBundle) {
  await app.launch();
  const incidentId = await addIncident(app, null, { kind: 'finding', note: 'The roof leaks.' });
  await app.dispatch(flushOutbox());
  await app.show(
    { name: 'Install', params: { installId: app.installId } },
    { name: 'Incident', params: { installId: app.installId, kind: 'finding', incidentId } },
  );
  await app.typeText('incidents:finding.note', 'The roof leaks above the till.');
  await app.changeInOffice(changeBundle);
}

const changeFinding =
  (fields) =>
  ({ incidents: [finding] }) =>
    Object.assign(finding, fields, { version: { ...finding.version, otherPhone: 1 } });

export const INCIDENT_STATES = {
  async 'incident-failed-check'(app) {
    await app.launch({ completedCount: 4 });
    await failCheck(app);
    await app.showStep('Dining room', 'thermostat-cool-check');
    await app.scrollToEnd();
  },
  async 'incident-check-just-failed'(app) {
    await app.launch({ completedCount: 4 });
    await app.showStep('Dining room', 'thermostat-cool-check');
    const step = selectSteps(app.store.getState(), app.installId).find(
      ({ id }) => id === 'thermostat-cool-check',
    );
    await app.tapName(getOptionLabel(step, 'No cooling'));
  },
  'incident-site-menu': openSiteMenu,
  'incident-problem-empty': (app) => showForm(app, 'finding'),
  async 'incident-problem-invalid'(app) {
    await showForm(app, 'finding', 'Bar');
    await app.tap('incidents:finding.action');
  },
  async 'incident-problem-offline'(app) {
    await app.launch();
    await app.setOnline(false);
    const incidentId = await addIncident(app, null, { kind: 'finding', note: LONG_NOTE });
    await attachPhoto(app, incidentId);
    await app.showScreen('Incident', { kind: 'finding', incidentId });
  },
  async 'incident-problem-read-only'(app) {
    await app.launch();
    const finding = { kind: 'finding', reason: 'on_arrival', note: LONG_NOTE };
    const incidentId = await addIncident(app, null, finding);
    await app.changeInOffice(({ install }) => Object.assign(install, { status: 'submitted' }));
    await app.showScreen('Incident', { kind: 'finding', incidentId });
  },
  'incident-edit-changed': (app) => editFinding(app, changeFinding({ note: 'It is a pipe.' })),
  'incident-edit-removed': (app) => editFinding(app, changeFinding({ isWithdrawn: true })),
  'incident-edit-read-only': (app) =>
    editFinding(app, ({ install }) => Object.assign(install, { status: 'submitted' })),
  async 'incident-draft-read-only'(app) {
    await INCIDENT_STATES['incident-edit-read-only'](app);
    await app.tap('common:done');
  },
  async 'incident-draft'(app) {
    await app.launch();
    const { installId, deviceId } = app.getTarget('Bar');
    const target = { kind: 'finding', deviceId };
    const draftId = DRAFT_IDS.incident({ installId, ...target });
    const values = { ...target, id: crypto.randomUUID(), note: LONG_NOTE, original: null };
    await app.dispatch(saveDraft({ installId, draftId, values }));
    await app.showScreen('Install');
  },
  async 'incident-discard'(app) {
    await showForm(app, 'finding');
    await app.typeText('incidents:finding.note', 'The roof leaks');
    await app.tap('common:goBack');
  },
  'incident-cannot-install': (app) => showForm(app, 'not_installed', 'Bar'),
  async 'incident-not-installed'(app) {
    await app.launch();
    await attachPhoto(app, await leaveDeviceOut(app));
    await app.showStep('Line reach-in', 'sensor-id');
  },
  async 'incident-not-installed-undo'(app) {
    await INCIDENT_STATES['incident-not-installed'](app);
    await app.tap('incidents:not_installed.undo');
  },
  'incident-replace-reason': (app) => showForm(app, 'replacement', 'Kitchen'),
  async 'incident-replace-scanned'(app) {
    await showForm(app, 'replacement', 'Kitchen');
    await app.tap('incidents:replacement.reason.dead');
    await app.tap('incidents:replacement.scan');
    previewCommands.showBarcode(SPARE_SERIAL);
    await app.waitForText('incidents:replacement.serial');
  },
  async 'incident-replaced'(app) {
    await launchWithExceptions(app);
    await app.showStep('Kitchen', 'commission');
    await app.scrollToEnd();
  },
  'incident-leave-early': openLeaveEarly,
  async 'incident-leave-early-note'(app) {
    await openLeaveEarly(app);
    await app.tap('incidents:early_departure.reason.no_access');
  },
  async 'incident-left-early-sites'(app) {
    await app.launch({ completedCount: 4 });
    await leaveEarly(app);
    await app.show();
  },
  async 'incident-left-early-overview'(app) {
    await app.launch({ completedCount: 4 });
    await leaveEarly(app);
    await app.showScreen('Install');
  },
  async 'incident-overview'(app) {
    await launchWithExceptions(app);
    await app.showScreen('Install');
    await app.scrollToEnd();
  },
  async 'incident-checkout'(app) {
    await launchWithExceptions(app);
    await app.showScreen('Checkout');
  },
  async 'incident-checkout-since-signing'(app) {
    await app.launch({ completedCount: 13 });
    await signInstall(app);
    await failCheck(app);
    await leaveDeviceOut(app);
    await app.showScreen('Checkout');
    await app.scrollToEnd();
  },
  async 'incident-checkout-unrated'(app) {
    await app.launch({ completedCount: 13 });
    await app.changeInOffice(({ steps }) => steps.forEach((step) => delete step.outcomes));
    await app.showScreen('Checkout');
  },
  async 'incident-checkout-nothing-installed'(app) {
    await app.launch({ installName: 'small' });
    for (const { label } of SAMPLE_INSTALLS.small.devices) await leaveDeviceOut(app, label);
    await app.showScreen('Checkout');
  },
};
