import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { readConfig } from '../src/config.js';
import { publishInstallStatus } from '../src/features/installs/notifications.js';
import { publishAccessRevoked, publishNotification } from '../src/infrastructure/events/publish.js';
import { startServer } from '../src/server.js';
import { createTestEnvironment } from './support/environment.js';
import { createInstall, createTestAccount } from './support/factories.js';
import { JPEG } from './support/images.js';
import { createPhone } from './support/phone.js';
import { createAssignedInstall, createReturnedInstall } from './support/scenarios.js';
import { exchangeCode, PASSWORD, requestAuthorizationCode } from './support/sign-in.js';
import { connectSocket, waitForEvent } from './support/socket.js';

const { env, remove } = await createTestEnvironment();
const [first, second] = await Promise.all([1, 2].map(() => startServer(readConfig(env))));
after(async () => {
  await Promise.all([first.close(), second.close()]);
  await remove();
});

test('applies each migration once when both start together on an empty database', async () => {
  const { rows } = await first.context.pool.query(
    'SELECT DISTINCT count(*) FROM migrations GROUP BY name',
  );

  assert.deepEqual(rows, [{ count: 1 }]);
});

test('serves a photo that was uploaded to the other instance', async () => {
  const scenario = await createAssignedInstall(first);
  const mediaId = randomUUID();
  await scenario.phone.uploadPhoto({ mediaId });

  const response = await createPhone({ ...scenario, url: second.url }).downloadMedia(mediaId);

  assert.deepEqual(response.body, JPEG);
});

test('delivers install:status to a phone on the other instance', async (t) => {
  const { accessToken, installId } = await createReturnedInstall(first, 'photos');
  const event = waitForEvent(await connectSocket(t, second.url, accessToken), 'install:status');

  await publishInstallStatus(first.context, installId);

  assert.deepEqual(await event, { id: installId, status: 'returned', reviewComment: 'One fix' });
});

async function signInOnTwoPhones() {
  const { id, email } = await createTestAccount(first.context, { password: PASSWORD });
  const signIn = async () =>
    (await exchangeCode(first.url, await requestAuthorizationCode(first.url, email))).body;
  const [writer, other] = [await signIn(), await signIn()];
  const installId = await createInstall(first.context, id);
  const phone = createPhone({ url: first.url, accessToken: writer.accessToken, installId });
  const saveFinding = () =>
    phone.saveIncident({ kind: 'finding', deviceId: null, note: 'Leak' }).expect(200);
  return { technicianId: id, installId, writer, other, saveFinding };
}

test('tells a technician’s other phone about an incident', { timeout: 20_000 }, async (t) => {
  const { installId, other, saveFinding } = await signInOnTwoPhones();
  const socket = await connectSocket(t, second.url, other.accessToken);
  const event = waitForEvent(socket, 'install:status');

  await saveFinding();

  assert.equal((await event).id, installId);
});

test('sends no event to the phone that saved an incident', async (t) => {
  const { technicianId, writer, saveFinding } = await signInOnTwoPhones();
  const socket = await connectSocket(t, first.url, writer.accessToken);
  const event = waitForEvent(socket, 'install:status');
  const laterInstallId = await createInstall(first.context, technicianId);

  await saveFinding();
  await publishInstallStatus(first.context, laterInstallId);

  assert.equal((await event).id, laterInstallId);
});

test('delivers a reply that is larger than a NOTIFY payload', async (t) => {
  const { accessToken, technician } = await createAssignedInstall(first);
  const payload = { id: randomUUID(), status: 'replied', reply: '−'.repeat(4000) };
  const event = waitForEvent(await connectSocket(t, second.url, accessToken), 'question:reply');

  publishNotification(first.context, technician.id, 'question:reply', payload);

  assert.deepEqual(await event, payload);
});

test('sends no event about another technician’s install', async (t) => {
  const own = await createAssignedInstall(first);
  const other = await createAssignedInstall(first);
  const event = waitForEvent(await connectSocket(t, first.url, own.accessToken), 'install:status');

  await publishInstallStatus(first.context, other.installId);
  await publishInstallStatus(first.context, own.installId);

  assert.equal((await event).id, own.installId);
});

test('disconnects a revoked account on the other instance', async (t) => {
  const { accessToken, technician } = await createAssignedInstall(first);
  const reason = waitForEvent(await connectSocket(t, second.url, accessToken), 'disconnect');

  publishAccessRevoked(first.context, technician.id);

  assert.equal(await reason, 'io server disconnect');
});
