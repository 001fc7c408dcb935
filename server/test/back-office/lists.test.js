import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getQueueCounts, listInstalls } from '../../src/features/installs/list-queries.js';
import { listReviewQueue } from '../../src/features/reviews/queue-queries.js';
import { listSites } from '../../src/features/sites/search-queries.js';
import { PAGE_SIZE } from '../../src/infrastructure/database/pagination.js';
import { createTestContext } from '../support/environment.js';
import { createInstall, createTestAccount } from '../support/factories.js';

const INSTALL_COUNT = 2 * PAGE_SIZE + 3;

const { context, close } = await createTestContext();
after(close);
const { pool } = context;

const technician = await createTestAccount(context);
for (let index = 0; index < INSTALL_COUNT; index += 1) {
  await createInstall(context, technician.id);
}
await pool.query(
  `UPDATE installs SET status = 'submitted', submitted_at = now() - random() * interval '1 day'`,
);

async function readAllRows(listPage, query = {}) {
  const page = await listPage(pool, query);
  if (!page.nextCursor) return page.rows;
  return [...page.rows, ...(await readAllRows(listPage, { ...query, after: page.nextCursor }))];
}

test('pages through installs of one date without a gap or a repeat', async () => {
  const ids = (await readAllRows(listInstalls)).map(({ id }) => id);

  assert.deepEqual([ids.length, new Set(ids).size], [INSTALL_COUNT, INSTALL_COUNT]);
});

test('pages through every site that matches a search, in name order', async () => {
  await pool.query(`UPDATE sites SET name = 'Grill ' || 1000 + floor(random() * 9000)`);

  const rows = await readAllRows(listSites, { search: 'grill' });

  const names = rows.map(({ name }) => name);
  assert.equal(new Set(rows.map(({ id }) => id)).size, INSTALL_COUNT);
  assert.deepEqual(names, names.toSorted());
});

test('goes back to the same page', async () => {
  const firstPage = await listInstalls(pool, {});
  const secondPage = await listInstalls(pool, { after: firstPage.nextCursor });
  const thirdPage = await listInstalls(pool, { after: secondPage.nextCursor });

  assert.deepEqual(await listInstalls(pool, { before: thirdPage.previousCursor }), secondPage);
  assert.deepEqual(await listInstalls(pool, { before: secondPage.previousCursor }), firstPage);
});

test('shows the first page when no row follows the cursor', async () => {
  const { cursor } = (await readAllRows(listReviewQueue)).at(-1);

  assert.deepEqual(await listReviewQueue(pool, { after: cursor }), await listReviewQueue(pool, {}));
});

test('orders the review queue by longest wait', async () => {
  const times = (await readAllRows(listReviewQueue)).map(({ submittedAt }) => submittedAt);

  assert.deepEqual(
    times,
    times.toSorted((first, second) => first - second),
  );
});

test('matches a wildcard character literally', async () => {
  assert.deepEqual((await listInstalls(pool, { search: 'Har%' })).rows, []);
});

test('stops counting waiting work at the limit', async () => {
  assert.deepEqual(await getQueueCounts(pool, 10), { reviewCount: 10, questionCount: 0 });
});
