import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import YAML from 'yaml';
import { createAccessToken } from '../../src/features/accounts/access-tokens.js';
import { revokeApiKey } from '../../src/features/api-keys/service.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createTestAccount } from '../support/factories.js';
import { createPhone } from '../support/phone.js';
import { connectPlatform, createPlatformClient } from '../support/platform.js';
import { createCompleteInstall, deactivateAccount, reassignInstall } from '../support/scenarios.js';
import { connectSocket } from '../support/socket.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { url, context } = server;

const owner = await createCompleteInstall(server);
const { installId, deviceId, photoId, serial, uploads } = owner;
const { question } = (await owner.phone.escalate('Where is terminal C?').expect(200)).body;

const PUBLIC_OPERATION_IDS = [
  'getHealth',
  'headHealth',
  'getReadiness',
  'getSignInPage',
  'submitSignInPage',
  'createSession',
  'refreshSession',
  'endSession',
];

const ACCOUNT_OPERATIONS = {
  getTechnician: (phone) => phone.send('get', '/me'),
  listInstalls: (phone) => phone.send('get', '/installs'),
  listQuestions: (phone) => phone.send('get', '/questions'),
  getGuide: (phone) => phone.send('get', '/guide'),
  downloadGuideImage: (phone) => phone.send('get', `/guide/images/${'0'.repeat(64)}.png`),
};

const INSTALL_OPERATIONS = {
  getBundle: (phone) => phone.send('get', `/installs/${installId}/bundle`),
  getBundleDifference: (phone) =>
    phone.send('post', `/installs/${installId}/bundle-difference`).send({ digests: [] }),
  getInstallStatus: (phone) => phone.send('get', `/installs/${installId}/status`),
  getInstallCheckIns: (phone) => phone.send('get', `/installs/${installId}/check-ins`),
  submitInstall: (phone) => phone.submit(uploads),
  saveDevice: (phone) => phone.saveDevice(deviceId),
  deleteDevice: (phone) => phone.deleteDevice(deviceId),
  saveAnswers: (phone) => phone.saveAnswer('note', 'text'),
  commissionDevice: (phone) => phone.commission(serial),
  saveIncident: (phone) => phone.saveIncident(),
  uploadMedia: (phone) => phone.uploadPhoto(),
  downloadMedia: (phone) => phone.downloadMedia(photoId),
  nameSignature: (phone) =>
    phone
      .send('put', `/media/${installId}_${uploads.signatureId}/name`, crypto.randomUUID())
      .send({ managerName: 'Dana Ortiz', updatedAt: question.createdAt }),
  deleteMedia: (phone) => phone.deleteMedia(photoId),
  askAssistant: (phone) => phone.ask('Where is terminal C?'),
  escalateQuestion: (phone) => phone.escalate('Where is terminal C?'),
  sendMessage: (phone) =>
    phone
      .send('post', `/questions/${question.id}/messages`, crypto.randomUUID())
      .send({ id: crypto.randomUUID(), installId, text: 'Hello', createdAt: question.createdAt }),
  replyToFlag: (phone) =>
    phone
      .send('post', `/installs/${installId}/flags/${crypto.randomUUID()}/messages`)
      .send({ id: crypto.randomUUID(), text: 'Hello', createdAt: question.createdAt }),
  markReplyRead: (phone) =>
    phone
      .send('put', `/questions/${question.id}/read`)
      .send({ installId, repliedAt: question.createdAt }),
};
const PROTECTED_OPERATIONS = { ...ACCOUNT_OPERATIONS, ...INSTALL_OPERATIONS };

const PLATFORM_WRITES = {
  saveSerials: (client) => client.saveSerials([]),
  saveCheckIns: (client) => client.saveCheckIns([]),
};
const PLATFORM_OPERATIONS = { ...PLATFORM_WRITES, listChanges: (client) => client.listChanges() };

const platform = await connectPlatform(server);
const readOnlyPlatform = await connectPlatform(server, 'read');
const revokedPlatform = await connectPlatform(server);
await revokeApiKey(context, revokedPlatform);

const REJECTED_KEYS = {
  'no key': undefined,
  'a technician’s token': owner.accessToken,
  'a revoked key': revokedPlatform.secret,
};

const deactivated = await createTestAccount(context);
await deactivateAccount(context, deactivated.id);
const reviewer = await createTestAccount(context, { role: 'reviewer' });
const otherTechnician = await createTestAccount(context);
const formerAssignee = await createTestAccount(context);
await reassignInstall(context, installId, formerAssignee.id);
await reassignInstall(context, installId, owner.technician.id);

