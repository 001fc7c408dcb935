import { getEquipmentNoun } from '../../infrastructure/labels.js';
import { BACKTRACKING_PROBLEM, findPatternProblem } from './pattern-check.js';
import { findLatestTemplate } from './queries.js';

// Publishing rejects a pattern that can backtrack badly, but a version of release 1 can have one.

const isUnsafeByPattern = new Map();

function isUnsafe(pattern) {
  if (!pattern) return false;
  if (!isUnsafeByPattern.has(pattern))
    isUnsafeByPattern.set(pattern, findPatternProblem(pattern) === BACKTRACKING_PROBLEM);
  return isUnsafeByPattern.get(pattern);
}

/** Returns a warning for the office when one of `steps` has an unsafe pattern, or null. */
export function getPatternWarning(steps) {
  const step = steps.find(({ pattern }) => isUnsafe(pattern));
  if (!step) return null;
  return (
    `In the ${getEquipmentNoun(step.equipmentType)} survey, “${step.label}” has a format in which ` +
    'a mistyped value can freeze a phone that still has the 1.0.0 app. An admin should change that format and publish the surveys.'
  );
}

/** Like `getPatternWarning`, for the version that new installs use. */
export async function findPatternWarning(client) {
  return getPatternWarning((await findLatestTemplate(client))?.steps ?? []);
}
