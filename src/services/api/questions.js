import { getIdempotencyHeader } from './client.js';

/** @typedef {import('./schema').components['schemas']['Question']} Question */

export function createQuestionsApi({ client }) {
  return {
    /** @returns {Promise<{ answer: string | null, citations: string[], passages: object[], question: Question }>} */
    askAssistant: ({ questionId, installId, deviceId, stepId, text }) =>
      client.request({
        method: 'POST',
        path: '/assistant/ask',
        body: { questionId, installId, deviceId, stepId, text },
        expectedField: 'question',
      }),

    /** @returns {Promise<{ revision: number, question: Question }>} */
    escalateQuestion: ({ itemId, id, installId, deviceId, stepId, kind, text, createdAt }) =>
      client.request({
        method: 'POST',
        path: '/questions',
        headers: getIdempotencyHeader(itemId),
        body: { id, installId, deviceId, stepId, kind, text, createdAt },
        expectedField: 'question',
      }),

    /** @returns {Promise<{ questions: Question[] }>} */
    getQuestions: () => client.request({ path: '/questions', expectedField: 'questions' }),
  };
}
