import { UNKNOWN_SERIAL } from '../targets.js';

export function defineDeviceTests(openClient) {
  test('adds a device that is not commissioned', async () => {
    const { saveDevice } = await openClient();

    const { device } = await saveDevice({ label: 'Patio' });

    expect(device).toMatchObject({
      label: 'Patio',
      origin: 'technician',
      commissionState: 'not_started',
    });
  });

  test('renames a device', async () => {
    const { saveDevice } = await openClient();
    const { device } = await saveDevice();

    const renamed = await saveDevice({ deviceId: device.id, label: 'Bar' });

    expect(renamed.device).toMatchObject({ id: device.id, label: 'Bar' });
  });

  test('deletes a device with its answers and photos', async () => {
    const client = await openClient();
    const { id: deviceId } = (await client.saveDevice()).device;
    await client.sendAnswer('note', 'Spare', { deviceId });
    await client.uploadPhoto({ deviceId });

    await client.deleteDevice(deviceId);

    expect(await client.getBundle()).toMatchObject({
      devices: [{ id: client.deviceId }],
      answers: [],
      photos: [],
    });
  });

  test('rejects the deletion of a device that the office planned', async () => {
    const { deleteDevice, deviceId } = await openClient();

    await expect(deleteDevice(deviceId)).rejects.toMatchObject({
      status: 409,
      code: 'device_not_deletable',
    });
  });

  test('rejects a new device in a submitted install', async () => {
    const { completeAndSubmit, saveDevice } = await openClient();
    await completeAndSubmit();

    await expect(saveDevice()).rejects.toMatchObject({ status: 409, code: 'install_read_only' });
  });

  test('commissions a registered serial', async () => {
    const { commissionDevice, registerSerial } = await openClient();
    const serial = await registerSerial();

    const { device } = await commissionDevice(serial);

    expect(device).toMatchObject({ serial, commissionState: 'commissioned' });
  });

  test('stores the failure of an unknown serial', async () => {
    const { commissionDevice, getDevice } = await openClient();

    const error = await commissionDevice(UNKNOWN_SERIAL).catch((cause) => cause);

    expect(error).toMatchObject({ status: 422, code: 'serial_unknown' });
    expect(await getDevice()).toMatchObject({
      commissionState: 'failed',
      commissionError: error.message,
    });
  });

  test('resets commissioning when the serial changes', async () => {
    const { commissionDevice, registerSerial, sendAnswer, getDevice } = await openClient();
    await commissionDevice(await registerSerial());

    await sendAnswer('serial', UNKNOWN_SERIAL);

    expect(await getDevice()).toMatchObject({ serial: null, commissionState: 'not_started' });
  });

  test('keeps commissioning when the serial is retyped in lower case', async () => {
    const { commissionDevice, registerSerial, sendAnswer, getDevice } = await openClient();
    const serial = await registerSerial();
    await commissionDevice(serial);

    await sendAnswer('serial', serial.toLowerCase());

    expect(await getDevice()).toMatchObject({ serial, commissionState: 'commissioned' });
  });
}
