import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runCli } from '../support/cli.js';
import { createTestContext } from '../support/environment.js';
import { createTestAccount } from '../support/factories.js';
import {
  assertRelease1Fields,
  getRelease1Path,
  RELEASE_1_RESPONSES,
} from '../support/release-1.js';

const { context, env, close } = await createTestContext();
after(close);
await createTestAccount(context, { email: 'technician@example.com' });

// Each command needs the results of those before it.
for (const [command, fileName] of [
  ['import-guide', 'guide'],
  ['import-templates', 'templates.json'],
  ['import-serials', 'serials.csv'],
  ['import-installs', 'installs.csv'],
]) {
  const { status, stderr } = runCli(env, [command, getRelease1Path('formats', fileName)]);
  assert.equal(status, 0, stderr);
}

async function selectRows(text) {
  return (await context.pool.query({ text, rowMode: 'array' })).rows;
}

/** An image's key is the hash of its encoded bytes, which depend on the encoder's version. */
function maskImageKeys(sections) {
  return JSON.parse(JSON.stringify(sections).replaceAll(/[0-9a-f]{64}/g, 'hash'));
}

test('publishes the guide directory as release 1 did', async () => {
  const [[sections]] = await selectRows('SELECT sections FROM guide_versions');

  assertRelease1Fields(maskImageKeys(sections), maskImageKeys(RELEASE_1_RESPONSES.guide.sections));
});

test('publishes the template file as release 1 did', async () => {
  const [[steps]] = await selectRows('SELECT steps FROM template_versions');

  assertRelease1Fields(steps, RELEASE_1_RESPONSES.bundles.assigned.steps);
});

test('imports the serials file', async () => {
  const rows = await selectRows(
    'SELECT serial, equipment_type, model FROM registry_serials ORDER BY serial',
  );

  assert.deepEqual(rows, [
    ['B81F04A27C10', 'gateway', 'GW-200'],
    ['B81F04C913E5', 'controller', 'RC-40'],
    ['B81F04D04A7B', 'thermostat', 'TS-310'],
    ['B81F04D04A7C', 'thermostat', 'TS-310'],
    ['B81F04E6F021', 'refrigeration_unit', 'WC-90'],
    ['B81F04FFFE3A90C4', 'temp_sensor', 'SN-15'],
  ]);
});

test('imports the installs file', async () => {
  const rows = await selectRows(
    `SELECT s.name, s.address_line, s.contact_phone, i.scheduled_date,
       (SELECT count(*)::int FROM devices WHERE install_id = i.id)
     FROM installs i JOIN sites s ON s.id = i.site_id ORDER BY i.scheduled_date`,
  );

  assert.deepEqual(rows, [
    ['Café Olé #12', '220 Alder St, Suite 4', '(503) 555-0142', '2027-03-15', 10],
    ['Cedar Street Market', '87 Cedar St', '(503) 555-0117', '2027-03-16', 11],
    ['Riverside Pharmacy', '1450 River Rd', null, '2027-03-22', 5],
  ]);
});
