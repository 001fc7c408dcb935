const APOSTROPHES = /['’‘ʼ`´′]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
/** Letters whose stroke Unicode does not separate from the base letter. */
const STROKED_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
// With the `u` flag, a surrogate pair is one code point, so `Cs` matches only a lone surrogate.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

/**
 * Returns the form in which texts are compared: lower case, without accents or apostrophes, and
 * with single spaces. The SQL function `normalize_text` does the same for the office's queries.
 */
export function normalizeText(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(/[øłđı]/g, (letter) => STROKED_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
