import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { getDraft } from '../../src/features/drafts/service.js';
import { findLatestTemplate } from '../../src/features/templates/queries.js';
import { readFieldValue, startOfficeServer } from '../support/office-client.js';

const server = await startOfficeServer();
const { office, context } = server;
after(server.close);

const SURVEY_PATH = '/drafts/surveys/thermostat';
const NOTE_FIELDS = { kind: 'note', prompt: 'Anything else?', label: 'Remarks' };
const SYSTEM_FIELDS = {
  kind: 'choice',
  prompt: 'Which system?',
  label: 'System',
  option: ['Gas', 'Heat pump'],
};
const SERIAL_FIELDS = {
  kind: 'identifier',
  prompt: 'Scan it',
  label: 'Serial',
  isSerial: 'on',
  required: 'on',
};
const HEAT_FIELDS = {
  kind: 'setpoint',
  prompt: 'Heat?',
  label: 'Heat',
  min: '10',
  max: '30',
  unit: '°C',
};

const readDraft = () => getDraft(context.pool, 'surveys');
const readSteps = async () => (await readDraft()).content.steps;
const readStep = async (name) => (await readSteps()).find(({ id }) => id === `thermostat-${name}`);
const getStepPath = (name) => `${SURVEY_PATH}/steps/thermostat-${name}`;

async function readFingerprint(path) {
  return readFieldValue(await office.readPage(`${path}?kind=note`), 'fingerprint');
}

async function postStep(path, fields) {
  return office.postForm(path, { fingerprint: await readFingerprint(path), ...fields });
}

async function postWithRevision(path, fields) {
  return office.postForm(path, { revision: (await readDraft()).revision, ...fields });
}

const addStep = (fields) => postStep(`${SURVEY_PATH}/new-step`, fields);
const saveStep = (name, fields) => postStep(getStepPath(name), fields);
const postAction = (name, action) => postWithRevision(`${getStepPath(name)}/action`, { action });
const deleteStep = (name) => postWithRevision(`${getStepPath(name)}/delete`);

async function addConditionalNote() {
  await addStep(SYSTEM_FIELDS);
  await addStep({
    ...NOTE_FIELDS,
    showWhen: 'thermostat-system',
    'showWhen:thermostat-system': 'Gas',
  });
}

async function readPreview(fields) {
  const form = { fingerprint: '', ...SERIAL_FIELDS, ...fields };
  return (await office.postForm(`${getStepPath('serial')}/preview`, form)).text;
}

beforeEach(async () => {
  await context.pool.query('UPDATE drafts SET content = NULL; DELETE FROM template_versions');
  await office.postForm(SURVEY_PATH);
});

test('publishes the starter surveys of every equipment type with no guide', async () => {
  for (const type of ['gateway', 'controller', 'refrigeration_unit', 'temp_sensor']) {
    await office.postForm(`/drafts/surveys/${type}`);
  }

  await postWithRevision('/drafts/surveys/review');

  const { steps } = await findLatestTemplate(context.pool);
  assert.equal(steps.filter(({ isSerial }) => isSerial).length, 5);
});

test('offers only the surveyed equipment types for a new install', async () => {
  await postWithRevision('/drafts/surveys/review');
  const site = { name: 'Deli', addressLine: '1 Main St', city: 'Tacoma', contactName: 'Dana' };
  const { headers } = await office.postForm('/sites/new?next=install', site);

  const page = await office.readPage(headers.location.replace('/office', ''));

  assert.deepEqual(page.match(/name="\w+Count"/g), ['name="thermostatCount"']);
});

test('appends a new step to its survey', async () => {
  await addStep(NOTE_FIELDS);

  assert.equal((await readSteps()).at(-1).prompt, 'Anything else?');
});

test('stores each Spanish text under its English text', async () => {
  await addStep({ ...SYSTEM_FIELDS, labelEs: 'Sistema', optionEs: ['', 'Bomba de calor'] });

  const { translations } = await readStep('system');
  assert.deepEqual(translations, { es: { System: 'Sistema', 'Heat pump': 'Bomba de calor' } });
});

test('stores the outcome of each answer of a check', async () => {
  await addStep({
    ...SYSTEM_FIELDS,
    isFunctionalCheck: 'on',
    optionOutcome: ['passed', 'problem'],
  });

  assert.deepEqual((await readStep('system')).outcomes, { Gas: 'passed', 'Heat pump': 'problem' });
});

test('asks for the outcomes of a check', async () => {
  const response = await addStep({ ...SYSTEM_FIELDS, isFunctionalCheck: 'on' });

  assert.match(response.text, /Choose what each answer means/);
});

test('reads numbers with a decimal comma and a typographic minus sign', async () => {
  await saveStep('heat', { ...HEAT_FIELDS, min: '−2,5' });

  assert.equal((await readStep('heat')).min, -2.5);
});

test('shows a standard value outside the range beside its field', async () => {
  const response = await saveStep('heat', { ...HEAT_FIELDS, standardValue: '45' });

  assert.match(response.text, /id="standardValue-error">45 is outside the range of 10 to 30/);
});

