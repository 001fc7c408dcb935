import { countTerms } from './bm25.js';
import { findPassageIndex } from './examples.js';
import { splitPassages } from './passages.js';
import { findCountedTerms } from './quantities.js';
import { extractTerms, getBigrams, getSearchedTerms, splitWords } from './terms.js';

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
  let titleTerms = new Set(sectionTitleTerms);
  return passages.map(({ kind, text, subject, row }, passageIndex) => {
    const words = splitWords(text);
    const terms = getSearchedTerms(words);
    if (kind === 'heading') titleTerms = new Set([...sectionTitleTerms, ...terms]);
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
      countedTerms: findCountedTerms(text, words),
    };
  });
}

function getSectionText({ title, body, examples }) {
  return [title, body, ...(examples ?? []).flatMap(({ questions }) => questions)].join('\n');
}

/** Returns the terms and passages of one section. They depend on no other section. */
export function indexSection(section) {
  const { id, title, chapter, equipmentTypes } = section;
  const titleTerms = extractTerms(title);
  const chapterTerms = extractTerms(chapter ?? '');
  const passages = indexPassages(section, [...chapterTerms, ...titleTerms]);
  const bodyCounts = countTerms(
    passages.flatMap((passage) => [...passage.terms, ...passage.exampleTerms]),
  );
  const titleBigrams = getBigrams(titleTerms);
  return {
    id,
    title,
    chapter,
    equipmentTypes,
    passages,
    titleTerms,
    chapterTerms,
    titleBigrams,
    termCounts: {
      title: countTerms(titleTerms),
      body: bodyCounts,
      bigrams: countTerms([...titleBigrams, ...passages.flatMap((passage) => passage.bigrams)]),
    },
    terms: new Set([...chapterTerms, ...titleTerms, ...bodyCounts.keys()]),
    words: [...new Set(splitWords(getSectionText(section)))],
  };
}
