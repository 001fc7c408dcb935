const EVENT_TEXT = `coalesce(detail ->> 'text', detail ->> 'email')`;

export const EVENT_COLUMNS = `type, install_id AS "installId", created_at AS "createdAt",
  ${EVENT_TEXT} AS text,
  coalesce((SELECT display_name FROM accounts WHERE id = actor_id), detail ->> 'actorName')
    AS "actorName",
  (SELECT sites.name FROM installs JOIN sites ON sites.id = site_id WHERE installs.id = install_id)
    AS "siteName"`;

export async function listAuditEventsOfInstall(client, installId) {
  const { rows } = await client.query(
    `SELECT ${EVENT_COLUMNS} FROM audit_events WHERE install_id = $1 ORDER BY created_at DESC`,
    [installId],
  );
  return rows;
}