const REJECTED_TOKENS = {
  'no token': undefined,
  'an API key': platform.secret,
  'an expired token': createAccessToken(context, owner.technician, '-1s'),
  'a token signed with another secret': createAccessToken(
    { config: { tokenSecret: 'x'.repeat(32) } },
    owner.technician,
  ),
  'a deactivated account': createAccessToken(context, deactivated),
  'an account that is no longer a technician': createAccessToken(context, {
    ...reviewer,
    role: 'technician',
  }),
};

const createPhoneWithToken = (accessToken) =>
  createPhone({ url, accessToken, installId, deviceId });
const otherPhone = createPhoneWithToken(createAccessToken(context, otherTechnician));
const formerPhone = createPhoneWithToken(createAccessToken(context, formerAssignee));

test('has an entry for every operation in openapi.yaml', async () => {
  const { paths } = YAML.parse(
    await fs.readFile(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
  );
  const operations = Object.values(paths)
    .flatMap(Object.values)
    .filter((entry) => entry.responses);
  const getSortedIds = (isPublic) =>
    operations
      .filter(({ security }) => (security?.length === 0) === isPublic)
      .map(({ operationId }) => operationId)
      .sort();

  assert.deepEqual(getSortedIds(true), PUBLIC_OPERATION_IDS.toSorted());
  assert.deepEqual(
    getSortedIds(false),
    Object.keys({ ...PROTECTED_OPERATIONS, ...PLATFORM_OPERATIONS }).sort(),
  );
});

for (const [description, token] of Object.entries(REJECTED_TOKENS)) {
  for (const [operationId, sendRequest] of Object.entries(PROTECTED_OPERATIONS)) {
    test(`${operationId} rejects ${description}`, async () => {
      assertErrorResponse(await sendRequest(createPhoneWithToken(token)), 401, 'unauthenticated');
    });
  }

  test(`the socket rejects ${description}`, async (t) => {
    await assert.rejects(connectSocket(t, url, token), { message: 'unauthenticated' });
  });
}

for (const [operationId, sendRequest] of Object.entries(INSTALL_OPERATIONS)) {
  test(`${operationId} hides another technician’s install`, async () => {
    assertErrorResponse(await sendRequest(otherPhone), 404, 'install_not_found');
  });

  test(`${operationId} tells a former assignee of the reassignment`, async () => {
    assertErrorResponse(await sendRequest(formerPhone), 403, 'install_reassigned');
  });
}

for (const [description, secret] of Object.entries(REJECTED_KEYS)) {
  for (const [operationId, sendRequest] of Object.entries(PLATFORM_OPERATIONS)) {
    test(`${operationId} rejects ${description}`, async () => {
      const response = await sendRequest(createPlatformClient(url, secret));
      assertErrorResponse(response, 401, 'api_key_invalid');
    });
  }
}

for (const [operationId, sendRequest] of Object.entries(PLATFORM_WRITES)) {
  test(`${operationId} rejects a read-only key`, async () => {
    assertErrorResponse(await sendRequest(readOnlyPlatform), 403, 'api_key_read_only');
  });
}

test('rejects a token that expires after it was accepted', async (t) => {
  const phone = createPhoneWithToken(createAccessToken(context, owner.technician, '1m'));
  await phone.send('get', '/me').expect(200);

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60_000 });

  assertErrorResponse(await phone.send('get', '/me'), 401, 'unauthenticated');
});

test('lists nothing of another technician’s', async () => {
  assert.deepEqual((await otherPhone.send('get', '/installs')).body.installs, []);
  assert.deepEqual((await otherPhone.send('get', '/questions')).body.questions, []);
});

test('does not reach another install’s records through the caller’s own install', async () => {
  const { phone } = await createCompleteInstall(server);
  const bundle = await owner.phone.readBundle();

  assertErrorResponse(await phone.downloadMedia(photoId), 404, 'media_not_found');
  assertErrorResponse(await phone.commission(serial, { id: deviceId }), 404, 'device_not_found');
  await phone.deleteMedia(photoId);
  await phone.deleteDevice(deviceId);

  assert.deepEqual(await owner.phone.readBundle(), bundle);
});

test('accepts writes again once the install is assigned back', async () => {
  await owner.phone.saveAnswer('note', 'text').expect(200);
});
