import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import {
  assertItemUnchanged,
  changeDraft,
  getDraft,
  publishDraft,
  resetDraft,
} from '../../../src/features/drafts/service.js';
import { insertTemplate } from '../../../src/features/templates/queries.js';
import { getFingerprint } from '../../../src/infrastructure/fingerprint.js';
import { createTestContext } from '../../support/environment.js';
import { createTestAccount } from '../../support/factories.js';

let context;
let close;
let actorId;
beforeEach(async () => {
  ({ context, close } = await createTestContext());
  ({ id: actorId } = await createTestAccount(context, { role: 'admin', displayName: 'Ada' }));
  await insertTemplate(context.pool, { version: 1, steps: [{ id: 'first' }] });
  await insertTemplate(context.pool, { version: 2, steps: [{ id: 'second' }] });
});
afterEach(() => close());

const getSurveys = () => getDraft(context.pool, 'surveys');
const getStepIds = async () => (await getSurveys()).content.steps.map(({ id }) => id);

function addStep(id, revision) {
  return changeDraft(context, 'surveys', { actorId, revision }, ({ steps }) => ({
    steps: [...steps, { id }],
  }));
}

function publishSurveys(revision) {
  return publishDraft(context, 'surveys', { actorId, revision }, (client, { steps }) =>
    insertTemplate(client, { version: 3, steps }),
  );
}

test('an unedited draft is the latest published version', async () => {
  assert.deepEqual(await getStepIds(), ['second']);
});

test('a draft is empty when nothing is published', async () => {
  const { content } = await getDraft(context.pool, 'guide');

  assert.deepEqual(content, { sections: [], images: [] });
});

test('refuses a change to a stale revision, and names the other editor', async () => {
  await addStep('a', 0);

  await assert.rejects(addStep('b', 0), { code: 'draft_changed', message: /^Ada changed/ });
});

test('keeps both of two concurrent changes that name no revision', async () => {
  await Promise.all([addStep('a'), addStep('b')]);

  assert.deepEqual((await getStepIds()).sort(), ['a', 'b', 'second']);
});

test('refuses a change to an item that differs from its fingerprint', () => {
  const fingerprint = getFingerprint({ id: 'a', label: 'Before' });

  assert.throws(() => assertItemUnchanged({}, { id: 'a', label: 'After' }, fingerprint), {
    code: 'draft_changed',
  });
});

test('discards the edits', async () => {
  await addStep('a');

  await resetDraft(context, 'surveys', { actorId, revision: 1 });

  assert.equal((await getSurveys()).isEdited, false);
});

test('makes an earlier version the draft', async () => {
  await resetDraft(context, 'surveys', { actorId, revision: 0, version: 1 });

  assert.deepEqual(await getStepIds(), ['first']);
});

test('publishing leaves an unedited draft of the new version', async () => {
  await addStep('a');

  await publishSurveys(1);

  const { isEdited, publishedVersion } = await getSurveys();
  assert.deepEqual({ isEdited, publishedVersion }, { isEdited: false, publishedVersion: 3 });
});

test('refuses to publish edits that were made after the review', async () => {
  await addStep('a');
  await addStep('b');

  await assert.rejects(publishSurveys(1), { code: 'draft_changed' });
});
