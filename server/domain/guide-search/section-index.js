import { countTerms } from './bm25.js';
import { createPassageFinder } from './examples.js';
import { splitPassages } from './passages.js';
import { findCountedTerms } from './quantities.js';
import { extractTerms, getBigrams, getSearchedTerms, splitWords } from './terms.js';

const OPENING_TERM_COUNT = 3;

const getUnique = (values) => [...new Set(values)];

/** Returns the example questions of each passage that has any, by passage index. */
function indexExamples(passages, examples) {
  const findPassageIndex = createPassageFinder(passages);
  const examplesByIndex = new Map();
  for (const { passage, questions } of examples) {
    const passageIndex = findPassageIndex(passage);
    const indexedQuestions = questions.map((question) => ({ terms: extractTerms(question) }));
    examplesByIndex.set(
      passageIndex,
      (examplesByIndex.get(passageIndex) ?? []).concat(indexedQuestions),
    );
  }
  return examplesByIndex;
}

function indexPassages({ body, examples }, sectionTitleTerms) {
  const passages = splitPassages(body);
  const examplesByIndex = examples ? indexExamples(passages, examples) : new Map();
  let titleTerms = new Set(sectionTitleTerms);
  return passages.map(({ kind, text, subject, row }, passageIndex) => {
    const words = splitWords(text);
    const terms = getSearchedTerms(words);
    if (kind === 'heading') titleTerms = new Set([...sectionTitleTerms, ...terms]);
    // Without bold text or a first cell, a passage's opening words name its subject.
    const subjectTerms = subject ? extractTerms(subject) : terms.slice(0, OPENING_TERM_COUNT);
    return {
      passageIndex,
      kind,
      text,
      row,
      terms,
      examples: examplesByIndex.get(passageIndex) ?? [],
      titleTerms,
      // Title terms are excluded, because every passage of the section shares them.
      subjectTerms: getUnique(subjectTerms.filter((term) => !titleTerms.has(term))),
      countedTerms: getUnique(findCountedTerms(text, words)),
    };
  });
}

/** Returns all the text of a section whose words are indexed. */
export function getSectionText({ title, body, examples }) {
  return [title, body, ...(examples ?? []).flatMap(({ questions }) => questions)].join('\n');
}

/** Returns the terms and passages of one section. They depend on no other section. */
export function indexSection(section) {
  const { id, title, chapter, equipmentTypes } = section;
  const titleTerms = extractTerms(title);
  const chapterTerms = extractTerms(chapter ?? '');
  const passages = indexPassages(section, [...chapterTerms, ...titleTerms]);
  const examples = passages.flatMap((passage) => passage.examples);
  const bodyCounts = countTerms([
    ...passages.flatMap(({ terms }) => terms),
    ...examples.flatMap(({ terms }) => getUnique(terms)),
  ]);
  const titleCounts = countTerms(titleTerms);
  const titleBigrams = getBigrams(titleTerms);
  const bodyBigrams = [...passages, ...examples].flatMap(({ terms }) => getBigrams(terms));
  return {
    id,
    title,
    chapter,
    equipmentTypes,
    passages,
    titleTerms,
    chapterTerms,
    titleBigrams,
    termCounts: { title: titleCounts, body: bodyCounts },
    fieldLengths: {
      title: titleCounts.size,
      body: bodyCounts.size,
      bigrams: new Set([...titleBigrams, ...bodyBigrams]).size,
    },
    // One string is a fraction of the size of an array of strings.
    joinedWords: getUnique(splitWords(getSectionText(section))).join(' '),
  };
}
