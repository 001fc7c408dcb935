import {
  clampToReceipt,
  getVersion,
  inferVersion,
  mergeEdit,
  removeRevivedEdits,
} from '../../../domain/versions.js';

/**
 * Returns the author to store. A phone that resends another account's work after a restore names
 * that account, which the server cannot verify, so the author is stored as unknown.
 * @param {import('./write.js').InstallWrite} write
 */
export function getAuthorId({ accountId }, { authorId = accountId }) {
  return authorId === accountId ? accountId : null;
}

/**
 * Returns the time, the version and the author to store for an edit that a phone sent.
 * @param {import('./write.js').InstallWrite} write
 * @param {import('../../../domain/versions.js').Edit[]} storedEdits of the same value
 */
export function getEditFields(write, storedEdits, sentEdit) {
  const { receivedAt } = write;
  const { updatedAt, version } = sentEdit;
  return {
    updatedAt: clampToReceipt(updatedAt, receivedAt),
    version: version ?? inferVersion(storedEdits, { updatedAt, receivedAt }),
    authorId: getAuthorId(write, sentEdit),
  };
}

/**
 * Merges an edit that a phone sent, and any conflicts that it resends, into the stored edits.
 * @param {'value' | 'label'} field the edit's content
 * @returns {object[]} the winner first; `storedEdits` itself when nothing is new
 */
export function mergeSentEdit(write, storedEdits, sentEdit, field) {
  const sentEdits = [sentEdit, ...(sentEdit.conflicts ?? [])];
  const mergedEdits = sentEdits.reduce((edits, edit) => {
    const fields = getEditFields(write, edits, edit);
    fields[field] = edit[field];
    return mergeEdit(edits, fields, write.install.technicianId);
  }, storedEdits);
  return write.isAssignee ? removeRevivedEdits(mergedEdits, sentEdits) : mergedEdits;
}

/** Converts merged edits to the fields of their row. The inverse of `listEdits`. */
export function toStoredFields(edits, field) {
  const [current, ...conflicts] = edits.map((edit) => ({
    [field]: edit[field],
    updatedAt: edit.updatedAt,
    version: getVersion(edit),
    authorId: edit.authorId,
  }));
  current.conflicts = conflicts;
  return current;
}
