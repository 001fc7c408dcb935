import { loadSharp } from '../../infrastructure/sharp.js';
import { createWorkerPool } from '../../infrastructure/workers/worker-pool.js';
import { assertNoProblems } from './problems.js';

const CONVERSION_TASK = {
  moduleUrl: new URL('../guide-conversion/convert-guide.js', import.meta.url),
  exportName: 'convertGuide',
};
const CONVERSION_TIMEOUT_MS = 10 * 60_000;

/**
 * Converts a directory, a zip, a Word file or a Markdown file in a worker, under its memory limit.
 * @param {{ sourcePath: string, uploadName?: string }} input
 * @returns {ReturnType<import('../guide-conversion/convert-guide.js').convertGuide>}
 */
export async function inspectGuide({ workerPool }, input, onProgress) {
  // libvips must be loaded on the main thread too, or it is unloaded when a worker exits.
  await loadSharp();
  const signal = AbortSignal.timeout(CONVERSION_TIMEOUT_MS);
  try {
    return await workerPool.run(CONVERSION_TASK, input, { onProgress, signal });
  } catch (error) {
    const isExhausted =
      signal.aborted || error.name === 'RangeError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (!isExhausted) throw error;
    const message =
      'This is too large or too deeply nested to convert. Split it into smaller documents.';
    const problems = [{ file: input.uploadName ?? input.sourcePath, message }];
    return { sections: [], images: [], warnings: [], problems };
  }
}

/**
 * Converts a guide for a command that has no server context.
 * @throws {import('./problems.js').ContentError}
 */
export async function readGuide(sourcePath, onProgress) {
  const context = { workerPool: createWorkerPool() };
  const { problems, ...guide } = await inspectGuide(context, { sourcePath }, onProgress);
  assertNoProblems(problems);
  return guide;
}
