export { answerQuestion, listClosestPassages } from './answer.js';
export {
  addExampleQuestion,
  findDetachedExamples,
  findPassageIndex,
  getPassageExcerpt,
  listPassageExcerpts,
} from './examples.js';
export { buildGuideIndex } from './guide-index.js';
export { splitPassages } from './passages.js';
export { searchGuide } from './search.js';
export { getSectionText } from './section-index.js';
export { countDistinctWords } from './terms.js';
