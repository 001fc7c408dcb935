/** Serializes publications until the transaction ends, since each kind is checked against the other. */
export async function lockPublishing(client) {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('publishing'))");
}
