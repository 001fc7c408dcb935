import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { readTemplateFile } from '../../../src/features/publishing/index.js';
import {
  captureProblems,
  createStep,
  SERIAL_STEPS,
  writeTemplateFile,
  writeTemplateText,
} from '../../support/content-files.js';

const SETPOINT = { kind: 'setpoint', min: 10, max: 30, unit: '°C' };
const CHOICE = { id: 'system', kind: 'choice', options: ['Conventional', 'Heat pump'] };
const TERMINAL = { id: 'R', description: '24 V power' };
const WIRING = { kind: 'wiring', terminals: [TERMINAL] };

async function readStep(fields) {
  const steps = await readTemplateFile(await writeTemplateFile([createStep(fields)]));
  return steps.find(({ id }) => id === 'extra');
}

async function getProblemFields(...stepFields) {
  const filePath = await writeTemplateFile(stepFields.map(createStep));
  const problems = await captureProblems(readTemplateFile(filePath));
  return problems.map(({ field }) => field);
}

test('fills in the fields that a step omits', async () => {
  const { hint, showWhen, options, isSerial, terminals } = await readStep({});

  assert.deepEqual([hint, showWhen, options, isSerial, terminals], [null, null, null, false, []]);
});

test('requires one photo by default', async () => {
  assert.equal((await readStep({ kind: 'photo' })).minPhotos, 1);
});

test('accepts zero as the end of a range', async () => {
  assert.equal((await readStep({ ...SETPOINT, min: 0 })).min, 0);
});

test('accepts steps as the API sends them', async () => {
  const steps = await readTemplateFile(await writeTemplateFile([createStep(WIRING)]));

  const filePath = await writeTemplateText(JSON.stringify({ steps }));

  assert.deepEqual(await readTemplateFile(filePath), steps);
});

test('reads a file with a BOM and CRLF like a clean one', async () => {
  const cleanPath = await writeTemplateFile([createStep(SETPOINT)]);
  const text = await fs.readFile(cleanPath, 'utf8');

  const filePath = await writeTemplateText(`\uFEFF${text.replaceAll('\n', '\r\n')}`);

  assert.deepEqual(await readTemplateFile(filePath), await readTemplateFile(cleanPath));
});

const INVALID_STEPS = [
  ['an unknown kind', { kind: 'video' }, 'kind'],
  ['a blank prompt', { prompt: ' ' }, 'prompt'],
  ['the reserved id', { id: 'commission' }, 'id'],
  ['a field of another kind', { min: 0 }, 'min'],
  ['a pattern that does not compile', { kind: 'identifier', pattern: '[0-9' }, 'pattern'],
  ['an inverted range', { ...SETPOINT, min: 40 }, 'min'],
  [
    'a difference that is not a temperature',
    { ...SETPOINT, unit: 'h', isDifference: true },
    'isDifference',
  ],
  [
    'a gap rule on an unknown step',
    { ...SETPOINT, gapRule: { stepId: 'heat', minGap: 2, message: 'Too close.' } },
    'gapRule.stepId',
  ],
  ['a setpoint with no unit', { ...SETPOINT, unit: null }, 'unit'],
  ['more required photos than a step holds', { kind: 'photo', minPhotos: 21 }, 'minPhotos'],
  ['a choice with no options', { kind: 'choice' }, 'options'],
  ['a repeated option', { kind: 'choice', options: ['Yes', 'Yes'] }, 'options[1]'],
  ['wiring with no terminals', { kind: 'wiring' }, 'terminals'],
  ['a repeated terminal', { ...WIRING, terminals: [TERMINAL, TERMINAL] }, 'terminals[1].id'],
  [
    'a usual colour outside the palette',
    { ...WIRING, terminals: [{ ...TERMINAL, usualColor: 'mauve' }] },
    'terminals[0].usualColor',
  ],
  [
    'a wiring rule on an unknown terminal',
    { ...WIRING, wiringRules: [{ terminal: 'R', needs: 'C', message: 'R needs C.' }] },
    'wiringRules[0].needs',
  ],
  [
    'a condition on an unknown step',
    { showWhen: { stepId: 'x', options: ['A'] } },
    'showWhen.stepId',
  ],
];

