import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { GUIDE_LIMITS } from '../../src/features/guide-conversion/limits.js';
import { createSectionText } from '../support/content-files.js';
import { DRAFT_PATH, setUpGuideDraft } from '../support/guide-draft.js';
import { startOfficeServer } from '../support/office-client.js';

const server = await startOfficeServer();
const { office } = server;
after(server.close);

const { resetGuide, getGuideDraft, getSections, getSectionIds, submitForm, saveSection, postFile } =
  await setUpGuideDraft(server);
beforeEach(resetGuide);

/** Resolves with the last line of the response. */
async function uploadManual(content, query) {
  const { body } = await postFile('/upload', content, {
    mode: 'add',
    uploadName: 'a.md',
    ...query,
  });
  return JSON.parse(String(body).trim().split('\n').at(-1));
}

test('an upload adds its sections to the draft', async () => {
  await uploadManual('# Defrost\nText');

  assert.deepEqual(await getSectionIds(), ['safety', 'wiring', 'defrost']);
});

test('an upload cannot add text beyond the limit of the whole guide', async () => {
  const codeBlock = `~~~\n${'a\n'.repeat(GUIDE_LIMITS.lineCount / 4)}~~~`;
  await uploadManual(`# Defrost\n${codeBlock}\n# Timer\n${codeBlock}`);

  const { problems } = await uploadManual(`# Alarms\n${codeBlock}\n# Codes\n${codeBlock}`);

  assert.match(problems[0].message, /at most 10 MB of text, in 200,000 lines/);
  assert.deepEqual(await getSectionIds(), ['safety', 'wiring', 'a-defrost', 'a-timer']);
});

test('an upload can replace the draft', async () => {
  await uploadManual('# Defrost\nText', { mode: 'replace' });

  assert.deepEqual(await getSectionIds(), ['defrost']);
});

test('a new edition keeps the equipment that was set in the editor', async () => {
  await saveSection('wiring', { equipmentScope: 'some', equipmentTypes: 'thermostat' });

  await uploadManual('# Wiring\nNew text', { mode: 'replace' });

  assert.deepEqual((await getSections())[0].equipmentTypes, ['thermostat']);
});

test('a new edition keeps the id of a renamed section, and its links', async () => {
  await uploadManual('# Defrost\nSee [it](#timer).\n# Timer\nSet it.', { mode: 'replace' });
  const sections = await getSections();

  await uploadManual('# Defrost\nSee [it](#clock).\n# Clock\nSet it.', { mode: 'replace' });

  assert.deepEqual(
    (await getSections()).map(({ id, body }) => [id, body]),
    sections.map(({ id, body }) => [id, body]),
  );
});

test('a new edition that rewrites and renames a linked section cannot be published', async () => {
  await uploadManual('# Terminals\nC is the common.', { mode: 'replace' });

  const { status, text } = await submitForm('/review');

  assert.equal(status, 422);
  assert.match(text, /The survey step “Note”.*link name “wiring”/s);
});

test('a rewritten section takes over a survey’s link through its link name', async () => {
  await uploadManual('# Terminals\nC is the common.', { mode: 'replace' });
  await saveSection('terminals', { id: 'wiring' });

  assert.equal((await submitForm('/review')).status, 303);
});

test('a new edition warns of the example questions that it drops', async () => {
  const examples = 'examples:\n  - passage: Set it\n    questions: [how long]\nchapter:';
  await uploadManual(createSectionText('timer', 'Set it.').replace('chapter:', examples));

  await uploadManual('# Clock\nAdjust it.', { mode: 'replace' });

  assert.match(await office.readPage(DRAFT_PATH), /left the draft with its example questions/);
});

test('an upload warns of the example questions that its own replace', async () => {
  const createFile = (question) =>
    createSectionText('timer', 'Set it.').replace(
      'chapter:',
      `examples:\n  - passage: Set it\n    questions: [${question}]\nchapter:`,
    );
  await uploadManual(createFile('how long'));

  await uploadManual(createFile('when'));

  assert.match(await office.readPage(DRAFT_PATH), /these left the draft: “how long”/);
});

test('an upload updates the section with its heading, whatever that section’s id', async () => {
  await saveSection('wiring', { chapter: 'Cables', title: 'Cables' });

  await uploadManual('# Cables\nNew text');

  assert.deepEqual(await getSectionIds(), ['safety', 'wiring']);
});

test('an added section does not replace another that has the same text', async () => {
  await saveSection('wiring', { body: 'Call us.' });

  await uploadManual('# Defrost\nCall us.');

  assert.deepEqual(await getSectionIds(), ['safety', 'wiring', 'defrost']);
});

test('the review lists an upload’s warnings', async () => {
  await uploadManual('# Defrost\n[Timer](timer.md)');

  assert.match(await office.readPage(`${DRAFT_PATH}/review`), /a\.md, line 2/);
});

test('a failed upload leaves the draft as it was', async () => {
  const draft = await getGuideDraft();

  const { problems } = await uploadManual('%PDF', { uploadName: 'a.pdf', mode: 'replace' });

  assert.match(problems[0].message, /A PDF/);
  assert.deepEqual(await getGuideDraft(), draft);
});

test('an upload does not replace an edit that was made after its page opened', async () => {
  const { revision } = await getGuideDraft();
  await saveSection('safety');

  const { problems } = await uploadManual('# Defrost\nText', { mode: 'replace', revision });

  assert.match(problems[0].message, /Ada Admin changed this draft/);
});
