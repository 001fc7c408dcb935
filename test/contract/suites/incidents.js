const createId = () => crypto.randomUUID();

export function defineIncidentTests(openClient) {
  async function openIncidentClient() {
    const client = await openClient();
    const { api, installId, deviceId } = client;
    const recordedAt = new Date(Date.now() - 60_000).toISOString();
    const finding = {
      id: createId(),
      kind: 'finding',
      deviceId,
      note: 'Loose',
      version: { a: 1 },
      updatedAt: recordedAt,
      recordedAt,
    };
    return {
      ...client,
      incidentId: finding.id,
      saveIncident: (fields) =>
        api.saveIncident({ itemId: createId(), installId, incident: { ...finding, ...fields } }),
      getIncidents: async () => (await client.getBundle()).incidents,
    };
  }

  test('returns a finding in the bundle', async () => {
    const { saveIncident, getIncidents, deviceId } = await openIncidentClient();

    await saveIncident({ reason: 'on_arrival' });

    expect(await getIncidents()).toMatchObject([
      { kind: 'finding', deviceId, reason: 'on_arrival', note: 'Loose', isWithdrawn: false },
    ]);
  });

  test('ignores an edit that arrives after a later version', async () => {
    const { saveIncident, getIncidents } = await openIncidentClient();
    await saveIncident({ note: 'Loose wire', version: { a: 2 } });

    await saveIncident({ version: { a: 1 } });

    expect(await getIncidents()).toMatchObject([{ note: 'Loose wire' }]);
  });

  test('keeps a withdrawn incident withdrawn', async () => {
    const { saveIncident, getIncidents } = await openIncidentClient();
    await saveIncident({ isWithdrawn: true });

    await saveIncident({ version: { a: 2 } });

    expect(await getIncidents()).toMatchObject([{ isWithdrawn: true }]);
  });

  test('rejects a reason of another kind', async () => {
    const { saveIncident } = await openIncidentClient();

    await expect(saveIncident({ reason: 'no_access' })).rejects.toMatchObject({
      code: 'incident_invalid',
      details: { fields: ['reason'] },
    });
  });

  test('rejects a note over the limit', async () => {
    const { saveIncident } = await openIncidentClient();

    await expect(saveIncident({ note: 'x'.repeat(4001) })).rejects.toMatchObject({
      code: 'note_too_long',
    });
  });

  test('rejects an incident of a submitted install', async () => {
    const { saveIncident, completeAndSubmit } = await openIncidentClient();
    await completeAndSubmit();

    await expect(saveIncident()).rejects.toMatchObject({ code: 'install_read_only' });
  });

  test('releases the serial of a device that is not installed', async () => {
    const client = await openIncidentClient();
    await client.commissionDevice(await client.registerSerial());

    await client.saveIncident({ kind: 'not_installed', reason: 'damaged' });

    expect(await client.getDevice()).toMatchObject({
      serial: null,
      commissionState: 'not_started',
    });
  });

  test('lists an early departure without starting the install', async () => {
    const { saveIncident, getBundle } = await openIncidentClient();

    await saveIncident({ kind: 'early_departure', deviceId: null, reason: 'no_access' });

    expect((await getBundle()).install).toMatchObject({
      status: 'assigned',
      earlyDeparture: { reason: 'no_access' },
    });
  });

  test('accepts an attachment before its owner', async () => {
    const { uploadPhoto, getBundle, incidentId } = await openIncidentClient();

    const { mediaId } = await uploadPhoto({ ownerId: incidentId });

    expect(await getBundle()).toMatchObject({
      attachments: [{ id: mediaId, ownerId: incidentId }],
      photos: [],
    });
  });

  test('deletes an attachment', async () => {
    const { uploadPhoto, deleteMedia, getBundle, incidentId } = await openIncidentClient();

    await deleteMedia((await uploadPhoto({ ownerId: incidentId })).mediaId);

    expect((await getBundle()).attachments).toEqual([]);
  });

  test("rejects an incident's attachment after the submit", async () => {
    const client = await openIncidentClient();
    await client.saveIncident();
    await client.completeAndSubmit();

    await expect(client.uploadPhoto({ ownerId: client.incidentId })).rejects.toMatchObject({
      code: 'install_read_only',
    });
  });
}
