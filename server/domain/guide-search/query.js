import { getSectionTerms } from './bm25.js';
import { EVERYDAY_WORDS, GENERIC_WORDS } from './common-words.js';
import {
  findDesignators,
  getDesignatorAlternatives,
  replaceModelNames,
  WIRING_TERMS,
} from './designators.js';
import {
  EQUIPMENT_WORDS,
  findEquipmentTypes,
  getEquipmentTerm,
  isEquipmentTerm,
} from './equipment-names.js';
import { findAskedQuantity, getUnits } from './quantities.js';
import { correctSpelling } from './spelling.js';
import { getBigrams, getTerm, isStopWord, splitWords } from './terms.js';
import { RELATED_WORDS } from './vocabulary.js';

/**
 * @typedef {object} QueryTerm
 * @property {string} term
 * @property {string[]} alternatives Related terms, or completions of a prefix, that also match.
 * @property {number} alternativeShare The share of `weight` that a matched alternative contributes.
 * @property {number} weight The scaled inverse section frequency; 1 for a term of one section.
 * @property {boolean} isGeneric Whether it is a generic word or a bare number.
 *
 * @typedef {object} Query
 * @property {QueryTerm[]} terms
 * @property {string[]} bigrams
 * @property {string[]} designators The terms that name terminals, error codes or models.
 * @property {{ term: string, units: string[] }|null} quantity What "how far" or the like asks for.
 * @property {object[]} stepEquipmentSections The sections about the step's equipment.
 * @property {string[]} namedTypes The equipment that the question names.
 * @property {string[]} impliedTerms The name of the step's equipment, which a question omits.
 * @property {string[]} stemOnlyTerms Terms whose typed word is not in the guide in that form.
 * @property {Set<string>} matchedTerms The terms and their alternatives.
 * @property {(term: string) => number} getWeight The weight of any term of the guide.
 * @property {number} totalWeight
 */

const WEIGHTS = {
  errorCode: 3,
  designator: 1,
  absentWithRelatedTerm: 0.6,
  absentEveryday: 0.2,
  inEverySection: 0.15,
  generic: 0.1,
};
const EVERYDAY_WEIGHT_FACTOR = 0.7;
const MAX_COMPLETION_COUNT = 12;

/** An alternative's share is lower when the guide also contains the typed term. */
const ALTERNATIVE_SHARES = { distinct: 0.6, equivalent: 0.9 };

const GENERIC_TERMS = new Set(GENERIC_WORDS.map(getTerm));
const EVERYDAY_TERMS = new Set(EVERYDAY_WORDS.map(getTerm));
const RELATED_TERM_GROUPS = RELATED_WORDS.map((words) => words.map(getTerm));

function getRelatedTerms(term) {
  const groups = RELATED_TERM_GROUPS.filter((group) => group.includes(term));
  return [...groups.flat(), ...getUnits(term)];
}

/**
 * Returns the inverse section frequency of a term, scaled to at most 1 so that one confidence
 * threshold suits guides of any size.
 */
function getRarity({ sections, sectionCounts }, term) {
  const totalCount = sections.size + 1;
  const rarity = Math.log(totalCount / (sectionCounts.get(term) ?? 1)) / Math.log(totalCount);
  return WEIGHTS.inEverySection + (1 - WEIGHTS.inEverySection) * rarity;
}

function getWordWeight(guideIndex, term) {
  const isInGuide = (candidate) => guideIndex.sectionCounts.has(candidate);
  if (isInGuide(term)) {
    return getRarity(guideIndex, term) * (EVERYDAY_TERMS.has(term) ? EVERYDAY_WEIGHT_FACTOR : 1);
  }
  if (getRelatedTerms(term).some(isInGuide)) return WEIGHTS.absentWithRelatedTerm;
  return EVERYDAY_TERMS.has(term) ? WEIGHTS.absentEveryday : 1;
}

/** @returns {QueryTerm} */
function createQueryTerm(guideIndex, term, { designators, quantity, asksForTerminal, isUsedTerm }) {
  if (designators.includes(term)) {
    const weight = /^e\d+$/.test(term) ? WEIGHTS.errorCode : WEIGHTS.designator;
    const alternatives = getDesignatorAlternatives(term);
    return { term, alternatives, alternativeShare: 1, weight, isGeneric: false };
  }
  // In "the G wire" and "where does the fan wire go", "wire" and "terminal" are
  // alternatives of each other.
  const namesTerminal = asksForTerminal && WIRING_TERMS.includes(term);
  const isDistinct = isUsedTerm(term) && !namesTerminal;
  // The scope applies an equipment name that the guide's text never uses.
  const isUnusedName = isEquipmentTerm(term) && !guideIndex.sectionCounts.has(term);
  const isGeneric =
    isUnusedName ||
    GENERIC_TERMS.has(term) ||
    (term === quantity?.term && !quantity.units.includes(term)) ||
    /^[\d.]+$/.test(term);
  return {
    term,
    alternatives: namesTerminal ? WIRING_TERMS : getRelatedTerms(term),
    alternativeShare: isDistinct ? ALTERNATIVE_SHARES.distinct : ALTERNATIVE_SHARES.equivalent,
    weight: isGeneric ? WEIGHTS.generic : getWordWeight(guideIndex, term),
    isGeneric,
  };
}

