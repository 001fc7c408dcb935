import * as thunks from '@store/thunks/index.js';

import { MINUTE_MS } from '../support/visit.js';
import { deliverLateRequests, recoverEnvironment } from './steps/environment.js';
import {
  assertLogHasNoPrivateText,
  assertOutboxIsExplained,
  assertPhoneMatchesServer,
  assertServerMatchesModel,
} from './invariants/final.js';
import { assertStepInvariants } from './invariants/continuous.js';

/** The longest backoff is 10 minutes, and a device's items wait for its creation first. */
const MAX_RECOVERY_MINUTES = 25;
const MAX_SYNC_ROUND_COUNT = 6;

const listOutboxes = (phone) => Object.values(phone.store.getState().tables.outbox);

/** Lets time pass on a working network, with no Retry, until no item is waiting for a retry. */
async function waitForDrain(phone) {
  for (let minutes = 0; minutes < MAX_RECOVERY_MINUTES; minutes += 1) {
    await phone.deliverAll();
    await phone.openInstalls();
    const isSettled = (items) => items.length === 0 || items.some(({ isRefused }) => isRefused);
    if (phone.isSignedIn() && listOutboxes(phone).every(isSettled)) return;
    for (let index = 0; index < 12; index += 1) {
      await phone.runTimers(MINUTE_MS / 12);
      await phone.deliverAll();
    }
  }
}

/** One phone's resend can unblock the other's, so both pull until neither has anything to send. */
async function syncPhones(context) {
  for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
    const { writeCount } = context;
    for (const phone of context.phones) {
      await phone.runOnline(thunks.refreshAll());
      await waitForDrain(phone);
    }
    if (context.writeCount === writeCount) return;
  }
  throw new Error(`The phones still write after ${MAX_SYNC_ROUND_COUNT} pulls`);
}

async function stopFaults(context) {
  for (const { installId } of context.models.filter(({ wasDamaged }) => wasDamaged)) {
    await context.backend.verifyMedia(installId);
  }
  for (const phone of context.phones) {
    phone.disk.writesUntilTermination = Infinity;
    await recoverEnvironment({ phone }, 0);
    await waitForDrain(phone);
    // A revoked session shows only at the next refresh, so this forces one.
    phone.isTokenExpired = true;
    await phone.runOnline(thunks.refreshAll());
    await phone.openInstalls();
    await deliverLateRequests({ phone });
    // The log has only the events since launch.
    await assertLogHasNoPrivateText(phone);
    await phone.launch();
  }
  await syncPhones(context);
}

async function assertOutboxesAreExplained(context) {
  for (const { model, bundle } of await context.loadInstalls()) {
    const questionIds = (await context.backend.listQuestions(model.installId)).map(({ id }) => id);
    context.phones.forEach((phone) =>
      assertOutboxIsExplained(phone, model, { bundle, questionIds }),
    );
  }
}

/** A phone resends and resumes only while its technician is the assignee, so each gets a turn. */
async function assignInTurn(context) {
  const technicians = [...new Set(context.phones.map(({ technician }) => technician))];
  for (const { id: technicianId } of technicians.reverse()) {
    const models = (await context.loadInstalls())
      .filter(({ bundle }) => bundle && bundle.install.technicianId !== technicianId)
      .map(({ model }) => model);
    if (models.length === 0) continue;
    for (const model of models) {
      await context.backend.forceAssignment({ installId: model.installId, technicianId });
      Object.assign(model, { wasReassigned: true, isGracePeriodOver: false });
    }
    await syncPhones(context);
    await assertOutboxesAreExplained(context);
  }
}

async function discardRejectedItems(context) {
  const phones = context.phones.filter((phone) => listOutboxes(phone).flat().length > 0);
  for (const phone of phones) {
    await phone.runOnline(thunks.discardRejectedItems());
    await phone.deliverAll();
  }
  if (phones.length > 0) await syncPhones(context);
}

/** Ends the faults, and checks that the phones, the server and the model then agree. */
export async function recoverAndCheck(context) {
  await stopFaults(context);
  await assertOutboxesAreExplained(context);
  await assignInTurn(context);
  await assertStepInvariants(context);
  for (const { model, bundle } of await context.loadInstalls()) {
    if (bundle)
      context.counts.conflictCount += await assertServerMatchesModel(context, model, bundle);
  }

  await discardRejectedItems(context);
  // Discarding a device's rejected deletion sends its photos, which a locked install rejects too.
  await assertOutboxesAreExplained(context);
  await discardRejectedItems(context);
  for (const { model, bundle } of await context.loadInstalls()) {
    context.phones
      .filter(({ technician }) => technician.id === bundle?.install.technicianId)
      .forEach((phone) => assertPhoneMatchesServer(phone, model, bundle));
  }
}
