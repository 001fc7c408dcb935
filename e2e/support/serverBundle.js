import { getBundle } from '../../server/src/features/installs/bundle.js';

/** Returns the server's bundle for the install at `siteName`. */
export async function getServerBundle(server, siteName) {
  const { pool } = server.context;
  const { rows } = await pool.query(
    'SELECT i.id FROM installs i JOIN sites s ON s.id = i.site_id WHERE s.name = $1',
    [siteName],
  );
  return getBundle(pool, rows[0].id);
}
