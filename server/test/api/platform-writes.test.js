import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { revokeApiKey } from '../../src/features/api-keys/service.js';
import { findRegistryEntry } from '../../src/features/registry/queries.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createSerial, registerSerial } from '../support/factories.js';
import { collectNotifications } from '../support/office-client.js';
import { connectPlatform } from '../support/platform.js';
import { createCompleteInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { context } = server;
const platform = await connectPlatform(server);
const commissioned = await createCompleteInstall(server);

const getOutcomes = ({ body }) => body.results.map(({ outcome }) => outcome);

describe('shipped serials', () => {
  const createItem = (fields) => ({
    serial: createSerial(),
    equipmentType: 'thermostat',
    ...fields,
  });

  test('registers a serial in the form that the phone matches', async () => {
    await platform.saveSerials([createItem({ serial: 'a0:b1:c2:d3:e4:f5', model: 'T6' })]);

    assert.equal((await findRegistryEntry(context.pool, 'A0B1C2D3E4F5')).model, 'T6');
  });

  test('changes nothing when a batch is sent again', async () => {
    const items = [createItem()];

    assert.deepEqual(getOutcomes(await platform.saveSerials(items)), ['added']);
    assert.deepEqual(getOutcomes(await platform.saveSerials(items)), ['unchanged']);
  });

  test('applies the valid items of a batch, however many are rejected', async () => {
    const invalidItems = Array.from({ length: 150 }, () => createItem({ serial: 'XYZ' }));

    const response = await platform.saveSerials([
      ...invalidItems,
      createItem({ equipmentType: 'toaster' }),
      createItem(),
    ]);

    assert.deepEqual(getOutcomes(response), [...Array(151).fill('rejected'), 'added']);
  });

  test('keeps the type of a commissioned serial', async () => {
    const { serial } = commissioned;

    const response = await platform.saveSerials([{ serial, equipmentType: 'gateway' }]);

    assert.match(response.body.results[0].message, /is commissioned/);
    assert.equal((await findRegistryEntry(context.pool, serial)).equipmentType, 'thermostat');
  });

  test('rejects the repeat of a rejected item', async () => {
    const item = { serial: commissioned.serial, equipmentType: 'gateway' };

    const response = await platform.saveSerials([item, item]);

    assert.deepEqual(getOutcomes(response), ['rejected', 'rejected']);
  });

  test('rejects a batch over the limit', async () => {
    const items = Array.from({ length: 501 }, () => createItem());

    assertErrorResponse(await platform.saveSerials(items), 400, 'invalid_request');
  });
});

describe('check-ins', () => {
  const createItem = (serial, ageSeconds = 0, value = 21) => ({
    serial,
    heardAt: new Date(Date.now() - ageSeconds * 1000).toISOString(),
    readings: [{ name: 'temperature', value, unit: '°C' }],
  });
  const readCheckIns = async ({ phone, installId }) =>
    (await phone.send('get', `/installs/${installId}/check-ins`).expect(200)).body;

  test('keeps only the latest, in any order of arrival', async () => {
    const scenario = await createCompleteInstall(server);
    const [oldest, older, latest] = [30, 20, 10].map((age) =>
      createItem(scenario.serial, age, age),
    );

    const first = await platform.saveCheckIns([latest, oldest]);
    const second = await platform.saveCheckIns([older, latest]);

    assert.deepEqual(getOutcomes(first), ['stored', 'outdated']);
    assert.deepEqual(getOutcomes(second), ['outdated', 'unchanged']);
    const { checkIns } = await readCheckIns(scenario);
    assert.deepEqual(
      checkIns.map(({ heardAt, readings }) => ({ heardAt, readings })),
      [{ heardAt: latest.heardAt, readings: latest.readings }],
    );
  });

  test('gives each bad item its own outcome, and stores none', async () => {
    const scenario = await createCompleteInstall(server);

    const response = await platform.saveCheckIns([
      createItem(createSerial()),
      createItem(await registerSerial(context)),
      createItem(scenario.serial, -60),
      { serial: scenario.serial, heardAt: '2026-01-10 10:00' },
      { serial: scenario.serial, heardAt: '2026-02-30T10:00:00Z' },
    ]);

    assert.deepEqual(getOutcomes(response), [
      'unknown_serial',
      'not_commissioned',
      'future_time',
      'invalid_time',
      'invalid_time',
    ]);
    assert.deepEqual((await readCheckIns(scenario)).checkIns, []);
  });

  test('matches a serial in lower case with separators', async () => {
    const { serial } = await createCompleteInstall(server);
    const item = createItem(serial.toLowerCase().match(/../g).join(':'));

    assert.deepEqual(getOutcomes(await platform.saveCheckIns([item])), ['stored']);
  });

  test('notifies the technician without a new revision', async () => {
    const { phone, serial, technician, installId } = await createCompleteInstall(server);
    const bundle = await phone.readBundle();
    const notifications = collectNotifications(server, technician.id);

    await platform.saveCheckIns([createItem(serial)]);

    assert.deepEqual(notifications, [{ name: 'install:check-ins', id: installId }]);
    assert.deepEqual(await phone.readBundle(), bundle);
  });

  test('does not count a check-in from before the serial was commissioned again', async () => {
    const scenario = await createCompleteInstall(server);
    const { phone, serial } = scenario;
    await platform.saveCheckIns([createItem(serial)]);

    await phone.saveAnswer('serial', null);
    await phone.saveAnswer('serial', serial);
    await phone.commission(serial).expect(200);

    assert.deepEqual((await readCheckIns(scenario)).checkIns, []);
  });

  test('is no longer connected once the sending key is revoked', async () => {
    await platform.saveCheckIns([createItem(commissioned.serial)]);
    await connectPlatform(server);
    assert.equal((await readCheckIns(commissioned)).isConnected, true);

    await revokeApiKey(context, platform);

    assert.equal((await readCheckIns(commissioned)).isConnected, false);
  });
});
