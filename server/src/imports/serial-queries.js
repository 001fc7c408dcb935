export async function findRegisteredSerials(client, serials) {
  const { rows } = await client.query(
    `SELECT serial, equipment_type AS "equipmentType", model,
       EXISTS (SELECT FROM devices WHERE devices.serial = registry_serials.serial) AS "isBound"
     FROM registry_serials WHERE serial = ANY ($1)`,
    [serials],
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
