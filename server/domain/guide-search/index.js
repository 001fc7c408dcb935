import { parseQuery } from './query.js';
import { measureCoverage, rankSections } from './ranking.js';
import { P } from './tuning.js';

export { buildGuideIndex } from './guide-index.js';
export { splitPassages } from './passages.js';

export function searchGuide(guideIndex, text) {
  return rankSections(guideIndex, parseQuery(guideIndex, text)).map(
    ({ section, passageMatch }) => ({
      sectionId: section.id,
      passageIndex: passageMatch?.passage.passageIndex ?? null,
    }),
  );
}

export function answerQuestion(guideIndex, { text }) {
  const query = parseQuery(guideIndex, text);
  const [best] = rankSections(guideIndex, query);
  const hasTerm = (term) => best.section.terms.has(term);
  if (
    !best?.passageMatch ||
    measureCoverage(query, hasTerm) < P.thr ||
    query.terms.some(({ term, isDesignator }) => isDesignator && !hasTerm(term))
  ) {
    return { answer: null, citations: [], passages: [] };
  }
  const { text: answer, passageIndex } = best.passageMatch.passage;
  return {
    answer,
    citations: [best.section.id],
    passages: [{ sectionId: best.section.id, passageIndex }],
  };
}
