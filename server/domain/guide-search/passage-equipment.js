import { findEquipmentTypes, parseEquipmentCell } from './equipment-names.js';
import { measureCoverage } from './coverage.js';
import { toTermLookup } from './passage-terms.js';
import { extractTerms } from './terms.js';

// In a section that covers several kinds of equipment, each passage has its own equipment types.

const SUBJECT_TERM_COUNT = 2;

const findFirstNonEmpty = (lists) => lists.find((list) => list.length > 0) ?? [];

/** A sentence that names no equipment continues the subject of an earlier one. */
function indexSentences(text, equipmentByModel) {
  let subjectTypes = [];
  return text.split(/(?<=[.!?])\s+|\n/).map((sentence) => {
    const terms = extractTerms(sentence);
    const namedTypes = findEquipmentTypes(terms, equipmentByModel);
    if (findEquipmentTypes(terms.slice(0, SUBJECT_TERM_COUNT), equipmentByModel).length > 0) {
      subjectTypes = namedTypes;
    }
    return { terms, equipmentTypes: findFirstNonEmpty([namedTypes, subjectTypes]) };
  });
}

/**
 * Adds `labelTypes` and `sentences` to each passage of one section. A passage's label is a table
 * cell that names equipment, or else the introduction of its table or list, or else its heading.
 */
export function addPassageEquipment(passages, equipmentByModel) {
  let headingTypes = [];
  let introductionTypes = [];
  return passages.map((passage) => {
    const { kind, text, terms, row } = passage;
    const namedTypes = findEquipmentTypes(terms, equipmentByModel);
    if (kind === 'heading') headingTypes = namedTypes;
    const isIntroduced = kind === 'tableRow' || kind === 'list';
    if (!isIntroduced) introductionTypes = kind === 'paragraph' ? namedTypes : [];
    const labelTypes = findFirstNonEmpty([
      (row?.cells ?? []).flatMap((cell) => parseEquipmentCell(cell, equipmentByModel)),
      isIntroduced ? introductionTypes : [],
      headingTypes,
    ]);
    const sentences = namedTypes.length > 0 ? indexSentences(text, equipmentByModel) : [];
    return { ...passage, labelTypes, sentences };
  });
}

/**
 * Returns the equipment types that a passage states for the subject of `query`: its label, or those
 * of its sentences that cover the query best.
 */
export function findStatedEquipment(query, { labelTypes, sentences }) {
  if (labelTypes.length > 0) return labelTypes;
  const coverages = sentences.map(({ terms }) => measureCoverage(query, toTermLookup(terms)));
  const maxCoverage = coverages.reduce((max, coverage) => Math.max(max, coverage), 0);
  const bestSentences = sentences.filter((_, index) => coverages[index] === maxCoverage);
  return [...new Set(bestSentences.flatMap(({ equipmentTypes }) => equipmentTypes))];
}
