import * as questions from '@repositories/questions.js';

import { createAccountThunk } from './accountThunk.js';

/**
 * Asks the server, which escalates a question that it cannot answer. A rejection has `questionId`:
 * escalating under that id cannot duplicate a question whose response was lost.
 */
export const askAssistant = createAccountThunk(
  async ({ account, api, sync }, { installId, deviceId = null, stepId = null, text }) => {
    questions.assertQuestionValid(text);
    const questionId = account.createId();
    const { answer, citations, passages, question } = await sync
      .runOnline(() => api.askAssistant({ questionId, installId, deviceId, stepId, text }))
      .catch((error) => Promise.reject(Object.assign(error, { questionId })));

    if (question.escalated) await questions.storeQuestion(account, question);
    return { questionId, answer, citations, passages, isEscalated: question.escalated };
  },
);

export const markRepliesRead = createAccountThunk(({ account }, filter) =>
  questions.markRepliesRead(account, filter),
);
