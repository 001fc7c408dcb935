import pg from 'pg';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection costs PostgreSQL a process, and must prepare every statement again.
const IDLE_TIMEOUT_MS = 60_000;

const SESSION_SETTINGS = [
  // Compiling a statement, or starting parallel workers for it, takes longer than running it.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default of 4 suits spinning disks, and scans a whole table to join 2% of its rows.
  'random_page_cost=1.1',
];

// pg would parse a calendar date as local midnight, and return count(*) as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'lineset',
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // An 'error' event with no listener ends the process. A lost connection emits one on its client,
  // and a second one on the pool if that client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ err: error }, 'idle database client removed'));
  return pool;
}

export async function pingDatabase(pool) {
  await pool.query('SELECT 1');
}
