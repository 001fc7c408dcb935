import { stem } from 'porter2';
import { STOP_WORDS, WORD_VARIANTS } from './vocabulary.js';

const STOP_WORD_SET = new Set(STOP_WORDS);

const CANONICAL_WORDS = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([word, variants]) =>
    variants.map((variant) => [variant, word]),
  ),
);

/** Unit symbols after a number. They are spelled out so that "4 °C" cannot match terminal C. */
const UNIT_NAMES = {
  c: 'celsius',
  f: 'fahrenheit',
  v: 'volt',
  vac: 'volt',
  vdc: 'volt',
  va: 'va',
  m: 'meter',
  mm: 'mm',
  cm: 'cm',
  ft: 'feet',
  s: 'second',
  sec: 'second',
  min: 'minute',
  mins: 'minute',
  h: 'hour',
  hr: 'hour',
  hrs: 'hour',
  awg: 'gauge',
  ga: 'gauge',
  ghz: 'ghz',
  hz: 'hz',
  psi: 'psi',
  dbm: 'dbm',
  amp: 'amp',
};
const UNIT_PATTERN = new RegExp(`\\b(\\d+) ?(${Object.keys(UNIT_NAMES).join('|')})\\b`, 'g');

/** Applied in order to lower-case text. */
const REWRITE_RULES = [
  [/[\u0300-\u036f]/g, ''],
  [/\b(?:can|won|\w+n)['’]t\b/g, 'not'],
  [/['’](?:s|re|ve|ll|d|m)\b/g, ''],
  [/\b(?:e\.g|i\.e)\b|\bw\/o?(?= )/g, ' '],
  [/(?:[°º]|\bdeg(?:rees?)?) ?([cf])\b/g, (_match, unit) => ` ${UNIT_NAMES[unit]}`],
  [/ω/g, ' ohm'],
  [/\b(\d+) ?k\b/g, '$1 kilo'],
  [UNIT_PATTERN, (_match, number, unit) => `${number} ${UNIT_NAMES[unit]}`],
  [/\bt[- ]stat/g, 'tstat'],
  [/\b(wi)[- ](fi)\b|\b(set)[- ](point|up)|\b(walk|reach)[- ](in)(?=s?\b)/g, '$1$2$3$4$5$6'],
  [/\b([as])\/([cn])\b/g, '$1$2'],
  [/\b(?:error|err|fault|alarm|code)(?: code)?[ :#-]*(\d{1,3})\b/g, 'error e$1'],
  [/\b(e) (\d{1,3})\b/g, '$1$2'],
  [/\b([a-z]{1,2})-?0*(\d+[a-z]?)\b/g, '$1$2'],
];

const WORD_PATTERN = /\d+(?:\.\d+)+|\b[aiu]_|[a-z0-9\u00df-\u1fff]+/g;

/** A stop word that names a terminal. A trailing underscore keeps it apart from the stop word. */
const AMBIGUOUS_LETTER_PATTERN = /\b(?:[Tt]erminals?:? ([AIU])\b|the ([AIUaiu]) (?=terminal))/g;

/** Returns the words of `text` with units, codes and spellings normalized, stop words included. */
export function splitWords(text) {
  const markedText = text.replace(AMBIGUOUS_LETTER_PATTERN, 'terminal $1$2_ ');
  const normalizedText = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    markedText.normalize('NFD').toLowerCase(),
  );
  return normalizedText.match(WORD_PATTERN) ?? [];
}

export function isStopWord(word) {
  return STOP_WORD_SET.has(word);
}

/** Returns the index term of a word from `splitWords`. */
export function getTerm(word) {
  return stem(CANONICAL_WORDS.get(word) ?? word);
}

export function extractTerms(text) {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(getTerm);
}

/** Returns one key per pair of adjacent terms, the same in either word order. */
export function getBigrams(terms) {
  return terms.slice(1).map((term, index) => [terms[index], term].sort().join('+'));
}
