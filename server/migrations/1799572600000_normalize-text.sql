-- Up Migration

-- The form in which texts are compared: lower case, without accents or apostrophes, and with single
-- spaces. It matches normalizeText in domain/text.js.
CREATE FUNCTION normalize_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN btrim(regexp_replace(
    translate(
      lower(regexp_replace(
        normalize(translate(value, '''’‘ʼ`´′', ''), NFKD), '[\u0300-\u036F]', '', 'g')),
      'øłđıØŁĐ', 'oldiold'),
    '\s{2,}|[\t\n\r]', ' ', 'g'));

-- Down Migration

DROP FUNCTION normalize_text;
