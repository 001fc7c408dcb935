import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const server = await startUpgradedServer();
after(server.close);

const readIncidents = async (status) =>
  (await getBundle(server.context.pool, RELEASE_1_RESPONSES.bundles[status].install.id)).incidents;

test('carries an open "Can’t install" request over as a device that is not installed', async () => {
  const incidents = await readIncidents('in_progress');

  assert.deepEqual(
    incidents.map(({ kind, note }) => ({ kind, note })),
    [{ kind: 'not_installed', note: 'The site has no network outlet.' }],
  );
});

/** Upgrades with the requested device commissioned `offset` after its request. */
async function upgradeWithCommissionedDevice(testContext, offset) {
  const upgradedServer = await startUpgradedServer(
    `INSERT INTO public.registry_serials (serial, equipment_type) VALUES ('00000000CAFE', 'gateway');
     UPDATE public.devices d SET serial = '00000000CAFE', commission_state = 'commissioned',
       commission_attempted_at = q.created_at + interval '${offset}'
     FROM public.questions q
     WHERE q.device_id = d.id AND q.kind = 'cannot_install' AND q.status = 'open'`,
  );
  testContext.after(upgradedServer.close);
  const installId = RELEASE_1_RESPONSES.bundles.in_progress.install.id;
  const { incidents, devices } = await getBundle(upgradedServer.context.pool, installId);
  const isSerialBound = devices.some(({ serial }) => serial === '00000000CAFE');
  return { incidentCount: incidents.length, isSerialBound };
}

test('carries over a request for a commissioned device, and releases its serial', async (testContext) => {
  const result = await upgradeWithCommissionedDevice(testContext, '-1 hour');

  assert.deepEqual(result, { incidentCount: 1, isSerialBound: false });
});

test('does not carry over a request for a device that was commissioned since', async (testContext) => {
  const result = await upgradeWithCommissionedDevice(testContext, '1 hour');

  assert.deepEqual(result, { incidentCount: 0, isSerialBound: true });
});

test('does not carry over a request that the office has answered', async () => {
  assert.deepEqual(await readIncidents('approved'), []);
});
