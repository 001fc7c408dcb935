import { selectPage } from '../../infrastructure/database/pagination.js';

const IS_IN_PERIOD = `flags.created_at >= now() - $1 * interval '168 hours'`;

/** Counts the flags of returns and advice by their saved reason, most used first. */
export async function countFlagsByReason(client, weekCount) {
  const { rows } = await client.query(
    `SELECT flag_reasons.id, label, count(*) AS "flagCount"
     FROM flags JOIN flag_reasons ON flag_reasons.id = reason_id
     WHERE ${IS_IN_PERIOD} GROUP BY flag_reasons.id ORDER BY count(*) DESC, label`,
    [weekCount],
  );
  return rows;
}

/** Lists the flags that used a reason, newest first. */
export function listFlagsOfReason(client, { weekCount, reasonId, ...position }) {
  const columns = `flags.install_id AS "installId", device_id AS "deviceId", kind, comment,
    flags.created_at AS "createdAt",
    (SELECT label FROM devices WHERE install_id = flags.install_id AND id = device_id)
      AS "deviceLabel",
    (SELECT display_name FROM accounts WHERE id = created_by) AS "reviewerName",
    (SELECT name FROM sites WHERE id = (SELECT site_id FROM installs WHERE id = flags.install_id))
      AS "siteName"`;
  const query = {
    columns,
    from: 'flags',
    where: `${IS_IN_PERIOD} AND reason_id = $2`,
    values: [weekCount, reasonId],
    sortKeys: ['flags.created_at', 'flags.id'],
    isDescending: true,
  };
  return selectPage(client, query, position);
}
