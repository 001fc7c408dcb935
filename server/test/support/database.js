import { randomUUID } from 'node:crypto';
import pg from 'pg';

const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432';

async function runOnCluster(statement) {
  const client = new pg.Client({ connectionString: CLUSTER_URL });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL (${cause.message || cause.code}).\n` +
        'Start it, or set DATABASE_URL to a server on which you can create databases.',
      { cause },
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a copy of the database `templateName`. By default it has no schema. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `lineset_test_${randomUUID().replaceAll('-', '')}`;
  await runOnCluster(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  const url = new URL(CLUSTER_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => runOnCluster(`DROP DATABASE ${name} WITH (FORCE)`) };
}
