import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAnsweredInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const HOLDER = { deviceLabel: 'Dining room', siteName: 'Harbor Grill' };

/** Commissions a serial on one install, and then tries it on a second. */
async function commissionTwice({ isSameTechnician }) {
  const first = await createAnsweredInstall(server);
  const second = await createAnsweredInstall(server, first.serial);
  await first.phone.commission(first.serial).expect(200);
  if (isSameTechnician) {
    await server.context.pool.query('UPDATE installs SET technician_id = $1 WHERE id = $2', [
      second.technician.id,
      first.installId,
    ]);
  }
  const { body: error } = await second.phone.commission(first.serial).expect(422);
  return { error, phone: second.phone };
}

test("the rejection names the device on the technician's own site", async () => {
  const { error } = await commissionTwice({ isSameTechnician: true });

  assert.deepEqual(error.details.serialHolder, HOLDER);
});

test('the bundle keeps the named device', async () => {
  const { phone } = await commissionTwice({ isSameTechnician: true });

  const { devices } = await phone.readBundle();

  assert.deepEqual(devices[0].serialHolder, HOLDER);
});

test("the rejection does not name another technician's device", async () => {
  const { error } = await commissionTwice({ isSameTechnician: false });

  assert.equal(error.details.serialHolder, undefined);
});
