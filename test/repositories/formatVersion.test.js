import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { launchFakeApp } from '../../dev/fakes/app.js';
import { createManualClock } from '../../dev/fakes/clock.js';
import { createFakeFiles } from '../../dev/fakes/files.js';
import { createFakeKeyValueStorage } from '../../dev/fakes/storage.js';
import { createFakeConnectivity } from '../../dev/fakes/subscriptions.js';
import fixture from '../fixtures/store-version-1.json';
import {
  BUNDLES,
  CAPTURED_AT_MS,
  createRelease1Storage,
  OPEN_INSTALL_ID as installId,
  SUBMITTED_INSTALL_ID as submittedInstallId,
} from '../support/release1Store.js';

async function launchOnFixture(replacedEntries) {
  const { entries, contents } = createRelease1Storage(replacedEntries);
  const app = await launchFakeApp({
    isSignedIn: false,
    bundles: BUNDLES,
    adapters: {
      keyValueStorage: createFakeKeyValueStorage(entries),
      files: createFakeFiles(contents),
      connectivity: createFakeConnectivity(false),
      clock: createManualClock(CAPTURED_AT_MS),
    },
  });
  return { ...app, select: (selector, ...ids) => selector(app.store.getState(), ...ids) };
}

describe('a version 1 store', () => {
  test('opens signed in, with its preferences and its open step', async () => {
    const { select } = await launchOnFixture();

    expect(select(selectors.selectSession).technician.displayName).toBe('Sam Rivera');
    expect(select(selectors.selectPreferences).theme).toBe('dark');
    expect(select(selectors.selectOpenStep)).toMatchObject({ installId, stepId: 'setpoint' });
  });

  test('has its installs and its guide ready offline', async () => {
    const { select } = await launchOnFixture();

    expect(select(selectors.selectInstall, installId).offlineReady).toBe(true);
    expect(select(selectors.selectInstall, submittedInstallId).submit.state).toBe('queued');
    expect(select(selectors.selectGuide).sections).toMatchObject([{ id: 'safety' }]);
  });

  test('shows its synced and its unsent edits', async () => {
    const { select } = await launchOnFixture();

    const [planned, added] = select(selectors.selectEvaluation, installId).devices;
    const values = Object.fromEntries(planned.steps.map(({ step, value }) => [step.id, value]));
    expect(values).toMatchObject({ setpoint: { text: '68' }, note: 'Door seal worn', photos: 1 });
    expect(added.device).toMatchObject({ label: 'Patio', commissionState: 'queued' });
    expect(select(selectors.selectManagerName, installId)).toBe('Dana Ortiz-Lee');
  });

  test('shows its questions', async () => {
    const { select } = await launchOnFixture();

    const statuses = select(selectors.selectQuestions).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['pending_send', 'replied']);
  });

  test('keeps every file', async () => {
    const { adapters } = await launchOnFixture();

    await adapters.clock.advanceTime(0);

    expect([...adapters.files.contents.keys()]).toEqual(Object.keys(fixture.files));
  });

  test('sends its outbox, which holds every kind of item', async () => {
    const { select, store, adapters } = await launchOnFixture();
    expect(new Set(select(selectors.selectOutboxItems).map(({ kind }) => kind)).size).toBe(8);

    adapters.connectivity.setOnline(true);
    await store.dispatch(thunks.flushOutbox());

    expect(select(selectors.selectUnsentCount)).toBe(0);
  });
});

test('a store from a later release is reported, not opened', async () => {
  const versionKey = Object.keys(fixture.entries).find((key) => key.endsWith('/formatVersion'));

  const { select } = await launchOnFixture({ [versionKey]: { id: 'formatVersion', value: 3 } });

  expect(select(selectors.selectSession).status).toBe('load_failed');
});
