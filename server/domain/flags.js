/**
 * Returns whether a step's answer or photos differ from what the reviewer flagged.
 * @param {{ flaggedState?: { value: unknown, photoIds: string[] } | null }} flag
 * @param {import('./evaluation.js').StepEvaluation} stepEvaluation
 */
export function isChangedSinceFlag({ flaggedState }, { step, value, photoIds }) {
  if (!flaggedState) return false;
  if (step.kind !== 'photo') return JSON.stringify(value) !== JSON.stringify(flaggedState.value);
  return [...photoIds].sort().join() !== [...flaggedState.photoIds].sort().join();
}
