const READINGS = [{ name: 'temperature', value: 20.5, unit: '°C' }];

export function defineCheckInTests(openClient) {
  async function checkInDevice() {
    const client = await openClient();
    const { device } = await client.commissionDevice(await client.registerSerial());
    const checkIn = { heardAt: new Date().toISOString(), readings: READINGS };
    await client.sendCheckIn(device, checkIn);
    return { ...client, device, checkIn };
  }

  test('says that no platform is connected before the first check-in', async () => {
    const { api, installId } = await openClient();

    expect(await api.getCheckIns(installId)).toMatchObject({ isConnected: false, checkIns: [] });
  });

  test("lists a commissioned device's check-in", async () => {
    const { api, installId, device, checkIn } = await checkInDevice();

    expect(await api.getCheckIns(installId)).toEqual({
      isConnected: true,
      checkedAt: expect.any(String),
      checkIns: [{ platformDeviceId: device.platformDeviceId, ...checkIn }],
    });
  });

  test('omits the check-in of a serial that was released', async () => {
    const { api, installId, sendAnswer, registerSerial } = await checkInDevice();

    await sendAnswer('serial', await registerSerial());

    expect((await api.getCheckIns(installId)).checkIns).toEqual([]);
  });

  test('rejects an unknown install id', async () => {
    const { api } = await openClient();

    await expect(api.getCheckIns(crypto.randomUUID())).rejects.toMatchObject({
      status: 404,
      code: 'install_not_found',
    });
  });
}
