import { getRows, putRow, putValue } from './tables.js';

// Upgrades what format version 1 stored. Rows and files are upgraded as they are read and are not
// rewritten, so the upgrade needs no free space and a termination cannot interrupt it. Every
// function here leaves current data as it is.

/** Incrementing this needs an upgrade here: every release must open the data of earlier ones. */
export const FORMAT_VERSION = 2;

/** Version 1 ordered edits by a time that only increased, which serves as their sequence number. */
function upgradeEdit({ serialChangedAt, ...row }) {
  return {
    sequence: Date.parse(row.createdAt),
    ...(serialChangedAt && { serialChangeSequence: Date.parse(serialChangedAt) }),
    ...row,
    // A version 1 submit names no review, so it follows those from before it was queued.
    ...(row.kind === 'submit' && { payload: { reviewedAt: row.createdAt, ...row.payload } }),
  };
}

/** Version 1 had one reply, and no messages. The next pull replaces the row. */
function upgradeQuestion(row) {
  const content = { photoIds: [], rings: [], authorId: null, authorName: null };
  const reply = {
    ...content,
    id: row.id,
    isFromTeam: true,
    text: row.reply,
    createdAt: row.repliedAt,
  };
  return { ...content, closedAt: null, messages: row.reply ? [reply] : [], ...row };
}

const ROW_UPGRADES = {
  questions: upgradeQuestion,
  records: upgradeEdit,
  outbox: upgradeEdit,
  installs: (row) => ({ unlisting: null, resend: null, ...row }),
};

/** @param {import('./tables.js').Change[]} changes every stored row */
export function upgradeRows(changes) {
  const lastTimestamp = getRows(changes, 'values').find(({ id }) => id === 'lastTimestamp')?.value;
  return [
    // A stored `lastEdit` comes later, and replaces this one.
    ...(lastTimestamp ? [putValue('lastEdit', { sequence: Date.parse(lastTimestamp) })] : []),
    ...changes.map(({ table, row }) => putRow(table, ROW_UPGRADES[table]?.(row) ?? row)),
  ];
}

/** Without the step's state at the time of the flag, the stored times are the only indication. */
function estimateFlaggedState({ answers, photos }, { deviceId, stepId, createdAt }) {
  const isOfStep = (row) => row.deviceId === deviceId && row.stepId === stepId;
  return {
    value: answers.find((row) => isOfStep(row) && row.updatedAt <= createdAt)?.value ?? null,
    photoIds: photos.filter((row) => isOfStep(row) && row.takenAt <= createdAt).map(({ id }) => id),
  };
}

export function upgradeBundle(bundle) {
  return {
    attachments: [],
    authors: [],
    clearances: [],
    closedFlags: [],
    conflictingSignatures: [],
    deletedDeviceIds: [],
    deletedMediaIds: [],
    incidents: [],
    removed: { devices: [], answers: [], photos: [] },
    ...bundle,
    flags: bundle.flags.map((flag) => ({
      rings: [],
      messages: [],
      ...flag,
      flaggedState: flag.flaggedState ?? estimateFlaggedState(bundle, flag),
    })),
  };
}
