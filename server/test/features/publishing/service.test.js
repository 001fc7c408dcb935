import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { afterEach, beforeEach, test } from 'node:test';
import { findLatestGuide } from '../../../src/features/guide/queries.js';
import {
  publishGuide,
  publishTemplates,
  readGuide,
} from '../../../src/features/publishing/index.js';
import { findLatestTemplate } from '../../../src/features/templates/queries.js';
import {
  captureProblems,
  createSectionText,
  createStep,
  createSvg,
  writeDirectory,
  writeTemplateFile,
} from '../../support/content-files.js';
import { createTestContext } from '../../support/environment.js';

const SAFETY = { 'safety.md': createSectionText('safety') };
const WIRING = {
  'wiring.md': createSectionText('wiring', '![Terminals](terminals.svg)'),
  'terminals.svg': createSvg(),
};
const LINKED_STEP = createStep({ guideSectionId: 'wiring' });

let context;
let close;
beforeEach(async () => ({ context, close } = await createTestContext()));
afterEach(() => close());

const publishFiles = async (files) => publishGuide(context, await writeDirectory(files));
const publishSteps = async (...steps) => publishTemplates(context, await writeTemplateFile(steps));

/** Leaves an install on template version 1, which links to "wiring" while version 2 does not. */
async function createInstallOnEarlierTemplate(status) {
  await publishFiles({ ...SAFETY, ...WIRING });
  await publishSteps(LINKED_STEP);
  await publishSteps();
  await context.pool.query(
    `WITH site AS (
       INSERT INTO sites (name, address_line, city, contact_name)
       VALUES ('Diner', '1 Main St', 'Tacoma', 'Dana') RETURNING id
     ), technician AS (
       INSERT INTO accounts (org_id, email, display_name, role)
       VALUES ('maker', 'alex@maker.example', 'Alex', 'technician') RETURNING id
     )
     INSERT INTO installs (site_id, technician_id, scheduled_date, template_version, status)
     SELECT site.id, technician.id, current_date, 1, $1 FROM site, technician`,
    [status],
  );
}

test('publishes changed templates as the next version', async () => {
  await publishSteps();

  await publishSteps(createStep());

  const { version, steps } = await findLatestTemplate(context.pool);
  assert.deepEqual([version, steps.length], [2, 6]);
});

test('keeps the template version when the content is identical', async () => {
  await publishSteps(createStep());

  const result = await publishSteps(createStep());

  assert.deepEqual(result, { version: 1, isChanged: false, stepCount: 6, movedCount: 0 });
});

test('gives concurrent publications different versions', async () => {
  const results = await Promise.all([publishSteps(), publishSteps(createStep())]);

  assert.deepEqual(results.map(({ version }) => version).sort(), [1, 2]);
});

test('asks for the guide before templates that link to it', async () => {
  await assert.rejects(publishSteps(LINKED_STEP), /Publish the guide first/);
});

test('reports a broken guide link together with the other problems', async () => {
  await publishFiles(SAFETY);

  const problems = await captureProblems(publishSteps({ ...LINKED_STEP, min: 1 }));

  assert.deepEqual(
    problems.map(({ field }) => field),
    ['steps[0].min', 'steps[0].guideSectionId'],
  );
});

test('checks the guide link of a wiring rule', async () => {
  await publishFiles(SAFETY);
  const step = createStep({
    kind: 'wiring',
    terminals: ['Y1', 'Y2'].map((id) => ({ id, description: 'Cooling' })),
    wiringRules: [
      { terminal: 'Y2', needs: 'Y1', message: 'Y2 needs Y1.', guideSectionId: 'stages' },
    ],
  });

  await assert.rejects(publishSteps(step), /wiringRules\[0\]\.guideSectionId: .* "stages"/);
});

test('stores no templates when the file has a problem', async () => {
  await captureProblems(publishSteps(createStep({ min: 1 })));

  assert.equal(await findLatestTemplate(context.pool), null);
});

