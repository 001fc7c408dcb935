import fs from 'node:fs/promises';

import { readOptionalFile } from './storedFiles.js';

// Backs up and restores the rows and files of some installs, so that tests which share a database
// do not affect each other. test/faults/pgRestore.test.js uses the real tools.

/** Lists `installs`, and every table that has an `install_id`. */
async function listTables(pool) {
  const { rows } = await pool.query(
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns,
       CASE table_name WHEN 'installs' THEN 'id' ELSE 'install_id' END AS "idColumn"
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
     GROUP BY table_name HAVING table_name = 'installs' OR bool_or(column_name = 'install_id')`,
  );
  return rows;
}

/** Foreign keys are checked at the end of a statement, so the tables need no order within one. */
const joinStatements = (statements) =>
  `WITH ${statements.map((statement, index) => `change${index} AS (${statement})`).join(', ')} SELECT`;

export async function createInstallBackups({ pool, mediaStore }) {
  const tables = await listTables(pool);
  const backups = [];

  return {
    /** @returns {Promise<number>} the backup's id */
    async backUpInstalls(installIds) {
      const selections = tables.map(
        ({ name, idColumn }) =>
          `(SELECT coalesce(json_agg(t), '[]') FROM ${name} t WHERE ${idColumn} = ANY ($1)) AS ${name}`,
      );
      const [rowsByTable] = (await pool.query(`SELECT ${selections.join(', ')}`, [installIds]))
        .rows;
      const paths = rowsByTable.media.map((row) => mediaStore.getUploadPath(row.file_name));
      const files = await Promise.all(
        paths.map(async (path) => [path, await readOptionalFile(path)]),
      );
      return backups.push({ rowsByTable, files: files.filter(([, content]) => content) }) - 1;
    },

    /**
     * `isRevisionRaised` does what release 1's procedure and the server's next start do.
     * `isRevisionRepeated` keeps each revision number, as when other phones' work has brought it
     * back to where it was.
     */
    async restoreInstalls({ backupId, installIds, isRevisionRaised, isRevisionRepeated }) {
      const { rowsByTable, files } = backups[backupId];
      const deletions = tables.map(
        ({ name, idColumn }) => `DELETE FROM ${name} WHERE ${idColumn} = ANY ($1)`,
      );
      const lastRevisions = await pool.query(
        'SELECT id, revision FROM installs WHERE id = ANY ($1)',
        [installIds],
      );
      await pool.query(joinStatements(deletions), [installIds]);
      const insertions = tables.map(
        ({ name, columns }) =>
          `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
           SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $1::json -> '${name}')`,
      );
      await pool.query(joinStatements(insertions), [JSON.stringify(rowsByTable)]);
      await Promise.all(files.map(([path, content]) => fs.writeFile(path, content)));
      for (const { id, revision } of isRevisionRepeated ? lastRevisions.rows : []) {
        await pool.query('UPDATE installs SET revision = $2 WHERE id = $1', [id, revision]);
      }
      if (isRevisionRaised) {
        await pool.query('UPDATE last_database SET recorded_at = now()');
        await pool.query('UPDATE installs SET revision = revision + 1000000 WHERE id = ANY ($1)', [
          installIds,
        ]);
      }
    },
  };
}
