import { stem } from 'porter2';
import { STOP_WORDS } from './common-words.js';
import { UNSTEMMED_WORDS, WORD_VARIANTS } from './vocabulary.js';

const STOP_WORD_SET = new Set(STOP_WORDS);

const MAX_CACHED_WORD_COUNT = 50_000;
const termsByWord = new Map();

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
  m: 'meter',
  s: 'second',
  sec: 'second',
  min: 'minute',
  mins: 'minute',
  h: 'hour',
  hr: 'hour',
  hrs: 'hour',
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
  [/(\d) ?(?:in(?=[.,)]|$)|")/g, '$1 inch'],
  [/\bn[·-]m\b/g, 'nm'],
  [/\b(?:up to|at most|no more than) (?=\d)/g, 'maximum '],
  [/\bat least\b/g, 'minimum'],
  [/\b(\d+)a\b/g, '$1 amp'],
  [/\b1st\b/g, 'first'],
  [/\b2nd\b/g, 'second'],
  [/\b(\d+) ?k\b/g, '$1 kilo'],
  [/\b(\d+)([a-z]{2,})\b/g, '$1 $2'],
  [UNIT_PATTERN, (_match, number, unit) => `${number} ${UNIT_NAMES[unit]}`],
  [/\bt[- ]stat/g, 'tstat'],
  [/\b(wi)[- ](fi)\b|\b(set)[- ](point|up)|\b(walk|reach)[- ](in)(?=s?\b)/g, '$1$2$3$4$5$6'],
  [/\b([as])\/([cn])\b/g, '$1$2'],
  [/\b(?:rs[- ]?)?485\b/g, 'rs485'],
  [/\b(lock|tag)[- ](out)\b/g, '$1$2'],
  [/(\w{4}[^w\W])is(e[ds]?|ing|ation)\b/g, '$1iz$2'],
  [/\b(?:error|err|fault|alarm|code)(?: code)?[ :#-]*(\d+)\b/g, 'error e$1'],
  [/\b([ewy]) (\d{1,3})\b(?! (?:wire|volt))/g, '$1$2'],
  [/\b([a-z]{1,2})-?0*(\d+[a-z]?)\b/g, '$1$2'],
];

const WORD_PATTERN = /\d+(?:\.\d+)+|\b[aiu]_|[a-z0-9\u00df-\u1fff]+/g;

/**
 * Applied first, because they depend on letter case. A trailing underscore keeps terminal A apart
 * from the stop word "a".
 */
const CASE_SENSITIVE_RULES = [
  [/(\d) ?A\b(?!\+)/g, '$1 amp'],
  [/\ba(?=\+| and b\b)/gi, 'a_'],
  [/([a-z,] )A(?=\W*$|[,/]| (?:and|or|to|on|is|goes|terminal|wire)\b)/g, '$1a_'],
  [/\b(terminal )([aiu])(?=\W*$| (?:on|for|of|do|go)\b)/gi, '$1$2_'],
  [/\b(the )([aiu])(?= terminal| wire)/gi, '$1$2_'],
];

function applyRules(text, rules) {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Returns the words of `text` with units, codes and spellings normalized, stop words included. */
export function splitWords(text) {
  const markedText = applyRules(text.normalize('NFD'), CASE_SENSITIVE_RULES);
  return applyRules(markedText.toLowerCase(), REWRITE_RULES).match(WORD_PATTERN) ?? [];
}

/** Counts the different words of `texts`, as they are written but ignoring case. */
export function countDistinctWords(texts) {
  const words = new Set();
  for (const text of texts) {
    for (const word of text.normalize('NFD').toLowerCase().match(WORD_PATTERN) ?? [])
      words.add(word);
  }
  return words.size;
}

export function isStopWord(word) {
  return STOP_WORD_SET.has(word);
}

/**
 * Returns the index term of a word from `splitWords`. The cache saves the stemming, and makes all
 * occurrences of a word share one string.
 */
export function getTerm(word) {
  if (!termsByWord.has(word)) {
    if (termsByWord.size >= MAX_CACHED_WORD_COUNT) termsByWord.clear();
    const canonicalWord = CANONICAL_WORDS.get(word) ?? word;
    termsByWord.set(
      word,
      UNSTEMMED_WORDS.includes(canonicalWord) ? canonicalWord : stem(canonicalWord),
    );
  }
  return termsByWord.get(word);
}

/** Returns the index terms of words from `splitWords`, in order and without stop words. */
export function getSearchedTerms(words) {
  return words.filter((word) => !isStopWord(word)).map(getTerm);
}

/** Returns the index terms of `text`, in order. */
export function extractTerms(text) {
  return getSearchedTerms(splitWords(text));
}

/** Returns one key per pair of adjacent terms, the same in either word order. */
export function getBigrams(terms) {
  return terms.slice(1).map((term, index) => {
    const previous = terms[index];
    return previous < term ? `${previous}+${term}` : `${term}+${previous}`;
  });
}

/** Counts how often two terms are adjacent in `terms`, in either order. */
export function countAdjacentPairs(terms, [first, second]) {
  let count = 0;
  for (let index = terms.indexOf(first); index !== -1; index = terms.indexOf(first, index + 1)) {
    if (terms[index + 1] === second) count += 1;
    if (first !== second && terms[index - 1] === second) count += 1;
  }
  return count;
}

/** Returns the two terms of a key from `getBigrams`. A single term is returned alone. */
export function splitBigram(bigram) {
  return bigram.split('+');
}
