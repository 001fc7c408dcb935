/**
 * What the phones have shown as saved in one install, in plain maps. It shares no code with the app
 * or the server: an edit's order comes from what its phone showed when the edit was made.
 *
 * @typedef {object} ModelEdit an answer, a label, a signature or a photo
 * @property {string} key names the value; each photo has its own
 * @property {unknown} value unique within its key, except null; an image's id
 * @property {string | null} deviceId
 * @property {object} phone the `SimulatedPhone` that saved it
 * @property {number} savedAtMs the true time
 * @property {boolean} isClockKnown the phone's clock had not jumped since it learned its offset
 * @property {Set<ModelEdit>} ancestors the edits that it replaces
 * @property {boolean} [isReplaced] a later edit replaces or deletes it
 * @property {boolean} [isDiscarded] a Discard may have dropped it
 * @property {{ phone: object, name: string }[]} namings of a signature, after it was drawn
 * @property {Set<object>} seenNamings the namings of other signatures that its author had seen
 * @property {string} [base64] an image's content
 */
export class Model {
  /** @type {ModelEdit[]} */
  edits = [];
  /** `{ text, phone, isDiscarded }`. A reply to a flag adds `{ isFlagReply, deviceId }`. */
  questions = [];
  /** `{ deviceId, mediaId, phone, isDiscarded }`; `mediaId` is undefined for a whole device. */
  deletions = [];
  /** See `steps/incidents.js`. */
  incidents = [];
  removedDeviceIds = new Set();
  /** The names that each signature was given, by id. */
  signatureNames = new Map();
  /** `{ photoIds, reviewedAt }` as the phone showed them, by outbox item id. */
  submits = new Map();
  /** The submits whose conditions the server found unmet, since the last restore. */
  rejectedSubmitIds = new Set();
  /** `{ value, photoIds, notInstalledIds }` as the reviewer saw them, by flag id. */
  flaggedContents = new Map();
  /** The 7 days after the last reassignment have passed, and no restore has followed. */
  isGracePeriodOver = false;
  wasGracePeriodOver = false;
  wasReassigned = false;
  /** A review has started, and no reviewer has returned it. A restore does not change this. */
  isUnderReview = false;
  isReviewKnownToPhone = false;
  wasSubmitted = false;
  wasRestored = false;
  wasDamaged = false;
  wasDiscarded = false;

  constructor({ installId, deviceIds }) {
    this.installId = installId;
    this.plannedDeviceIds = deviceIds;
  }

  listEdits(key) {
    return this.edits.filter((edit) => edit.key === key);
  }

  findEdit(key, value) {
    return this.listEdits(key).find((edit) => isSameValue(edit.value, value));
  }

  /** @param {unknown[]} shownValues the current value and its conflicts, before the edit */
  addEdit({ phone, shownValues = [], shownNamings = [], ...fields }) {
    const isShown = (edit) => shownValues.some((value) => isSameValue(edit.value, value));
    const parents = this.listEdits(fields.key).filter(
      (edit) => edit.phone === phone || isShown(edit),
    );
    parents.forEach((parent) => (parent.isReplaced = true));
    // A null does not identify its edit, so it gives no certain ancestors. A phone that has lost its
    // edit counter writes as a new phone, which replaces only what it shows.
    const { hasLostCounter } = phone;
    const ancestors = new Set(
      parents
        .filter((parent) => parent.value !== null)
        .filter((parent) => isShown(parent) || parent.hasLostCounter === hasLostCounter)
        .flatMap((parent) => [parent, ...parent.ancestors]),
    );
    const times = { savedAtMs: Date.now(), isClockKnown: !phone.hasClockJumped };
    const seenNamings = new Set([
      ...shownNamings,
      ...parents.flatMap((parent) => [...parent.seenNamings]),
    ]);
    this.edits.push({
      ...fields,
      ...times,
      phone,
      hasLostCounter,
      ancestors,
      seenNamings,
      namings: [],
    });
  }

  isDeleted({ deviceId, value }) {
    return this.deletions.some(({ mediaId, ...deletion }) =>
      mediaId ? mediaId === value : deletion.deviceId === deviceId,
    );
  }

  /** Whether the edit must be on the server in the end, unless an outbox still has it. */
  isRequired(edit) {
    return (
      !edit.isReplaced && !edit.isDiscarded && !this.isDeleted(edit) && !this.mayBeExpired(edit)
    );
  }

  /** Whether the server may have lost the edit after its phone's retention had ended. */
  mayBeExpired({ phone }) {
    return (this.wasRestored || this.wasDamaged) && phone.hasSkippedRetention;
  }

  /** Marks what a phone saved on one device, or on the install for null, as possibly discarded. */
  markDiscarded(phone, deviceId) {
    this.wasDiscarded = true;
    for (const entry of [...this.edits, ...this.questions, ...this.deletions, ...this.incidents]) {
      // A reply becomes a question, which belongs to the install, when a restore loses its flag.
      const ownerIds = [entry.deviceId ?? null, ...(entry.isFlagReply ? [null] : [])];
      if (entry.phone === phone && ownerIds.includes(deviceId)) entry.isDiscarded = true;
    }
  }
}

/**
 * Whether `edit` must win over `other`. Another account's edit can stand beside the one that replaced
 * it, and naming a signature is a new edit, which is concurrent with those that did not see the name.
 */
export function isReplacementOf(edit, other) {
  return (
    edit.ancestors.has(other) &&
    edit.phone.technician === other.phone.technician &&
    other.namings.every((naming) => edit.seenNamings.has(naming))
  );
}

export function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

export const KEYS = {
  answer: (deviceId, stepId) => `${deviceId}/${stepId}`,
  label: (deviceId) => `${deviceId}/label`,
  photo: (photoId) => `photo/${photoId}`,
  signature: 'signature',
};
