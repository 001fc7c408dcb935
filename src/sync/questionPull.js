import { storeQuestionList } from '@repositories/pulls/questionList.js';

/** The read state is not an outbox item, so that reading offline never blocks a sign-out. */
async function sendReadStates({ account, api }, pulledQuestions) {
  for (const { id, installId, readRepliedAt: pulledReadAt } of pulledQuestions) {
    const { questions, installs } = account.database.getTables();
    const repliedAt = questions[id]?.readRepliedAt;
    if (installs[installId]?.isListed && repliedAt && repliedAt > (pulledReadAt ?? '')) {
      await api.markReplyRead({ questionId: id, installId, repliedAt });
    }
  }
}

/**
 * Pulls the conversations, announces new replies, and reports the replies that were read.
 * @param {import('./index.js').SyncContext} context
 * @returns {Promise<object>} the API's QuestionList
 */
export async function pullQuestions(context, tablesAtRequest) {
  const { account, api, report } = context;
  const list = await api.getQuestions();
  const questions = [...list.questions, ...list.withdrawnQuestions];
  const repliedQuestions = await storeQuestionList(account, questions, tablesAtRequest);
  for (const { id, installId } of repliedQuestions) {
    report.noticeAdded({ type: 'question_replied', installId, questionId: id });
  }
  await sendReadStates(context, questions);
  return list;
}
