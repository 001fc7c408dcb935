-- Up Migration

-- The IANA time zone of the phone that took a signature. NULL when it is unknown.
ALTER TABLE media ADD COLUMN time_zone text;

-- A device of an approved install stays commissioned when its serial is released.
ALTER TABLE devices
  ADD COLUMN released_serial text COLLATE "C",
  ADD COLUMN serial_released_at timestamptz;

-- Restores, from the audit trail, the approved records that a release had reset.
UPDATE devices d
SET commission_state = 'commissioned', platform_device_id = e.detail ->> 'platformDeviceId',
  released_serial = e.detail ->> 'serial', serial_released_at = e.created_at
FROM audit_events e JOIN installs i ON i.id = e.install_id
WHERE e.type = 'serial_released' AND i.status = 'approved' AND e.created_at > i.reviewed_at
  AND d.install_id = i.id AND d.commission_state = 'not_started' AND d.removed_at IS NULL
  AND e.detail ->> 'text' = (e.detail ->> 'serial') || ' from ' || d.label
  -- Labels are not unique.
  AND EXISTS (SELECT FROM answers a WHERE a.install_id = i.id AND a.device_id = d.id
              AND strpos(upper(a.value::text), upper(e.detail ->> 'serial')) > 0);

UPDATE installs SET revision = revision + 1
WHERE id IN (SELECT install_id FROM devices WHERE released_serial IS NOT NULL);

-- Down Migration

UPDATE devices SET commission_state = 'not_started', platform_device_id = NULL
WHERE released_serial IS NOT NULL;
ALTER TABLE devices DROP COLUMN released_serial, DROP COLUMN serial_released_at;
ALTER TABLE media DROP COLUMN time_zone;
