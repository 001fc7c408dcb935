-- Up Migration

-- These find the candidates among which features/sites/identity.js decides.
CREATE FUNCTION get_address_key(name text, address_line text, city text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN replace(normalize_text(name || '|' || address_line || '|' || city), ' ', '');
CREATE FUNCTION get_store_key(store_number text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ltrim(replace(normalize_text(store_number), ' ', ''), '#0');

DROP INDEX sites_lower_lower1_lower2_idx;
CREATE INDEX sites_address_key_idx ON sites USING hash (get_address_key(name, address_line, city));
CREATE INDEX sites_store_key_idx ON sites (get_store_key(store_number));

-- What the last import said about a site or an install. Only a cell that differs from it is a change,
-- so importing a file again keeps the office's own edits.
CREATE TABLE imported_sites (
  site_id uuid PRIMARY KEY REFERENCES sites,
  address_key text NOT NULL,
  fields json NOT NULL
);
CREATE INDEX ON imported_sites USING hash (address_key);

CREATE TABLE imported_installs (
  install_id uuid PRIMARY KEY REFERENCES installs,
  scheduled_date date NOT NULL,
  technician_email text,
  device_lists json NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

-- The columns that a planner has matched by hand. An empty column_key leaves the column out.
CREATE TABLE import_column_matches (
  kind text NOT NULL,
  header text NOT NULL,
  column_key text NOT NULL,
  PRIMARY KEY (kind, header)
);

-- Both are set when the upload is imported, which also empties its content.
ALTER TABLE import_uploads ADD COLUMN applied_at timestamptz, ADD COLUMN summary text;

-- Down Migration

ALTER TABLE import_uploads DROP COLUMN applied_at, DROP COLUMN summary;
DROP TABLE import_column_matches, imported_installs, imported_sites;
DROP INDEX sites_address_key_idx, sites_store_key_idx;
CREATE INDEX ON sites (lower(name), lower(address_line), lower(city));
DROP FUNCTION get_address_key, get_store_key;
