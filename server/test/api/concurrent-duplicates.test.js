import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listUploadedFiles } from '../support/assertions.js';
import { createTimestamp } from '../support/phone.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  createCompleteInstall,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const DUPLICATE_COUNT = 8;

/** Every change increments the revision, so one increment means that the work was done once. */
async function assertAppliedOnce(phone, createRequest) {
  const { revision } = (await phone.readBundle()).install;

  const responses = await Promise.all(
    Array.from({ length: DUPLICATE_COUNT }, () => createRequest().expect(200)),
  );

  for (const { body } of responses) {
    assert.deepEqual(body, { ...responses[0].body, revision: revision + 1 });
  }
}

test('saves an answer once', async () => {
  const { phone } = await createAssignedInstall(server);
  const item = phone.createAnswerItem('note', 'text');

  await assertAppliedOnce(phone, () => phone.saveAnswers([item]));
});

test('adds a device once', async () => {
  const { phone } = await createAssignedInstall(server);
  const [deviceId, itemId] = [randomUUID(), randomUUID()];

  await assertAppliedOnce(phone, () => phone.saveDevice(deviceId, { itemId }));
});

test('commissions a device once', async () => {
  const { phone, serial } = await createAnsweredInstall(server);
  const itemId = randomUUID();

  await assertAppliedOnce(phone, () => phone.commission(serial, { itemId }));
});

for (const method of ['uploadPhoto', 'uploadSignature']) {
  test(`${method} keeps one file`, async () => {
    const { phone } = await createAssignedInstall(server);
    const fields = { itemId: randomUUID(), mediaId: randomUUID(), updatedAt: createTimestamp() };
    const fileCount = (await listUploadedFiles(server.context)).length;

    await assertAppliedOnce(phone, () => phone[method](fields));

    assert.equal((await listUploadedFiles(server.context)).length, fileCount + 1);
  });
}

test('deletes a photo once', async () => {
  const { phone, photoId } = await createCompleteInstall(server);

  await assertAppliedOnce(phone, () => phone.deleteMedia(photoId));
});

test('submits once', async () => {
  const { phone, uploads } = await createCompleteInstall(server);
  const itemId = randomUUID();

  await assertAppliedOnce(phone, () => phone.submit({ ...uploads, itemId }));
});

test('stores a question once', async () => {
  const { phone } = await createAssignedInstall(server);
  const fields = { id: randomUUID(), itemId: randomUUID() };

  await Promise.all(
    Array.from({ length: DUPLICATE_COUNT }, () => phone.escalate('Help', fields).expect(200)),
  );

  assert.equal((await phone.send('get', '/questions')).body.questions.length, 1);
});
