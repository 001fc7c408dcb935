import assert from 'node:assert/strict';

import { getDeviceViews } from '@repositories/readModels/localView.js';
import * as selectors from '@store/selectors/index.js';

import { hasImageFile } from './continuous.js';
import { KEYS } from '../Model.js';
import { getServerSnapshot } from '../snapshots.js';

// What a phone must say after a pull that met no fault.

/** Returns the phone's state before the pull, as `assertPullIsReported` needs it. */
export function describeCopy(phone, model) {
  const { installId } = model;
  const deviceViews = getDeviceViews(phone.store.getState().tables, installId) ?? [];
  return {
    resendCount: phone.getInstall(installId).resend?.itemCount ?? 0,
    imagesWithFile: model.edits.filter((edit) => edit.base64 && hasImageFile(phone, edit)),
    deliveredPhotos: deviceViews
      .flatMap(({ photos }) => photos)
      .filter(({ uploadState, localUri }) => uploadState === 'uploaded' && localUri),
    deviceIdsWithUnsentWork: phone
      .getOutboxItems(installId)
      .filter(({ kind }) => kind === 'answer' || kind === 'photo')
      .map(({ deviceId }) => deviceId),
  };
}

function assertOnlyCopyIsKept(phone, { installId }, { imagesWithFile }) {
  const install = phone.getInstall(installId);
  assert.ok(install?.offlineReady, 'An install that the server lacks has left the phone');
  assert.ok(install.isMissing, 'The phone does not say that the server lacks the install');
  for (const image of imagesWithFile) {
    assert.ok(hasImageFile(phone, image), `Image ${image.value} of a missing install was deleted`);
  }
}

/** After a restore that lost the assignment, the server denies that the install exists. */
function assertReassignmentIsReported(phone, model) {
  const install = phone.getInstall(model.installId);
  if (!install && phone.hasSkippedRetention) return;
  const isReported = install?.isReassigned || (install?.isMissing && model.wasRestored);
  assert.ok(isReported, 'The phone does not say that the install was reassigned');
}

function assertResendIsReported(phone, { installId }, bundle, { deliveredPhotos, resendCount }) {
  const snapshot = getServerSnapshot(bundle);
  const isLost = ({ id, deviceId }) =>
    !snapshot.has(KEYS.photo(id)) &&
    !bundle.deletedMediaIds.includes(id) &&
    !bundle.deletedDeviceIds.includes(deviceId);
  if (!deliveredPhotos.some(isLost)) return;
  const isReported = phone.getInstall(installId).resend?.itemCount > resendCount;
  assert.ok(isReported, 'The phone does not say that it sent lost work again');
}

function assertDroppedWorkIsReported(phone, model, bundle, { deviceIdsWithUnsentWork }) {
  const isDeletedHere = (id) =>
    model.deletions.some((each) => each.phone === phone && each.deviceId === id && !each.mediaId);
  const isDropped = (id) => bundle.deletedDeviceIds.includes(id) && !isDeletedHere(id);
  if (!deviceIdsWithUnsentWork.some(isDropped)) return;
  const { conditions } = phone.select(selectors.selectSyncStatus, model.installId);
  const isReported = conditions.some(({ type }) => type === 'device_deleted');
  assert.ok(isReported, 'The phone does not say that work on a deleted device was dropped');
}

/** @param {{ model: object, bundle: object | null, copy: object }} install as before the pull */
export function assertPullIsReported(phone, { model, bundle, copy }) {
  if (!bundle) {
    assertOnlyCopyIsKept(phone, model, copy);
  } else if (bundle.install.technicianId !== phone.technician.id) {
    assertReassignmentIsReported(phone, model);
  } else {
    assertResendIsReported(phone, model, bundle, copy);
    assertDroppedWorkIsReported(phone, model, bundle, copy);
  }
}
