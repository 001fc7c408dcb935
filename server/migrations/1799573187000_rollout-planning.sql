-- Up Migration

ALTER TABLE accounts ADD COLUMN firm text;
-- The first key of the install list in technician order.
CREATE INDEX accounts_sort_name_idx ON accounts (coalesce(display_name, ''));

ALTER TABLE sites
  ADD COLUMN store_number text,
  ADD COLUMN state text,
  ADD COLUMN postal_code text;

-- The searchable fields, each after a line break. The length limit keeps it within an index entry.
ALTER TABLE sites ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (left(
  E'\n' || normalize_text(name) || E'\n' || normalize_text(coalesce(store_number, '')) ||
  E'\n' || normalize_text(address_line) || E'\n' || normalize_text(city) ||
  E'\n' || normalize_text(coalesce(state, '')) || E'\n' || normalize_text(coalesce(postal_code, '')),
  600)) STORED;
DROP INDEX sites_name_address_line_city_idx;
CREATE INDEX sites_search_trigram_idx ON sites USING gin (search_text gin_trgm_ops);
CREATE INDEX sites_search_scan_idx ON sites (id) INCLUDE (search_text);

ALTER TABLE installs
  ALTER COLUMN technician_id DROP NOT NULL,
  ADD COLUMN follow_up_of_id uuid REFERENCES installs,
  ADD COLUMN cancelled_at timestamptz,
  ADD COLUMN cancellation_reason text,
  ADD CHECK ((cancelled_at IS NULL) = (cancellation_reason IS NULL));
CREATE INDEX ON installs (follow_up_of_id) WHERE follow_up_of_id IS NOT NULL;
CREATE INDEX installs_due_idx ON installs (scheduled_date, id) INCLUDE (status, technician_id, site_id)
  WHERE cancelled_at IS NULL AND status IN ('assigned', 'in_progress', 'returned');
-- Counts a firm's due installs without reading the other firms'.
CREATE INDEX installs_due_by_technician_idx ON installs (technician_id) INCLUDE (status, scheduled_date)
  WHERE cancelled_at IS NULL AND status IN ('assigned', 'in_progress', 'returned');
CREATE INDEX installs_cancelled_idx ON installs (scheduled_date, id) WHERE cancelled_at IS NOT NULL;

CREATE INDEX reviews_time_idx ON reviews (created_at, id);
CREATE INDEX flags_review_idx ON flags (review_id) WHERE review_id IS NOT NULL;
CREATE INDEX audit_events_type_idx ON audit_events (type, created_at, id);
CREATE INDEX audit_events_actor_idx ON audit_events (actor_id, created_at, id);
DROP INDEX audit_events_coalesce_idx;
ALTER TABLE audit_events ADD COLUMN search_text text
  GENERATED ALWAYS AS (normalize_text(coalesce(detail ->> 'text', detail ->> 'email'))) STORED;
CREATE INDEX audit_events_search_idx ON audit_events USING gin (search_text gin_trgm_ops);

-- A bulk change that a planner has previewed. It gives the preview a URL, and is applied only once.
CREATE TABLE bulk_previews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  selection json NOT NULL, -- The action, and the list's filters or ticked installs.
  form_values json NOT NULL,
  applied_at timestamptz,
  applied_count integer,
  created_at timestamptz NOT NULL DEFAULT now()
);
-- An edit replaces the unconfirmed preview. A selection can be too long for an index, so it is hashed.
CREATE UNIQUE INDEX ON bulk_previews (account_id, md5(selection::text)) WHERE applied_at IS NULL;

-- Down Migration

DROP TABLE bulk_previews;
ALTER TABLE audit_events DROP COLUMN search_text;
CREATE INDEX ON audit_events USING gin (coalesce(detail ->> 'text', detail ->> 'email') gin_trgm_ops);
DROP INDEX accounts_sort_name_idx;
DROP INDEX reviews_time_idx, flags_review_idx, audit_events_type_idx, audit_events_actor_idx;

-- This fails while an install is unassigned: assign each one first.
ALTER TABLE installs
  ALTER COLUMN technician_id SET NOT NULL,
  DROP COLUMN follow_up_of_id,
  DROP COLUMN cancelled_at,
  DROP COLUMN cancellation_reason;

ALTER TABLE sites DROP COLUMN search_text;
ALTER TABLE sites DROP COLUMN store_number, DROP COLUMN state, DROP COLUMN postal_code;
CREATE INDEX ON sites USING gin (name gin_trgm_ops, address_line gin_trgm_ops, city gin_trgm_ops);

ALTER TABLE accounts DROP COLUMN firm;
