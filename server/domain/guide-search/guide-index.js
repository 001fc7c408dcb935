import SearchableMap from 'minisearch/SearchableMap';
import { getAverageLengths, groupSectionsByTerm } from './bm25.js';
import { findEquipmentTypes, findModels } from './equipment-names.js';
import { addPassageEquipment } from './passage-equipment.js';
import { indexSection } from './section-index.js';
import { getTerm } from './terms.js';
import { COMMON_WORDS } from './vocabulary.js';

/**
 * @typedef {object} GuideIndex
 * @property {Map<string, object>} sections Each section's terms and passages, by section id.
 * @property {Map<string, object[]>} sectionsByTerm The sections that contain each term.
 * @property {Map<string, number>} sectionCounts Their number.
 * @property {Record<import('./bm25.js').Field, number>} averageLengths
 * @property {Map<string, string>} equipmentByModel The equipment word of each model name.
 * @property {SearchableMap<string>} words The term of each known word, for spelling and prefixes.
 */

function indexSections(guideSections, sectionCache) {
  if (!sectionCache) return guideSections.map(indexSection);
  const keys = guideSections.map((section) => JSON.stringify(section));
  // Unused entries are deleted first, so that the cache never holds two guides.
  const usedKeys = new Set(keys);
  for (const key of sectionCache.keys()) {
    if (!usedKeys.has(key)) sectionCache.delete(key);
  }
  return keys.map((key, index) => {
    if (!sectionCache.has(key)) sectionCache.set(key, indexSection(guideSections[index]));
    return sectionCache.get(key);
  });
}

function addEquipment(section, markedTypesByChapter, equipmentByModel) {
  return {
    ...section,
    markedTypes: section.equipmentTypes ?? markedTypesByChapter.get(section.chapter),
    chapterTypes: findEquipmentTypes(section.chapterTerms, equipmentByModel),
    titleTypes: findEquipmentTypes(section.titleTerms, equipmentByModel),
    passages: addPassageEquipment(section.passages, equipmentByModel),
  };
}

function indexWords(sections) {
  const knownWords = new Set();
  for (const { joinedWords } of sections) {
    for (const word of joinedWords.match(/[^ ]+/g) ?? []) knownWords.add(word);
  }
  for (const word of COMMON_WORDS) knownWords.add(word);
  return SearchableMap.from(Array.from(knownWords, (word) => [word, getTerm(word)]));
}

/**
 * Builds the search index of one guide version.
 * @param {{ id: string, title: string, chapter?: string, body: string, equipmentTypes?: string[],
 *   chapterEquipmentTypes?: string[], examples?: import('./examples.js').PassageExamples[] }[]} guideSections
 * @param {Map<string, object>} [sectionCache] Pass the same Map for each version of a guide, so that
 *   only its changed sections are parsed again.
 * @returns {GuideIndex}
 */
export function buildGuideIndex(guideSections, sectionCache) {
  const indexedSections = indexSections(guideSections, sectionCache);
  const markedTypesByChapter = new Map(
    guideSections
      .filter((section) => section.chapterEquipmentTypes)
      .map((section) => [section.chapter, section.chapterEquipmentTypes]),
  );
  const equipmentByModel = findModels(indexedSections.flatMap(({ passages }) => passages));
  const sections = indexedSections.map((section) =>
    addEquipment(section, markedTypesByChapter, equipmentByModel),
  );
  const sectionsByTerm = groupSectionsByTerm(sections);

  return {
    words: indexWords(sections),
    sections: new Map(sections.map((section) => [section.id, section])),
    sectionsByTerm,
    sectionCounts: new Map(Array.from(sectionsByTerm, ([term, { length }]) => [term, length])),
    averageLengths: getAverageLengths(sections),
    equipmentByModel,
  };
}
