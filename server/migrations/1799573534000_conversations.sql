-- Up Migration

-- A withdrawn question is closed, with the status 'answered', so it is in no queue.
ALTER TABLE questions
  ADD COLUMN photo_ids uuid[] NOT NULL DEFAULT '{}',
  ADD COLUMN rings jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN closed_at timestamptz(3),
  ADD COLUMN updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp();
CREATE INDEX ON questions (created_at) WHERE escalated OR closed_at IS NOT NULL;

-- What follows a question. domain/conversation.js describes the columns. photo_ids has no foreign
-- key, because uploads run beside the other requests and can arrive later.
CREATE TABLE messages (
  install_id uuid NOT NULL REFERENCES installs,
  id uuid NOT NULL,
  thread_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid REFERENCES accounts,
  is_from_team boolean NOT NULL,
  text text NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  rings jsonb NOT NULL DEFAULT '[]',
  quote jsonb,
  is_closing boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (install_id, id)
);
CREATE INDEX ON messages (install_id, thread_id, position);

-- The replied_at of the last reply that each account has seen.
CREATE TABLE question_reads (
  install_id uuid NOT NULL,
  question_id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  replied_at timestamptz(3) NOT NULL,
  PRIMARY KEY (install_id, question_id, account_id),
  FOREIGN KEY (install_id, question_id) REFERENCES questions ON DELETE CASCADE
);

INSERT INTO messages (install_id, id, thread_id, author_id, is_from_team, text, created_at)
SELECT install_id, gen_random_uuid(), id, replied_by, true, reply, replied_at
FROM questions WHERE reply IS NOT NULL;

ALTER TABLE questions DROP COLUMN replied_by;

-- Down Migration

ALTER TABLE questions ADD COLUMN replied_by uuid REFERENCES accounts;
UPDATE questions q SET replied_by = m.author_id FROM messages m
WHERE m.install_id = q.install_id AND m.thread_id = q.id AND m.is_from_team
  AND m.created_at = q.replied_at::timestamptz(3);

DROP TABLE question_reads, messages;
ALTER TABLE questions
  DROP COLUMN photo_ids, DROP COLUMN rings, DROP COLUMN closed_at, DROP COLUMN updated_at;
