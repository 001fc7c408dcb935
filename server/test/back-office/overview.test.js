// The expected figures come from SQL that shares nothing with the overview's own queries: it reads
// the `visits` table, from which this file generates the installs, submissions, reviews and flags.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getToday } from '../../src/infrastructure/calendar.js';
import { createInstall } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { readRowTitles } from '../support/rollout.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

await createInstall(context, null);
await context.pool.query(`
  SELECT setseed(0.17);
  INSERT INTO accounts (id, org_id, email, display_name, role, firm)
    SELECT md5('account' || n)::uuid, 'staff', n || '@example.com', 'Technician ' || n, 'technician',
      (ARRAY['Sound', 'Cascade'])[1 + n % 3]
    FROM generate_series(0, 6) n;

  CREATE TABLE visits AS
    SELECT gen_random_uuid() AS id, n % 80 - 60 AS day_offset, n % 17 = 0 AS is_cancelled,
      md5('account' || n % 7)::uuid AS submitter_id,
      CASE WHEN n % 80 >= 59 OR n % 17 = 0 OR random() < 0.1 THEN 'assigned'
        ELSE (ARRAY['submitted', 'returned', 'approved', 'approved', 'approved'])[1 + floor(random() * 5)]
      END AS status,
      random() < 0.3 AS was_returned, 1 + floor(random() * 50) AS wait_minutes,
      (ARRAY['wiring', 'wiring', 'photos'])[1 + floor(random() * 3)] AS step_id
    FROM generate_series(1, 240) n;
  CREATE VIEW decisions AS
    SELECT visits.*, md5(id::text || round)::uuid AS review_id, round, decision,
      now() + day_offset * interval '24 hours' + round * interval '2 hours' AS decided_at
    FROM visits, LATERAL (VALUES
      (1, CASE WHEN status = 'returned' OR status = 'approved' AND was_returned THEN 'returned'
        WHEN status = 'approved' THEN 'approved' END),
      (2, CASE WHEN status = 'approved' AND was_returned THEN 'approved' END)) AS rounds (round, decision)
    WHERE decision IS NOT NULL;

  UPDATE installs SET scheduled_date = '2001-01-01', status = 'approved';
  -- Every returned install has since been reassigned to technician 0.
  INSERT INTO installs (id, site_id, technician_id, scheduled_date, status, template_version,
      submitted_at, cancelled_at, cancellation_reason)
    SELECT id, (SELECT id FROM sites),
      CASE WHEN day_offset > 15 THEN NULL WHEN status = 'returned' THEN md5('account0')::uuid ELSE submitter_id END,
      date '${getToday()}' + day_offset, status, 1, now(),
      CASE WHEN is_cancelled THEN now() END, CASE WHEN is_cancelled THEN 'Closed' END
    FROM visits;
  INSERT INTO devices (install_id, equipment_type, label, origin)
    SELECT id, 'thermostat', label, 'office' FROM visits, unnest(ARRAY['Kitchen', 'Bar']) label;
  INSERT INTO incidents (install_id, id, kind, reason, note, updated_at, author_id, recorded_at, withdrawn_at)
    SELECT id, id, 'early_departure', 'no_access', 'Locked', now(), submitter_id, now(),
      CASE WHEN day_offset = -1 THEN now() END
    FROM visits WHERE day_offset < 0;
  INSERT INTO audit_events (install_id, type, actor_id, created_at)
    SELECT id, 'submitted', submitter_id, decided_at - wait_minutes * interval '1 minute' FROM decisions;
  INSERT INTO reviews (id, install_id, reviewer_id, decision, snapshot, created_at)
    SELECT review_id, id, '${office.account.id}', decision, '{}', decided_at FROM decisions;
  INSERT INTO flags (install_id, device_id, step_id, comment, kind, review_id)
    SELECT install_id, devices.id, step_id, 'Redo', 'return', review_id
    FROM decisions JOIN devices ON install_id = decisions.id WHERE decision = 'returned';`);

const RECENT_DECISIONS = '(SELECT * FROM decisions WHERE day_offset >= -42) AS recent';
const html = await office.readPage('/');

async function queryRows(text) {
  return (await context.pool.query({ text, rowMode: 'array' })).rows;
}

const queryValue = async (text) => (await queryRows(text))[0][0];

