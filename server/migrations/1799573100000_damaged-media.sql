-- Up Migration

ALTER TABLE media
  -- Set while the file is missing, incomplete or corrupt, which makes a phone upload its copy again.
  ADD COLUMN is_damaged boolean NOT NULL DEFAULT false,
  -- The CRC-32 of the upload. NULL for a file that release 1 stored.
  ADD COLUMN checksum bigint;

-- Down Migration

ALTER TABLE media DROP COLUMN is_damaged, DROP COLUMN checksum;
