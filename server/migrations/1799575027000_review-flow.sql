-- Up Migration

-- The devices that a reviewer has marked as looking good.
CREATE TABLE device_clearances (
  install_id uuid NOT NULL,
  device_id uuid NOT NULL,
  reviewer_id uuid NOT NULL REFERENCES accounts,
  cleared_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (install_id, device_id),
  FOREIGN KEY (install_id, device_id) REFERENCES devices ON DELETE CASCADE
);

-- Any change to a device deletes its clearance. Triggers do it, so that no write path can omit it.

CREATE FUNCTION delete_clearance_of_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM device_clearances WHERE install_id = NEW.install_id AND device_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_clearance AFTER UPDATE ON devices FOR EACH ROW
  WHEN ((OLD.label, OLD.serial, OLD.commission_state, OLD.removed_at)
    IS DISTINCT FROM (NEW.label, NEW.serial, NEW.commission_state, NEW.removed_at))
  EXECUTE FUNCTION delete_clearance_of_device();

CREATE FUNCTION delete_clearance_of_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM device_clearances
  WHERE install_id = coalesce(NEW.install_id, OLD.install_id)
    AND device_id = coalesce(NEW.device_id, OLD.device_id);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_clearance AFTER INSERT OR DELETE OR UPDATE OF is_damaged ON media
  FOR EACH ROW EXECUTE FUNCTION delete_clearance_of_row();
CREATE TRIGGER delete_clearance AFTER INSERT OR UPDATE ON incidents
  FOR EACH ROW EXECUTE FUNCTION delete_clearance_of_row();
CREATE TRIGGER delete_clearance AFTER INSERT ON flags
  FOR EACH ROW EXECUTE FUNCTION delete_clearance_of_row();

-- The photo of a problem belongs to its incident's device.
CREATE FUNCTION delete_clearance_of_attachment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM device_clearances WHERE (install_id, device_id) IN (
    SELECT install_id, device_id FROM incidents
    WHERE install_id = coalesce(NEW.install_id, OLD.install_id)
      AND id = coalesce(NEW.owner_id, OLD.owner_id));
  RETURN NULL;
END $$;

CREATE TRIGGER delete_clearance_on_attach AFTER INSERT ON media FOR EACH ROW
  WHEN (NEW.owner_id IS NOT NULL) EXECUTE FUNCTION delete_clearance_of_attachment();
CREATE TRIGGER delete_clearance_on_detach AFTER DELETE ON media FOR EACH ROW
  WHEN (OLD.owner_id IS NOT NULL) EXECUTE FUNCTION delete_clearance_of_attachment();

-- Answers are written in batches, so their triggers run once a statement.
CREATE FUNCTION delete_clearances_of_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM device_clearances
  WHERE install_id = ANY (ARRAY(SELECT DISTINCT install_id FROM changed_rows))
    AND (install_id, device_id) IN (SELECT install_id, device_id FROM changed_rows);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_clearances_on_insert AFTER INSERT ON answers
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION delete_clearances_of_rows();
CREATE TRIGGER delete_clearances_on_update AFTER UPDATE ON answers
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION delete_clearances_of_rows();

-- A deleted reason keeps its row, for the flags that used it.
CREATE TABLE flag_reasons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  label text NOT NULL,
  comment text NOT NULL,
  spanish_comment text,
  scope text NOT NULL CHECK (scope IN ('photo', 'answer', 'any')),
  deleted_at timestamptz
);
CREATE UNIQUE INDEX flag_reasons_label_key ON flag_reasons (normalize_text(label))
  WHERE deleted_at IS NULL;

INSERT INTO flag_reasons (scope, label, comment, spanish_comment) VALUES
  ('photo', 'Out of focus', 'This photo is out of focus.', 'Esta foto está desenfocada.'),
  ('photo', 'Too dark', 'This photo is too dark. Use the flashlight.',
    'Esta foto está muy oscura. Usa la linterna.'),
  ('photo', 'Letters hidden', 'The terminal letters are hidden.',
    'No se ven las letras de las terminales.'),
  ('photo', 'Bare copper showing', 'Bare copper is showing on this terminal.',
    'Se ve cobre desnudo en esta terminal.'),
  ('photo', 'Doesn’t match the wiring', 'This photo doesn’t match the wiring that you recorded.',
    'Esta foto no coincide con el cableado que registraste.'),
  ('answer', 'Doesn’t match the photo', 'This doesn’t match the photo.',
    'Esto no coincide con la foto.'),
  ('answer', 'Doesn’t match the order', 'This doesn’t match the customer’s order.',
    'Esto no coincide con el pedido del cliente.'),
  ('answer', 'Check again', 'Please check this again.', 'Revisa esto de nuevo, por favor.');

ALTER TABLE flags
  ADD COLUMN rings jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN reason_id uuid REFERENCES flag_reasons,
  ADD COLUMN spanish_comment text;
CREATE INDEX ON flags (created_at, id) WHERE reason_id IS NOT NULL;

-- Presence expires within a minute, so it need not survive a crash.

-- One row for each open review page.
CREATE UNLOGGED TABLE review_presences (
  page_id uuid PRIMARY KEY,
  install_id uuid NOT NULL,
  reviewer_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One row for each server instance, with the accounts whose phones are connected to it.
CREATE UNLOGGED TABLE phone_presences (
  instance_id uuid PRIMARY KEY,
  account_ids uuid[] NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE phone_presences, review_presences;
ALTER TABLE flags DROP COLUMN rings, DROP COLUMN reason_id, DROP COLUMN spanish_comment;
DROP FUNCTION delete_clearance_of_device, delete_clearance_of_row, delete_clearance_of_attachment,
  delete_clearances_of_rows CASCADE;
DROP TABLE flag_reasons, device_clearances;
