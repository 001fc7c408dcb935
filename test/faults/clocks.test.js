import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../dev/thunks.js';
import { createDelayFault, dropResponse } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { DAY_MS, MINUTE_MS, SECOND_MS, startSecondPhone, startVisit } from '../support/visit.js';

const YEAR_MS = 365 * DAY_MS;

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const selectConflicts = ({ phone, installId }) =>
  phone.select(selectors.selectConflicts, installId);
const getErrorMs = (instant) => Math.abs(Date.parse(instant) - Date.now());

describe('with a clock that is a year ahead', () => {
  test('a photo has the true time once the phone has pulled', async () => {
    const visit = await startVisit(backend);
    visit.phone.clock.shiftWallClock(YEAR_MS);
    await visit.refreshAll();
    await visit.phone.setOnline(false);

    await visit.addPhoto();

    expect(getErrorMs(visit.getPhotos()[0].takenAt)).toBeLessThan(MINUTE_MS);
  });

  test('a signature taken before any pull is stored no later than its receipt', async () => {
    const visit = await startVisit(backend);
    visit.phone.clock.shiftWallClock(YEAR_MS);

    await visit.sign();
    await visit.waitForSync();

    expect(getErrorMs((await visit.getServerBundle()).signature.signedAt)).toBeLessThan(MINUTE_MS);
  });

  test('one edit does not move the time of later ones', async () => {
    const visit = await startVisit(backend);
    await visit.phone.setOnline(false);
    visit.phone.clock.shiftWallClock(YEAR_MS);
    await visit.saveAnswer('note', 'A year ahead');
    visit.phone.clock.shiftWallClock(-YEAR_MS);

    await visit.addPhoto();

    expect(getErrorMs(visit.getPhotos()[0].takenAt)).toBeLessThan(MINUTE_MS);
  });

  test('another phone that has seen the answer replaces it', async () => {
    const visit = await startVisit(backend);
    visit.phone.clock.shiftWallClock(YEAR_MS);
    await visit.syncNote('A year ahead');
    const otherVisit = await startSecondPhone(backend, visit);
    otherVisit.phone.clock.shiftWallClock(-DAY_MS);

    await otherVisit.syncNote('Corrected');

    expect((await visit.getServerBundle()).answers).toMatchObject([
      { value: 'Corrected', conflicts: [] },
    ]);
  });
});

