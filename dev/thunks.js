import * as questions from '@repositories/edits/questions.js';
import { createAccountThunk } from '@store/thunks/accountThunk.js';
import { applyManagerNameDraft, saveManagerNameDraft } from '@store/thunks/index.js';

// Thunks for tests, benchmarks and the gallery. Each does in one dispatch what the screens do in two.

/** Types the whole name, and leaves the field. */
export const saveManagerName = (edit) => async (dispatch) => {
  await dispatch(saveManagerNameDraft(edit));
  await dispatch(applyManagerNameDraft(edit));
};

/** Queues a question for the install team without asking the assistant. Resolves to its id. */
export const escalateQuestion = createAccountThunk(async ({ account, sync }, question) => {
  const { questionId = account.createId() } = question;
  await questions.escalateQuestion(account, { ...question, questionId });
  sync.sendNow();
  return questionId;
});
