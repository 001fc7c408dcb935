/** Returns the newest guide's version, or null if none is published. */
export async function findGuideVersion(client) {
  const { rows } = await client.query('SELECT max(version) AS version FROM guide_versions');
  return rows[0].version;
}

export async function getGuide(client, version) {
  const { rows } = await client.query(
    'SELECT version, sections, images FROM guide_versions WHERE version = $1',
    [version],
  );
  return rows[0];
}
