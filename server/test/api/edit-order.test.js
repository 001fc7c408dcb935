import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse } from '../support/assertions.js';
import { createAssignedInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const getInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const readAnswer = async (phone) => (await phone.readBundle()).answers[0];

test('stores no time that is later than the receipt', async () => {
  const { phone } = await createAssignedInstall(server);
  const future = getInstant(YEAR_MS);
  await phone.saveAnswer('note', 'A', { updatedAt: future });
  await phone.uploadPhoto({ takenAt: future });
  await phone.uploadSignature({ signedAt: future, updatedAt: future });

  const { answers, photos, signature } = await phone.readBundle();

  const times = [answers[0].updatedAt, photos[0].takenAt, signature.signedAt];
  assert.deepEqual(
    times.filter((time) => time > getInstant(0)),
    [],
  );
});

test('lets a request without a version correct an answer from the future', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.saveAnswer('note', 'future', { updatedAt: getInstant(YEAR_MS) });

  await phone.saveAnswer('note', 'corrected', { updatedAt: getInstant(5) });

  assert.equal((await readAnswer(phone)).value, 'corrected');
});

test('ignores a late copy of an answer from the future that was corrected', async () => {
  const { phone } = await createAssignedInstall(server);
  const futureItem = phone.createAnswerItem('note', 'future', { updatedAt: getInstant(YEAR_MS) });
  await phone.saveAnswers([futureItem]);
  await phone.saveAnswer('note', 'corrected', { updatedAt: getInstant(5) });

  await phone.saveAnswers([futureItem]);

  assert.equal((await readAnswer(phone)).value, 'corrected');
});

test('lets a later request without a version replace a versioned answer, with no conflict', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.saveAnswer('note', 'versioned', { updatedAt: getInstant(-1000), version: { a: 1 } });

  await phone.saveAnswer('note', 'unversioned', { updatedAt: getInstant(0) });

  const { value, conflicts } = await readAnswer(phone);
  assert.deepEqual({ value, conflicts }, { value: 'unversioned', conflicts: [] });
});

test('does not credit an answer to another account that the request names', async () => {
  const { phone } = await createAssignedInstall(server);

  await phone.saveAnswer('note', 'A', { authorId: randomUUID() });

  assert.equal((await readAnswer(phone)).authorId, null);
});

test('makes a concurrent signature current when the one that won is deleted', async () => {
  const { phone } = await createAssignedInstall(server);
  const [earlierId, laterId] = [randomUUID(), randomUUID()];
  await phone.uploadSignature({
    mediaId: laterId,
    version: '{"a":1}',
    updatedAt: getInstant(-1000),
  });
  await phone.uploadSignature({
    mediaId: earlierId,
    version: '{"b":1}',
    updatedAt: getInstant(-2000),
  });

  await phone.deleteMedia(laterId);

  assert.equal((await phone.readBundle()).signature.id, earlierId);
});

test('rejects a version whose counter is not an integer', async () => {
  const { phone } = await createAssignedInstall(server);

  const response = await phone.saveAnswer('note', 'A', { version: { a: 'one' } });

  assertErrorResponse(response, 400, 'invalid_request');
});
