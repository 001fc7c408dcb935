/**
 * Records who did what, in the caller's transaction. Events of an install whose type is in the
 * API's HistoryEvent schema form its history, where `detail.text` is shown to the technician.
 * @param {import('pg').ClientBase} client
 * @param {{ type: string, actorId?: string | null, installId?: string | null,
 *   detail?: { text?: string } & Record<string, unknown> }} event
 */
export function recordAuditEvent(client, event) {
  return recordAuditEvents(client, [event]);
}

/** Records many events in one statement. Each has the fields of `recordAuditEvent`. */
export async function recordAuditEvents(client, events) {
  await client.query({
    name: 'record-audit-events',
    text: `INSERT INTO audit_events (type, actor_id, install_id, detail)
           SELECT type, "actorId", "installId", coalesce(detail, '{}') FROM json_to_recordset($1)
             AS event (type text, "actorId" uuid, "installId" uuid, detail jsonb)`,
    values: [JSON.stringify(events)],
  });
}
