-- Up Migration

-- Publishing can move an install that has not started to a newer template. A phone may have begun
-- it offline on one of the former versions, to which its first write then returns the install.
ALTER TABLE installs
  ADD COLUMN former_template_versions integer[] NOT NULL DEFAULT '{}',
  -- The 1.0.0 app does not send its version, so an install that it has downloaded never moves.
  ADD COLUMN is_template_pinned boolean NOT NULL DEFAULT false;

-- A download sets last_contact_at, and a reassignment clears it.
UPDATE installs SET is_template_pinned = true
WHERE status = 'assigned' AND (last_contact_at IS NOT NULL OR former_technician_ids <> '{}');

-- Down Migration

ALTER TABLE installs DROP COLUMN former_template_versions, DROP COLUMN is_template_pinned;
