import assert from 'node:assert/strict';

import { assertFlaggedStepsMatchModel } from './flags.js';
import { assertPhoneShowsOwnIncidents } from './incidents.js';
import { isReplacementOf, KEYS } from '../Model.js';
import { getPhoneSnapshot, getServerSnapshot, listValues } from '../snapshots.js';

// The invariants that hold after every step and every request.

export const describeEdit = ({ key, value }) => `${key} = ${JSON.stringify(value)}`;

/** A phone shows each of its own saved edits, or one that is concurrent with it or replaced it. */
function assertPhoneShowsOwnEdits(phone, model, snapshot) {
  const ownEdits = model.edits.filter((edit) => edit.phone === phone && model.isRequired(edit));
  for (const edit of ownEdits.filter(({ deviceId }) => !model.removedDeviceIds.has(deviceId))) {
    const isDeviceDiscarded = model.listEdits(KEYS.label(edit.deviceId))[0]?.isDiscarded;
    if (isDeviceDiscarded) continue;
    const values = listValues(snapshot, edit.key);
    assert.ok(values.length > 0, `A saved edit has left its phone: ${describeEdit(edit)}`);
    const shown = model.findEdit(edit.key, values[0]);
    const isReverted = isReplacementOf(edit, shown);
    assert.ok(!isReverted, `A saved edit has reverted on its phone: ${describeEdit(edit)}`);
  }
}

function assertPhoneHidesOwnDeletions(phone, model, snapshot) {
  for (const { deviceId, mediaId, ...deletion } of model.deletions) {
    if (deletion.phone !== phone || deletion.isDiscarded || model.mayBeExpired(deletion)) continue;
    const isShown = mediaId
      ? snapshot.has(KEYS.photo(mediaId)) || listValues(snapshot, KEYS.signature).includes(mediaId)
      : snapshot.has(KEYS.label(deviceId));
    assert.ok(!isShown, `Deleted ${mediaId ?? deviceId} has come back on its phone`);
  }
}

export function hasImageFile({ disk }, { value: mediaId, base64 }) {
  return [...disk.contents].some(
    ([path, bytes]) => path.includes(mediaId) && Buffer.from(bytes).toString('base64') === base64,
  );
}

async function assertImagesHaveCopy({ backend, phones }, model) {
  for (const image of model.edits.filter((edit) => edit.base64 && model.isRequired(edit))) {
    if (phones.some((phone) => hasImageFile(phone, image))) continue;
    const stored = await backend.readMedia({ installId: model.installId, mediaId: image.value });
    assert.ok(stored === image.base64, `The last copy of image ${image.value} was destroyed`);
  }
}

export async function assertStepInvariants(context) {
  for (const model of context.models) {
    for (const phone of context.phones.filter((each) => each.isSignedIn())) {
      const snapshot = getPhoneSnapshot(phone, model.installId);
      // A reassigned install leaves the phone when its retention ends.
      if (!snapshot && phone.hasSkippedRetention) continue;
      assertPhoneShowsOwnEdits(phone, model, snapshot);
      assertPhoneShowsOwnIncidents(phone, model);
      if (!snapshot) continue;
      assertPhoneHidesOwnDeletions(phone, model, snapshot);
      assertFlaggedStepsMatchModel(phone, model, snapshot);
    }
    await assertImagesHaveCopy(context, model);
  }
}

export function countSubmissions({ history }) {
  return history.filter(({ type }) => type === 'submitted').length;
}

/** Holds whenever a submit starts a review. A submit that the model lacks is a resend. */
export function assertReviewIsValid(model, itemId, bundle) {
  assert.ok(bundle.signature, 'The review started without a signature');
  assert.ok(countSubmissions(bundle) <= model.submits.size, 'One submit started two reviews');
  assert.ok(!model.rejectedSubmitIds.has(itemId), 'A rejected submit started a review later');
  const submit = model.submits.get(itemId);
  if (!submit) return;

  const isAfterLastReview = (bundle.install.reviewedAt ?? '') <= (submit.reviewedAt ?? '');
  assert.ok(isAfterLastReview, 'A submit from before the last review started another');
  const snapshot = getServerSnapshot(bundle);
  for (const photo of submit.photoIds.map((id) => model.findEdit(KEYS.photo(id), id))) {
    const isPresent = snapshot.has(photo.key) || !model.isRequired(photo);
    assert.ok(isPresent, `The review started without photo ${photo.value}`);
  }
}

/** Holds for a first review, before which the technician can still take a damaged image again. */
export async function assertReviewHasImages(backend, { installId, edits }, { photos, signature }) {
  for (const { id: mediaId } of [...photos, signature]) {
    const { base64 } = edits.find(({ value }) => value === mediaId);
    const stored = await backend.readMedia({ installId, mediaId });
    assert.ok(stored === base64, `The review started with damaged image ${mediaId}`);
  }
}

/** Holds for a successful download of a photo or a signature. */
export function assertServedImageIsIntact({ edits }, { name }, { bytes }) {
  const { value, base64 } = edits.find((edit) => edit.base64 && name.endsWith(edit.value));
  assert.ok(bytes.toString('base64') === base64, `Damaged image ${value} was served`);
}
