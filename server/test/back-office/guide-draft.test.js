import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { getDraft } from '../../src/features/drafts/service.js';
import { findLatestGuide } from '../../src/features/guide/queries.js';
import { publishGuide, publishTemplates } from '../../src/features/publishing/index.js';
import {
  createSectionText,
  createStep,
  createSvg,
  writeDirectory,
  writeTemplateFile,
} from '../support/content-files.js';
import { createBitmap, readUpload } from '../support/guide-sources.js';
import { readFieldValue, signInToOffice, startOfficeServer } from '../support/office-client.js';

const server = await startOfficeServer();
const { context, office } = server;
after(server.close);

const DRAFT_PATH = '/drafts/guide';
const FILES = {
  '1.md': createSectionText('safety', 'Switch off power. See [wiring](#wiring).').replace(
    'chapter:',
    'chapterEquipmentTypes: [gateway]\nchapter:',
  ),
  '2.md': createSectionText('wiring', 'Terminal C is the 24 V common.\n\n![Plate](a.svg)'),
  'a.svg': createSvg(),
};
await publishGuide(context, await writeDirectory(FILES));
await publishTemplates(
  context,
  await writeTemplateFile([createStep({ guideSectionId: 'wiring' })]),
);

const getGuideDraft = () => getDraft(context.pool, 'guide');
const getSections = async () => (await getGuideDraft()).content.sections;
const getSectionIds = async () => (await getSections()).map(({ id }) => id);

beforeEach(() =>
  context.pool.query(
    'DELETE FROM guide_versions WHERE version > 1; UPDATE drafts SET content = NULL',
  ),
);

/** Opens a page, and returns a function that posts its form with its hidden fields. */
async function openForm(path, client = office) {
  const html = await client.readPage(DRAFT_PATH + path);
  const [fingerprint, revision] = ['fingerprint', 'revision'].map((name) =>
    readFieldValue(html, name),
  );
  return (fields) => client.postForm(DRAFT_PATH + path, { fingerprint, revision, ...fields });
}

const submitForm = async (path, fields) => (await openForm(path))(fields);
const createFields = (fields) => ({ title: 'Title', chapter: 'Basics', body: 'Text', ...fields });
const saveSection = (id, fields) => submitForm(`/sections/${id}`, createFields(fields));

async function postFile(path, content, query) {
  const html = await office.readPage(`${DRAFT_PATH}/upload`);
  return office.agent
    .post(`/office${DRAFT_PATH}${path}`)
    .query({ revision: readFieldValue(html, 'revision'), ...query })
    .set('X-CSRF-Token', readFieldValue(html, '_csrf'))
    .type('application/octet-stream')
    .responseType('blob')
    .send(Buffer.from(content));
}

/** Resolves with the last line of the response. */
async function uploadManual(content, query) {
  const { body } = await postFile('/upload', content, {
    mode: 'add',
    uploadName: 'a.md',
    ...query,
  });
  return JSON.parse(String(body).trim().split('\n').at(-1));
}

test('a reviewer cannot open the draft', async () => {
  const reviewer = await signInToOffice(server);

  await reviewer.getPage(DRAFT_PATH).expect(403);
});

