import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';
import { EQUIPMENT_TYPES } from '../../domain/equipment.js';
import { getStepsOfType } from '../../domain/steps.js';
import { getDraft } from '../../src/features/drafts/service.js';
import { stepSchema } from '../../src/features/publishing/schemas.js';
import { insertTemplate } from '../../src/features/templates/queries.js';
import { readFormValues } from '../support/form-values.js';
import { postFormTwice, startOfficeServer } from '../support/office-client.js';
import { getRelease1Path } from '../support/release-1.js';
import { TEMPLATE_STEPS } from '../support/template.js';

const server = await startOfficeServer();
const { office, context } = server;
after(server.close);

const NEW_NOTE_PATH = '/drafts/surveys/thermostat/new-step?kind=note';

const readDraft = () => getDraft(context.pool, 'surveys');
const readStep = async (stepId) =>
  (await readDraft()).content.steps.find(({ id }) => id === stepId);
const getPath = (id, type = 'thermostat') => `/drafts/surveys/${type}/steps/${id}`;
const readForm = async (path) => readFormValues(await office.readPage(path), 'step-form');

function publishSteps(steps) {
  const orderedSteps = EQUIPMENT_TYPES.flatMap((type) => getStepsOfType(steps, type));
  return insertTemplate(context.pool, { version: 1, steps: orderedSteps });
}

async function saveForm(path, fields) {
  return office.postForm(path, { ...(await readForm(path)), ...fields });
}

/** Publishes `TEMPLATE_STEPS`, with `fields` in the step `stepId`. */
function publishWith(stepId, fields) {
  return publishSteps(
    TEMPLATE_STEPS.map((step) => (step.id === stepId ? { ...step, ...fields } : step)),
  );
}

async function assertSavesUnchanged({ id, equipmentType }) {
  const { status } = await saveForm(getPath(id, equipmentType));
  assert.deepEqual([id, status, (await readDraft()).isEdited], [id, 303, false]);
}

beforeEach(() =>
  context.pool.query('UPDATE drafts SET content = NULL; DELETE FROM template_versions'),
);

test('saves each step of a release 1 template unchanged', async () => {
  const file = JSON.parse(await fs.readFile(getRelease1Path('formats', 'templates.json')));
  const steps = file.steps.map((step) => stepSchema.parse(step));
  await publishSteps(steps);

  for (const step of steps) await assertSavesUnchanged(step);
});

test('saves a check that has no outcomes unchanged', async () => {
  await publishWith('system', { isFunctionalCheck: true });

  await assertSavesUnchanged({ id: 'system' });
});

for (const pattern of ['TS\\-[0-9]{4}', '[0-9]{4,4}', '[0-9]{0,4}', 'SN [0-9]{4}']) {
  test(`saves the pattern ${pattern} unchanged`, async () => {
    await publishWith('serial', { pattern });

    await assertSavesUnchanged({ id: 'serial' });
  });
}

test('adds a step once when its form is posted twice', async () => {
  await publishSteps(TEMPLATE_STEPS);
  const fields = { ...(await readForm(NEW_NOTE_PATH)), prompt: 'Anything else?', label: 'Remarks' };

  await postFormTwice(office, NEW_NOTE_PATH, fields);

  assert.equal((await readDraft()).content.steps.length, TEMPLATE_STEPS.length + 1);
});

test('reports no conflict when an edit is posted twice', async () => {
  await publishSteps(TEMPLATE_STEPS);
  const fields = { ...(await readForm(getPath('note'))), prompt: 'Anything else?' };

  const responses = await postFormTwice(office, getPath('note'), fields);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [303, 303],
  );
});

test('does not move a condition to another answer after a rejected save', async () => {
  await publishWith('system', { options: ['Heat pump', 'Furnace', 'Boiler'] });
  const rejection = await saveForm(getPath('system'), { option: ['', 'Furnace', 'Boiler'] });

  await office.postForm(getPath('system'), readFormValues(rejection.text, 'step-form'));

  assert.deepEqual((await readStep('valve')).showWhen.options, ['Heat pump']);
});

test('keeps a pasted text that is far too long in its field', async () => {
  await publishSteps(TEMPLATE_STEPS);
  const hint = 'a'.repeat(5000);

  const { text } = await saveForm(getPath('note'), { hint });

  assert.equal(readFormValues(text, 'step-form').hint, hint);
});

for (const [stepId, fields] of [
  ['setpoint', { min: 'cold' }],
  ['setpoint', { min: '' }],
  ['setpoint', { min: '31' }],
  ['setpoint', { max: '9'.repeat(400) }],
  ['setpoint', { min: '0', max: '1,500' }],
  ['photos', { minPhotos: '1.5' }],
  ['photos', { minPhotos: '21' }],
]) {
  test(`rejects ${JSON.stringify(fields).slice(0, 40)} beside its field`, async () => {
    await publishSteps(TEMPLATE_STEPS);

    const { status, text } = await saveForm(getPath(stepId), fields);

    assert.deepEqual([status, text.includes('aria-invalid="true"')], [422, true]);
  });
}
