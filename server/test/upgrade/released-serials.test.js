import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const { install, devices } = RELEASE_1_RESPONSES.bundles.approved;
const { id, serial, label, platformDeviceId } = devices.find((device) => device.serial);
const detail = { text: `${serial} from ${label}`, serial, platformDeviceId };

// What release 1 wrote when it released a serial.
const server = await startUpgradedServer(`
  UPDATE public.devices SET serial = NULL, platform_device_id = NULL,
    commission_state = 'not_started', commission_attempted_at = NULL WHERE id = '${id}';
  INSERT INTO public.audit_events (type, install_id, detail, created_at)
  SELECT 'serial_released', id, '${JSON.stringify(detail)}', reviewed_at + interval '1 day'
  FROM public.installs WHERE id = '${install.id}'`);
after(server.close);

test('restores the approved record of a device whose serial was released later', async () => {
  const bundle = await getBundle(server.context.pool, install.id);

  const device = bundle.devices.find((each) => each.id === id);

  assert.deepEqual(
    [device.commissionState, device.serial, device.platformDeviceId],
    ['commissioned', serial, platformDeviceId],
  );
  assert.notEqual(device.serialReleasedAt, null);
});
