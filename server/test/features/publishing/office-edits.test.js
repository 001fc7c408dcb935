import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { changeDraft, getDraft } from '../../../src/features/drafts/service.js';
import { findLatestGuide } from '../../../src/features/guide/queries.js';
import { createGuideArchive } from '../../../src/features/publishing/guide-archive.js';
import { publishGuideDraft } from '../../../src/features/publishing/guide-publication.js';
import { publishGuide, publishTemplates } from '../../../src/features/publishing/index.js';
import { formatTemplateFile } from '../../../src/features/publishing/template-file.js';
import { deleteDraftStep, publishSurveysDraft } from '../../../src/features/surveys/service.js';
import { findLatestTemplate } from '../../../src/features/templates/queries.js';
import { runCli } from '../../support/cli.js';
import {
  createSectionText,
  createStep,
  writeDirectory,
  writeTemplateFile,
  writeTemplateText,
} from '../../support/content-files.js';
import { createTestContext } from '../../support/environment.js';

const { context, env, close } = await createTestContext();
after(close);
beforeEach(() =>
  context.pool.query(
    `DELETE FROM guide_versions; DELETE FROM template_versions;
     UPDATE drafts SET content = NULL, office_base_version = NULL, carried_questions = '{}'`,
  ),
);

const FILES = { '1.md': createSectionText('safety'), '2.md': createSectionText('wiring') };
const OFFICE_TEXT = 'Lock out the breaker.';

const importGuide = async (files, options) =>
  publishGuide(context, await writeDirectory(files), options);

async function publishSectionsInOffice(getNextSections) {
  await changeDraft(context, 'guide', {}, (content) => ({
    ...content,
    sections: getNextSections(content.sections),
  }));
  await publishGuideDraft(context, { revision: (await getDraft(context.pool, 'guide')).revision });
}

const publishSafetyInOffice = (fields) =>
  publishSectionsInOffice(([safety, ...others]) => [{ ...safety, ...fields }, ...others]);

/** Imports a survey with the step `extra`, deletes that step in the office, and returns the file. */
async function deleteImportedStepInOffice() {
  const filePath = await writeTemplateFile([createStep()]);
  await publishTemplates(context, filePath);
  await deleteDraftStep(context, { equipmentType: 'thermostat', stepId: 'extra' });
  const { revision } = await getDraft(context.pool, 'surveys');
  await publishSurveysDraft(context, { revision });
  return filePath;
}

for (const [type, getNextSections, expectedMessage] of [
  [
    'an edit',
    ([safety, wiring]) => [{ ...safety, body: OFFICE_TEXT }, wiring],
    /"safety" \(About safety\) was changed/,
  ],
  ['an addition', (sections) => [...sections, { ...sections[0], id: 'tools' }], /"tools".* added/],
  ['a removal', ([safety]) => [safety], /"wiring".* was removed/],
  ['a move', ([safety, wiring]) => [wiring, safety], /was moved/],
]) {
  test(`rejects a guide that would undo ${type} in the office`, async () => {
    await importGuide(FILES);
    await publishSectionsInOffice(getNextSections);

    await assert.rejects(importGuide(FILES), expectedMessage);

    assert.equal((await findLatestGuide(context.pool)).version, 2);
  });
}

test('protects an edit that a later publication in the office left alone', async () => {
  await importGuide(FILES);
  await publishSafetyInOffice({ body: OFFICE_TEXT });
  await publishSectionsInOffice(([safety]) => [safety]);

  await assert.rejects(importGuide({ '1.md': FILES['1.md'] }), /"safety".* was changed/);
});

test('protects a guide that was written in the office', async () => {
  const section = { id: 'tools', title: 'Tools', chapter: 'Basics', body: 'Text', imageKeys: [] };
  await publishSectionsInOffice(() => [section]);

  await assert.rejects(importGuide(FILES), /"tools".* was added/);
});

test('imports a guide that has the office’s edit, and changes another section', async () => {
  await importGuide(FILES);
  await publishSafetyInOffice({ body: OFFICE_TEXT });

  const { version } = await importGuide({
    '1.md': createSectionText('safety', OFFICE_TEXT),
    '2.md': createSectionText('wiring', 'C is common.'),
  });

  assert.equal(version, 3);
});