test('keeps the typed rows of a step that is rejected', async () => {
  const response = await addStep({ ...SYSTEM_FIELDS, prompt: '' });

  assert.equal(response.status, 422);
  assert.match(response.text, /value="Heat pump"/);
});

test('builds the pattern of a described format', async () => {
  const description = { prefix: 'TS.', characterSet: 'digits', minLength: '6', maxLength: '8' };

  await saveStep('serial', { ...SERIAL_FIELDS, format: 'described', ...description });

  assert.equal((await readStep('serial')).pattern, 'TS\\.[0-9]{6,8}');
});

test('shows what the phone reads from a pasted label', async () => {
  const preview = await readPreview({ format: 'mac', sampleLabel: 'S/N: a4:c1:38:0f:72:b9' });

  assert.match(preview, /The phone reads <code>A4C1380F72B9/);
});

test('does not run a pattern that can backtrack badly on a pasted label', async () => {
  const sampleLabel = `${'A'.repeat(60)}!`;

  const preview = await readPreview({ format: 'custom', pattern: '([A-Z0-9]+-?)+', sampleLabel });

  assert.match(preview, /could freeze/);
});

test('escapes a step’s text in the preview', async () => {
  assert.match(await readPreview({ prompt: '<img src=x>' }), /&lt;img src=x&gt;/);
});

test('gives the serial role to one step at a time', async () => {
  await addStep({ ...SERIAL_FIELDS, label: 'MAC' });

  const serialSteps = (await readSteps()).filter(({ isSerial }) => isSerial);
  assert.deepEqual(
    serialSteps.map(({ label }) => label),
    ['MAC'],
  );
});

test('keeps a condition when its answer is renamed', async () => {
  await addConditionalNote();

  await saveStep('system', {
    ...SYSTEM_FIELDS,
    savedOption: SYSTEM_FIELDS.option,
    option: ['Furnace', 'Heat pump'],
  });

  assert.deepEqual((await readStep('remarks')).showWhen.options, ['Furnace']);
});

test('rejects removing the only answer that shows another step', async () => {
  await addConditionalNote();

  const response = await saveStep('system', { ...SYSTEM_FIELDS, option: ['Boiler', 'Heat pump'] });

  assert.match(response.text, /“Remarks” is shown only for an answer that you removed/);
});

test('moves a step up', async () => {
  await postAction('wiring', 'up');

  const labels = (await readSteps()).map(({ label }) => label);
  assert.deepEqual(labels.slice(0, 2), ['Wiring', 'Serial']);
});

test('rejects moving a step before the choice that shows it', async () => {
  await addConditionalNote();

  assert.match((await postAction('remarks', 'up')).text, /“Remarks” must come after “System”/);
});

test('puts a duplicate after its original', async () => {
  await postAction('wiring', 'duplicate');

  const labels = (await readSteps()).map(({ label }) => label);
  assert.deepEqual(labels.slice(0, 4), ['Serial', 'Wiring', 'Wiring', 'Heat']);
});

test('deletes a step', async () => {
  await deleteStep('wiring');

  assert.equal(await readStep('wiring'), undefined);
});

test('rejects deleting a step that another depends on', async () => {
  await addConditionalNote();

  assert.match((await deleteStep('system')).text, /“Remarks” depends on this step/);
});

test('rejects deleting the serial step', async () => {
  assert.match((await deleteStep('serial')).text, /A survey needs its serial step/);
});

test('does not overwrite a step that another editor saved', async () => {
  const fingerprint = await readFingerprint(getStepPath('heat'));
  await saveStep('heat', { ...HEAT_FIELDS, prompt: 'First editor' });

  const response = await saveStep('heat', { ...HEAT_FIELDS, prompt: 'Second editor', fingerprint });

  assert.equal(response.status, 409);
  assert.equal((await readStep('heat')).prompt, 'First editor');
});

test('saves a step while another editor changes a different one', async () => {
  const fingerprint = await readFingerprint(getStepPath('heat'));
  await postAction('wiring', 'duplicate');

  await saveStep('heat', { ...HEAT_FIELDS, prompt: 'Second editor', fingerprint });

  assert.equal((await readStep('heat')).prompt, 'Second editor');
});

test('shows the changed words on the review page', async () => {
  await postWithRevision('/drafts/surveys/review');
  await saveStep('heat', { ...HEAT_FIELDS, max: '28' });

  assert.match(await office.readPage('/drafts/surveys/review'), /<del>30<\/del><ins>28<\/ins>/);
});

test('does not publish a link to a guide section that is missing', async () => {
  await addStep({ ...NOTE_FIELDS, guideSectionId: 'mounting' });

  const response = await postWithRevision('/drafts/surveys/review');

  assert.equal(response.status, 422);
  assert.equal(await findLatestTemplate(context.pool), null);
});

test('does not ask again to remove a survey that is gone', async () => {
  await postWithRevision(`${SURVEY_PATH}/remove`);

  const { headers } = await office.getPage(`${SURVEY_PATH}/remove`);

  assert.equal(headers.location, '/office/drafts/surveys');
});
