/**
 * Identifies this copy of the database by values that are in no dump: the cluster's id, and the
 * object ids of the database and a table. Every pg_restore changes at least one of them.
 */
export async function getDatabaseIdentity(client) {
  const { rows } = await client.query(
    `SELECT concat_ws('/', system_identifier, d.oid, 'installs'::regclass::oid) AS identity
     FROM pg_control_system(), pg_database d WHERE d.datname = current_database()`,
  );
  return rows[0].identity;
}

/**
 * Returns the cluster's timeline, which a point-in-time recovery or a standby's promotion changes.
 * Until the first checkpoint after a promotion, only the recovery state has the new one.
 */
export async function getTimelineId(client) {
  const { rows } = await client.query(
    `SELECT greatest(timeline_id, min_recovery_end_timeline) AS "timelineId"
     FROM pg_control_checkpoint(), pg_control_recovery()`,
  );
  return rows[0].timelineId;
}
