-- Up Migration

-- What went wrong on a visit. domain/incidents.js describes the columns.
CREATE TABLE incidents (
  install_id uuid NOT NULL REFERENCES installs,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('finding', 'not_installed', 'replacement', 'early_departure')),
  device_id uuid,
  step_id text,
  reason text,
  note text NOT NULL,
  previous_serial text,
  serial text,
  version json,
  conflicts json NOT NULL DEFAULT '[]',
  is_conflict boolean NOT NULL DEFAULT false, -- A duplicate that lost to another incident.
  author_id uuid REFERENCES accounts,
  updated_at timestamptz(3) NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  received_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  withdrawn_at timestamptz,
  PRIMARY KEY (install_id, id),
  FOREIGN KEY (install_id, device_id) REFERENCES devices ON DELETE CASCADE
);
CREATE INDEX ON incidents (install_id) WHERE kind = 'early_departure' AND withdrawn_at IS NULL;
CREATE INDEX ON incidents (previous_serial) WHERE previous_serial IS NOT NULL;

-- owner_id is an incident's or a message's id. It has no foreign key, because uploads run beside
-- the other requests and can arrive first.
ALTER TABLE media
  ADD COLUMN owner_id uuid,
  DROP CONSTRAINT media_kind_check,
  ADD CONSTRAINT media_kind_check CHECK (kind IN ('photo', 'signature', 'attachment')),
  ADD CONSTRAINT media_owner_check CHECK ((kind = 'attachment') = (owner_id IS NOT NULL));

ALTER TABLE registry_serials ADD COLUMN faulty_at timestamptz, ADD COLUMN fault_reason text;

-- An open "Can't install this device" request takes effect, unless the device was commissioned
-- after it or the install has been submitted with that device.
INSERT INTO incidents (install_id, id, kind, device_id, reason, note, author_id, recorded_at, updated_at)
SELECT q.install_id, q.id, 'not_installed', q.device_id, 'other', q.text, q.account_id, q.created_at, q.created_at
FROM questions q
JOIN devices d ON d.install_id = q.install_id AND d.id = q.device_id
JOIN installs i ON i.id = q.install_id
WHERE q.kind = 'cannot_install' AND q.status = 'open'
  AND d.removed_at IS NULL
  AND (d.commission_state <> 'commissioned'
    OR (d.commission_attempted_at < q.created_at AND i.status = 'in_progress'))
ORDER BY q.created_at;

WITH released AS (
  UPDATE devices d
  SET serial = NULL, platform_device_id = NULL, commission_state = 'not_started',
    commission_attempted_at = NULL, commission_reset_at = now()
  FROM incidents n
  WHERE n.install_id = d.install_id AND n.device_id = d.id AND d.commission_state = 'commissioned'
  RETURNING d.install_id)
UPDATE installs SET revision = revision + 1 WHERE id IN (SELECT install_id FROM released);

-- Down Migration

ALTER TABLE registry_serials DROP COLUMN faulty_at, DROP COLUMN fault_reason;
DELETE FROM media WHERE kind = 'attachment';
ALTER TABLE media
  DROP COLUMN owner_id,
  DROP CONSTRAINT media_kind_check,
  ADD CONSTRAINT media_kind_check CHECK (kind IN ('photo', 'signature'));
DROP TABLE incidents;
