export const GAP_PERIOD_DAYS = 90;
const MAX_GAP_QUESTION_COUNT = 10;

/**
 * Groups by step the recent questions that went to the team, withdrawn ones included. A question is
 * unhelpful when the assistant had answered it, unless a photo sent it to the team.
 * @returns {Promise<{ stepId: string | null, escalatedCount: number, unhelpfulCount: number,
 *   questions: object[] }[]>} the step with the most questions first
 */
export async function listGuideGaps(client) {
  const { rows } = await client.query(
    `WITH gaps AS (
       SELECT *, answer IS NOT NULL AS is_unhelpful,
         row_number() OVER (PARTITION BY step_id ORDER BY created_at DESC) AS recency
       FROM questions
       WHERE (escalated OR closed_at IS NOT NULL) AND kind = 'question'
         AND created_at > now() - make_interval(days => $1)
         AND (answer IS NULL OR photo_ids = '{}')
     )
     SELECT step_id AS "stepId",
       count(*) FILTER (WHERE NOT is_unhelpful)::int AS "escalatedCount",
       count(*) FILTER (WHERE is_unhelpful)::int AS "unhelpfulCount",
       json_agg(json_build_object(
         'id', id, 'installId', install_id, 'text', text, 'isUnhelpful', is_unhelpful,
         'status', status, 'repliedAt', replied_at, 'closedAt', closed_at, 'createdAt', created_at
       ) ORDER BY recency) FILTER (WHERE recency <= $2) AS questions
     FROM gaps GROUP BY step_id ORDER BY count(*) DESC, step_id`,
    [GAP_PERIOD_DAYS, MAX_GAP_QUESTION_COUNT],
  );
  return rows;
}
