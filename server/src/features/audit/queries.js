/**
 * Records who did what, in the caller's transaction. Events of an install whose type is in the
 * API's HistoryEvent schema form its history, where `detail.text` is shown to the technician.
 * @param {import('pg').ClientBase} client
 * @param {{ type: string, actorId?: string | null, installId?: string | null,
 *   detail?: { text?: string } & Record<string, unknown> }} event
 */
export async function recordAuditEvent(
  client,
  { type, actorId = null, installId = null, detail = {} },
) {
  await client.query({
    name: 'insert-audit-event',
    text: 'INSERT INTO audit_events (type, actor_id, install_id, detail) VALUES ($1, $2, $3, $4)',
    values: [type, actorId, installId, JSON.stringify(detail)],
  });
}
