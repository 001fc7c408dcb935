/**
 * Orders the edits of a value that several phones can change: an answer, a label or the signature.
 * The order comes from version vectors. Time only decides between concurrent edits.
 *
 * @typedef {Record<string, number>} Version by writer id, that phone's last edit that was seen
 * @typedef {{ updatedAt: string, version?: Version | null, authorId?: string | null }} Edit
 */

/** Stands for every client that sends no version. Its counter is the edit's time in milliseconds. */
const UNVERSIONED_WRITER_ID = 'time';

const DAY_MS = 24 * 60 * 60 * 1000;

/** @param {Edit} edit */
export function getVersion({ version, updatedAt }) {
  return version ?? { [UNVERSIONED_WRITER_ID]: Date.parse(updatedAt) };
}

/** Returns whether the edit with `version` is the edit with `otherVersion`, or was made after it. */
export function includesVersion(version, otherVersion) {
  return Object.entries(otherVersion).every(([writerId, counter]) => version[writerId] >= counter);
}

/** Returns the least version that includes all of `versions`. */
export function mergeVersions(versions) {
  const merged = new Map();
  for (const [writerId, counter] of versions.flatMap((version) => Object.entries(version))) {
    merged.set(writerId, Math.max(counter, merged.get(writerId) ?? counter));
  }
  return Object.fromEntries(merged);
}

/** Lists a stored value's edits: the current one, and then the concurrent ones that lost to it. */
export function listEdits(stored) {
  if (!stored) return [];
  const { conflicts = [], ...current } = stored;
  return [current, ...conflicts];
}

/** Returns whether `edits` has `edit`, or an edit that replaced it. */
export function includesEdit(edits, edit) {
  return edits.some((other) => includesVersion(getVersion(other), getVersion(edit)));
}

/**
 * Adds `edit` to a value's edits, and removes those that its author had seen. Of concurrent edits,
 * the assignee's wins over another account's, and then the later one. Another account never
 * replaces an edit of the assignee.
 * @template {Edit} T
 * @param {T[]} edits
 * @param {T} edit
 * @param {string | null} [assigneeId]
 * @returns {T[]} the winner first; `edits` itself when it includes `edit`
 */
export function mergeEdit(edits, edit, assigneeId) {
  if (edits.length === 0) return [edit];
  if (includesEdit(edits, edit)) return edits;
  const getRank = ({ authorId }) => (assigneeId && authorId === assigneeId ? 1 : 0);
  const isReplaced = (other) => includesEdit([edit], other) && getRank(edit) >= getRank(other);
  return [...edits.filter((other) => !isReplaced(other)), edit].sort(
    (first, second) =>
      getRank(second) - getRank(first) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/**
 * Removes the edits that a restore has brought back. An edit that another account resends has no
 * author, so `mergeEdit` keeps the assignee's edit that it had replaced. That one goes when the
 * assignee's phone shows that it was replaced.
 * @template {Edit} T
 * @param {T[]} edits
 * @param {Edit[]} assigneeEdits the value's edits on a phone of the assignee
 * @returns {T[]} `edits` itself when it has no such edit
 */
export function removeRevivedEdits(edits, assigneeEdits) {
  const isRevived = (edit) =>
    edits.some((other) => other !== edit && !other.authorId && includesEdit([other], edit)) &&
    includesEdit(assigneeEdits, edit) &&
    !assigneeEdits.some((other) => includesEdit([other], edit) && includesEdit([edit], other));
  return edits.some(isRevived) ? edits.filter((edit) => !isRevived(edit)) : edits;
}

/**
 * Returns the version of an edit that was sent without one: it replaces every earlier edit. A
 * stored counter from a clock that was days ahead is skipped, so that the value can be corrected.
 * @param {Edit[]} edits the value's stored edits
 * @param {{ updatedAt: string, receivedAt: Date }} times
 */
export function inferVersion(edits, { updatedAt, receivedAt }) {
  const updatedAtMs = Date.parse(updatedAt);
  if (edits.length === 0) return { [UNVERSIONED_WRITER_ID]: updatedAtMs };
  const earlierEdits = edits.filter((edit) => Date.parse(edit.updatedAt) < updatedAtMs);
  const seenVersion = mergeVersions(earlierEdits.map(getVersion));
  const seenCounter = seenVersion[UNVERSIONED_WRITER_ID];
  const isFuture = (timeMs) => timeMs > receivedAt.getTime() + DAY_MS;
  const counter = isFuture(seenCounter) && !isFuture(updatedAtMs) ? seenCounter + 1 : updatedAtMs;
  return { ...seenVersion, [UNVERSIONED_WRITER_ID]: counter };
}

/**
 * Returns the time to store as evidence: the phone's, but never later than the server's receipt.
 * @param {string} instant
 * @param {Date} receivedAt
 */
export function clampToReceipt(instant, receivedAt) {
  return Date.parse(instant) > receivedAt.getTime() ? receivedAt.toISOString() : instant;
}