describe('of two concurrent edits', () => {
  /** The first phone edits offline, and the second edits a minute later and is sent first. */
  async function editOnBothPhones(edit) {
    const visit = await startVisit(backend);
    const otherVisit = await startSecondPhone(backend, visit);
    await visit.phone.setOnline(false);
    await edit(visit, 'Earlier');
    await otherVisit.phone.advanceTime(MINUTE_MS);
    await edit(otherVisit, 'Later');
    await otherVisit.waitForSync();
    await visit.phone.setOnline(true);
    await otherVisit.refreshAll();
    return { visit, otherVisit };
  }

  const editNote = (visit, text) => visit.saveAnswer('note', text);
  const conflict = { text: 'Earlier', keptText: 'Later' };

  test('the earlier answer stays visible on both phones', async () => {
    const { visit, otherVisit } = await editOnBothPhones(editNote);

    expect([visit, otherVisit].map(selectConflicts)).toMatchObject([[conflict], [conflict]]);
  });

  test('an answer entered after seeing both replaces both', async () => {
    const { visit } = await editOnBothPhones(editNote);

    await visit.syncNote('Agreed');

    expect((await visit.getServerBundle()).answers).toMatchObject([
      { value: 'Agreed', conflicts: [] },
    ]);
  });

  test('the earlier label stays visible', async () => {
    const { visit } = await editOnBothPhones((each, label) =>
      each.run(thunks.renameDevice, { label }),
    );

    expect(selectConflicts(visit)).toMatchObject([{ type: 'label', ...conflict }]);
  });

  test("the earlier edit of a problem's note stays visible on both phones", async () => {
    const id = crypto.randomUUID();
    const { visit, otherVisit } = await editOnBothPhones((each, note) =>
      each.run(thunks.saveIncident, { id, kind: 'finding', note }),
    );

    expect([visit, otherVisit].map(selectConflicts)).toMatchObject([[conflict], [conflict]]);
  });

  test('a note for a problem that the other phone removed stays visible', async () => {
    const id = crypto.randomUUID();
    const { visit } = await editOnBothPhones(async (each, note) => {
      await each.run(thunks.saveIncident, { id, kind: 'finding', note });
      if (note === 'Later') await each.run(thunks.withdrawIncident, { incidentId: id });
    });

    expect(selectConflicts(visit)).toMatchObject([
      { text: 'Earlier', incident: { isWithdrawn: true } },
    ]);
  });

  describe('that each record an incident for the same subject', () => {
    const leaveDeviceOut = (visit, note, id = crypto.randomUUID()) =>
      visit.run(thunks.saveIncident, { id, kind: 'not_installed', reason: 'missing', note });

    test('the later wins, although it arrived first', async () => {
      const { visit } = await editOnBothPhones(leaveDeviceOut);

      expect(selectConflicts(visit)).toMatchObject([conflict]);
    });

    test('an edit made after seeing both replaces both', async () => {
      const { visit } = await editOnBothPhones(leaveDeviceOut);

      await leaveDeviceOut(visit, 'Agreed', visit.getEvaluation().notInstalled.id);
      await visit.waitForSync();

      expect(selectConflicts(visit)).toEqual([]);
    });
  });

  test('the earlier signature is kept with its image', async () => {
    const { visit } = await editOnBothPhones(async (each, managerName) => {
      await each.run(saveManagerName, { managerName });
      await each.signWithoutName();
    });

    const [signatureConflict] = selectConflicts(visit);
    expect(signatureConflict).toMatchObject({ type: 'signature', ...conflict });
    expect(await visit.readServerMedia(signatureConflict.edit.id)).not.toBeNull();
  });
});

test('a clock that jumps ahead during a pull deletes no photo from the phone', async () => {
  const visit = await startVisit(backend);
  const { phone } = visit;
  await visit.addPhoto();
  await visit.waitForSync();
  const { fault, release } = createDelayFault('response');
  phone.network.addRule(/^GET \/questions$/, fault, 1);
  const pull = visit.refreshAll();
  await phone.waitUntilIdle();

  phone.clock.shiftWallClock(YEAR_MS);
  release();
  await pull;

  expect(visit.getPhotos()[0].localUri).not.toBeNull();
});

describe('when the clock goes back a day', () => {
  test('a correction still wins on the server', async () => {
    const visit = await startVisit(backend);
    await visit.saveAnswer('setpoint', { text: '38', unit: '°F' });
    await visit.waitForSync();
    visit.phone.clock.shiftWallClock(-DAY_MS);
    await visit.phone.launch();

    await visit.saveAnswer('setpoint', { text: '36', unit: '°F' });
    await visit.waitForSync();

    expect(await visit.getServerValue('setpoint')).toEqual({ text: '36', unit: '°F' });
  });

  test('a retry is not postponed', async () => {
    const visit = await startVisit(backend);
    visit.phone.network.addRule(/answers/, dropResponse, 1);
    await visit.saveAnswer('note', 'A');
    await visit.waitForSync();

    visit.phone.clock.shiftWallClock(-DAY_MS);
    await visit.phone.advanceTime(5 * SECOND_MS);

    expect(visit.getOutboxItems()).toEqual([]);
  });

  test('a signature that follows a deleted one is accepted', async () => {
    const visit = await startVisit(backend);
    await visit.sign();
    await visit.waitForSync();
    await visit.run(thunks.deleteSignature);
    await visit.waitForSync();
    visit.phone.clock.shiftWallClock(-DAY_MS);

    await visit.sign();
    await visit.phone.advanceTime(MINUTE_MS);

    const { id } = visit.phone.select(selectors.selectSignature, visit.installId);
    expect((await visit.getServerBundle()).signature.id).toBe(id);
  });
});
