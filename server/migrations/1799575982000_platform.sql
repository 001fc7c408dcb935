-- Up Migration

CREATE TABLE api_keys (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  secret_hash text NOT NULL UNIQUE,
  secret_suffix text NOT NULL, -- The last characters, by which an admin tells keys apart.
  access text NOT NULL CHECK (access IN ('read', 'write')),
  created_by uuid NOT NULL REFERENCES accounts,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz,
  has_sent_check_ins boolean NOT NULL DEFAULT false,
  revoked_at timestamptz
);

-- The latest check-in of each serial. It counts only for the commissioning that it arrived in.
-- The free space keeps each update on its page, so that it writes no index entry.
CREATE TABLE check_ins (
  serial text COLLATE "C" PRIMARY KEY REFERENCES registry_serials,
  platform_device_id text NOT NULL,
  heard_at timestamptz(3) NOT NULL,
  readings json NOT NULL
) WITH (fillfactor = 50);

-- `id` is the order of writing. `position` is the order of reading, and is assigned after the
-- commit: see features/change-feed/queries.js. Unlike both, `token` never repeats after a restore.
CREATE TABLE feed_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  position bigint UNIQUE,
  token uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL,
  install_id uuid NOT NULL REFERENCES installs,
  device_id uuid, -- NULL for an event of the install. No foreign key: events outlive a device.
  platform_device_id text,
  state json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON feed_events (id) WHERE position IS NULL;
CREATE INDEX ON feed_events (install_id, device_id, id);

-- The steps whose answers the feed reads: wiring, setpoints, and the choices that show or hide steps.
ALTER TABLE template_versions ADD COLUMN feed_step_ids jsonb GENERATED ALWAYS AS (
  jsonb_path_query_array(steps::jsonb, '$[*] ? (@.kind == "wiring" || @.kind == "setpoint").id')
  || jsonb_path_query_array(steps::jsonb, '$[*].showWhen.stepId')) STORED;

-- The next views give the `state` of an event that is written now.

CREATE VIEW feed_sites AS
SELECT id, json_build_object('id', id, 'name', name, 'storeNumber', store_number,
  'addressLine', address_line, 'city', city, 'state', state, 'postalCode', postal_code) AS site
FROM sites;

CREATE VIEW feed_devices AS
SELECT d.install_id, d.id AS device_id, d.platform_device_id, d.commission_attempted_at,
  json_build_object('serial', d.serial, 'equipmentType', d.equipment_type, 'label', d.label,
    'commissionedAt', format_instant(d.commission_attempted_at), 'site', s.site,
    'templateVersion', i.template_version,
    'answers', (
      SELECT coalesce(json_object_agg(step_id, value ORDER BY step_id), '{}') FROM answers
      WHERE install_id = d.install_id AND device_id = d.id AND t.feed_step_ids ? step_id),
    'replacedSerial', (
      SELECT previous_serial FROM incidents
      WHERE install_id = d.install_id AND device_id = d.id AND kind = 'replacement'
        AND previous_serial <> d.serial
      ORDER BY received_at DESC LIMIT 1)) AS state
FROM devices d
JOIN installs i ON i.id = d.install_id
JOIN feed_sites s ON s.id = i.site_id
JOIN template_versions t ON t.version = i.template_version
WHERE d.serial IS NOT NULL;

CREATE VIEW feed_approvals AS
SELECT i.id AS install_id, i.reviewed_at,
  json_build_object('site', s.site, 'platformDeviceIds', ARRAY(
    SELECT platform_device_id FROM devices
    WHERE install_id = i.id AND serial IS NOT NULL ORDER BY created_at, id)) AS state
FROM installs i JOIN feed_sites s ON s.id = i.site_id
WHERE i.status = 'approved';

-- Existing rows.

INSERT INTO feed_events (type, install_id, device_id, platform_device_id, state, created_at)
SELECT 'device.commissioned', install_id, device_id, platform_device_id, state,
  coalesce(commission_attempted_at, now())
FROM feed_devices ORDER BY commission_attempted_at;

INSERT INTO feed_events (type, install_id, state, created_at)
SELECT 'install.approved', install_id, state, coalesce(reviewed_at, now())
FROM feed_approvals ORDER BY reviewed_at;

-- Down Migration

DROP VIEW feed_approvals, feed_devices, feed_sites;
ALTER TABLE template_versions DROP COLUMN feed_step_ids;
DROP TABLE feed_events, check_ins, api_keys;
