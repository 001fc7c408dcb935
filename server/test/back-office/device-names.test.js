import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
const { office, context } = server;
after(server.close);

async function postNewInstall(fields) {
  const { install } = await getBundle(
    context.pool,
    (await createAssignedInstall(server)).installId,
  );
  return office.postForm(`/installs/new/${install.siteId}`, {
    technicianId: 'none',
    scheduledDate: new Date().toISOString().slice(0, 10),
    isDuplicateConfirmed: 'on',
    ...fields,
  });
}

test('rejects an added device that has the name of another', async () => {
  const { installId } = await createAssignedInstall(server);
  const fields = { equipmentType: 'gateway', label: 'dining  ROOM' };

  const { text } = await office.postForm(`/installs/${installId}/devices/new`, fields);

  assert.match(text, /Two devices would have the name “dining {2}ROOM”/);
});

test('rejects a new install with one name for two devices', async () => {
  const { text } = await postNewInstall({ thermostatLabels: 'Bar', gatewayLabels: 'Bar' });

  assert.match(text, /Two devices would have the name “Bar”/);
});

test('numbers the unnamed devices of a new install around the typed names', async () => {
  const { headers } = await postNewInstall({
    thermostatCount: 2,
    thermostatLabels: 'Thermostat 2',
  });

  const { devices } = await getBundle(context.pool, headers.location.split('/').at(-1));
  assert.deepEqual(
    devices.map(({ label }) => label),
    ['Thermostat 2', 'Thermostat 3'],
  );
});
