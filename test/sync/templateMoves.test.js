import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { SAMPLE_PICTURE } from '../../dev/fakes/images.js';
import { dropRequest } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { MINUTE_MS, startVisit, VALID_WIRING } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const getSteps = ({ phone, installId }) => phone.select(selectors.selectSteps, installId);

test('a phone takes the new template of an install that it has not begun', async () => {
  const visit = await startVisit(backend);
  await backend.publishTemplate({ serial: { prompt: 'Scan the back plate' } });

  await visit.phone.dispatch(thunks.refreshAll());

  expect(getSteps(visit).map(({ prompt }) => prompt)).toEqual(['Scan the back plate']);
});

test('an install that was completed offline on the former template is submitted', async () => {
  const visit = await startVisit(backend);
  await visit.phone.setOnline(false);
  await visit.completeInstall();
  await backend.publishTemplate({ serial: {} });
  await visit.phone.setOnline(true);

  await visit.run(thunks.submitInstall);
  await visit.waitForSync();

  const { install, photos } = await visit.getServerBundle();
  expect(install).toMatchObject({ status: 'submitted', templateVersion: 1 });
  expect(photos).toHaveLength(1);
});

test('an answer to a dropped step arrives although the move was pulled first', async () => {
  const visit = await startVisit(backend);
  let canSendAnswers = false;
  visit.phone.network.addRule(
    ({ url }) => url.includes('/outbox/') && !canSendAnswers,
    dropRequest,
  );
  await visit.saveAnswer('wiring', VALID_WIRING);
  await backend.publishTemplate({ serial: {} });
  await visit.phone.dispatch(thunks.refreshAll());

  canSendAnswers = true;
  await visit.phone.advanceTime(MINUTE_MS);

  expect(await visit.getServerValue('wiring')).toEqual(VALID_WIRING);
});

test('a step’s example photo is on the phone after a relaunch with no signal', async () => {
  const visit = await startVisit(backend, { isDownloaded: false });
  await backend.publishTemplate({ serial: {}, photos: { examplePhoto: SAMPLE_PICTURE.uri } });
  await visit.run(thunks.downloadInstall);
  await visit.phone.setOnline(false);

  await visit.phone.launch();

  const { key, bytes } = getSteps(visit).find(({ id }) => id === 'photos').examplePhoto;
  const { uri } = await visit.phone.dispatch(thunks.getExamplePhotoSource(key));
  expect(Buffer.from(uri.split(',')[1], 'base64')).toHaveLength(bytes);
});
