import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../dev/thunks.js';
import { respondWithServerError } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { DAY_MS, startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function submitAndReturn(visit) {
  const { installId, deviceId } = visit;
  await visit.run(thunks.submitInstall);
  await visit.waitForSync();
  const flags = [{ deviceId, stepId: 'photos', comment: 'Too dark' }];
  await backend.returnInstall({ installId, comment: 'One fix', flags });
}

describe('a submit queued before another phone submitted and the reviewer returned it', () => {
  async function sendOutdatedSubmit() {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    await visit.phone.setOnline(false);
    await visit.run(thunks.submitInstall);
    await submitAndReturn(await startSecondPhone(backend, visit));
    await visit.phone.setOnline(true);
    return visit;
  }

  test('leaves the flags and the comment', async () => {
    const visit = await sendOutdatedSubmit();

    expect(await visit.getServerBundle()).toMatchObject({
      install: { status: 'returned', reviewComment: 'One fix' },
      flags: [{ comment: 'Too dark' }],
    });
  });

  test('shows as not submitted, with the reason', async () => {
    const visit = await sendOutdatedSubmit();

    expect(visit.getInstall()).toMatchObject({
      status: 'returned',
      submit: { state: 'none', error: { code: 'submit_outdated' } },
    });
  });

  test('is announced as not submitted', async () => {
    const visit = await sendOutdatedSubmit();

    expect(visit.getNoticeTypes()).toContain('submit_rejected');
  });

  test('can be submitted again after the review has arrived', async () => {
    const visit = await sendOutdatedSubmit();

    await visit.run(thunks.submitInstall);
    await visit.waitForSync();

    expect(visit.getInstall()).toMatchObject({ status: 'submitted', submit: { error: null } });
  });
});

describe('a submit queued before another phone changed the signature', () => {
  async function sendSubmitAfter(changeSignature) {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    const otherVisit = await startSecondPhone(backend, visit);
    await visit.phone.setOnline(false);
    await visit.run(thunks.submitInstall);
    await changeSignature(otherVisit);
    await otherVisit.waitForSync();
    await visit.phone.setOnline(true);
    return visit;
  }

  test('says that the signature was replaced', async () => {
    const visit = await sendSubmitAfter((otherVisit) => otherVisit.sign());

    expect(visit.getInstall().submit.error).toMatchObject({ code: 'signature_replaced' });
  });

  test('says that a cleared signature is still to do', async () => {
    const visit = await sendSubmitAfter((otherVisit) => otherVisit.run(thunks.deleteSignature));

    expect(visit.getInstall().submit.error).toMatchObject({ code: 'submit_conditions_unmet' });
  });

  test('can be submitted again with the new signature', async () => {
    const visit = await sendSubmitAfter((otherVisit) => otherVisit.sign());

    await visit.run(thunks.submitInstall);
    await visit.waitForSync();

    expect(visit.getInstall().status).toBe('submitted');
  });
});

describe("a signature's name", () => {
  test('cannot be replaced on the phone', async () => {
    const visit = await startVisit(backend);
    await visit.sign();

    await expect(visit.run(saveManagerName, { managerName: 'Lee' })).rejects.toMatchObject({
      code: 'signature_name_locked',
    });
  });

  test('is the first that two phones send, and the other phone says so', async () => {
    const visit = await startVisit(backend);
    await visit.signWithoutName();
    await visit.waitForSync();
    const otherVisit = await startSecondPhone(backend, visit);
    await visit.run(saveManagerName, { managerName: 'Dana Ortiz' });
    await visit.waitForSync();

    await otherVisit.phone.advanceTime(5000);
    await otherVisit.run(saveManagerName, { managerName: 'Lee Park' });
    await otherVisit.waitForSync();

    const select = (selector) => otherVisit.phone.select(selector, visit.installId);
    expect(select(selectors.selectManagerName)).toBe('Dana Ortiz');
    expect(select(selectors.selectSyncStatus).conditions).toMatchObject([
      { type: 'name_rejected' },
    ]);
  });
});

test('a signature that the phone has not pulled stays on it when its name is rejected', async () => {
  const visit = await startVisit(backend);
  visit.phone.network.addRule(/bundle-difference$/, respondWithServerError);
  await visit.signWithoutName();
  await visit.waitForSync();
  const otherVisit = await startSecondPhone(backend, visit);
  await otherVisit.run(saveManagerName, { managerName: 'Dana Ortiz' });
  await otherVisit.waitForSync();

  await visit.run(saveManagerName, { managerName: 'Lee Park' });
  await visit.waitForSync();

  expect(visit.getOutboxItems()).toEqual([]);
  const signature = visit.phone.select(selectors.selectSignature, visit.installId);
  expect(signature).toMatchObject({ managerName: '' });
});

describe('the images that another phone took', () => {
  async function startCompletedVisit() {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    return visit;
  }

  function readImages(visit) {
    const { imageUri } = visit.phone.select(selectors.selectSignature, visit.installId);
    const paths = [...visit.getPhotos().map(({ localUri }) => localUri), imageUri];
    return paths.map((path) => path && Buffer.from(visit.phone.disk.contents.get(path)));
  }

  test('download with a returned install', async () => {
    const visit = await startCompletedVisit();
    await submitAndReturn(visit);

    const otherVisit = await startSecondPhone(backend, visit);

    expect(readImages(otherVisit)).toEqual(readImages(visit));
  });

  test('do not download with a submitted install', async () => {
    const visit = await startCompletedVisit();
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();

    const otherVisit = await startSecondPhone(backend, visit);

    expect(readImages(otherVisit)).toEqual([null, null]);
  });

  test('download by themselves when the install is returned later', async () => {
    const visit = await startVisit(backend);
    const otherVisit = await startSecondPhone(backend, visit);
    await otherVisit.phone.setOnline(false);
    await visit.completeInstall();
    await submitAndReturn(visit);

    await otherVisit.phone.setOnline(true);

    expect(readImages(otherVisit)).toEqual(readImages(visit));
  });

  test('stay past 7 days while the install is returned', async () => {
    const visit = await startCompletedVisit();
    await submitAndReturn(visit);
    const otherVisit = await startSecondPhone(backend, visit);
    await otherVisit.phone.setOnline(false);

    otherVisit.phone.skipTime(8 * DAY_MS);
    await otherVisit.phone.launch();

    expect(readImages(otherVisit)).toEqual(readImages(visit));
  });
});
