import { getBundle } from '../../server/src/features/installs/bundle.js';

/** Returns what the server holds for the install at a site. */
export async function getServerBundle(server, siteName) {
  const { pool } = server.context;
  const { rows } = await pool.query(
    'SELECT i.id FROM installs i JOIN sites s ON s.id = i.site_id WHERE s.name = $1',
    [siteName],
  );
  return getBundle(pool, rows[0].id);
}
