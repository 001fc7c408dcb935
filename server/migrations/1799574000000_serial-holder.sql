-- Up Migration

-- With a serial_already_bound rejection: the technician's own device that had the serial.
ALTER TABLE devices ADD COLUMN serial_holder jsonb;

-- Down Migration

ALTER TABLE devices DROP COLUMN serial_holder;
