-- Up Migration

ALTER TABLE answers ADD CONSTRAINT answers_device_fkey
  FOREIGN KEY (install_id, device_id) REFERENCES devices ON DELETE CASCADE;

-- Down Migration

ALTER TABLE answers DROP CONSTRAINT answers_device_fkey;