test('an upload adds its sections to the draft', async () => {
  await uploadManual('# Defrost\nText');

  assert.deepEqual(await getSectionIds(), ['safety', 'wiring', 'defrost']);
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

test('an edit reaches the published guide only through the review', async () => {
  await saveSection('safety', { body: 'Lock out.' });
  const { version: versionBeforeReview } = await findLatestGuide(context.pool);

  await submitForm('/review');

  const { version, sections } = await findLatestGuide(context.pool);
  assert.deepEqual([versionBeforeReview, version, sections[0].body], [1, 2, 'Lock out.']);
});

test('the review marks the words that changed', async () => {
  await saveSection('safety', { body: 'Switch on power.' });

  assert.match(await office.readPage(`${DRAFT_PATH}/review`), /<del>off<\/del><ins>on<\/ins>/);
});

test('the review marks only the new paragraph when it is long', async () => {
  const [{ title, chapter, body }] = await getSections();
  await saveSection('safety', { title, chapter, body: `${body}\n\n${'Cap it. '.repeat(100)}` });

  const page = await office.readPage(`${DRAFT_PATH}/review`);

  assert.doesNotMatch(/<ins>(.*?)<\/ins>/s.exec(page)[1], new RegExp(title));
});

test('two editors can save different sections', async () => {
  const saveSafety = await openForm('/sections/safety');
  await saveSection('wiring', { body: 'Theirs' });

  await saveSafety(createFields({ body: 'Mine' }));

  assert.deepEqual(
    (await getSections()).map(({ body }) => body),
    ['Mine', 'Theirs'],
  );
});

test('a stale save is rejected, and shows both versions', async () => {
  const saveSafety = await openForm('/sections/safety');
  await saveSection('safety', { body: 'Theirs' });

  const { status, text } = await saveSafety(createFields({ body: 'Mine' }));

  assert.deepEqual([status, (await getSections())[0].body], [409, 'Theirs']);
  assert.match(text, /<del>Theirs<\/del><ins>Mine<\/ins>.*>Mine<\/textarea>/s);
});

test('a draft with a broken link cannot be published', async () => {
  await saveSection('safety', { body: '[x](#missing)' });

  const { status, text } = await submitForm('/review');

  assert.equal(status, 422);
  assert.match(text, /no section &#34;missing&#34;/);
});

test('the review names the step that links to a deleted section', async () => {
  await submitForm('/sections/wiring/delete');

  assert.match(await office.readPage(`${DRAFT_PATH}/review`), /The survey step “Note”/);
});

test('a deleted section can be put back', async () => {
  await submitForm('/sections/wiring/delete');

  await saveSection('wiring');

  assert.deepEqual(await getSectionIds(), ['safety', 'wiring']);
});

test('a chapter keeps its equipment when the section that carried it is deleted', async () => {
  await submitForm('/sections/safety/delete');

  assert.deepEqual((await getSections())[0].chapterEquipmentTypes, ['gateway']);
});

test('links follow a section’s new id', async () => {
  await saveSection('wiring', { id: 'terminals' });

  assert.match((await getSections())[0].body, /\(#terminals\)/);
});

test('a new section that is posted twice is added once', async () => {
  const submit = await openForm('/new-section');
  await submit(createFields({ title: 'Tools' }));

  await submit(createFields({ title: 'Tools' }));

  assert.equal((await getSections()).filter(({ title }) => title === 'Tools').length, 1);
});

test('a new section goes to the end of its chapter', async () => {
  await submitForm('/new-section', createFields({ title: 'Codes', chapter: 'Faults' }));

  await submitForm('/new-section', createFields({ title: 'Tools' }));

  assert.deepEqual(await getSectionIds(), ['safety', 'wiring', 'basics-tools', 'faults-codes']);
});

test('moves a section', async () => {
  await office.postForm(`${DRAFT_PATH}/move`, { move: 'section:wiring:up' });

  assert.deepEqual(await getSectionIds(), ['wiring', 'safety']);
});

test('moves a chapter', async () => {
  await submitForm('/new-section', createFields({ title: 'Codes', chapter: 'Faults' }));

  await office.postForm(`${DRAFT_PATH}/move`, { move: 'chapter:safety:down' });

  assert.deepEqual(await getSectionIds(), ['faults-codes', 'safety', 'wiring']);
});

test('renames a chapter', async () => {
  await submitForm('/chapters/safety', { chapter: 'First steps' });

  assert.deepEqual(
    (await getSections()).map(({ chapter }) => chapter),
    ['First steps', 'First steps'],
  );
});

test('an added picture is published with its section', async () => {
  const { body } = await postFile('/images', await createBitmap().webp().toBuffer());
  const image = JSON.parse(body);
  await saveSection('safety', { body: `![Breaker](${image.key})` });

  await submitForm('/review');

  assert.deepEqual((await findLatestGuide(context.pool)).images[0], image);
});

test('ties example questions to the opening words of their passage', async () => {
  const body = 'Terminal C is the 24 V common.';

  await saveSection('wiring', { body, examplePassage: body, exampleQuestions: 'Blue wire?\r\n' });

  const expectedExamples = [{ passage: 'Terminal C is the', questions: ['Blue wire?'] }];
  assert.deepEqual((await getSections())[1].examples, expectedExamples);
});

test('answers a question from a section that is not saved yet', async () => {
  const fields = createFields({
    body: 'Terminal W is the heat relay.',
    question: 'What is terminal W?',
  });

  const { text } = await office.postForm(`${DRAFT_PATH}/answer`, fields);

  assert.match(text, /Terminal W is the heat relay/);
});

test('the preview escapes HTML', async () => {
  const { body } = await office.postForm(`${DRAFT_PATH}/preview`, { body: '<script>a</script>' });

  assert.equal(body.html, '<p>&lt;script&gt;a&lt;/script&gt;</p>\n');
});

test('a downloaded draft imports as the same content', async () => {
  await saveSection('safety', { title: 'Code #4: “lock-out”', equipmentScope: 'all' });

  const { body } = await office.getPage(`${DRAFT_PATH}/download`).responseType('blob');

  assert.deepEqual((await readUpload('guide.zip', body)).sections, await getSections());
});

test('the review says when a file was published over the draft’s base', async () => {
  await saveSection('safety');

  await publishGuide(context, await writeDirectory({ ...FILES, '3.md': createSectionText('c') }));

  assert.match(
    await office.readPage(`${DRAFT_PATH}/review`),
    /Version 2 was published from a file/,
  );
});
