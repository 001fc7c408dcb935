import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';
import { splitPassages } from './passages.js';
import { extractTerms, getBigrams, getTerm, splitWords } from './terms.js';
import { COMMON_WORDS } from './vocabulary.js';

/**
 * @typedef {object} GuideIndex
 * @property {MiniSearch} miniSearch One document per section.
 * @property {Map<string, object>} sections Each section's terms and passages, by section id.
 * @property {Map<string, number>} sectionCounts The number of sections that contain each term.
 * @property {Set<string>} bigrams Every pair of adjacent terms in the guide.
 * @property {SearchableMap<string>} words The term of each known word, for spelling and prefixes.
 */

function indexPassages(body) {
  let headingTerms = [];
  return splitPassages(body).map(({ kind, text }, passageIndex) => {
    const terms = extractTerms(text);
    if (kind === 'heading') headingTerms = terms;
    return { passageIndex, kind, text, terms, headingTerms, bigrams: getBigrams(terms) };
  });
}

function indexSection({ id, title, chapter, body }) {
  const passages = indexPassages(body);
  const titleTerms = extractTerms(title);
  const chapterTerms = extractTerms(chapter ?? '');
  const bodyTerms = passages.flatMap((passage) => passage.terms);
  const bigrams = [...getBigrams(titleTerms), ...passages.flatMap((passage) => passage.bigrams)];
  const terms = new Set([...chapterTerms, ...titleTerms, ...bodyTerms]);
  return { id, chapter, passages, titleTerms, chapterTerms, bodyTerms, bigrams, terms };
}

/**
 * Builds the search index of one guide version.
 * @param {{ id: string, title: string, chapter?: string, body: string }[]} sections
 * @returns {GuideIndex}
 */
export function buildGuideIndex(sections) {
  const indexedSections = sections.map(indexSection);

  const miniSearch = new MiniSearch({
    fields: ['titleTerms', 'chapterTerms', 'bodyTerms', 'bigrams'],
    stringifyField: (terms) => terms.join(' '),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  miniSearch.addAll(indexedSections);

  const sectionCounts = new Map();
  for (const term of indexedSections.flatMap((section) => [...section.terms])) {
    sectionCounts.set(term, (sectionCounts.get(term) ?? 0) + 1);
  }

  const guideText = sections.map(({ title, body }) => `${title}\n${body}`).join('\n');
  const knownWords = new Set([...splitWords(guideText), ...COMMON_WORDS]);

  return {
    miniSearch,
    words: SearchableMap.from([...knownWords].map((word) => [word, getTerm(word)])),
    sections: new Map(indexedSections.map((section) => [section.id, section])),
    sectionCounts,
    bigrams: new Set(indexedSections.flatMap((section) => section.bigrams)),
  };
}