function isKnownWord({ words }, word) {
  return [word, `${word}s`, word.replace(/s$/, '')].some((form) => words.has(form));
}

function createQuery(guideIndex, typedWords, { completions = [], scope } = {}) {
  const words = replaceModelNames(guideIndex, typedWords);
  const designators = findDesignators(words).map(getTerm);
  const correctedWords = correctSpelling(guideIndex, words);
  const quantity = findAskedQuantity(correctedWords);
  const searchedWords = correctedWords.filter((word) => !isStopWord(word));
  const asksForTerminal = designators.length > 0 || correctedWords.includes('where');
  const stepEquipmentSections = scope?.stepEquipmentSections ?? [];
  const isUsedTerm = (term) =>
    stepEquipmentSections.length > 0
      ? stepEquipmentSections.some((section) => getSectionTerms(section).has(term))
      : guideIndex.sectionCounts.has(term);
  const sequence = searchedWords.map(getTerm);

  const terms = [...new Set([...sequence, ...designators])].map((term) =>
    createQueryTerm(guideIndex, term, { designators, quantity, asksForTerminal, isUsedTerm }),
  );
  if (completions.length > 0) {
    const [term, ...alternatives] = completions;
    terms.push({ term, alternatives, alternativeShare: 1, weight: 1, isGeneric: false });
  }

  return {
    terms,
    bigrams: [...new Set(getBigrams(sequence))],
    designators,
    quantity,
    stepEquipmentSections,
    namedTypes: findEquipmentTypes(sequence, guideIndex.equipmentByModel),
    impliedTerms: (scope?.stepTypes ?? []).map(getEquipmentTerm),
    stemOnlyTerms: searchedWords.filter((word) => !isKnownWord(guideIndex, word)).map(getTerm),
    matchedTerms: new Set(terms.flatMap(({ term, alternatives }) => [term, ...alternatives])),
    getWeight: (term) =>
      GENERIC_TERMS.has(term) ? WEIGHTS.generic : getWordWeight(guideIndex, term),
    totalWeight: terms.reduce((sum, { weight }) => sum + weight, 0),
  };
}

/** Returns the guide's terms whose words start with `prefix`, most frequent first. */
function findCompletions({ words, sectionCounts }, prefix) {
  // Codes are indexed without leading zeros, so "e0" is the start of "e1" to "e9".
  const isCodePrefix = /^[a-z]{1,2}0$/.test(prefix);
  return [...new Set(words.atPrefix(isCodePrefix ? prefix.slice(0, -1) : prefix).values())]
    .filter((term) => sectionCounts.has(term) && (!isCodePrefix || /^[a-z]+\d$/.test(term)))
    .sort((first, second) => sectionCounts.get(second) - sectionCounts.get(first))
    .slice(0, MAX_COMPLETION_COUNT);
}

/**
 * Parses a question. In one with no subject, such as "how high should it be", the subject is the
 * step's equipment.
 * @param {import('./scope.js').Scope} scope
 * @returns {Query}
 */
export function parseQuestion(guideIndex, text, scope) {
  const words = splitWords(text);
  const query = createQuery(guideIndex, words, { scope });
  const lacksSubject = query.quantity !== null && query.terms.every(({ isGeneric }) => isGeneric);
  const subject = scope.stepTypes.length === 1 && EQUIPMENT_WORDS[scope.stepTypes[0]];
  return lacksSubject && subject ? createQuery(guideIndex, [...words, subject], { scope }) : query;
}

/**
 * Parses text that is still being typed: a last word that the guide lacks is read as a prefix.
 * @returns {Query}
 */
export function parseSearchText(guideIndex, text) {
  const words = splitWords(text);
  const lastWord = words.at(-1);
  if (!lastWord || !/[a-z0-9]$/i.test(text)) return createQuery(guideIndex, words);

  const isPrefix = isStopWord(lastWord)
    ? words.every(isStopWord)
    : !guideIndex.sectionCounts.has(getTerm(lastWord));
  const completions = isPrefix ? findCompletions(guideIndex, lastWord) : [];
  return createQuery(guideIndex, completions.length > 0 ? words.slice(0, -1) : words, {
    completions,
  });
}
