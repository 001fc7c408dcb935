import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listInstalls } from '../../../src/features/installs/list-queries.js';
import { insertSite } from '../../../src/features/sites/queries.js';
import { listSites, MAX_SORTED_MATCH_COUNT } from '../../../src/features/sites/search-queries.js';
import { createTestContext } from '../../support/environment.js';

const { context, close } = await createTestContext();
after(close);
const { pool } = context;

await pool.query(
  `INSERT INTO sites (name, address_line, city, contact_name)
   SELECT 'Summit ' || n, 'Pier Ave', 'Kent', 'Lee' FROM generate_series(0, $1) AS n`,
  [MAX_SORTED_MATCH_COUNT],
);
await insertSite(pool, {
  name: 'Rio’s Pizza',
  storeNumber: 'X7',
  addressLine: '100 Main St',
  city: 'Portland',
  state: 'ME',
  postalCode: 'B3H 4R2',
  contactName: 'Lee',
});

for (const search of ["rio's  PIZZA", 'x7', 'ME', 'b3h 4r2', 'ortlan']) {
  test(`finds a site by "${search}"`, async () => {
    const { rows } = await listSites(pool, { search });

    assert.deepEqual(
      rows.map(({ name }) => name),
      ['Rio’s Pizza'],
    );
  });
}

test('pages through every match of a broad search once', async () => {
  const ids = [];
  let page = {};
  do {
    page = await listSites(pool, { search: 'summit', after: page.nextCursor });
    ids.push(...page.rows.map(({ id }) => id));
  } while (page.nextCursor);

  assert.deepEqual(
    [page.isBroad, ids.length, new Set(ids).size],
    [true, MAX_SORTED_MATCH_COUNT + 1, MAX_SORTED_MATCH_COUNT + 1],
  );
});

test('pages in date order through a broad search whose matches are at the end of the list', async () => {
  await pool.query(
    `INSERT INTO template_versions (version, steps) VALUES (1, '[]');
     INSERT INTO installs (site_id, scheduled_date, template_version)
       SELECT id, date '2020-01-01' + (row_number() OVER ())::int, 1 FROM sites WHERE city = 'Kent';
     INSERT INTO installs (site_id, scheduled_date, template_version)
       SELECT id, date '2030-01-01' + n, 1 FROM sites, generate_series(1, 1500) AS n WHERE city <> 'Kent'`,
  );
  const dates = [];
  let page = {};
  do {
    page = await listInstalls(pool, { search: 'summit', after: page.nextCursor });
    dates.push(...page.rows.map(({ scheduledDate }) => scheduledDate));
  } while (page.nextCursor);

  assert.equal(dates.length, MAX_SORTED_MATCH_COUNT + 1);
  assert.deepEqual(dates, [...new Set(dates)].sort().reverse());
});
