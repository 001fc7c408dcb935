export function defineAnswerTests(openClient) {
  test('returns a saved answer in the bundle', async () => {
    const { sendAnswer, getBundle, deviceId } = await openClient();

    const result = await sendAnswer('note', 'Behind the door');

    expect(result.outcome).toBe('applied');
    expect((await getBundle()).answers).toMatchObject([
      { deviceId, stepId: 'note', value: 'Behind the door' },
    ]);
  });

  test('keeps the later of two concurrent answers', async () => {
    const { sendAnswer } = await openClient();
    await sendAnswer('note', 'Later');

    const result = await sendAnswer('note', 'Earlier', { updatedAt: '2026-01-05T08:00:00.000Z' });

    expect(result).toMatchObject({ outcome: 'superseded', answer: { value: 'Later' } });
  });

  test.each([
    ['step_not_found', 'no-such-step', 'Text'],
    ['answer_malformed', 'setpoint', 'Text'],
    ['answer_too_long', 'note', 'a'.repeat(4001)],
  ])('rejects one answer with %s', async (code, stepId, value) => {
    const { sendAnswer } = await openClient();

    expect(await sendAnswer(stepId, value)).toMatchObject({ outcome: 'refused', error: { code } });
  });

  test('rejects an answer to a submitted install', async () => {
    const { completeAndSubmit, sendAnswer } = await openClient();
    await completeAndSubmit();

    expect((await sendAnswer('note', 'Late')).error.code).toBe('install_read_only');
  });

  test('accepts only the flagged step of a returned install', async () => {
    const { completeAndSubmit, returnInstall, sendAnswer, deviceId } = await openClient();
    await completeAndSubmit();
    await returnInstall({ deviceId, stepId: 'setpoint' });

    expect((await sendAnswer('setpoint', { text: '22', unit: '°C' })).outcome).toBe('applied');
    expect((await sendAnswer('note', 'Late')).error.code).toBe('step_not_editable');
  });
}
