import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { GUIDE_LIMITS } from '../../src/features/guide-conversion/limits.js';
import { findLatestGuide, insertGuide } from '../../src/features/guide/queries.js';
import { publishGuide } from '../../src/features/publishing/index.js';
import { createSectionText, writeDirectory } from '../support/content-files.js';
import { createFields, DRAFT_PATH, FILES, setUpGuideDraft } from '../support/guide-draft.js';
import { createBitmap, createNumberSections, readUpload } from '../support/guide-sources.js';
import { readFieldValue, signInToOffice, startOfficeServer } from '../support/office-client.js';

const server = await startOfficeServer();
const { context, office } = server;
after(server.close);

const { resetGuide, getSections, getSectionIds, openForm, submitForm, saveSection, postFile } =
  await setUpGuideDraft(server);
beforeEach(resetGuide);

test('a reviewer cannot open the draft', async () => {
  const reviewer = await signInToOffice(server);

  await reviewer.getPage(DRAFT_PATH).expect(403);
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

  const directory = await writeDirectory({ ...FILES, '3.md': createSectionText('c') });
  await publishGuide(context, directory, { shouldReplaceOfficeEdits: true });

  assert.match(
    await office.readPage(`${DRAFT_PATH}/review`),
    /Version 2 was published from a file/,
  );
});

test('does not ask to discard a draft that has no changes', async () => {
  const { headers } = await office.getPage(`${DRAFT_PATH}/reset`);

  assert.equal(headers.location, `/office${DRAFT_PATH}`);
});

test('does not let Back restore old text over another editor’s save', async () => {
  for (const path of ['/sections/safety', '/chapters/safety']) {
    assert.match(await office.readPage(DRAFT_PATH + path), /<form [^>]*autocomplete="off"/, path);
  }
});

test('a preview request that overlaps a save leaves its confirmation', async () => {
  const csrfToken = readFieldValue(await office.readPage(`${DRAFT_PATH}/upload`), '_csrf');
  await saveSection('safety', { body: 'Lock out.' });

  await office.agent
    .post(`/office${DRAFT_PATH}/preview`)
    .set('X-CSRF-Token', csrfToken)
    .type('form')
    .send({ body: 'Lock out.' })
    .expect(200);

  assert.match(await office.readPage(DRAFT_PATH), /Saved to the draft/);
});

/** Publishes a guide as release 1 could, with no limits. The ids are `part-0`, `part-1` and so on. */
function insertUnlimitedGuide(bodies) {
  const sections = bodies.map((body, index) =>
    createFields({ id: `part-${index}`, body, imageKeys: [] }),
  );
  return insertGuide(context.pool, { version: 2, sections, images: [] });
}

for (const [description, bodies] of [
  ['sections', Array(GUIDE_LIMITS.sectionCount + 2).fill('Text')],
  ['text', ['Text', 'a'.repeat(GUIDE_LIMITS.textBytes + 1)]],
  ['lines', ['Text', 'a\n'.repeat(GUIDE_LIMITS.lineCount)]],
]) {
  test(`a guide that is over the limit of ${description} can lose a section`, async () => {
    await insertUnlimitedGuide(bodies);

    await submitForm('/sections/part-0/delete');

    assert.equal((await getSectionIds())[0], 'part-1');
  });

  test(`a guide that is over the limit of ${description} cannot gain a section`, async () => {
    await insertUnlimitedGuide(bodies);

    const { text } = await submitForm('/new-section', createFields({ title: 'Another' }));

    assert.match(text, /A guide can have at most/);
  });
}

test('a draft that is over the limit of different words cannot be published', async () => {
  for (const [index, body] of createNumberSections(GUIDE_LIMITS.wordCount).entries()) {
    await submitForm('/new-section', createFields({ title: `Parts ${index}`, body }));
  }

  const { status, text } = await submitForm('/review');

  assert.equal(status, 422);
  assert.match(text, /different words, numbers and codes/);
});

test('a guide that is over the limit of different words can be published as large', async () => {
  await insertUnlimitedGuide(createNumberSections(GUIDE_LIMITS.wordCount + 1));
  await submitForm('/new-section', createFields({ id: 'wiring', body: '1 2 3' }));

  await submitForm('/review');

  assert.equal((await findLatestGuide(context.pool)).version, 3);
});
