/**
 * `LIMIT 1` keeps each lookup on its index. Without it, the planner scans the whole registry for
 * every batch.
 */
export async function findRegisteredSerials(client, serials) {
  const { rows } = await client.query(
    `SELECT registered.*,
       coalesce((SELECT true FROM devices WHERE serial = registered.serial), false) AS "isBound"
     FROM json_array_elements_text($1) AS imported (serial), LATERAL (
       SELECT serial, equipment_type AS "equipmentType", model FROM registry_serials
       WHERE serial = imported.serial LIMIT 1
     ) AS registered`,
    [JSON.stringify(serials)],
  );
  return rows;
}

/** @param {{ serial: string, equipmentType: string, model: string | null }[]} serials */
export async function upsertSerials(client, serials) {
  await client.query(
    `INSERT INTO registry_serials (serial, equipment_type, model)
     SELECT * FROM json_to_recordset($1) AS imported (serial text, "equipmentType" text, model text)
     ON CONFLICT (serial) DO UPDATE SET equipment_type = excluded.equipment_type,
       model = coalesce(excluded.model, registry_serials.model)`,
    [JSON.stringify(serials)],
  );
}