/** Returns the text and the address of the overview's link whose text matches. */
function findLink(pattern) {
  return [...html.matchAll(/<a [^>]*href="\/office([^"]*)"([^>]*)>([^]*?)<\/a>/g)]
    .map(([, path, attributes, content]) => ({
      path: path.replaceAll('&amp;', '&'),
      text:
        /aria-label="([^"]*)"/.exec(attributes)?.[1] ??
        content
          .replace(/<[^>]*>|\s/g, ' ')
          .replace(/ +/g, ' ')
          .trim(),
    }))
    .find(({ text }) => pattern.test(text));
}

async function countListRows(path) {
  const pageHtml = await office.readPage(path);
  const nextQuery = /rel="next" href="([^"]*)"/.exec(pageHtml)?.[1].replaceAll('&amp;', '&');
  const laterCount = nextQuery ? await countListRows(path.split('?')[0] + nextQuery) : 0;
  return readRowTitles(pageHtml).length + laterCount;
}

/** Asserts a figure's text, and the length of the list that it opens. */
async function assertFigure(expectedText, expectedRowCount) {
  const link = findLink(new RegExp(`^${expectedText}`));
  assert.ok(link, `no link reads "${expectedText}"`);
  assert.equal(await countListRows(link.path), expectedRowCount);
}

for (const [template, condition] of [
  ['Today #$', 'day_offset = 0'],
  ['Overdue #$', "day_offset < 0 AND status = 'assigned'"],
  ['Awaiting review #$', "status = 'submitted'"],
  ['# visits ended early', "day_offset < -1 AND status IN ('assigned', 'returned')"],
  ['# installs have no technician', 'day_offset > 15'],
]) {
  test(`counts and lists "${template}"`, async () => {
    const count = await queryValue(
      `SELECT count(*) FROM visits WHERE NOT is_cancelled AND ${condition}`,
    );

    await assertFigure(template.replace('#', count), count);
  });
}

test('shows the median wait of the period’s decisions', async () => {
  const waits = (await queryRows(`SELECT wait_minutes FROM ${RECENT_DECISIONS} ORDER BY 1`)).flat();
  const median = (waits[(waits.length - 1) >> 1] + waits[waits.length >> 1]) / 2;

  await assertFigure(`Median review wait ${Math.floor(median)} min`, waits.length);
});

const SHARE_COLUMNS = "round(100 * avg((decision = 'approved')::int)), count(*)";

test('shows the share of first decisions that were approvals', async () => {
  const [[percent, count]] = await queryRows(
    `SELECT ${SHARE_COLUMNS} FROM ${RECENT_DECISIONS} WHERE round = 1`,
  );

  await assertFigure(`Approved first time ${percent}%`, count);
});

for (const [group, label] of [
  ['firm', "coalesce(firm, 'No firm')"],
  ['technician', 'display_name'],
]) {
  test(`credits each first decision to the submitting ${group}`, async () => {
    const rows = await queryRows(
      `SELECT ${label}, ${SHARE_COLUMNS} FROM ${RECENT_DECISIONS}
       JOIN accounts ON accounts.id = submitter_id WHERE round = 1 GROUP BY 1`,
    );

    for (const [name, percent, count] of rows)
      await assertFigure(`${name} ${percent}% of ${count}$`, count);
  });
}

test('counts a return once for a step that it flagged on two devices', async () => {
  const count = await queryValue(
    `SELECT count(*) FROM ${RECENT_DECISIONS} WHERE decision = 'returned' AND step_id = 'wiring'`,
  );

  await assertFigure(`Thermostat · wiring ${count} returns`, count);
});

test('charts each week from Monday to Sunday, without cancelled installs', async () => {
  const rows = await queryRows(
    `SELECT to_char(date '${getToday()}' + first_day, 'FMDD Mon'), count(*) FILTER (WHERE status = 'approved'), count(id)
     FROM generate_series(-5, 4) AS week
     CROSS JOIN LATERAL (SELECT week * 7 + 1 - extract(isodow FROM date '${getToday()}')::int) AS days (first_day)
     LEFT JOIN visits ON day_offset - first_day BETWEEN 0 AND 6 AND NOT is_cancelled
     GROUP BY first_day`,
  );

  for (const [day, approvedCount, count] of rows)
    await assertFigure(`Week of ${day}t?: ${approvedCount} of ${count} approved`, count);
});
