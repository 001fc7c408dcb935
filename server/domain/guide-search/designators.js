import { getContextTerms, hasBigram } from './passage-terms.js';
import { getBigrams, isStopWord } from './terms.js';
import { COMMON_WORDS } from './vocabulary.js';

// A designator names a terminal, an error code or a model. It matches only exactly, and a passage
// that lacks it is never quoted, because it would describe a different terminal or code.

export const WIRING_TERMS = ['terminal', 'wire'];

const NEGATION_TERMS = ['no', 'not', 'without'];

/** A letter ("c"), or letters with a number ("y2", "e4", "r410a"). */
const DESIGNATOR_PATTERN = /^(?:[a-z]_?|[a-z]{1,3}\d+[a-z]?)$/;

/** An uncommon short word beside one of these nouns is a designator: "DH wire", "code LP". */
const DESIGNATOR_NOUN_PATTERN = /^(?:terminals?|wire|error|err|code|fault)$/;
const MAX_DESIGNATOR_LENGTH = 3;

export const isDesignatorTerm = (term) => DESIGNATOR_PATTERN.test(term);

const isNumber = (word) => /^\d+$/.test(word);

/**
 * Replaces each model name with its equipment ("rc20" with "refrigeration"), because a guide mostly
 * names the equipment. In a wiring question, a short name such as "S1" stays a terminal.
 */
export function replaceModelNames({ equipmentByModel }, words) {
  const isAboutWiring = words.some((word) => DESIGNATOR_NOUN_PATTERN.test(word));
  return words.map((word) =>
    isAboutWiring && word.length <= 2 ? word : (equipmentByModel.get(word) ?? word),
  );
}

/** A terminal letter without a number also names the first stage: W is W1. */
export function getDesignatorAlternatives(term) {
  return /^[wy]$/.test(term) ? [`${term}1`] : [];
}

/** Returns the words that are designators. */
export function findDesignators(words) {
  return words.filter((word, index) => {
    if (isStopWord(word)) return false;
    if (DESIGNATOR_PATTERN.test(word)) return true;
    const neighbors = [words[index - 1] ?? '', words[index + 1] ?? ''];
    if (isNumber(word)) return neighbors[0].startsWith('terminal');
    return (
      word.length <= MAX_DESIGNATOR_LENGTH &&
      !COMMON_WORDS.includes(word) &&
      neighbors.some((neighbor) => DESIGNATOR_NOUN_PATTERN.test(neighbor))
    );
  });
}

/** Returns the query's designators, or terminal C when it has only the word "common". */
export function getNamedDesignators({ terms, designators }) {
  return designators.length === 0 && terms.some(({ term }) => term === 'common')
    ? ['c']
    : designators;
}

/** Whether the query only asks what a designator is, or where it goes. */
export function isDesignatorQuery(query) {
  const designators = getNamedDesignators(query);
  const isPlainTerm = ({ term, isGeneric }) =>
    (isGeneric && !NEGATION_TERMS.includes(term)) ||
    [...designators, ...WIRING_TERMS, 'common'].includes(term);
  return designators.length > 0 && query.terms.every(isPlainTerm);
}

/** Whether the query only asks about a designator, and that is the subject of the passage. */
export function isDefinition(query, passage) {
  return (
    isDesignatorQuery(query) &&
    getNamedDesignators(query).every((term) => passage.subjectTerms.includes(term))
  );
}

/** Whether the passage, with its heading and titles, names every designator of the query. */
export function hasAllDesignators(query, passage) {
  const { designators } = query;
  const hasTerm = getContextTerms(passage).has;
  if (designators.length === 0) return true;
  const hasDesignator = (term) => [term, ...getDesignatorAlternatives(term)].some(hasTerm);
  if (!designators.every(hasDesignator)) return false;
  if (!query.terms.some(({ term }) => WIRING_TERMS.includes(term))) return true;
  // Letters and numbers also occur outside wiring: "A–F" is not terminal F, nor "7 mm" terminal 7.
  return (
    WIRING_TERMS.some(hasTerm) &&
    designators
      .filter(isNumber)
      .every((number) => hasBigram(passage, getBigrams(['terminal', number])[0]))
  );
}
