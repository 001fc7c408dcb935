import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { escalateQuestion } from '../../../dev/thunks.js';
import { onInstall, pickElement, saveEdit, select } from './scope.js';

async function sendQuestion(scope) {
  const text = scope.context.createUniqueText();
  const isShown = () => select(scope, selectors.selectQuestions).some((each) => each.text === text);
  if (await saveEdit(scope, escalateQuestion, { text }, isShown)) {
    scope.model.questions.push({ phone: scope.phone, text });
  }
}

async function sendMessage(scope, choice) {
  const listQuestions = () => select(scope, selectors.selectQuestions);
  const questionId = pickElement(listQuestions(), choice)?.id;
  if (!questionId) return;
  const text = scope.context.createUniqueText();
  const isShown = () =>
    listQuestions().some(({ messages }) => messages.some((each) => each.text === text));
  if (await saveEdit(scope, thunks.sendMessage, { questionId, text }, isShown)) {
    scope.model.questions.push({ phone: scope.phone, text });
  }
}

async function replyToFlag(scope, choice) {
  const listFlags = () => select(scope, selectors.selectFlags);
  const flag = pickElement(listFlags(), choice);
  if (!flag) return;
  const text = scope.context.createUniqueText();
  const isShown = () =>
    listFlags().some(({ messages }) => messages.some((each) => each.text === text));
  if (await saveEdit(scope, thunks.replyToFlag, { flag, text }, isShown)) {
    const { deviceId } = flag;
    scope.model.questions.push({ phone: scope.phone, text, deviceId, isFlagReply: true });
  }
}

/** By name: `[weight, step]`. */
export const CONVERSATION_STEPS = {
  sendQuestion: [2, onInstall(sendQuestion)],
  replyToFlag: [3, onInstall(replyToFlag)],
  sendMessage: [2, onInstall(sendMessage)],
};