test('stores each guide image under its key', async () => {
  await publishFiles(WIRING);

  const { images } = await findLatestGuide(context.pool);
  const { size } = await fs.stat(context.mediaStore.getGuideImagePath(images[0].key));
  assert.equal(size, images[0].bytes);
});

test('keeps the guide version when the content is identical', async () => {
  await publishFiles(WIRING);

  const result = await publishFiles(WIRING);

  assert.deepEqual(result, { version: 1, isChanged: false, sectionCount: 1, imageCount: 1 });
});

test('publishes a new guide version when only an image changes', async () => {
  await publishFiles(WIRING);

  const { version } = await publishFiles({ ...WIRING, 'terminals.svg': createSvg('blue') });

  assert.equal(version, 2);
});

test('keeps the key of an unchanged image in a new guide version', async () => {
  await publishFiles(WIRING);
  const earlierGuide = await findLatestGuide(context.pool);

  await publishFiles({ ...SAFETY, ...WIRING });

  assert.deepEqual((await findLatestGuide(context.pool)).images, earlierGuide.images);
});

test('gives the new version only to the sections that changed', async () => {
  await publishFiles({ ...SAFETY, ...WIRING });

  await publishFiles({ 'safety.md': createSectionText('safety', 'Lock out.'), ...WIRING });

  const { sections } = await findLatestGuide(context.pool);
  assert.deepEqual(
    sections.map(({ version }) => version),
    [2, 1],
  );
});

test('stores neither the guide nor its images when a section has a problem', async () => {
  const { images } = await readGuide(await writeDirectory(WIRING));

  await captureProblems(publishFiles({ ...WIRING, 'empty.md': createSectionText('empty', '') }));

  assert.equal(await findLatestGuide(context.pool), null);
  await assert.rejects(fs.stat(context.mediaStore.getGuideImagePath(images[0].key)));
});

test('refuses to drop a section that the latest template links to', async () => {
  await publishFiles({ ...SAFETY, ...WIRING });
  await publishSteps(LINKED_STEP);

  await assert.rejects(publishFiles(SAFETY), /Section "wiring" is missing, but step "extra"/);
});

test('refuses to drop a section that the template of an open install links to', async () => {
  await createInstallOnEarlierTemplate('in_progress');

  await assert.rejects(publishFiles(SAFETY), /template version 1 links to it/);
});

test('drops a section that only the template of an approved install links to', async () => {
  await createInstallOnEarlierTemplate('approved');

  const { isChanged } = await publishFiles(SAFETY);

  assert.equal(isChanged, true);
});

const TAUGHT_FIELDS = `equipmentTypes: [gateway]
examples:
  - passage: Set it
    questions: [how long]
chapter:`;
const TAUGHT_TIMER = {
  'timer.md': createSectionText('timer', 'Set it.').replace('chapter:', TAUGHT_FIELDS),
};

test('a new edition keeps a section’s equipment and example questions', async () => {
  await publishFiles(TAUGHT_TIMER);

  await publishFiles({ 'manual.md': '# Basics\n## About timer\nSet it. Then wait.' });

  const [{ equipmentTypes, examples }] = (await findLatestGuide(context.pool)).sections;
  assert.deepEqual(equipmentTypes, ['gateway']);
  assert.deepEqual(examples, [{ passage: 'Set it', questions: ['how long'] }]);
});

for (const [description, files] of [
  ['whose section is gone', SAFETY],
  ['whose passage is rewritten', { 'timer.md': createSectionText('timer', 'Turn the dial.') }],
  ['that the file replaces', { 'timer.md': TAUGHT_TIMER['timer.md'].replace('how long', 'when') }],
]) {
  test(`a new edition warns of an example question ${description}`, async () => {
    await publishFiles(TAUGHT_TIMER);
    const messages = [];

    await publishGuide(context, await writeDirectory(files), {
      onWarning: ({ message }) => messages.push(message),
    });

    assert.deepEqual(messages, [
      'These example questions of “About timer” are dropped, and stay in version 1: “how long”',
    ]);
  });
}
