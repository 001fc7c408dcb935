export function defineMediaTests(openClient) {
  test('returns an uploaded photo in the bundle', async () => {
    const { uploadPhoto, getBundle, deviceId } = await openClient();

    const { mediaId, remoteKey, outcome } = await uploadPhoto();

    expect(outcome).toBe('applied');
    expect((await getBundle()).photos).toMatchObject([
      { id: mediaId, deviceId, stepId: 'photos', remoteKey },
    ]);
  });

  test('stores a repeated upload once', async () => {
    const { uploadPhoto, getBundle } = await openClient();
    const { mediaId } = await uploadPhoto();

    await uploadPhoto({ mediaId });

    expect((await getBundle()).photos).toHaveLength(1);
  });

  test('rejects a photo for a step of another kind', async () => {
    const { uploadPhoto } = await openClient();

    await expect(uploadPhoto({ stepId: 'note' })).rejects.toMatchObject({
      status: 422,
      code: 'step_not_found',
    });
  });

  test('deletes a photo', async () => {
    const { uploadPhoto, deleteMedia, getBundle } = await openClient();

    await deleteMedia((await uploadPhoto()).mediaId);

    expect((await getBundle()).photos).toEqual([]);
  });

  test('rejects the deletion of a photo of a submitted install', async () => {
    const { completeAndSubmit, deleteMedia } = await openClient();
    const { photoIds } = await completeAndSubmit();

    await expect(deleteMedia(photoIds[0])).rejects.toMatchObject({ code: 'install_read_only' });
  });

  test('replaces the signature with a later one', async () => {
    const { uploadSignature, getBundle } = await openClient();
    await uploadSignature();

    const { mediaId } = await uploadSignature({ managerName: 'Lee Park' });

    expect((await getBundle()).signature).toMatchObject({ id: mediaId, managerName: 'Lee Park' });
  });

  test('stores the time zone of a signature', async () => {
    const { uploadSignature, getBundle } = await openClient();

    await uploadSignature({ timeZone: 'America/Los_Angeles' });

    expect((await getBundle()).signature.timeZone).toBe('America/Los_Angeles');
  });

  test('rejects another name for a signature that has one', async () => {
    const { uploadSignature } = await openClient();
    const { mediaId } = await uploadSignature();

    await expect(uploadSignature({ mediaId, managerName: 'Lee Park' })).rejects.toMatchObject({
      status: 409,
      code: 'signature_name_locked',
    });
  });

  test('rejects a signature for a submitted install', async () => {
    const { completeAndSubmit, uploadSignature } = await openClient();
    await completeAndSubmit();

    await expect(uploadSignature()).rejects.toMatchObject({ code: 'install_read_only' });
  });
}
