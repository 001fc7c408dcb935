import { getStateAfterMessage } from '@domain/conversation.js';
import { answerQuestion, buildGuideIndex } from '@domain/guide-search/index.js';

import { createClientError } from './bundleEdits.js';

const advanceInstant = (instant) => new Date(Date.parse(instant) + 1).toISOString();

/**
 * Builds an escalated question as the server lists it, open unless `fields` say otherwise.
 * @param {{ installId: string, deviceId: string, stepId: string, text: string,
 *   createdAt: string }} fields
 */
export function buildQuestion(fields) {
  return {
    id: globalThis.crypto.randomUUID(),
    kind: 'question',
    answer: null,
    citations: [],
    photoIds: [],
    rings: [],
    authorId: null,
    authorName: null,
    escalated: true,
    status: 'open',
    reply: null,
    repliedAt: null,
    readRepliedAt: null,
    closedAt: null,
    updatedAt: fields.createdAt,
    messages: [],
    ...fields,
  };
}

/** Adds a message to `question` in place, from the install team unless `fields` say otherwise. */
export function addMessage(question, fields) {
  const message = {
    id: globalThis.crypto.randomUUID(),
    authorId: null,
    authorName: 'Renée Okafor',
    isFromTeam: true,
    text: '',
    photoIds: [],
    rings: [],
    quote: null,
    isClosing: false,
    createdAt: advanceInstant(question.repliedAt ?? question.createdAt),
    ...fields,
  };
  return Object.assign(question, getStateAfterMessage(question, message), {
    messages: [...question.messages, message],
    updatedAt: advanceInstant(question.updatedAt),
  });
}

/** Returns the fake API's calls for the assistant and conversations, over its `server` state. */
export function createQuestionCalls({ server, technician, findBundle, getNow }) {
  const author = { authorId: technician.id, authorName: technician.displayName };
  const findQuestion = (questionId) => server.questions.find(({ id }) => id === questionId);

  function saveQuestion({ itemId, ...fields }) {
    if (!findQuestion(fields.id)) server.questions.push(buildQuestion({ ...fields, ...author }));
    return findQuestion(fields.id);
  }

  return {
    getQuestions: () => ({
      questions: server.questions.filter(({ escalated }) => escalated),
      withdrawnQuestions: server.questions.filter(({ escalated }) => !escalated),
    }),
    escalateQuestion: (request) => ({ question: saveQuestion(request) }),

    askAssistant(request) {
      const { questionId: id, installId, deviceId, stepId, text } = request;
      const guideIndex = buildGuideIndex(server.guide?.sections ?? []);
      const result = answerQuestion(guideIndex, { ...request, steps: findBundle(installId).steps });
      const fields = { id, installId, deviceId, stepId, text, createdAt: getNow() };
      return {
        ...result,
        question: result.answer ? { id, escalated: false } : saveQuestion(fields),
      };
    },

    sendMessage({ questionId, id, text, photoIds, rings, isClosing, repliedAt, createdAt }) {
      const question = findQuestion(questionId);
      if (!question) throw createClientError(404, 'question_not_found', 'No such question.');
      if (question.messages.some((message) => message.id === id)) return { question };
      if (isClosing && repliedAt) question.repliedAt ??= repliedAt;
      const message = { id, text, photoIds, rings, isClosing, createdAt, isFromTeam: false };
      return { question: addMessage(question, { ...message, ...author }) };
    },

    markReplyRead({ questionId, repliedAt }) {
      findQuestion(questionId).readRepliedAt = repliedAt;
      return { repliedAt };
    },
  };
}
