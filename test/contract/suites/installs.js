export function defineInstallTests(openClient) {
  test("lists the technician's install", async () => {
    const { api, installId } = await openClient();

    expect((await api.getInstalls()).installs).toMatchObject([
      { id: installId, status: 'assigned' },
    ]);
  });

  test('rejects an unknown install id', async () => {
    const { api } = await openClient();

    await expect(api.getBundle(crypto.randomUUID())).rejects.toMatchObject({
      status: 404,
      code: 'install_not_found',
    });
  });

  test('starts the install at its first edit', async () => {
    const { sendAnswer, getStatus } = await openClient();

    await sendAnswer('note', 'Arrived');

    expect(await getStatus()).toBe('in_progress');
  });

  test("gives the bundle the revision of the last write's response", async () => {
    const { saveDevice, getBundle } = await openClient();
    const previousRevision = (await getBundle()).install.revision;

    const { revision } = await saveDevice();

    expect(revision).toBeGreaterThan(previousRevision);
    expect((await getBundle()).install.revision).toBe(revision);
  });

  test('changes nothing when it rejects a write', async () => {
    const { deleteDevice, getBundle, deviceId } = await openClient();
    const previousBundle = await getBundle();

    await expect(deleteDevice(deviceId)).rejects.toThrow();

    expect(await getBundle()).toEqual(previousBundle);
  });

  test('submits a complete install', async () => {
    const { completeInstall, submitInstall, getStatus } = await openClient();

    const response = await submitInstall(await completeInstall());

    expect(response.status).toBe('submitted');
    expect(await getStatus()).toBe('submitted');
  });

  test('rejects a submit whose signature was replaced', async () => {
    const { completeInstall, uploadSignature, submitInstall } = await openClient();
    const uploads = await completeInstall();
    await uploadSignature();

    await expect(submitInstall(uploads)).rejects.toMatchObject({
      status: 422,
      code: 'signature_replaced',
    });
  });

  test('rejects a submit that precedes the latest review', async () => {
    const { completeAndSubmit, returnInstall, submitInstall, deviceId } = await openClient();
    const uploads = await completeAndSubmit();
    await returnInstall({ deviceId, stepId: 'setpoint' });

    await expect(submitInstall({ ...uploads, reviewedAt: null })).rejects.toMatchObject({
      status: 409,
      code: 'submit_outdated',
    });
  });

  test('rejects the submit of an incomplete install', async () => {
    const { uploadSignature, submitInstall } = await openClient();
    const { mediaId: signatureId } = await uploadSignature();

    await expect(submitInstall({ photoIds: [], signatureId })).rejects.toMatchObject({
      status: 422,
      code: 'submit_conditions_unmet',
    });
  });

  test('lists a repeated reply to a flag once', async () => {
    const client = await openClient();
    const { api, installId, deviceId } = client;
    await client.completeAndSubmit();
    await client.returnInstall({ deviceId, stepId: 'wiring' });
    const [{ id: flagId }] = (await client.getBundle()).flags;
    const createdAt = new Date().toISOString();
    const reply = { installId, flagId, id: crypto.randomUUID(), text: 'It is tight', createdAt };

    await api.replyToFlag({ ...reply, itemId: crypto.randomUUID() });
    await api.replyToFlag({ ...reply, itemId: crypto.randomUUID() });

    expect((await client.getBundle()).flags[0].messages).toMatchObject([{ text: 'It is tight' }]);
  });
}
