import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { readConfig } from '../../src/config.js';
import { findPresence } from '../../src/features/presence/queries.js';
import { READY_PAGE_SIZE } from '../../src/features/reviews/ready-devices.js';
import { startServer } from '../../src/server.js';
import { signInToOffice, startOfficeServer } from '../support/office-client.js';
import { getReviewPath, postDecision, reportPresence } from '../support/reviews.js';
import { createCompleteInstall, createSubmittedInstall } from '../support/scenarios.js';
import { connectSocket } from '../support/socket.js';

// Phones and the second reviewer use another instance than the one that is asked.
const server = await startOfficeServer();
const otherInstance = await startServer(readConfig(server.env));
after(async () => {
  await otherInstance.close();
  await server.close();
});
const { office } = server;
const { pool } = server.context;
const otherReviewer = await signInToOffice(otherInstance, { displayName: 'Renée Cole' });

let first;
let second;
beforeEach(async () => {
  await pool.query("UPDATE installs SET status = 'approved'");
  first = await createSubmittedInstall(server);
  second = await createSubmittedInstall(server);
});

const readQueue = async () => (await office.readPage('/reviews')).match(/(?<=id="queue-)[^"]+/g);
const readStatus = async ({ installId, phone }) =>
  (await phone.send('get', `/installs/${installId}/status`).expect(200)).body;

async function waitForPhoneState({ installId }, isOnline) {
  const signal = AbortSignal.timeout(10_000);
  while ((await findPresence(pool, installId)).isPhoneOnline !== isOnline) {
    await sleep(25, undefined, { signal });
  }
}

async function connectPhone(t, scenario) {
  const socket = await connectSocket(t, otherInstance.url, scenario.accessToken);
  await waitForPhoneState(scenario, true);
  return socket;
}

test('puts an install whose phone is online first', async (t) => {
  await connectPhone(t, second);

  assert.deepEqual(await readQueue(), [second.installId, first.installId]);
});

test('orders by wait again once the phone disconnects', async (t) => {
  const socket = await connectPhone(t, second);

  socket.close();
  await waitForPhoneState(second, false);

  assert.deepEqual(await readQueue(), [first.installId, second.installId]);
});

test('ignores the phones of an instance that stopped reporting', async (t) => {
  await connectPhone(t, second);

  await pool.query('UPDATE phone_presences SET expires_at = now()');

  assert.deepEqual(await readQueue(), [first.installId, second.installId]);
});

test('tells a phone how many installs are ahead of it', async (t) => {
  await connectPhone(t, second);

  assert.deepEqual((await readStatus(first)).queuePosition, { reviewerName: null, aheadCount: 1 });
});

test('tells a phone who has its install open, with no new revision', async () => {
  const { revision } = await readStatus(first);

  await reportPresence(otherReviewer, first);

  const status = await readStatus(first);
  assert.deepEqual([status.queuePosition.reviewerName, status.revision], ['Renée Cole', revision]);
});

test('forgets a reviewer who closes the page', async () => {
  const closePage = await reportPresence(otherReviewer, first);

  await closePage();

  assert.equal((await readStatus(first)).queuePosition.reviewerName, null);
});

test('shows the other reviewer in the queue and on the review', async () => {
  await reportPresence(otherReviewer, first);

  assert.match(await office.readPage('/reviews'), /Renée Cole/);
  assert.match(await office.readPage(getReviewPath(first)), /Renée Cole has this open too/);
});

test('opens the next install after a decision', async () => {
  const { headers } = await postDecision(office, first, { decision: 'approve-and-next' });

  assert.ok(headers.location.startsWith(`/office${getReviewPath(second)}?`));
});

test('skips an install that another reviewer has open', async () => {
  await reportPresence(otherReviewer, second);

  const { headers } = await postDecision(office, first, { decision: 'approve-and-next' });

  assert.ok(headers.location.startsWith('/office/reviews?'));
});

test('grades a long wait', async () => {
  await pool.query("UPDATE installs SET submitted_at = now() - interval '45 min' WHERE id = $1", [
    first.installId,
  ]);

  const tones = (await office.readPage('/reviews')).match(/(?<=class="chip tone-)\w+/g);

  assert.deepEqual(tones, ['error', 'primary']);
});

test('shows no phone state for an install with no technician', async () => {
  await pool.query('UPDATE installs SET technician_id = NULL');

  for (const path of ['/reviews', getReviewPath(first)]) {
    assert.doesNotMatch(await office.readPage(path), /Phone (online|offline)/);
  }
});

test('shows the phone state of an assigned install', async () => {
  for (const path of ['/reviews', getReviewPath(first)]) {
    assert.match(await office.readPage(path), /Phone offline/);
  }
});

test('leads to a ready device that is beyond the first page', async () => {
  const { installId } = await createCompleteInstall(server);
  await pool.query(
    `WITH copy AS (
       INSERT INTO installs (site_id, scheduled_date, template_version, status, last_contact_at)
       SELECT site_id, scheduled_date + 1, template_version, 'in_progress', now()
       FROM installs, generate_series(1, $2) WHERE id = $1 RETURNING id)
     INSERT INTO devices (install_id, equipment_type, label, origin, commission_state)
     SELECT id, 'thermostat', 'Bar', 'office', 'commissioned' FROM copy`,
    [installId, READY_PAGE_SIZE],
  );

  const [, nextQuery] = /id="ready-next" href="([^"#]+)/.exec(await office.readPage('/reviews'));

  assert.match(await office.readPage(`/reviews${nextQuery}`), new RegExp(`ready-${installId}`));
});

test('shows the first page of ready devices in place of one that has emptied', async () => {
  const { installId } = await createCompleteInstall(server);

  assert.match(await office.readPage('/reviews?readyPage=2'), new RegExp(`ready-${installId}`));
});