test('imports new text for a section to which the office only added equipment', async () => {
  await importGuide(FILES);
  await publishSafetyInOffice({ equipmentTypes: ['gateway'] });

  const { version } = await importGuide({ ...FILES, '1.md': createSectionText('safety', 'New.') });

  assert.equal(version, 3);
});

test('imports any guide once the office’s version has been downloaded and imported', async () => {
  await importGuide(FILES);
  await publishSafetyInOffice({ body: OFFICE_TEXT });
  const zip = await buffer(createGuideArchive(context, await findLatestGuide(context.pool)));
  await publishGuide(context, `${await writeDirectory({ 'guide.zip': zip })}/guide.zip`);

  assert.equal((await importGuide(FILES)).version, 3);
});

const createEdition = (text) => ({ ...FILES, '1.md': createSectionText('safety', text) });

/** Adds an example question in the office, and imports two editions that keep its passage. */
async function carryOverOfficeQuestion() {
  await importGuide(createEdition('Lock it out.'));
  await publishSafetyInOffice({ examples: [{ passage: 'Lock it', questions: ['is it off'] }] });
  await importGuide(createEdition('Lock it out first.'));
  await importGuide(createEdition('Lock it out, and tag it.'));
}

for (const [description, files] of [
  ['rewrites the passage', createEdition('Switch off.')],
  ['removes the section', { '2.md': FILES['2.md'] }],
]) {
  test(`rejects a later guide that ${description} of the office’s example question`, async () => {
    await carryOverOfficeQuestion();

    await assert.rejects(importGuide(files), /About safety.*“is it off”/);
  });
}

test('drops the office’s example question with shouldReplaceOfficeEdits', async () => {
  await carryOverOfficeQuestion();

  await importGuide(createEdition('Switch off.'), { shouldReplaceOfficeEdits: true });

  assert.equal((await findLatestGuide(context.pool)).sections[0].examples, undefined);
});

test('lets a source drop an example question that it has stated itself', async () => {
  await carryOverOfficeQuestion();
  const zip = await buffer(createGuideArchive(context, await findLatestGuide(context.pool)));
  await publishGuide(context, `${await writeDirectory({ 'guide.zip': zip })}/guide.zip`);

  assert.equal((await importGuide(createEdition('Switch off.'))).isChanged, true);
});

const removeWiringInDraft = () =>
  changeDraft(context, 'guide', {}, (content) => ({ ...content, sections: [content.sections[0]] }));

test('rejects a guide that publishing the edited draft would undo', async () => {
  await importGuide(FILES);
  await removeWiringInDraft();

  const request = importGuide({ ...FILES, '1.md': createSectionText('safety', 'New.') });

  await assert.rejects(request, /edited draft[^]*"wiring".* was removed/);
});

test('imports an unchanged guide while the draft is edited', async () => {
  await importGuide(FILES);
  await removeWiringInDraft();

  assert.equal((await importGuide(FILES)).isChanged, false);
});

test('import-guide --replace-office-edits replaces an edit', async () => {
  await importGuide(FILES);
  await publishSafetyInOffice({ body: OFFICE_TEXT });
  const directory = await writeDirectory(FILES);

  const { stdout } = runCli(env, ['import-guide', '--replace-office-edits', directory]);

  assert.match(stdout, /Published guide version 3/);
});

test('import-templates names the step that it would restore, and both ways forward', async () => {
  const filePath = await deleteImportedStepInOffice();

  const { status, stderr } = runCli(env, ['import-templates', filePath]);

  assert.equal(status, 1);
  assert.match(
    stderr,
    /:\n {2}Step "extra" \(Note\) was removed\n.*version 2.*\n.*--replace-office/,
  );
});

test('import-templates --replace-office-edits replaces an edit', async () => {
  const filePath = await deleteImportedStepInOffice();

  const { stdout } = runCli(env, ['import-templates', '--replace-office-edits', filePath]);

  assert.match(stdout, /Published template version 3/);
});

test('imports the office’s surveys with a further step', async () => {
  await deleteImportedStepInOffice();
  const { steps } = await findLatestTemplate(context.pool);
  const file = JSON.parse(await formatTemplateFile(context, steps));
  file.steps.unshift(createStep({ id: 'further' }));

  const filePath = await writeTemplateText(JSON.stringify(file));

  assert.equal((await publishTemplates(context, filePath)).version, 3);
});
