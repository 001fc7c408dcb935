-- Up Migration

DROP INDEX questions_text_idx;
CREATE INDEX questions_search_idx ON questions USING gin (normalize_text(text) gin_trgm_ops)
  WHERE escalated;

-- Down Migration

DROP INDEX questions_search_idx;
CREATE INDEX questions_text_idx ON questions USING gin (text gin_trgm_ops) WHERE escalated;
