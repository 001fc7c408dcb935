import assert from 'node:assert/strict';

import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { assertIncidentsAreStored, assertPhoneHasServerIncidents } from './incidents.js';
import { describeEdit } from './continuous.js';
import { isReplacementOf, isSameValue, KEYS } from '../Model.js';
import { getPhoneSnapshot, getServerSnapshot, listValues } from '../snapshots.js';

// The invariants that hold once the faults have stopped, with no Retry.

/** Edits within one millisecond are moved apart, which can put their time a little ahead. */
const TIME_TOLERANCE_MS = 100;

const ADDITIVE_KINDS = ['device', 'photo', 'signature', 'question', 'message'];

/** Matches a text that a step has typed, or the start of a JWT. */
const PRIVATE_TEXT_PATTERN = /Text \d+|eyJ/;

export async function assertLogHasNoPrivateText(phone) {
  await phone.dispatch(thunks.shareDiagnosticLog());
  const log = phone.system.sharedTexts.pop();
  assert.ok(!PRIVATE_TEXT_PATTERN.test(log), `The diagnostic log has an answer or a token: ${log}`);
}

/** Only an install that is locked, missing or someone else's can leave items in the outbox. */
export function assertOutboxIsExplained(phone, model, { bundle, questionIds }) {
  const items = phone.getOutboxItems(model.installId);
  const failedItems = items.filter(({ state }) => state === 'failed');
  const isAssignee = bundle?.install.technicianId === phone.technician.id;
  const isExplained = ({ id, kind, lastError: { code } }) => {
    if (code === 'question_not_found') {
      // A former assignee cannot read that another account's question has been sent again.
      if (model.wasRestored && !isAssignee) return true;
      const storedItems = phone.store.getState().tables.outbox[model.installId];
      return !questionIds.includes(storedItems.find((item) => item.id === id).payload.questionId);
    }
    if (code === 'install_not_found') return model.wasRestored && !isAssignee;
    if (code === 'install_reassigned') {
      const wasClosed = model.wasSubmitted || model.wasGracePeriodOver;
      return !isAssignee && (wasClosed || !ADDITIVE_KINDS.includes(kind));
    }
    if (code === 'device_not_found')
      return model.wasDiscarded || (model.wasRestored && !isAssignee) || model.wasSubmitted;
    if (code === 'file_missing') return model.wasDiscarded;
    return ['install_read_only', 'step_not_editable'].includes(code) && model.wasSubmitted;
  };
  assert.ok(
    (items.length === 0 || failedItems.length > 0) && failedItems.every(isExplained),
    `Items are stuck in the outbox: ${JSON.stringify(items)}`,
  );
}

function isInOutbox({ phones }, model, { deviceId = null }) {
  return phones.some((phone) =>
    phone.getOutboxItems(model.installId).some((item) => item.deviceId === deviceId),
  );
}

function assertNothingIsLost(context, model, snapshot) {
  for (const edit of model.edits.filter((each) => model.isRequired(each))) {
    const isStored = listValues(snapshot, edit.key).some((value) => isSameValue(value, edit.value));
    const isDeviceDiscarded = model.listEdits(KEYS.label(edit.deviceId))[0]?.isDiscarded;
    assert.ok(
      isStored || isDeviceDiscarded || isInOutbox(context, model, edit),
      `A saved edit is not on the server: ${describeEdit(edit)}`,
    );
  }
}

function assertDeletionsAreApplied(context, model, snapshot) {
  for (const deletion of model.deletions) {
    const { deviceId, mediaId, isDiscarded } = deletion;
    if (isDiscarded || model.mayBeExpired(deletion) || model.removedDeviceIds.has(deviceId))
      continue;
    const isStored = mediaId
      ? snapshot.has(KEYS.photo(mediaId)) || listValues(snapshot, KEYS.signature).includes(mediaId)
      : snapshot.has(KEYS.label(deviceId));
    assert.ok(
      !isStored || isInOutbox(context, model, deletion) || isInOutbox(context, model, {}),
      `Deleted ${mediaId ?? deviceId} is on the server`,
    );
  }
}

function assertEvidenceIsTrue({ startedAtMs }, model, edit, { time, authorId, managerName }) {
  const timeMs = Date.parse(time);
  const latestMs = edit.isClockKnown ? edit.savedAtMs + TIME_TOLERANCE_MS : Date.now();
  assert.ok(timeMs >= startedAtMs && timeMs <= latestMs, `${describeEdit(edit)} has time ${time}`);
  const isCredited = authorId === edit.phone.technician.id || (model.wasRestored && !authorId);
  assert.ok(isCredited, `${describeEdit(edit)} is credited to ${authorId}`);
  if (managerName) {
    const names = model.signatureNames.get(edit.value);
    assert.ok(names.includes(managerName), `A signature has the name ${managerName}`);
  }
}

