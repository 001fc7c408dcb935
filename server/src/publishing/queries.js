/** Serializes publications until the transaction ends, since each kind is checked against the other. */
export async function lockPublishing(client) {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('publishing'))");
}

export async function findLatestTemplates(client) {
  const { rows } = await client.query(
    'SELECT version, steps FROM template_versions ORDER BY version DESC LIMIT 1',
  );
  return rows[0] ?? null;
}

/** Returns the latest template version and those of unapproved installs, oldest first. */
export async function listTemplatesInUse(client) {
  const { rows } = await client.query(
    `SELECT version, steps FROM template_versions
     WHERE version = (SELECT max(version) FROM template_versions)
        OR version IN (SELECT template_version FROM installs WHERE status <> 'approved')
     ORDER BY version`,
  );
  return rows;
}

export async function insertTemplates(client, { version, steps }) {
  await client.query('INSERT INTO template_versions (version, steps) VALUES ($1, $2)', [
    version,
    JSON.stringify(steps),
  ]);
}

export async function findLatestGuide(client) {
  const { rows } = await client.query(
    'SELECT version, sections, images FROM guide_versions ORDER BY version DESC LIMIT 1',
  );
  return rows[0] ?? null;
}

export async function insertGuide(client, { version, sections, images }) {
  await client.query('INSERT INTO guide_versions (version, sections, images) VALUES ($1, $2, $3)', [
    version,
    JSON.stringify(sections),
    JSON.stringify(images),
  ]);
}
