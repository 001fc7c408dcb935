export async function listGuideVersions(client) {
  const { rows } = await client.query(
    `SELECT version, created_at AS "createdAt", json_array_length(sections) AS "sectionCount",
       json_array_length(images) AS "imageCount"
     FROM guide_versions ORDER BY version DESC`,
  );
  return rows;
}

export async function listTemplateVersions(client) {
  const { rows } = await client.query(
    `SELECT version, created_at AS "createdAt", json_array_length(steps) AS "stepCount"
     FROM template_versions ORDER BY version DESC`,
  );
  return rows;
}

/** Returns the given guide version, or the newest one when `version` is `null`. */
export async function findGuideVersion(client, version) {
  const { rows } = await client.query(
    `SELECT version, sections, created_at AS "createdAt" FROM guide_versions
     WHERE $1::int IS NULL OR version = $1 ORDER BY version DESC LIMIT 1`,
    [version],
  );
  return rows[0] ?? null;
}

export async function findTemplateVersion(client, version) {
  const { rows } = await client.query(
    'SELECT version, steps, created_at AS "createdAt" FROM template_versions WHERE version = $1',
    [version],
  );
  return rows[0] ?? null;
}
