import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertSite } from '../../../src/features/sites/queries.js';
import { listSites, MAX_SORTED_MATCH_COUNT } from '../../../src/features/sites/search.js';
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
