/** Returns SQL for the API's Messages of a thread, given a row of `questions` or `flags` as `alias`. */
export function getThreadJson(alias) {
  return `(
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'authorId', author_id,
      'authorName', (SELECT display_name FROM accounts WHERE id = author_id),
      'isFromTeam', is_from_team, 'text', text, 'photoIds', photo_ids, 'rings', rings, 'quote', quote,
      'isClosing', is_closing, 'createdAt', format_instant(created_at)
    ) ORDER BY position), '[]')
    FROM messages WHERE install_id = ${alias}.install_id AND thread_id = ${alias}.id)`;
}
