export function defineQuestionTests(openClient) {
  test('lists an escalated question as open', async () => {
    const { api, escalateQuestion } = await openClient();

    const { question } = await escalateQuestion({ text: 'Which wire?' });

    expect((await api.getQuestions()).questions).toMatchObject([
      { id: question.id, text: 'Which wire?', status: 'open', reply: null },
    ]);
  });

  test('stores a repeated question once', async () => {
    const { api, escalateQuestion } = await openClient();
    const { question } = await escalateQuestion();

    await escalateQuestion({ id: question.id });

    expect((await api.getQuestions()).questions).toHaveLength(1);
  });

  test('stores a repeated message once', async () => {
    const { escalateQuestion, sendMessage } = await openClient();
    const { question } = await escalateQuestion();
    const id = crypto.randomUUID();
    await sendMessage(question.id, { id });

    const response = await sendMessage(question.id, { id });

    expect(response.question.messages).toMatchObject([{ id, isFromTeam: false }]);
  });

  test('does not list a withdrawn question', async () => {
    const { api, escalateQuestion, sendMessage } = await openClient();
    const { question } = await escalateQuestion();

    await sendMessage(question.id, { text: '', isClosing: true });

    expect((await api.getQuestions()).questions).toEqual([]);
  });

  test('lists a question whose closing follows a reply that the server lacks', async () => {
    const { api, escalateQuestion, sendMessage } = await openClient();
    const { question } = await escalateQuestion();

    await sendMessage(question.id, { text: '', isClosing: true, repliedAt: question.createdAt });

    expect((await api.getQuestions()).questions).toMatchObject([
      { status: 'replied', reply: null },
    ]);
  });

  test('rejects a message to an unknown question', async () => {
    const { sendMessage } = await openClient();

    await expect(sendMessage(crypto.randomUUID())).rejects.toMatchObject({
      code: 'question_not_found',
    });
  });

  test('escalates a question that the guide does not answer', async () => {
    const { api, installId, deviceId } = await openClient();
    const request = { questionId: crypto.randomUUID(), installId, deviceId, stepId: 'note' };

    const response = await api.askAssistant({ ...request, text: 'Where can I park?' });

    expect(response).toMatchObject({ answer: null, question: { escalated: true, status: 'open' } });
  });
}