for (const [description, fields, expectedField] of INVALID_STEPS) {
  test(`rejects ${description}`, async () => {
    assert.deepEqual(await getProblemFields(fields), [`steps[0].${expectedField}`]);
  });
}

test('rejects a misspelled field', async () => {
  assert.deepEqual(await getProblemFields({ hnit: 'Look up.' }), ['steps[0]']);
});

test('rejects a repeated step id', async () => {
  assert.deepEqual(await getProblemFields({}, { order: 3 }), ['steps[1].id']);
});

test('rejects a repeated order within an equipment type', async () => {
  assert.deepEqual(await getProblemFields({}, { id: 'other' }), ['steps[1].order']);
});

test('rejects a second serial step of an equipment type', async () => {
  const fields = await getProblemFields({ kind: 'identifier', isSerial: true });

  assert.deepEqual(fields, ['steps[3].isSerial']);
});

test('rejects an optional serial step', async () => {
  const steps = SERIAL_STEPS.with(0, { ...SERIAL_STEPS[0], required: false });
  const filePath = await writeTemplateText(JSON.stringify({ steps }));

  const [problem] = await captureProblems(readTemplateFile(filePath));

  assert.equal(problem.field, 'steps[0].required');
});

test('names an equipment type that has no serial step', async () => {
  const steps = [{ ...SERIAL_STEPS[0], isSerial: false }];
  const filePath = await writeTemplateText(JSON.stringify({ steps }));

  await assert.rejects(readTemplateFile(filePath), /gateway needs a step with isSerial/);
});

test('reads a template for one equipment type alone', async () => {
  const filePath = await writeTemplateText(JSON.stringify({ steps: [SERIAL_STEPS[0]] }));

  const steps = await readTemplateFile(filePath);

  assert.deepEqual(
    steps.map(({ equipmentType }) => equipmentType),
    ['gateway'],
  );
});

test('rejects a condition on a later choice', async () => {
  const showWhen = { stepId: 'system', options: ['Heat pump'] };

  const fields = await getProblemFields({ showWhen }, { ...CHOICE, order: 3 });

  assert.deepEqual(fields, ['steps[0].showWhen.stepId']);
});

test('rejects a condition on an option that the choice lacks', async () => {
  const showWhen = { stepId: 'system', options: ['Boiler'] };

  const fields = await getProblemFields(CHOICE, { order: 3, showWhen });

  assert.deepEqual(fields, ['steps[1].showWhen.options[0]']);
});

test('does not report a condition because its choice is malformed', async () => {
  const showWhen = { stepId: 'system', options: ['Heat pump'] };

  const fields = await getProblemFields({ ...CHOICE, label: '' }, { order: 3, showWhen });

  assert.deepEqual(fields, ['steps[0].label']);
});

test('reports the problems of every step at once', async () => {
  const fields = await getProblemFields({ id: 'first', kind: 'video' }, { ...SETPOINT, min: 40 });

  assert.deepEqual(fields, ['steps[0].kind', 'steps[1].min']);
});

for (const text of ['{ "steps": [', 'null', '{ "steps": [null] }']) {
  test(`names the file whose content is ${text}`, async () => {
    const filePath = await writeTemplateText(text);

    const [problem] = await captureProblems(readTemplateFile(filePath));

    assert.equal(problem.file, filePath);
  });
}

test('says how to save a file that is not UTF-8', async () => {
  const filePath = await writeTemplateText(Buffer.from('{ "unit": "°C" }', 'latin1'));

  await assert.rejects(readTemplateFile(filePath), /Save it with the UTF-8 encoding/);
});