/** Every stored value was saved on a phone, and none stands beside an edit that replaced it. */
function assertNothingIsFalse(context, model, snapshot) {
  for (const [key, entries] of snapshot) {
    // The office's label, and a null, identify no edit.
    const namedEntries = entries.filter(({ value }) => value !== null && value !== 'Dining room');
    const edits = namedEntries.map(({ value }) => model.findEdit(key, value));
    for (const [index, edit] of edits.entries()) {
      assert.ok(edit, `No phone saved ${describeEdit({ key, ...namedEntries[index] })}`);
      assertEvidenceIsTrue(context, model, edit, namedEntries[index]);
      const isReplaced = edits.some((other) => isReplacementOf(other, edit));
      assert.ok(!isReplaced, `A replaced edit is stored: ${describeEdit(edit)}`);
    }

    const [winner, ...losers] = entries;
    const hasLaterLoser = losers.some(
      ({ time, authorId }) => authorId === winner.authorId && time > winner.time,
    );
    // A signature's time is that of the drawing, and naming it is a later edit.
    assert.ok(!hasLaterLoser || key === KEYS.signature, `An earlier edit of ${key} has won`);
  }
}

async function assertImagesAreIntact(context, model, snapshot) {
  for (const image of model.edits.filter((edit) => edit.base64 && model.isRequired(edit))) {
    if (!listValues(snapshot, image.key).includes(image.value)) continue;
    const stored = await context.backend.readMedia({
      installId: model.installId,
      mediaId: image.value,
    });
    assert.ok(
      stored === image.base64 || isInOutbox(context, model, image),
      `Image ${image.value} differs`,
    );
  }
}

async function assertQuestionsAreStored(context, model) {
  const texts = await context.backend.listTechnicianTexts(model.installId);
  assert.equal(new Set(texts).size, texts.length, 'A question or message is stored twice');
  for (const question of model.questions) {
    const isExcused =
      question.isDiscarded ||
      (question.isFlagReply && model.isDeleted(question)) ||
      model.mayBeExpired(question) ||
      isInOutbox(context, model, question) ||
      isInOutbox(context, model, {});
    assert.ok(isExcused || texts.includes(question.text), `Question ${question.text} is lost`);
  }
}

/** A review that a phone knew of survives a restore, or the phone says why it has not. */
function assertReviewIsKept({ phones }, model, { install }) {
  if (!model.isReviewKnownToPhone || ['submitted', 'approved'].includes(install.status)) return;
  const isExplained = (phone) =>
    phone.hasSkippedRetention ||
    phone.getInstall(model.installId)?.submit.error ||
    phone.getOutboxItems(model.installId).length > 0;
  assert.ok(model.wasDiscarded || phones.some(isExplained), 'A restore has undone a submit');
}

/** Compares the server's copy with the model. Returns the number of conflicts that it has. */
export async function assertServerMatchesModel(context, model, bundle) {
  const snapshot = getServerSnapshot(bundle);
  assertNothingIsLost(context, model, snapshot);
  assertDeletionsAreApplied(context, model, snapshot);
  assertNothingIsFalse(context, model, snapshot);
  assertReviewIsKept(context, model, bundle);
  assertIncidentsAreStored(model, bundle, (entry) => isInOutbox(context, model, entry));
  await assertImagesAreIntact(context, model, snapshot);
  await assertQuestionsAreStored(context, model);
  return [...snapshot.values()].reduce((count, entries) => count + entries.length - 1, 0);
}

/** Holds for the assignee's phone once its outbox is empty. */
export function assertPhoneMatchesServer(phone, { installId }, bundle) {
  const toValues = (snapshot) =>
    Object.fromEntries(
      [...snapshot].map(([key, entries]) => [
        key,
        entries.map(({ value, managerName }) => [value, managerName]),
      ]),
    );
  const pickCommissioning = ({ id, commissionState, serial, platformDeviceId }) => [
    id,
    { commissionState, serial, platformDeviceId },
  ];
  const devices = phone
    .select(selectors.selectEvaluation, installId)
    .allDevices.map(({ device }) => device);

  assert.deepEqual(phone.getOutboxItems(installId), []);
  assert.deepEqual(
    toValues(getPhoneSnapshot(phone, installId)),
    toValues(getServerSnapshot(bundle, { includeRemoved: false })),
  );
  assertPhoneHasServerIncidents(phone, bundle);
  assert.equal(phone.getInstall(installId).status, bundle.install.status);
  assert.deepEqual(
    Object.fromEntries(devices.map(pickCommissioning)),
    Object.fromEntries(bundle.devices.map(pickCommissioning)),
  );
}
