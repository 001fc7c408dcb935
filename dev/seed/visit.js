import { randomUUID } from 'node:crypto';
import { evaluateInstall } from '../../server/domain/evaluation.js';
import { buildReadBack } from '../../server/domain/read-back.js';
import { getStepsOfType } from '../../server/domain/steps.js';
import { bindSerial } from '../../server/src/features/devices/commission-queries.js';
import { getBundle } from '../../server/src/features/installs/bundle.js';
import {
  markInstallReviewed,
  markInstallSubmitted,
} from '../../server/src/features/installs/queries.js';
import { insertMedia } from '../../server/src/features/media/queries.js';
import {
  closeFlags,
  insertFlags,
  insertReview,
} from '../../server/src/features/reviews/queries.js';

/**
 * Writes the records of one past site visit. The server's services stamp the current time, so this
 * calls their queries and dates each record itself.
 *
 * @typedef {object} Visit
 * @property {import('pg').ClientBase} client
 * @property {object} mediaStore
 * @property {{ photosById: Record<string, Buffer>, signature: Buffer }} images
 * @property {Record<string, { id: string }>} accounts by their key in `ACCOUNTS`
 * @property {Record<string, string[]>} availableSerials by equipment type; consumed as they are bound
 * @property {object[]} steps
 * @property {string} installId
 * @property {Record<string, string>} deviceIdsByLabel
 * @property {(minutes: number) => Date} advanceClock moves the visit's time forward and returns it
 */

export async function insertHistoryEvent({ client, installId }, { type, actor, at, text }) {
  await client.query(
    `INSERT INTO audit_events (install_id, type, actor_id, created_at, detail)
     VALUES ($1, $2, $3, $4, $5)`,
    [installId, type, actor.id, at, JSON.stringify({ text })],
  );
}

export async function storeMedia({ client, mediaStore, installId, accounts }, content, fields) {
  const file = await mediaStore.saveUpload([content]);
  const authorId = accounts.technician.id;
  await insertMedia(client, { installId, id: randomUUID(), authorId, ...file, ...fields });
}

async function completeDevice(visit, { label, equipmentType, answers, photos }) {
  const { client, installId, accounts, images, advanceClock } = visit;
  const deviceId = visit.deviceIdsByLabel[label];
  const serial = visit.availableSerials[equipmentType].shift();

  for (const step of getStepsOfType(visit.steps, equipmentType)) {
    const value = step.isSerial ? serial : answers[step.id];
    if (value !== undefined) {
      await client.query(
        `INSERT INTO answers (install_id, device_id, step_id, value, updated_at, author_id)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [
          installId,
          deviceId,
          step.id,
          JSON.stringify(value),
          advanceClock(4),
          accounts.technician.id,
        ],
      );
    }
    for (const photoId of photos[step.id] ?? []) {
      await storeMedia(visit, images.photosById[photoId], {
        kind: 'photo',
        contentType: 'image/jpeg',
        capturedAt: advanceClock(2),
        deviceId,
        stepId: step.id,
      });
    }
  }

  await bindSerial(client, { installId, deviceId, serial, platformDeviceId: randomUUID() });
  await client.query(
    'UPDATE devices SET commission_attempted_at = $3 WHERE install_id = $1 AND id = $2',
    [installId, deviceId, advanceClock(1)],
  );
}

async function insertQuestion(visit, { deviceLabel, stepId, text, reply = null }) {
  const { client, installId, accounts, advanceClock } = visit;
  await client.query(
    `WITH question AS (
     INSERT INTO questions (install_id, id, account_id, device_id, step_id, text, created_at,
       status, reply, replied_at)
     VALUES ($1, gen_random_uuid(), $2, $3, $4, $5, $6, $7, $8, $10)
     RETURNING *)
     INSERT INTO messages (install_id, id, thread_id, author_id, is_from_team, text, created_at)
     SELECT install_id, gen_random_uuid(), id, $9::uuid, true, reply, replied_at
     FROM question WHERE reply IS NOT NULL`,
    [
      installId,
      accounts.technician.id,
      visit.deviceIdsByLabel[deviceLabel],
      stepId,
      text,
      advanceClock(2),
      reply ? 'replied' : 'open',
      reply,
      reply && accounts.reviewer.id,
      reply && advanceClock(9),
    ],
  );
}

/** @param {Visit} visit */
export async function recordWork(visit, { devices, questions = [] }) {
  const { client, installId, accounts, advanceClock } = visit;
  await insertHistoryEvent(visit, {
    type: 'started',
    actor: accounts.technician,
    at: advanceClock(0),
  });
  for (const question of questions) await insertQuestion(visit, question);
  for (const device of devices.filter(({ isLeftOut }) => !isLeftOut))
    await completeDevice(visit, device);
  await client.query(
    "UPDATE installs SET status = 'in_progress', last_contact_at = $2 WHERE id = $1",
    [installId, advanceClock(0)],
  );
}

/** @param {Visit} visit */
export async function recordSubmission(visit, { site }) {
  const { client, installId, accounts, images, advanceClock } = visit;
  const actor = accounts.technician;
  const signedAt = advanceClock(10);
  const submittedAt = advanceClock(2);

  await storeMedia(visit, images.signature, {
    kind: 'signature',
    contentType: 'image/png',
    capturedAt: signedAt,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    managerName: site.contactName,
    readBack: buildReadBack(evaluateInstall(await getBundle(client, installId))),
  });
  await markInstallSubmitted(client, installId);
  await client.query('UPDATE installs SET submitted_at = $2, last_contact_at = $2 WHERE id = $1', [
    installId,
    submittedAt,
  ]);
  await insertHistoryEvent(visit, { type: 'signed', actor, at: signedAt, text: site.contactName });
  await insertHistoryEvent(visit, { type: 'submitted', actor, at: submittedAt });
}

/** @param {Visit} visit */
export async function recordResubmission(visit) {
  const { client, installId, accounts, advanceClock } = visit;
  const at = advanceClock(30);
  await markInstallSubmitted(client, installId);
  await closeFlags(client, installId);
  await client.query('UPDATE installs SET submitted_at = $2 WHERE id = $1', [installId, at]);
  await insertHistoryEvent(visit, { type: 'submitted', actor: accounts.technician, at });
}

/** @param {Visit} visit */
export async function recordReview(visit, { status: decision, review: { comment, flags } }) {
  const { client, installId, accounts, advanceClock } = visit;
  const actor = accounts.reviewer;
  const reviewedAt = advanceClock(50);
  const { answers, photos } = await getBundle(client, installId);

  await markInstallReviewed(client, { installId, decision, comment });
  const reviewId = await insertReview(client, {
    installId,
    reviewerId: actor.id,
    decision,
    comment,
    snapshot: { answers, photos },
  });
  await insertFlags(client, {
    installId,
    actorId: actor.id,
    kind: 'return',
    reviewId,
    flags: flags.map((flag) => ({ ...flag, deviceId: visit.deviceIdsByLabel[flag.deviceLabel] })),
  });
  await client.query(
    `WITH dated_review AS (UPDATE reviews SET created_at = $2 WHERE id = $3),
          dated_flags AS (UPDATE flags SET created_at = $2 WHERE review_id = $3)
     UPDATE installs SET reviewed_at = $2 WHERE id = $1`,
    [installId, reviewedAt, reviewId],
  );
  await insertHistoryEvent(visit, { type: decision, actor, at: reviewedAt, text: comment });
}
