import { ACTIVE_STATUSES } from '../../../domain/install-status.js';

/** @returns {Promise<{ version: number, steps: object[] } | null>} */
export async function findTemplate(client, version) {
  const { rows } = await client.query(
    'SELECT version, steps FROM template_versions WHERE version = $1',
    [version],
  );
  return rows[0] ?? null;
}

/** @returns {Promise<{ version: number, steps: object[] } | null>} */
export async function findLatestTemplate(client) {
  const { rows } = await client.query(
    'SELECT version, steps FROM template_versions ORDER BY version DESC LIMIT 1',
  );
  return rows[0] ?? null;
}

export async function listTemplateVersions(client) {
  const { rows } = await client.query(
    `SELECT version, created_at AS "createdAt", json_array_length(steps) AS "stepCount"
     FROM template_versions ORDER BY version DESC`,
  );
  return rows;
}

/** Returns the latest template version and those of active installs that are not cancelled, oldest first. */
export async function listTemplatesInUse(client) {
  const { rows } = await client.query(
    `SELECT version, steps FROM template_versions
     WHERE version = (SELECT max(version) FROM template_versions)
        OR version IN (
          SELECT template_version FROM installs WHERE status = ANY ($1) AND cancelled_at IS NULL)
     ORDER BY version`,
    [ACTIVE_STATUSES],
  );
  return rows;
}

export async function insertTemplate(client, { version, steps }) {
  await client.query('INSERT INTO template_versions (version, steps) VALUES ($1, $2)', [
    version,
    JSON.stringify(steps),
  ]);
}
