import { act, screen } from '@testing-library/react-native';

import { deletePhoto, flushOutbox } from '@store/thunks';

import { createFakeSystem } from '../../dev/fakes/adapters';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { changeInOffice, press } from '../support/renderApp';
import { renderOverview } from '../support/survey';

const buildFinishedBundle = () => buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });

async function renderMissingInstall() {
  const app = await renderOverview(buildFinishedBundle());
  app.api.server.bundles = [];
  await act(app.socket.emitChange);
}

test('says that lost work was sent again', async () => {
  const app = await renderOverview(buildFinishedBundle());

  await changeInOffice(app, app.api.server.bundles[0].install.id, (bundle) => bundle.answers.pop());
  await act(() => app.store.dispatch(flushOutbox()));

  expect(screen.getByText(/This phone kept 1 item, and nothing is left to send/)).toBeOnTheScreen();
});

test('keeps an install that the server no longer has readable, and says so', async () => {
  await renderMissingInstall();

  expect(screen.getByText(/this phone may have the only copy/)).toBeOnTheScreen();
  expect(screen.getByText('Back office')).toBeOnTheScreen();
});

test('removes a missing install after a confirmation', async () => {
  await renderMissingInstall();

  await press('Remove from this phone');
  await press('Remove');

  expect(await screen.findByText('No sites assigned')).toBeOnTheScreen();
});

test('replaces an answer with the one that lost to it', async () => {
  const bundle = buildFinishedBundle();
  const answer = bundle.answers.findLast(({ value }) => value?.unit);
  const value = { ...answer.value, text: '7' };
  answer.conflicts = [{ value, updatedAt: answer.updatedAt, version: { other: 1 } }];
  const app = await renderOverview(bundle);

  await press('Checkout');
  await press('Open step');
  await press('Use the other answer');
  await act(() => app.store.dispatch(flushOutbox()));

  expect(app.api.server.bundles[0].answers.at(-1)).toMatchObject({ value, conflicts: [] });
});

test('names the colours of a wiring conflict in Spanish', async () => {
  const bundle = buildFinishedBundle();
  const answer = bundle.answers.find(({ stepId }) => stepId === 'thermostat-wiring');
  const value = [{ terminal: 'R', color: 'black' }];
  answer.conflicts = [{ value, updatedAt: answer.updatedAt, version: { other: 1 } }];
  await renderOverview(bundle, { adapters: { system: createFakeSystem({ languageCode: 'es' }) } });

  await press('Cierre');

  expect(screen.getByText(/R Rojo, C Azul.*R Negro/)).toBeOnTheScreen();
});

describe('Fix next step', () => {
  /** Returns a returned install with one flag, on a step that has a spare photo. */
  function buildReturnedBundle(getTakenAt) {
    const bundle = buildFinishedBundle();
    const [photo] = bundle.photos;
    bundle.photos.push({ ...photo, id: 'spare', takenAt: getTakenAt(photo) });
    const { deviceId, stepId } = photo;
    const photoIds = bundle.photos.filter((each) => each.stepId === stepId).map(({ id }) => id);
    const flag = { id: 'flag', kind: 'return', deviceId, stepId, comment: 'Blurred' };
    bundle.flags = [{ ...flag, createdAt: photo.takenAt, flaggedState: { value: null, photoIds } }];
    bundle.install.status = 'returned';
    return bundle;
  }

  test('is offered for an unchanged step whose photo has a later time than the flag', async () => {
    await renderOverview(buildReturnedBundle(() => '2099-01-01T00:00:00.000Z'));

    expect(screen.getByRole('button', { name: 'Fix next step' })).toBeOnTheScreen();
  });

  test('counts a deleted photo as a change', async () => {
    const bundle = buildReturnedBundle(({ takenAt }) => takenAt);
    const { store } = await renderOverview(bundle);

    await act(() =>
      store.dispatch(deletePhoto({ installId: bundle.install.id, photoId: 'spare' })),
    );

    expect(screen.queryByRole('button', { name: 'Fix next step' })).toBeNull();
  });
});
