import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listAuditEvents } from '../../../src/features/audit-log/queries.js';
import { countInstallsByView, listInstalls } from '../../../src/features/installs/list-queries.js';
import {
  MAX_DATE_SORTED_MATCH_COUNT,
  MAX_SORTED_MATCH_COUNT,
} from '../../../src/features/sites/search-queries.js';
import { createTestContext } from '../../support/environment.js';

const { context, close } = await createTestContext();
after(close);
const { pool } = context;

const MATCH_COUNT = MAX_DATE_SORTED_MATCH_COUNT + 1;

// The Willow sites are the oldest. Each date has more installs and events than a page holds.
await pool.query(
  `INSERT INTO template_versions (version, steps) VALUES (1, '[]');
   INSERT INTO sites (id, name, address_line, city, contact_name)
     SELECT md5(n::text)::uuid, CASE WHEN n <= ${MATCH_COUNT} THEN 'Willow ' ELSE 'Summit ' END || n,
       'Pier Ave', 'Kent', 'Lee'
     FROM generate_series(1, ${MATCH_COUNT + MAX_SORTED_MATCH_COUNT + 100}) AS n;
   INSERT INTO installs (site_id, scheduled_date, template_version)
     SELECT id, date '2020-01-01' + split_part(name, ' ', 2)::int / 30, 1 FROM sites;
   INSERT INTO audit_events (install_id, type, created_at)
     SELECT id, 'created', scheduled_date FROM installs`,
);

async function readAllRows(listPage, query) {
  const rows = [];
  let page = {};
  do {
    page = await listPage(pool, { ...query, after: page.nextCursor });
    rows.push(...page.rows);
  } while (page.nextCursor);
  return rows;
}

async function listWillowInstallIds(orderBy) {
  const { rows } = await pool.query(
    `SELECT installs.id FROM installs JOIN sites ON sites.id = site_id
       JOIN audit_events ON install_id = installs.id
     WHERE name LIKE 'Willow%' ORDER BY ${orderBy}`,
  );
  return rows.map(({ id }) => id);
}

for (const [direction, orderBy] of [
  ['ascending', 'scheduled_date, installs.id'],
  ['descending', 'scheduled_date DESC, installs.id DESC'],
]) {
  test(`pages through the installs of a broad search in ${direction} date order`, async () => {
    const rows = await readAllRows(listInstalls, { search: 'willow', sort: 'date', direction });

    assert.deepEqual(
      rows.map(({ id }) => id),
      await listWillowInstallIds(orderBy),
    );
  });
}

test('pages through the audit events of a broad search, newest first', async () => {
  const rows = await readAllRows(listAuditEvents, { search: 'willow', types: [] });

  assert.deepEqual(
    rows.map(({ installId }) => installId),
    await listWillowInstallIds('audit_events.created_at DESC, audit_events.id DESC'),
  );
});

test('goes back to the same page of a broad search', async () => {
  const query = { search: 'willow', types: [] };
  const firstPage = await listAuditEvents(pool, query);
  const secondPage = await listAuditEvents(pool, { ...query, after: firstPage.nextCursor });
  const thirdPage = await listAuditEvents(pool, { ...query, after: secondPage.nextCursor });

  const page = await listAuditEvents(pool, { ...query, before: thirdPage.previousCursor });

  assert.deepEqual(page, secondPage);
});

test('counts the installs of a search in each view', async () => {
  const counts = await countInstallsByView(pool, { search: 'willow' }, ['all', 'cancelled']);

  assert.deepEqual(counts, { all: MATCH_COUNT, cancelled: 0 });
});

test('has no counts for a search that matches more sites than the limit', async () => {
  assert.deepEqual(await countInstallsByView(pool, { search: 'summit' }, ['all']), {});
});

for (const listPage of [listInstalls, listAuditEvents]) {
  test(`${listPage.name} finds the rows of edited sites by their new text`, async () => {
    const city = `City of ${listPage.name}`;
    await pool.query(`UPDATE sites SET city = $1 WHERE name LIKE 'Willow%'`, [city]);

    const rows = await readAllRows(listPage, { search: city, types: [] });

    assert.equal(rows.length, MATCH_COUNT);
  });
}
