export { answerQuestion } from './answer.js';
export { buildGuideIndex } from './guide-index.js';
export { splitPassages } from './passages.js';
export { searchGuide } from './search.js';
