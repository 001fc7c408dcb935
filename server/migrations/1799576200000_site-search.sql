-- Up Migration

-- Installs and audit events hold a copy of their site's search_text. One GiST index then has both a
-- row's date and its trigrams, so it returns a search's first matches without reading the others.
CREATE EXTENSION IF NOT EXISTS btree_gist;

ALTER TABLE installs ADD COLUMN site_search_text text;
UPDATE installs SET site_search_text = sites.search_text FROM sites WHERE sites.id = site_id;
ALTER TABLE installs ALTER COLUMN site_search_text SET NOT NULL;

ALTER TABLE audit_events ADD COLUMN site_search_text text;
UPDATE audit_events SET site_search_text = installs.site_search_text
FROM installs WHERE installs.id = install_id;

-- siglen is the bytes of the trigram signature of an index page. One page would saturate the default, 12.
CREATE INDEX installs_site_search_idx ON installs
  USING gist (scheduled_date, site_search_text gist_trgm_ops (siglen = 256));
CREATE INDEX audit_events_site_search_idx ON audit_events
  USING gist (created_at, site_search_text gist_trgm_ops (siglen = 256))
  WHERE site_search_text IS NOT NULL;

-- Triggers maintain the copies, so that no write path can omit it.
CREATE FUNCTION copy_search_text_from_site() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.site_search_text := (SELECT search_text FROM sites WHERE id = NEW.site_id);
  RETURN NEW;
END $$;
CREATE TRIGGER copy_search_text BEFORE INSERT ON installs
  FOR EACH ROW EXECUTE FUNCTION copy_search_text_from_site();

CREATE FUNCTION copy_search_text_from_install() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.site_search_text := (SELECT site_search_text FROM installs WHERE id = NEW.install_id);
  RETURN NEW;
END $$;
CREATE TRIGGER copy_search_text BEFORE INSERT ON audit_events
  FOR EACH ROW EXECUTE FUNCTION copy_search_text_from_install();

CREATE FUNCTION update_search_text_copies() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A transaction that adds an event or a follow-up holds its install's lock. Waiting for those
  -- locks first lets the updates see such rows.
  PERFORM FROM installs WHERE site_id = NEW.id ORDER BY id FOR NO KEY UPDATE;
  UPDATE installs SET site_search_text = NEW.search_text WHERE site_id = NEW.id;
  UPDATE audit_events SET site_search_text = NEW.search_text
  WHERE install_id = ANY (ARRAY(SELECT id FROM installs WHERE site_id = NEW.id));
  RETURN NULL;
END $$;
CREATE TRIGGER update_search_text_copies AFTER UPDATE ON sites FOR EACH ROW
  WHEN (OLD.search_text <> NEW.search_text) EXECUTE FUNCTION update_search_text_copies();

-- Down Migration

DROP TRIGGER update_search_text_copies ON sites;
DROP TRIGGER copy_search_text ON audit_events;
DROP TRIGGER copy_search_text ON installs;
DROP FUNCTION update_search_text_copies, copy_search_text_from_install, copy_search_text_from_site;
ALTER TABLE audit_events DROP COLUMN site_search_text;
ALTER TABLE installs DROP COLUMN site_search_text;
DROP EXTENSION btree_gist;
