import { createApi } from '@services/api/index.js';
import { createSocket } from '@services/api/socket.js';
import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { dropResponse } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { TestPhone } from '../support/TestPhone.js';
import { DAY_MS, MINUTE_MS, signInAs, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const getSession = ({ phone }) => phone.select(selectors.selectSession);

/** Saves a note offline, a day after the access token was issued. */
async function startVisitWithExpiredToken() {
  const visit = await startVisit(backend);
  await visit.phone.setOnline(false);
  visit.phone.clock.shiftWallClock(DAY_MS);
  await visit.saveAnswer('note', 'Unsent');
  return visit;
}

test('an account without the technician role is told that it has no access', async () => {
  const phone = new TestPhone(backend);
  await phone.launch();

  await signInAs(phone, await backend.createAccount({ role: 'reviewer' }));

  expect(getSession({ phone })).toMatchObject({ status: 'signed_out', signInState: 'no_access' });
});

describe('when the access token has expired', () => {
  test('work uploads although the first refresh response is lost', async () => {
    const visit = await startVisitWithExpiredToken();
    visit.phone.network.addRule(/refresh/, dropResponse, 1);

    await visit.phone.setOnline(true);
    await visit.phone.advanceTime(MINUTE_MS);

    expect(await visit.getServerValue('note')).toBe('Unsent');
  });

  test('requests that get a 401 together share one refresh', async () => {
    const visit = await startVisit(backend);
    const { network } = visit.phone;
    await visit.phone.setOnline(false);
    await visit.saveAnswer('note', 'Unsent');
    await visit.addPhoto();
    const Authorization = `Bearer ${await backend.createExpiredToken(visit.technician)}`;
    const isBeforeRefresh = ({ name }) =>
      !name.includes('refresh') && !network.requestNames.includes('POST /auth/refresh');
    const expiredReply = await network.forward({
      url: `${backend.url}/me`,
      init: { headers: { Authorization } },
    });
    network.addRule(isBeforeRefresh, async () => expiredReply);

    await visit.phone.setOnline(true);

    expect(network.requestNames.filter((name) => name.includes('refresh'))).toHaveLength(1);
    expect(visit.getOutboxItems()).toEqual([]);
  });
});

describe('when the refresh token is rejected', () => {
  async function startRejectedSession() {
    const visit = await startVisitWithExpiredToken();
    await backend.revokeSessions(visit.technician.id);
    await visit.phone.setOnline(true);
    return visit;
  }

  test('the app asks for sign-in, with the unsent count, also after a relaunch', async () => {
    const visit = await startRejectedSession();

    await visit.phone.launch();

    expect(getSession(visit)).toMatchObject({
      status: 'signed_out',
      signInState: 'expired',
      expiredUnsentCount: 1,
    });
  });

  test('the outbox uploads when the same account signs in', async () => {
    const visit = await startRejectedSession();

    await signInAs(visit.phone, visit.technician);

    expect(await visit.getServerValue('note')).toBe('Unsent');
  });

  test('another account sees and sends none of it', async () => {
    const visit = await startRejectedSession();

    await signInAs(visit.phone, await backend.createAccount());

    expect(visit.phone.select(selectors.selectInstalls)).toEqual([]);
    expect(visit.phone.select(selectors.selectUnsentCount)).toBe(0);
    expect(await visit.getServerValue('note')).toBeUndefined();
  });

  test("another account's sign-out leaves the outbox for its owner", async () => {
    const visit = await startRejectedSession();
    await signInAs(visit.phone, await backend.createAccount());
    await visit.phone.dispatch(thunks.signOut());

    await signInAs(visit.phone, visit.technician);

    expect(await visit.getServerValue('note')).toBe('Unsent');
  });
});

test('a locked keychain keeps the session, and the upload resumes', async () => {
  const visit = await startVisit(backend);
  const { phone } = visit;
  await phone.setOnline(false);
  const photo = await visit.addPhoto();
  await phone.launch();
  phone.disk.lockedKeychainReadCount = Infinity;
  await phone.setOnline(true);
  expect(visit.getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 0 }]);

  phone.disk.lockedKeychainReadCount = 0;
  await phone.advanceTime(MINUTE_MS);

  expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
});

describe('sign-out', () => {
  test('is refused while items are unsent, with their count', async () => {
    const visit = await startVisitWithExpiredToken();

    await expect(visit.phone.dispatch(thunks.signOut())).rejects.toMatchObject({
      code: 'unsent_items',
      details: { count: 1 },
    });
  });

  test("removes the account's data from the phone", async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();

    await visit.phone.dispatch(thunks.signOut());
    await visit.phone.waitUntilIdle();

    expect([...visit.phone.disk.entries.keys()]).toEqual([]);
    expect([...visit.phone.disk.contents.keys()]).toEqual([]);
  });
});

test('the socket announces a change that the office makes', async () => {
  const technician = await backend.createAccount();
  const { installId, deviceIds } = await backend.createInstall({ technicianId: technician.id });
  const api = createApi({ baseUrl: backend.url, ...createFakeAdapters() });
  await api.createSession(await backend.authorize(technician.id));
  const socket = createSocket({ baseUrl: backend.url, api });
  const waitForChange = () => new Promise((resolve) => socket.subscribe(() => resolve('changed')));
  socket.connect();
  await waitForChange();

  const change = waitForChange();
  await backend.removeDevice({ installId, deviceId: deviceIds[0], reason: 'Not on site' });

  await expect(change.finally(socket.disconnect)).resolves.toBe('changed');
});
