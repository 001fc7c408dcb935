import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';
import { findEquipmentTypes, findModels } from './equipment-names.js';
import { findPassageIndex } from './examples.js';
import { addPassageEquipment } from './passage-equipment.js';
import { splitPassages } from './passages.js';
import { findCountedTerms } from './quantities.js';
import { extractTerms, getBigrams, getTerm, splitWords } from './terms.js';
import { COMMON_WORDS } from './vocabulary.js';

/**
 * @typedef {object} GuideIndex
 * @property {MiniSearch} miniSearch One document per section.
 * @property {Map<string, object>} sections Each section's terms and passages, by section id.
 * @property {Map<string, number>} sectionCounts The number of sections that contain each term.
 * @property {Map<string, string>} equipmentByModel The equipment word of each model name.
 * @property {Set<string>} bigrams Every pair of adjacent terms in the guide.
 * @property {SearchableMap<string>} words The term of each known word, for spelling and prefixes.
 */

const OPENING_TERM_COUNT = 3;

function indexExamples(passages, examples) {
  return examples.flatMap(({ passage, questions }) => {
    const passageIndex = findPassageIndex(passages, passage);
    if (passageIndex === -1) return [];
    return questions.map((question) => {
      const terms = extractTerms(question);
      return { passageIndex, terms: new Set(terms), bigrams: getBigrams(terms) };
    });
  });
}

function indexPassages({ body, examples: sectionExamples }, sectionTitleTerms) {
  const passages = splitPassages(body);
  const allExamples = indexExamples(passages, sectionExamples ?? []);
  let headingTerms = [];
  return passages.map(({ kind, text, subject, row }, passageIndex) => {
    const terms = extractTerms(text);
    if (kind === 'heading') headingTerms = terms;
    const titleTerms = new Set([...sectionTitleTerms, ...headingTerms]);
    // Without bold text or a first cell, a passage's opening words name its subject.
    const subjectTerms = subject ? extractTerms(subject) : terms.slice(0, OPENING_TERM_COUNT);
    const examples = allExamples.filter((example) => example.passageIndex === passageIndex);
    const exampleTerms = examples.flatMap((example) => [...example.terms]);
    return {
      passageIndex,
      kind,
      text,
      row,
      terms,
      examples,
      exampleTerms,
      bigrams: [...getBigrams(terms), ...examples.flatMap((example) => example.bigrams)],
      titleTerms,
      textTerms: new Set(terms),
      contextTerms: new Set([...titleTerms, ...terms, ...exampleTerms]),
      // Title terms are excluded, because every passage of the section shares them.
      subjectTerms: new Set(subjectTerms.filter((term) => !titleTerms.has(term))),
      countedTerms: findCountedTerms(text),
    };
  });
}

function indexSection(section, markedTypesByChapter) {
  const { id, title, chapter, equipmentTypes } = section;
  const titleTerms = extractTerms(title);
  const chapterTerms = extractTerms(chapter ?? '');
  const passages = indexPassages(section, [...chapterTerms, ...titleTerms]);
  const bodyTerms = passages.flatMap((passage) => [...passage.terms, ...passage.exampleTerms]);
  const titleBigrams = getBigrams(titleTerms);
  return {
    id,
    title,
    chapter,
    markedTypes: equipmentTypes ?? markedTypesByChapter.get(chapter),
    passages,
    titleTerms,
    chapterTerms,
    bodyTerms,
    titleBigrams,
    bigrams: [...titleBigrams, ...passages.flatMap((passage) => passage.bigrams)],
    terms: new Set([...chapterTerms, ...titleTerms, ...bodyTerms]),
  };
}

function addNamedEquipment(section, equipmentByModel) {
  return {
    ...section,
    chapterTypes: findEquipmentTypes(section.chapterTerms, equipmentByModel),
    titleTypes: findEquipmentTypes(section.titleTerms, equipmentByModel),
    passages: addPassageEquipment(section.passages, equipmentByModel),
  };
}

function getSectionText({ title, body, examples }) {
  return [title, body, ...(examples ?? []).flatMap(({ questions }) => questions)].join('\n');
}

/**
 * Builds the search index of one guide version.
 * @param {{ id: string, title: string, chapter?: string, body: string, equipmentTypes?: string[],
 *   chapterEquipmentTypes?: string[], examples?: import('./examples.js').PassageExamples[] }[]} guideSections
 * @returns {GuideIndex}
 */
export function buildGuideIndex(guideSections) {
  const markedTypesByChapter = new Map(
    guideSections
      .filter((section) => section.chapterEquipmentTypes)
      .map((section) => [section.chapter, section.chapterEquipmentTypes]),
  );
  const indexedSections = guideSections.map((section) =>
    indexSection(section, markedTypesByChapter),
  );
  const equipmentByModel = findModels(indexedSections.flatMap(({ passages }) => passages));
  const sections = indexedSections.map((section) => addNamedEquipment(section, equipmentByModel));

  const miniSearch = new MiniSearch({
    fields: ['titleTerms', 'bodyTerms', 'bigrams'],
    stringifyField: (terms) => terms.join(' '),
    tokenize: (text) => text.split(' ').filter(Boolean),
    processTerm: (term) => term,
  });
  miniSearch.addAll(sections);

  const sectionCounts = new Map();
  for (const term of sections.flatMap((section) => [...section.terms])) {
    sectionCounts.set(term, (sectionCounts.get(term) ?? 0) + 1);
  }

  const guideText = guideSections.map(getSectionText).join('\n');
  const knownWords = new Set([...splitWords(guideText), ...COMMON_WORDS]);

  return {
    miniSearch,
    words: SearchableMap.from([...knownWords].map((word) => [word, getTerm(word)])),
    sections: new Map(sections.map((section) => [section.id, section])),
    sectionCounts,
    equipmentByModel,
    bigrams: new Set(sections.flatMap((section) => section.bigrams)),
  };
}
