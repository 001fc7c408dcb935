import { getIdempotencyHeader } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createQuestionsApi({ client }) {
  return {
    /** @returns {Promise<Schemas['AskResult']>} */
    askAssistant: ({ questionId, installId, deviceId, stepId, equipmentType, text }) =>
      client.request({
        method: 'POST',
        path: '/assistant/ask',
        body: { questionId, installId, deviceId, stepId, equipmentType, text },
        expectedField: 'question',
      }),

    /** @returns {Promise<Schemas['QuestionResult']>} */
    escalateQuestion: ({ itemId, ...question }) =>
      client.request({
        method: 'POST',
        path: '/questions',
        headers: getIdempotencyHeader(itemId),
        body: question,
        expectedField: 'question',
      }),

    /** @returns {Promise<Schemas['QuestionResult']>} */
    sendMessage: ({
      itemId,
      questionId,
      id,
      installId,
      text,
      photoIds,
      rings,
      isClosing,
      repliedAt,
      createdAt,
    }) =>
      client.request({
        method: 'POST',
        path: `/questions/${questionId}/messages`,
        headers: getIdempotencyHeader(itemId),
        body: { id, installId, text, photoIds, rings, isClosing, repliedAt, createdAt },
        expectedField: 'question',
      }),

    /** @returns {Promise<Schemas['ReadState']>} */
    markReplyRead: ({ questionId, installId, repliedAt }) =>
      client.request({
        method: 'PUT',
        path: `/questions/${questionId}/read`,
        body: { installId, repliedAt },
        expectedField: 'repliedAt',
      }),

    /** @returns {Promise<Schemas['QuestionList']>} */
    getQuestions: () => client.revalidate({ path: '/questions', expectedField: 'questions' }),
  };
}
