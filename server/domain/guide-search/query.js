import { correctSpelling } from './spelling.js';
import { getBigrams, getTerm, isStopWord, splitWords } from './terms.js';
import { GENERIC_WORDS, RELATED_WORDS } from './vocabulary.js';
import { P } from './tuning.js';

/**
 * @typedef {object} QueryTerm
 * @property {string} term
 * @property {string[]} alternatives Related terms, or completions of a prefix, that also match.
 * @property {number} weight Its share of the query's information. The weights sum to 1.
 * @property {boolean} isGeneric Whether it is an everyday word or a bare number.
 * @property {boolean} isDesignator Whether it names a terminal, an error code or a model.
 *
 * @typedef {{ terms: QueryTerm[], bigrams: string[] }} Query
 */

const MAX_COMPLETION_COUNT = 12;

const GENERIC_TERMS = new Set(GENERIC_WORDS.map(getTerm));
const RELATED_TERM_GROUPS = RELATED_WORDS.map((words) => words.map(getTerm));

/** A letter ("c"), or letters with a number ("y2", "e4", "r410a"). */
const DESIGNATOR_PATTERN = /^(?:[a-z]_?|[a-z]{1,3}\d+[a-z]?)$/;

/** Any short word is a designator beside one of these: "terminal 7", "DH wire", "code LP". */
const DESIGNATOR_NOUN_PATTERN = /^(?:terminals?|term|pin|wire|error|err|code|fault)$/;
const MAX_DESIGNATOR_LENGTH = 3;

function getRelatedTerms(term) {
  return RELATED_TERM_GROUPS.filter((group) => group.includes(term)).flat();
}

function isGenericTerm(term) {
  return GENERIC_TERMS.has(term) || /^[\d.]+$/.test(term);
}

function isDesignatorAt(words, index) {
  const word = words[index];
  if (DESIGNATOR_PATTERN.test(word)) return true;
  if (/^\d+$/.test(word)) return /^(?:terminals?|pin)$/.test(words[index - 1] ?? '');
  return (
    word.length <= MAX_DESIGNATOR_LENGTH &&
    !isStopWord(word) &&
    !GENERIC_TERMS.has(word) &&
    !DESIGNATOR_NOUN_PATTERN.test(word) &&
    [words[index - 1], words[index + 1]].some((noun) => DESIGNATOR_NOUN_PATTERN.test(noun ?? ''))
  );
}

/**
 * Returns the inverse section frequency of a term, scaled to at most 1 so that one confidence
 * threshold suits guides of any size.
 */
function getRarity(guideIndex, term) {
  const totalCount = guideIndex.sections.size + 1;
  const sectionCount = guideIndex.sectionCounts.get(term) ?? 1;
  return P.floor + ((1 - P.floor) * Math.log(totalCount / sectionCount)) / Math.log(totalCount);
}

function createQuery(guideIndex, words, completions = []) {
  const designators = new Set(words.filter((_, index) => isDesignatorAt(words, index)));
  const correctedWords = correctSpelling(guideIndex, words);
  const sequence = correctedWords.filter((word) => !isStopWord(word)).map(getTerm);
  const designatorTerms = new Set([...designators].map(getTerm));

  const terms = [...new Set([...sequence, ...designatorTerms])].map((term) => {
    const isDesignator = designatorTerms.has(term);
    const isGeneric = !isDesignator && isGenericTerm(term);
    const rarity = isDesignator ? 1 : getRarity(guideIndex, term);
    const weight = isGeneric ? rarity * P.generic : rarity;
    return { term, alternatives: getRelatedTerms(term), weight, isGeneric, isDesignator };
  });
  if (completions.length > 0) {
    const [term, ...alternatives] = completions;
    terms.push({ term, alternatives, weight: 1, isGeneric: false, isDesignator: false });
  }

  const totalWeight = terms.reduce((sum, { weight }) => sum + weight, 0);
  return {
    terms: terms.map((term) => ({ ...term, weight: term.weight / totalWeight })),
    bigrams: [...new Set(getBigrams(sequence))],
  };
}

/** Returns the guide's terms whose words start with `prefix`, most frequent first. */
function findCompletions({ words, sectionCounts }, prefix) {
  return [...new Set(words.atPrefix(prefix).values())]
    .filter((term) => sectionCounts.has(term))
    .sort((first, second) => sectionCounts.get(second) - sectionCounts.get(first))
    .slice(0, MAX_COMPLETION_COUNT);
}

/** @returns {Query} */
export function parseQuestion(guideIndex, text) {
  return createQuery(guideIndex, splitWords(text));
}

/**
 * Parses text that is still being typed: a last word that the guide lacks is read as a prefix.
 * @returns {Query}
 */
export function parseSearchText(guideIndex, text) {
  const words = splitWords(text);
  const lastWord = words.at(-1);
  const isPrefix =
    /[a-z0-9]$/i.test(text) &&
    lastWord !== undefined &&
    (isStopWord(lastWord)
      ? words.every(isStopWord)
      : !guideIndex.sectionCounts.has(getTerm(lastWord)));
  const completions = isPrefix ? findCompletions(guideIndex, lastWord) : [];
  return createQuery(guideIndex, completions.length > 0 ? words.slice(0, -1) : words, completions);
}
