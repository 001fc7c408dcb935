import * as asks from '@repositories/edits/asks.js';
import * as questions from '@repositories/edits/questions.js';

import { createAccountThunk } from './accountThunk.js';

/** After this, the phone's own answer is shown. */
export const ASK_TIMEOUT_MS = 1_200;

async function escalateStoredAsk({ account, sync }, { id, result, ...ask }) {
  const { answer, citations } = result;
  await questions.escalateQuestion(account, { ...ask, questionId: id, answer, citations });
  sync.sendNow();
}

/** Resolves with `{ response }`, with `{ error }`, or with neither after the timeout. */
function requestServerAnswer({ account: { clock }, api, sync }, ask) {
  return new Promise((resolve) => {
    const timerId = clock.setTimeout(() => resolve({}), ASK_TIMEOUT_MS);
    sync
      .runOnline(() => api.askAssistant({ ...ask, questionId: ask.id }))
      .then(
        (response) => resolve({ response }),
        (error) => resolve({ error }),
      )
      .finally(() => clock.clearTimeout(timerId));
  });
}

const getAsk = ({ account }, askId) => account.database.getTables().asks[askId];

/** Takes the fields of an `Ask`, and stores it with the phone's own answer. */
export const saveAsk = createAccountThunk(({ account }, ask) => asks.saveAsk(account, ask));

/**
 * Asks the server, which has the newest guide and escalates what it cannot answer. If the server
 * fails or is slow, the phone's answer stands, and a question without one is queued for the team.
 * A question with a photo always is, because only a person can read the photo. Every request has
 * the ask's id, so a lost response cannot duplicate the question.
 */
export const resolveAsk = createAccountThunk(async (scope, { askId, isOnline }) => {
  const { account, sync } = scope;
  const ask = getAsk(scope, askId);
  if (ask.photoIds.length > 0) return escalateStoredAsk(scope, ask);
  if (!isOnline) return;

  const { response, error } = await requestServerAnswer(scope, ask);
  if (response) {
    if (response.question.escalated) await questions.storeQuestion(account, response.question);
    await asks.storeServerAnswer(account, ask, response);
    // A different answer shows that the server has another version of the guide.
    if (response.answer !== ask.result.answer) sync.pullAll();
  } else if (ask.result.answer === null && error?.code !== 'offline') {
    await escalateStoredAsk(scope, ask);
  }
});

export const escalateAsk = createAccountThunk((scope, { askId }) =>
  escalateStoredAsk(scope, getAsk(scope, askId)),
);

export const deleteAsk = createAccountThunk(({ account }, ask) => asks.deleteAsk(account, ask));

/** Takes `{ questionId, repliedAt }`. The pull that follows reports it to the server. */
export const markReplyRead = createAccountThunk(async ({ account, sync }, reply) => {
  await questions.markReplyRead(account, reply);
  sync.pullAll();
});
