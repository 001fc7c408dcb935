-- Up Migration

-- The one unpublished copy of the guide, and of the surveys.
CREATE TABLE drafts (
  kind text PRIMARY KEY CHECK (kind IN ('guide', 'surveys')),
  content json, -- NULL while the draft is the latest published version.
  base_version integer, -- The latest published version when the first edit was saved.
  -- The version that preceded the office's first publication since the last import of a file, or 0 if
  -- there was none. NULL when the office has published nothing since that import.
  office_base_version integer,
  -- The office's example questions that the last import kept in the guide, though its file lacks them.
  carried_questions text[] NOT NULL DEFAULT '{}',
  revision integer NOT NULL DEFAULT 0,
  updated_by uuid REFERENCES accounts, -- NULL for a CLI command.
  updated_at timestamptz NOT NULL DEFAULT now()
);
INSERT INTO drafts (kind) VALUES ('guide'), ('surveys');

-- Down Migration

DROP TABLE drafts;
