import pg from 'pg';

import { PrerequisiteError } from './prerequisites.js';

const CONFIGURED_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432';

/** The database that DATABASE_URL names, or an empty string when it names only a server. */
export const CONFIGURED_DATABASE_NAME = decodeURIComponent(
  new URL(CONFIGURED_URL).pathname.slice(1),
);

export function getDatabaseUrl(databaseName) {
  const url = new URL(CONFIGURED_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryCluster(statement, values) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  try {
    await client.connect();
  } catch (error) {
    throw new PrerequisiteError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${error.message || error.code}`,
      'Start it, or set DATABASE_URL to a server on which you can create databases.',
    );
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function checkDatabaseExists(databaseName) {
  const statement = 'SELECT FROM pg_database WHERE datname = $1';
  return (await queryCluster(statement, [databaseName])).rowCount > 0;
}

export async function createDatabase(databaseName, templateName = 'template0') {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await queryCluster(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
}

export async function dropDatabase(databaseName) {
  await queryCluster(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
