import { getBigrams, getTerm, isStopWord, splitWords } from './terms.js';
import { GENERIC_WORDS, RELATED_WORDS } from './vocabulary.js';
import { P } from './tuning.js';

/**
 * @typedef {object} QueryTerm
 * @property {string} term
 * @property {string[]} alternatives Related terms or completions that also match it.
 * @property {number} weight Its share of the query's information; the weights sum to 1.
 * @property {boolean} isGeneric
 * @property {boolean} isDesignator Whether it names a terminal, an error code or a model.
 */

const MIN_CORRECTED_WORD_LENGTH = 5;
const GENERIC_TERMS = new Set(GENERIC_WORDS.map(getTerm));
const RELATED_TERM_GROUPS = RELATED_WORDS.map((words) => words.map(getTerm));
const DESIGNATOR_PATTERN = /^(?:[a-z]_?|[a-z]{1,3}\d+[a-z]?)$/;

function getRelatedTerms(term) {
  return RELATED_TERM_GROUPS.filter((group) => group.includes(term))
    .flat()
    .filter((relatedTerm) => relatedTerm !== term);
}

function correctTerm(guideIndex, word) {
  const term = getTerm(word);
  const isKnown = guideIndex.sectionCounts.has(term) || GENERIC_TERMS.has(term);
  if (isKnown || word.length < MIN_CORRECTED_WORD_LENGTH || /\d/.test(word)) return term;
  const [match] = guideIndex.miniSearch.search(term, { fuzzy: 1 });
  return match?.terms.find((candidate) => candidate[0] === term[0]) ?? term;
}

function getInformation(guideIndex, term) {
  const totalCount = guideIndex.sections.size;
  const sectionCount = guideIndex.sectionCounts.get(term) ?? 1;
  const rarity = Math.log((totalCount + 1) / sectionCount) / Math.log(totalCount + 1);
  return Math.max(rarity, P.floor) * (GENERIC_TERMS.has(term) ? P.generic : 1);
}

export function parseQuery(guideIndex, text) {
  const sequence = splitWords(text)
    .filter((word) => !isStopWord(word))
    .map((word) => correctTerm(guideIndex, word));
  const uniqueTerms = [...new Set(sequence)];
  const total = uniqueTerms.reduce((sum, term) => sum + getInformation(guideIndex, term), 0);
  const terms = uniqueTerms.map((term) => ({
    term,
    alternatives: getRelatedTerms(term),
    weight: getInformation(guideIndex, term) / total,
    isGeneric: GENERIC_TERMS.has(term),
    isDesignator: DESIGNATOR_PATTERN.test(term),
  }));
  return { terms, bigrams: [...new Set(getBigrams(sequence))] };
}
