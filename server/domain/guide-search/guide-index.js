import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';
import { splitPassages } from './passages.js';
import { findCountedTerms } from './quantities.js';
import { extractTerms, getBigrams, getTerm, splitWords } from './terms.js';
import { COMMON_WORDS } from './vocabulary.js';

/**
 * @typedef {object} GuideIndex
 * @property {MiniSearch} miniSearch One document per section.
 * @property {Map<string, object>} sections Each section's terms and passages, by section id.
 * @property {Map<string, number>} sectionCounts The number of sections that contain each term.
 * @property {Set<string>} equipmentTerms Terms that name the equipment that a chapter is about.
 * @property {Map<string, string>} equipmentByModel The equipment word of each model name.
 * @property {Set<string>} bigrams Every pair of adjacent terms in the guide.
 * @property {SearchableMap<string>} words The term of each known word, for spelling and prefixes.
 */

const OPENING_TERM_COUNT = 3;

function indexPassages(body, sectionTitleTerms) {
  let headingTerms = [];
  return splitPassages(body).map(({ kind, text, subject, row }, passageIndex) => {
    const terms = extractTerms(text);
    if (kind === 'heading') headingTerms = terms;
    const titleTerms = new Set([...sectionTitleTerms, ...headingTerms]);
    // Without bold text or a first cell, a passage's opening words name its subject.
    const subjectTerms = subject ? extractTerms(subject) : terms.slice(0, OPENING_TERM_COUNT);
    return {
      passageIndex,
      kind,
      text,
      row,
      terms,
      bigrams: getBigrams(terms),
      titleTerms,
      textTerms: new Set(terms),
      contextTerms: new Set([...titleTerms, ...terms]),
      // Title terms are excluded, because every passage of the section shares them.
      subjectTerms: new Set(subjectTerms.filter((term) => !titleTerms.has(term))),
      countedTerms: findCountedTerms(text),
    };
  });
}

function indexSection({ id, title, chapter, body }) {
  const titleTerms = extractTerms(title);
  const chapterTerms = extractTerms(chapter ?? '');
  const passages = indexPassages(body, [...chapterTerms, ...titleTerms]);
  const bodyTerms = passages.flatMap((passage) => passage.terms);
  const bigrams = [...getBigrams(titleTerms), ...passages.flatMap((passage) => passage.bigrams)];
  const terms = new Set([...chapterTerms, ...titleTerms, ...bodyTerms]);
  return { id, passages, titleTerms, chapterTerms, bodyTerms, bigrams, terms };
}

/** A chapter is about a piece of equipment when its name recurs in one of its section titles. */
function findEquipmentTerms(sections) {
  return new Set(
    sections.flatMap(({ chapterTerms, titleTerms }) =>
      chapterTerms.filter((term) => titleTerms.includes(term)),
    ),
  );
}

/** Reads passages such as "Device: Thermostat, Model: T40". */
function findModels(sections, equipmentTerms) {
  const equipmentByModel = new Map();
  for (const { text, terms } of sections.flatMap((section) => section.passages)) {
    const model = terms.find(
      (term, index) => terms[index - 1] === 'model' && /^[a-z]+\d/.test(term),
    );
    const equipment = model && splitWords(text).find((word) => equipmentTerms.has(getTerm(word)));
    if (equipment) equipmentByModel.set(model, equipment);
  }
  return equipmentByModel;
}

/**
 * Builds the search index of one guide version.
 * @param {{ id: string, title: string, chapter?: string, body: string }[]} sections
 * @returns {GuideIndex}
 */
export function buildGuideIndex(sections) {
  const indexedSections = sections.map(indexSection);

  const miniSearch = new MiniSearch({
    fields: ['titleTerms', 'bodyTerms', 'bigrams'],
    stringifyField: (terms) => terms.join(' '),
    tokenize: (text) => text.split(' ').filter(Boolean),
    processTerm: (term) => term,
  });
  miniSearch.addAll(indexedSections);

  const sectionCounts = new Map();
  for (const term of indexedSections.flatMap((section) => [...section.terms])) {
    sectionCounts.set(term, (sectionCounts.get(term) ?? 0) + 1);
  }

  const equipmentTerms = findEquipmentTerms(indexedSections);
  const guideText = sections.map(({ title, body }) => `${title}\n${body}`).join('\n');
  const knownWords = new Set([...splitWords(guideText), ...COMMON_WORDS]);

  return {
    miniSearch,
    words: SearchableMap.from([...knownWords].map((word) => [word, getTerm(word)])),
    sections: new Map(indexedSections.map((section) => [section.id, section])),
    sectionCounts,
    equipmentTerms,
    equipmentByModel: findModels(indexedSections, equipmentTerms),
    bigrams: new Set(indexedSections.flatMap((section) => section.bigrams)),
  };
}
