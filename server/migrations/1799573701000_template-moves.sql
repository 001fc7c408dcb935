-- Up Migration

-- Publishing can move an install that has not started to a newer template. A phone may have begun
-- it offline on one of the former versions, to which its first write then returns the install.
ALTER TABLE installs
  ADD COLUMN former_template_versions integer[] NOT NULL DEFAULT '{}',
  -- The version that the install had before a move, until a phone downloads the moved install.
  ADD COLUMN downloaded_template_version integer;

-- Down Migration

ALTER TABLE installs DROP COLUMN former_template_versions, DROP COLUMN downloaded_template_version;
