/** SQL for the API's Incident, given `incidents n`. */
const INCIDENT_JSON = `json_build_object('id', n.id, 'kind', n.kind, 'deviceId', n.device_id,
  'stepId', n.step_id, 'reason', n.reason, 'note', n.note, 'previousSerial', n.previous_serial,
  'serial', n.serial, 'isWithdrawn', n.withdrawn_at IS NOT NULL, 'version', n.version,
  'authorId', n.author_id, 'conflicts', n.conflicts, 'updatedAt', format_instant(n.updated_at),
  'recordedAt', format_instant(n.recorded_at))`;

/** SQL for the incidents of the install `$1` in order of arrival, after the duplicates that lost. */
export const INCIDENT_LIST_JSON = `(
  SELECT coalesce(json_agg(${INCIDENT_JSON} ORDER BY n.is_conflict DESC, n.received_at, n.id), '[]')
  FROM incidents n WHERE n.install_id = $1)`;

/** SQL for the incident of a technician who left early and has not resumed, given `installs i`. */
export const EARLY_DEPARTURE_JSON = `(
  SELECT ${INCIDENT_JSON} FROM incidents n
  WHERE n.install_id = i.id AND n.kind = 'early_departure' AND n.withdrawn_at IS NULL
  ORDER BY n.is_conflict, n.received_at DESC LIMIT 1)`;

export async function listIncidents(client, installId) {
  const { rows } = await client.query(`SELECT ${INCIDENT_LIST_JSON} AS incidents`, [installId]);
  return rows[0].incidents;
}
