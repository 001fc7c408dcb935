/** Returns the newest guide's version number, or null if none is published. */
export async function findLatestGuideVersion(client) {
  const { rows } = await client.query('SELECT max(version) AS version FROM guide_versions');
  return rows[0].version;
}

/** Returns one version as the API's Guide, or null. */
export async function findGuide(client, version) {
  const { rows } = await client.query(
    'SELECT version, sections, images FROM guide_versions WHERE version = $1',
    [version],
  );
  return rows[0] ?? null;
}

export async function findLatestGuide(client) {
  const { rows } = await client.query(
    'SELECT version, sections, images FROM guide_versions ORDER BY version DESC LIMIT 1',
  );
  return rows[0] ?? null;
}

/** Returns the newest version that has a section, or null. */
export async function findLatestGuideWithSection(client, sectionId) {
  const { rows } = await client.query(
    `SELECT version, sections, images FROM guide_versions
     WHERE EXISTS (SELECT FROM json_array_elements(sections) AS section WHERE section ->> 'id' = $1)
     ORDER BY version DESC LIMIT 1`,
    [sectionId],
  );
  return rows[0] ?? null;
}

export async function listGuideVersions(client) {
  const { rows } = await client.query(
    `SELECT version, created_at AS "createdAt", json_array_length(sections) AS "sectionCount",
       json_array_length(images) AS "imageCount"
     FROM guide_versions ORDER BY version DESC`,
  );
  return rows;
}

export async function insertGuide(client, { version, sections, images }) {
  await client.query('INSERT INTO guide_versions (version, sections, images) VALUES ($1, $2, $3)', [
    version,
    JSON.stringify(sections),
    JSON.stringify(images),
  ]);
}
