import assert from 'node:assert/strict';

import * as selectors from '@store/selectors/index.js';

// The model, the phone and the server are each reduced to one shape, and compared.

function summarizeDevice({ label, answers, photoIds }) {
  const answered = answers.filter(([, value]) => value !== null);
  return { label, answers: Object.fromEntries(answered), photoIds: [...photoIds].sort() };
}

function summarizeInstall(deviceEntries, signature) {
  return {
    devices: Object.fromEntries(deviceEntries.map(([id, device]) => [id, summarizeDevice(device)])),
    deviceCount: deviceEntries.length,
    signature: signature && { id: signature.id, managerName: signature.managerName },
  };
}

function summarizeModel(model) {
  const deviceEntries = model
    .listDevices()
    .map(([id, { label, answers, photos }]) => [
      id,
      { label, answers: [...answers], photoIds: photos.keys() },
    ]);
  return summarizeInstall(deviceEntries, model.signature);
}

function summarizeBundle({ devices, answers, photos, signature }) {
  const deviceEntries = devices.map(({ id, label }) => {
    const isOwn = ({ deviceId }) => deviceId === id;
    const ownAnswers = answers.filter(isOwn).map(({ stepId, value }) => [stepId, value]);
    const photoIds = photos.filter(isOwn).map((photo) => photo.id);
    return [id, { label, answers: ownAnswers, photoIds }];
  });
  return summarizeInstall(deviceEntries, signature);
}

function summarizePhone({ phone, visit, model }) {
  const deviceEntries = phone
    .select(selectors.selectEvaluation, visit.installId)
    .devices.filter(({ device }) => !model.removedDeviceIds.has(device.id))
    .map(({ device: { id, label }, steps }) => {
      const answers = steps
        .filter(({ step }) => step.kind !== 'photo')
        .map(({ step, value }) => [step.id, value]);
      return [id, { label, answers, photoIds: visit.getPhotos(id).map((photo) => photo.id) }];
    });
  return summarizeInstall(deviceEntries, phone.select(selectors.selectSignature, visit.installId));
}

/** Holds after every step: no saved edit disappears, and nothing deleted comes back. */
export function assertPhoneShowsModel(context) {
  if (!context.visit.getInstall()?.offlineReady) return;
  assert.deepEqual(summarizePhone(context), summarizeModel(context.model));
}

export function countSubmissions({ history }) {
  return history.filter(({ type }) => type === 'submitted').length;
}

/** Holds whenever a submit starts a review: the server has every photo and the signature. */
export function assertReviewIsComplete({ model }, bundle) {
  assert.deepEqual(summarizeBundle(bundle), summarizeModel(model));
  assert.ok(bundle.signature, 'The review started without a signature');
  assert.ok(countSubmissions(bundle) <= model.submitCount, 'One submit started two reviews');
}

/** Holds once the faults have stopped, before any manual Retry. */
export function assertOnlyRefusedItemsRemain({ visit, model }) {
  const [firstItem, ...laterItems] = visit.getOutboxItems();
  if (!firstItem) return;
  const isRefused = ({ lastError }) => lastError?.code === 'install_reassigned';
  // An item that depends on a refused one is never attempted.
  const isExplained = (item) => isRefused(item) || item.state === 'queued';
  assert.ok(
    model.wasReassigned && isRefused(firstItem) && laterItems.every(isExplained),
    `Items are stuck in the outbox: ${JSON.stringify(visit.getOutboxItems())}`,
  );
}

async function assertMediaMatches({ visit, model, phone }) {
  const savedMedia = model.listDevices().flatMap(([, { photos }]) => [...photos]);
  if (model.signature) savedMedia.push([model.signature.id, model.signature.base64]);
  for (const [mediaId, base64] of savedMedia) {
    assert.equal(await visit.readServerMedia(mediaId), base64, `Media ${mediaId} differs`);
  }

  const localPaths = [...phone.disk.contents.keys()].join();
  for (const mediaId of model.deletedMediaIds) {
    assert.ok(!localPaths.includes(mediaId), `Deleted media ${mediaId} is on the phone`);
  }
}

function assertCommissioningMatches({ visit, model }, bundle) {
  const pickResult = ({ commissionState, serial, platformDeviceId }) => ({
    commissionState,
    serial,
    platformDeviceId,
  });
  for (const device of bundle.devices) {
    assert.deepEqual(pickResult(visit.getEvaluation(device.id).device), pickResult(device));
    // A request that overtakes a refused serial is answered, but changes nothing.
    if (model.devices.get(device.id).isCommissionRequested && !model.wasReassigned) {
      assert.notEqual(device.commissionState, 'not_started');
    }
  }
}

async function assertQuestionsMatch({ backend, phone, visit, model }) {
  const describe = (questions) => questions.map(({ text, status }) => `${text} ${status}`).sort();
  const serverQuestions = await backend.listQuestions(visit.installId);
  assert.deepEqual(serverQuestions.map(({ text }) => text).sort(), [...model.questionTexts].sort());
  assert.deepEqual(describe(phone.select(selectors.selectQuestions)), describe(serverQuestions));
}

/** Holds at the end: the model, the phone and the server agree, byte for byte. */
export async function assertConverged(context) {
  const { visit, model } = context;
  const bundle = await visit.getServerBundle();
  assert.deepEqual(visit.getOutboxItems(), []);
  assert.deepEqual(summarizeBundle(bundle), summarizeModel(model));
  assert.deepEqual(summarizePhone(context), summarizeModel(model));
  assert.equal(visit.getInstall().status, bundle.install.status);
  assert.equal(visit.getInstall().deviceCount, bundle.devices.length);
  assertCommissioningMatches(context, bundle);
  await assertMediaMatches(context);
  await assertQuestionsMatch(context);
}
