import { acquireAdvisoryLock } from '../../infrastructure/database/transaction.js';

/**
 * Serializes draft edits and publications until the transaction ends. The two kinds share one lock,
 * because each is checked against the other.
 */
export function lockPublishing(client) {
  return acquireAdvisoryLock(client, 'publishing');
}

export async function findDraftRow(client, kind) {
  const { rows } = await client.query(
    `SELECT content, base_version AS "baseVersion", revision, updated_at AS "updatedAt",
       display_name AS "updatedByName"
     FROM drafts LEFT JOIN accounts ON accounts.id = updated_by
     WHERE kind = $1`,
    [kind],
  );
  return rows[0];
}

/** A null `content` makes the draft follow the latest published version. */
export async function updateDraft(client, kind, { content, baseVersion, actorId }) {
  await client.query(
    `UPDATE drafts
     SET content = $2, base_version = $3, updated_by = $4, updated_at = now(),
       revision = revision + 1
     WHERE kind = $1`,
    [kind, content && JSON.stringify(content), content && baseVersion, actorId],
  );
}

/** Makes every open form of a draft stale. Call it when a version is published from a file. */
export async function incrementDraftRevision(client, kind) {
  await client.query(
    'UPDATE drafts SET revision = revision + 1, updated_by = NULL, updated_at = now() WHERE kind = $1',
    [kind],
  );
}

/** Records a publication in the office on top of `version`, unless an earlier one is recorded. */
export async function setOfficeBaseVersion(client, kind, version) {
  await client.query(
    'UPDATE drafts SET office_base_version = $2 WHERE kind = $1 AND office_base_version IS NULL',
    [kind, version ?? 0],
  );
}

/** @returns {Promise<number | null>} null if the office has published nothing since the last import */
export async function findOfficeBaseVersion(client, kind) {
  const { rows } = await client.query(
    'SELECT office_base_version AS version FROM drafts WHERE kind = $1',
    [kind],
  );
  return rows[0].version;
}

/** Call it when the latest version equals an imported file. */
export async function clearOfficeBaseVersion(client, kind) {
  await client.query('UPDATE drafts SET office_base_version = NULL WHERE kind = $1', [kind]);
}

/** @returns {Promise<string[]>} the office's example questions that the last imported guide lacked */
export async function getCarriedQuestions(client) {
  const { rows } = await client.query("SELECT carried_questions FROM drafts WHERE kind = 'guide'");
  return rows[0].carried_questions;
}

export async function setCarriedQuestions(client, questions) {
  await client.query("UPDATE drafts SET carried_questions = $1 WHERE kind = 'guide'", [questions]);
}

/** Returns `{ guide, surveys }`, each with `isEdited`, `updatedAt` and `updatedByName`. */
export async function getDraftSummaries(client) {
  const { rows } = await client.query(
    `SELECT kind, content IS NOT NULL AS "isEdited", updated_at AS "updatedAt",
       display_name AS "updatedByName"
     FROM drafts LEFT JOIN accounts ON accounts.id = updated_by`,
  );
  return Object.fromEntries(rows.map(({ kind, ...summary }) => [kind, summary]));
}
