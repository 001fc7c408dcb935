-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Formats an instant as JavaScript's Date#toISOString does, for queries that build JSON.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE DOMAIN equipment_type AS text
  CHECK (VALUE IN ('gateway', 'controller', 'thermostat', 'refrigeration_unit', 'temp_sensor'));

-- Accounts and sessions

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id text NOT NULL,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('technician', 'reviewer', 'admin')),
  password_hash text, -- NULL until the invitation is accepted.
  is_active boolean NOT NULL DEFAULT true,
  session_version integer NOT NULL DEFAULT 0, -- Incremented to end sessions and access tokens.
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON accounts (display_name, id);

CREATE TABLE account_links (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  kind text NOT NULL CHECK (kind IN ('invitation', 'password_reset')),
  created_by uuid REFERENCES accounts,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON account_links (account_id);

CREATE TABLE authorization_codes (
  code_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  chain_id uuid NOT NULL, -- One chain per sign-in on a phone.
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (chain_id);
CREATE INDEX ON refresh_tokens (account_id);

-- The columns of the next three tables are set by connect-pg-simple, rate-limiter-flexible and
-- @socket.io/postgres-adapter.

CREATE TABLE office_sessions (
  sid varchar PRIMARY KEY,
  sess json NOT NULL,
  expire timestamptz NOT NULL
);
CREATE INDEX ON office_sessions (expire);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- Published content. A version is immutable.

CREATE TABLE template_versions (
  version integer PRIMARY KEY,
  steps json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE guide_versions (
  version integer PRIMARY KEY,
  sections json NOT NULL,
  images json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The serials that the maker has shipped. devices.serial holds the binding.
CREATE TABLE registry_serials (
  serial text COLLATE "C" PRIMARY KEY,
  equipment_type equipment_type NOT NULL,
  model text,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Installs

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address_line text NOT NULL,
  city text NOT NULL,
  contact_name text NOT NULL,
  contact_phone text,
  access_notes text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sites (lower(name), lower(address_line), lower(city));
CREATE INDEX ON sites (name, id);
CREATE INDEX ON sites USING gin (name gin_trgm_ops, address_line gin_trgm_ops, city gin_trgm_ops);

CREATE TABLE installs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  technician_id uuid NOT NULL REFERENCES accounts,
  former_technician_ids uuid[] NOT NULL DEFAULT '{}',
  scheduled_date date NOT NULL,
  status text NOT NULL DEFAULT 'assigned'
    CHECK (status IN ('assigned', 'in_progress', 'submitted', 'approved', 'returned')),
  template_version integer NOT NULL REFERENCES template_versions,
  revision integer NOT NULL DEFAULT 1,
  review_comment text,
  reviewed_at timestamptz,
  submitted_at timestamptz,
  last_contact_at timestamptz,
  -- The greatest updatedAt of any signature. It outlives the signature, so that an older
  -- signature that arrives late is not accepted after a deletion.
  signature_updated_at timestamptz,
  import_key text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON installs (technician_id, status, reviewed_at);
CREATE INDEX ON installs (technician_id, scheduled_date, id);
CREATE INDEX ON installs (site_id);
CREATE INDEX ON installs (scheduled_date, id);
CREATE INDEX ON installs (status, scheduled_date, id);
CREATE INDEX ON installs (submitted_at, id) WHERE status = 'submitted';
CREATE INDEX ON installs (template_version);

-- Phones generate the ids of devices, media and questions, so their keys include install_id.

CREATE TABLE devices (
  install_id uuid NOT NULL REFERENCES installs,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  equipment_type equipment_type NOT NULL,
  label text NOT NULL,
  origin text NOT NULL CHECK (origin IN ('office', 'technician')),
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(), -- Of the label.
  serial text COLLATE "C" UNIQUE REFERENCES registry_serials,
  platform_device_id text,
  commission_state text NOT NULL DEFAULT 'not_started'
    CHECK (commission_state IN ('not_started', 'commissioned', 'failed')),
  commission_error text,
  commission_error_code text,
  commission_attempted_at timestamptz,
  -- A device that the office removes keeps its row, for the history and the report.
  removed_at timestamptz,
  removal_reason text,
  PRIMARY KEY (install_id, id)
);

-- No foreign key: its per-row check would dominate a batch insert. Every write holds the install's
-- row lock and has read the install's devices.
CREATE TABLE answers (
  install_id uuid NOT NULL,
  device_id uuid NOT NULL,
  step_id text COLLATE "C" NOT NULL,
  value json, -- NULL for a deleted answer.
  updated_at timestamptz NOT NULL,
  item_id uuid NOT NULL DEFAULT gen_random_uuid(), -- The outbox item that wrote the value.
  PRIMARY KEY (install_id, device_id, step_id)
);

CREATE TABLE media (
  install_id uuid NOT NULL REFERENCES installs,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'signature')),
  file_name uuid NOT NULL UNIQUE,
  content_type text NOT NULL,
  bytes integer NOT NULL,
  captured_at timestamptz NOT NULL, -- A photo's takenAt or a signature's signedAt.
  device_id uuid,
  step_id text,
  manager_name text,
  read_back json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (install_id, id),
  FOREIGN KEY (install_id, device_id) REFERENCES devices,
  CHECK ((kind = 'photo') = (device_id IS NOT NULL AND step_id IS NOT NULL))
);
CREATE UNIQUE INDEX ON media (install_id) WHERE kind = 'signature';

-- Ids of deleted devices and media, which a late upload must not create again.
CREATE TABLE tombstones (
  install_id uuid NOT NULL REFERENCES installs,
  record_id uuid NOT NULL,
  PRIMARY KEY (install_id, record_id)
);

CREATE TABLE idempotency_keys (
  install_id uuid NOT NULL REFERENCES installs,
  item_id uuid NOT NULL,
  PRIMARY KEY (install_id, item_id)
);

-- Review

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id uuid NOT NULL REFERENCES installs,
  reviewer_id uuid NOT NULL REFERENCES accounts,
  decision text NOT NULL CHECK (decision IN ('approved', 'returned')),
  comment text,
  snapshot json NOT NULL, -- The bundle's { answers, photos } at the decision.
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reviews (install_id, created_at);

CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id uuid NOT NULL REFERENCES installs,
  device_id uuid NOT NULL,
  step_id text NOT NULL,
  comment text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('return', 'advice')),
  review_id uuid REFERENCES reviews,
  created_by uuid REFERENCES accounts,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  closed_at timestamptz,
  FOREIGN KEY (install_id, device_id) REFERENCES devices ON DELETE CASCADE
);
CREATE INDEX ON flags (install_id, device_id);

CREATE TABLE questions (
  install_id uuid NOT NULL REFERENCES installs,
  id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  device_id uuid, -- No foreign key: a question can arrive before its device, and outlives it.
  step_id text,
  kind text NOT NULL DEFAULT 'question' CHECK (kind IN ('question', 'cannot_install')),
  text text NOT NULL,
  answer text,
  citations text[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('answered', 'open', 'replied')),
  escalated boolean GENERATED ALWAYS AS (status <> 'answered') STORED,
  reply text,
  replied_by uuid REFERENCES accounts,
  replied_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (install_id, id)
);
CREATE INDEX ON questions (account_id, created_at) WHERE escalated;
CREATE INDEX ON questions (status, created_at) WHERE escalated;
CREATE INDEX ON questions USING gin (text gin_trgm_ops) WHERE escalated;

CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  actor_id uuid REFERENCES accounts, -- NULL for a CLI command.
  type text NOT NULL,
  install_id uuid REFERENCES installs,
  detail jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_events (install_id, created_at);
CREATE INDEX ON audit_events (created_at);
CREATE INDEX ON audit_events USING gin (coalesce(detail ->> 'text', detail ->> 'email') gin_trgm_ops);

-- A CSV file between its preview and its confirmation.
CREATE TABLE import_uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  kind text NOT NULL,
  file_name text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE import_uploads, audit_events, questions, flags, reviews, idempotency_keys, tombstones, media, answers,
  devices, installs, sites, registry_serials, guide_versions, template_versions,
  socket_io_attachments, rate_limits, office_sessions, refresh_tokens, authorization_codes,
  account_links, accounts;
DROP DOMAIN equipment_type;
DROP FUNCTION format_instant;
