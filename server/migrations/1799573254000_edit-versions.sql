-- Up Migration

-- `version` is a version vector (domain/versions.js); NULL means that `updated_at` gives the order.
-- `conflicts` holds the concurrent edits that lost. `author_id` is NULL when it is unknown.
ALTER TABLE answers
  DROP COLUMN item_id,
  ADD COLUMN version json,
  ADD COLUMN conflicts json NOT NULL DEFAULT '[]',
  ADD COLUMN author_id uuid REFERENCES accounts;

ALTER TABLE devices
  ADD COLUMN version json,
  ADD COLUMN conflicts json NOT NULL DEFAULT '[]',
  ADD COLUMN author_id uuid REFERENCES accounts,
  -- Distinguishes a released serial from a commissioning that a restore has lost.
  ADD COLUMN commission_reset_at timestamptz;

ALTER TABLE media
  ADD COLUMN version json,
  ADD COLUMN updated_at timestamptz, -- Of a signature's name.
  ADD COLUMN is_conflict boolean NOT NULL DEFAULT false, -- A signature that lost to another.
  ADD COLUMN author_id uuid REFERENCES accounts;
DROP INDEX media_install_id_idx;
CREATE UNIQUE INDEX media_current_signature ON media (install_id)
  WHERE kind = 'signature' AND NOT is_conflict;

ALTER TABLE tombstones ADD COLUMN is_device boolean NOT NULL DEFAULT false;

-- The step's { value, photoIds } when it was flagged.
ALTER TABLE flags ADD COLUMN flagged_state json;

ALTER TABLE installs
  -- A restore raises it to the time in microseconds: see features/installs/restore.js.
  ALTER COLUMN revision TYPE bigint,
  -- Includes every signature's version and outlives them, so that a replaced signature that
  -- arrives late is not accepted after a deletion.
  ADD COLUMN signature_version json,
  -- When each former assignee lost the install, by account id.
  ADD COLUMN assignment_ends jsonb NOT NULL DEFAULT '{}',
  -- A restore reuses revision numbers, but not tokens.
  ADD COLUMN revision_token uuid NOT NULL DEFAULT gen_random_uuid();

CREATE FUNCTION renew_revision_token() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision_token = gen_random_uuid();
  RETURN NEW;
END $$;
CREATE TRIGGER renew_revision_token BEFORE UPDATE OF revision ON installs
  FOR EACH ROW EXECUTE FUNCTION renew_revision_token();

-- The copy of the database that the server last started on: see features/installs/restore.js.
CREATE TABLE last_database (identity text NOT NULL, recorded_at timestamptz NOT NULL);
INSERT INTO last_database VALUES ('', now());

-- Existing rows.

CREATE FUNCTION pg_temp.get_time_version(instant timestamptz) RETURNS json LANGUAGE sql
  RETURN json_build_object('time', floor(extract(epoch FROM instant) * 1000)::bigint);

UPDATE flags f SET flagged_state = json_build_object(
  'value', (SELECT answer -> 'value' FROM json_array_elements(r.snapshot -> 'answers') answer
            WHERE answer ->> 'deviceId' = f.device_id::text AND answer ->> 'stepId' = f.step_id),
  'photoIds', (SELECT coalesce(json_agg(photo -> 'id'), '[]')
               FROM json_array_elements(r.snapshot -> 'photos') photo
               WHERE photo ->> 'deviceId' = f.device_id::text AND photo ->> 'stepId' = f.step_id))
FROM reviews r WHERE r.id = f.review_id AND f.closed_at IS NULL;

UPDATE installs i SET assignment_ends = (
  SELECT coalesce(jsonb_object_agg(detail ->> 'from', format_instant(created_at) ORDER BY created_at), '{}')
  FROM audit_events WHERE install_id = i.id AND type = 'reassigned' AND detail ->> 'from' IS NOT NULL)
WHERE former_technician_ids <> '{}';

-- Only an assignee could write, so an install that never changed hands has one author.
UPDATE answers a SET author_id = i.technician_id FROM installs i
WHERE i.id = a.install_id AND i.former_technician_ids = '{}';
UPDATE media m SET author_id = i.technician_id FROM installs i
WHERE i.id = m.install_id AND i.former_technician_ids = '{}';

UPDATE media m SET version = pg_temp.get_time_version(i.signature_updated_at),
  updated_at = least(i.signature_updated_at, m.created_at)
FROM installs i WHERE i.id = m.install_id AND m.kind = 'signature' AND i.signature_updated_at IS NOT NULL;
UPDATE installs SET signature_version = pg_temp.get_time_version(signature_updated_at)
WHERE signature_updated_at IS NOT NULL;
ALTER TABLE installs DROP COLUMN signature_updated_at;

-- A time in the future keeps its order in `version`. Only media recorded its time of receipt.
UPDATE media SET captured_at = created_at WHERE captured_at > created_at;
UPDATE answers SET version = pg_temp.get_time_version(updated_at), updated_at = now()
WHERE updated_at > now();
UPDATE devices SET version = pg_temp.get_time_version(updated_at), updated_at = now(),
  created_at = least(created_at, now())
WHERE updated_at > now();

UPDATE devices d SET commission_reset_at = now() FROM installs i
WHERE i.id = d.install_id AND i.status <> 'assigned' AND d.commission_state = 'not_started';

-- Down Migration

-- installs.revision stays a bigint, because its values no longer fit an integer.
DROP TABLE last_database;
ALTER TABLE installs ADD COLUMN signature_updated_at timestamptz;
DELETE FROM media WHERE is_conflict;
UPDATE installs i SET signature_updated_at = coalesce(m.updated_at, m.captured_at)
FROM media m WHERE m.install_id = i.id AND m.kind = 'signature';

DROP TRIGGER renew_revision_token ON installs;
DROP FUNCTION renew_revision_token;
ALTER TABLE installs
  DROP COLUMN signature_version, DROP COLUMN assignment_ends, DROP COLUMN revision_token;
ALTER TABLE flags DROP COLUMN flagged_state;
ALTER TABLE tombstones DROP COLUMN is_device;
ALTER TABLE media
  DROP COLUMN version, DROP COLUMN updated_at, DROP COLUMN is_conflict, DROP COLUMN author_id;
CREATE UNIQUE INDEX media_install_id_idx ON media (install_id) WHERE kind = 'signature';
ALTER TABLE devices
  DROP COLUMN version, DROP COLUMN conflicts, DROP COLUMN author_id, DROP COLUMN commission_reset_at;
ALTER TABLE answers DROP COLUMN version, DROP COLUMN conflicts, DROP COLUMN author_id,
  ADD COLUMN item_id uuid NOT NULL DEFAULT gen_random_uuid();
