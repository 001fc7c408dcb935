import { splitPassages } from './passages.js';

/**
 * @typedef {object} PassageExamples Questions that one passage of a section answers.
 * @property {string} passage An excerpt that identifies the passage: the first that contains it.
 *   Unlike an index, it stays valid when other passages are added or moved.
 * @property {string[]} questions
 */

const MIN_EXCERPT_WORD_COUNT = 4;

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

/**
 * Returns `findPassageIndex` for one list of passages, which reads them once for any number of excerpts.
 * @param {import('./passages.js').Passage[]} passages
 * @returns {(excerpt: string) => number}
 */
export function createPassageFinder(passages) {
  const texts = passages.map((passage) =>
    passage.kind === 'heading' ? '' : collapseWhitespace(passage.text),
  );
  return (excerpt) => {
    const text = collapseWhitespace(excerpt);
    const index = texts.indexOf(text);
    return index === -1 ? texts.findIndex((candidate) => candidate.includes(text)) : index;
  };
}

/**
 * Returns the index of the passage that `excerpt` identifies, or -1. A passage that equals the
 * excerpt is preferred to an earlier one that contains it.
 * @param {import('./passages.js').Passage[]} passages
 */
export function findPassageIndex(passages, excerpt) {
  return createPassageFinder(passages)(excerpt);
}

function findExcerpt(passages, passageIndex, findIndex) {
  const words = collapseWhitespace(passages[passageIndex].text).split(' ');
  for (let count = MIN_EXCERPT_WORD_COUNT; count < words.length; count += 1) {
    const excerpt = words.slice(0, count).join(' ');
    if (findIndex(excerpt) === passageIndex) return excerpt;
  }
  return words.join(' ');
}

/** Returns the fewest opening words that identify `passages[passageIndex]`. */
export function getPassageExcerpt(passages, passageIndex) {
  return findExcerpt(passages, passageIndex, createPassageFinder(passages));
}

/** Returns `getPassageExcerpt` of each passage. */
export function listPassageExcerpts(passages) {
  const findIndex = createPassageFinder(passages);
  return passages.map((_passage, index) => findExcerpt(passages, index, findIndex));
}

/** Returns the entries of `section.examples` that identify no passage of its body. */
export function findDetachedExamples({ body, examples = [] }) {
  if (examples.length === 0) return [];
  const findIndex = createPassageFinder(splitPassages(body));
  return examples.filter(({ passage }) => findIndex(passage) === -1);
}

/** Returns `section` with `question` as an example of one passage. Adding it twice has no effect. */
export function addExampleQuestion(section, passageIndex, question) {
  const passages = splitPassages(section.body);
  const examples = section.examples ?? [];
  const text = collapseWhitespace(question);
  const entry = examples.find(
    ({ passage }) => findPassageIndex(passages, passage) === passageIndex,
  );
  if (!entry) {
    const passage = getPassageExcerpt(passages, passageIndex);
    return { ...section, examples: [...examples, { passage, questions: [text] }] };
  }
  const updatedEntry = { ...entry, questions: [...new Set([...entry.questions, text])] };
  return {
    ...section,
    examples: examples.map((other) => (other === entry ? updatedEntry : other)),
  };
}
