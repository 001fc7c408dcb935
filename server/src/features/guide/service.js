import pLimit from 'p-limit';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { findGuide, findLatestGuideVersion } from './queries.js';

const ANSWER_TASK = {
  moduleUrl: new URL('search-task.js', import.meta.url),
  exportName: 'answerFromIndex',
};

// Questions that arrive while an index is being built wait for it, and do not each load the guide.
const runExclusive = pLimit(1);

/**
 * Answers from the newest guide. The search worker builds its index, which takes seconds for a large
 * guide, once per version.
 * @param {{ version: number, steps: object[] }} template
 * @param {object} question that of `answerQuestion`, without `steps`
 */
export async function answerFromGuide({ pool, searchWorker }, template, question) {
  const version = await findLatestGuideVersion(pool);
  const runTask = (guide) => searchWorker.run(ANSWER_TASK, { guide, template, question });
  return runExclusive(async () => {
    const result = await runTask({ version });
    return result ?? runTask((await findGuide(pool, version)) ?? { version, sections: [] });
  });
}

/**
 * Answers from unpublished sections and steps. Only the sections that have changed since the
 * previous question are parsed again.
 * @param {object} question that of `answerQuestion`, without `steps`
 */
export function answerFromDraft({ draftSearchWorker }, { sections, steps }, question) {
  return draftSearchWorker.run(ANSWER_TASK, {
    guide: { version: getFingerprint(sections), sections },
    template: { version: getFingerprint(steps), steps },
    question,
  });
}
