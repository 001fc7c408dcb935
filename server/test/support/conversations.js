import { randomUUID } from 'node:crypto';

import { createAnsweredInstall } from './scenarios.js';

/** An install with one escalated question, on a server from `startOfficeServer`. */
export async function createConversation(server, text = 'Which port?', fields = {}) {
  const scenario = await createAnsweredInstall(server);
  const { phone, installId, deviceId } = scenario;
  const questionId = randomUUID();
  await phone.escalate(text, { id: questionId, deviceId, ...fields }).expect(200);
  const path = `/questions/${installId}/${questionId}`;

  return {
    ...scenario,
    text,
    questionId,
    path,
    postReply: (reply, otherFields) =>
      server.office.postForm(path, { [`reply:${questionId}`]: reply, ...otherFields }),
    readQuestion: async () => (await phone.send('get', '/questions')).body.questions[0],
    sendMessage: (message, threadId = questionId) =>
      phone.send('post', `/questions/${threadId}/messages`, randomUUID()).send({
        id: randomUUID(),
        installId,
        text: 'Any news?',
        createdAt: new Date().toISOString(),
        ...message,
      }),
  };
}
