-- Up Migration

-- Set while the file is missing or incomplete, which makes a phone upload its copy again.
ALTER TABLE media ADD COLUMN is_damaged boolean NOT NULL DEFAULT false;

-- Down Migration

ALTER TABLE media DROP COLUMN is_damaged;
