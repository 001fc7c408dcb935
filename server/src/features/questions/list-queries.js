import {
  matchesSearch,
  selectPage,
  toSearchPattern,
} from '../../infrastructure/database/pagination.js';
import { createParameters } from '../../infrastructure/database/parameters.js';
import { searchSites } from '../sites/search-queries.js';
import { MESSAGES_OF_QUESTION } from './message-queries.js';

const QUESTION_COLUMNS = `questions.id, questions.install_id AS "installId", questions.kind,
  questions.account_id AS "accountId", questions.device_id AS "deviceId",
  questions.step_id AS "stepId", questions.text, questions.answer, questions.citations,
  questions.status, questions.reply, questions.replied_at AS "repliedAt",
  questions.created_at AS "createdAt", questions.closed_at AS "closedAt",
  questions.photo_ids AS "photoIds", questions.rings, ${MESSAGES_OF_QUESTION} AS messages,
  (SELECT display_name FROM accounts WHERE id = questions.account_id) AS "technicianName",
  (SELECT json_build_object('label', label, 'isRemoved', removed_at IS NOT NULL) FROM devices
   WHERE install_id = questions.install_id AND id = questions.device_id) AS device`;

/** Lists open questions oldest first, or replied ones newest first. */
export async function listEscalatedQuestions(client, { search, status, ...position }) {
  const parameters = createParameters();
  const { getCondition } = await searchSites(client, search);
  const hasStatus = `escalated AND questions.status = ${parameters.add(status)}`;
  const searchConditions = search
    ? [
        matchesSearch('questions.text', parameters.add(toSearchPattern(search))),
        `questions.install_id IN (SELECT id FROM installs WHERE ${getCondition(parameters)})`,
      ]
    : ['true'];
  return selectPage(
    client,
    {
      columns: QUESTION_COLUMNS,
      from: 'questions',
      where: hasStatus,
      searchConditions,
      isBroadSearch: Boolean(search),
      values: parameters.values,
      sortKeys: ['questions.created_at', 'questions.install_id', 'questions.id'],
      isDescending: status === 'replied',
    },
    position,
  );
}

/** Finds a question that was sent to the team, even if it was then withdrawn. */
export async function findEscalatedQuestion(client, { installId, questionId }) {
  const { rows } = await client.query(
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE (escalated OR closed_at IS NOT NULL) AND install_id = $1 AND id = $2`,
    [installId, questionId],
  );
  return rows[0] ?? null;
}

export async function listOpenQuestionsOfInstall(client, installId) {
  const { rows } = await client.query(
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE install_id = $1 AND status = 'open' ORDER BY created_at`,
    [installId],
  );
  return rows;
}
