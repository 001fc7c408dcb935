import * as questions from '@repositories/edits/questions.js';

import { createAccountThunk } from './accountThunk.js';

/**
 * Asks the server, which escalates a question that it cannot answer. Passing the same `questionId`
 * to a retry or to `escalateQuestion` cannot duplicate a question whose response was lost.
 */
export const askAssistant = createAccountThunk(async ({ account, api, sync }, request) => {
  const { questionId, installId, deviceId = null, stepId = null, text } = request;
  questions.assertQuestionValid(text);
  const { answer, passages, question } = await sync.runOnline(() =>
    api.askAssistant({ questionId, installId, deviceId, stepId, text }),
  );

  if (question.escalated) await questions.storeQuestion(account, question);
  return { answer, passages };
});

export const markRepliesRead = createAccountThunk(({ account }, filter) =>
  questions.markRepliesRead(account, filter),
);
