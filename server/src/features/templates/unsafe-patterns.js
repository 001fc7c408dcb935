import vm from 'node:vm';
import { getEquipmentNoun } from '../../infrastructure/labels.js';
import { BACKTRACKING_PROBLEM, findPatternProblem } from './pattern-check.js';
import { findLatestTemplate } from './queries.js';

// Publishing rejects a pattern that can backtrack badly, but a version of release 1 can have one.

const MATCH_TIMEOUT_MS = 100;

const isUnsafeByPattern = new Map();
const callScript = new vm.Script('callback()');
const scriptContext = vm.createContext();

function isUnsafe(pattern) {
  if (!pattern) return false;
  if (!isUnsafeByPattern.has(pattern))
    isUnsafeByPattern.set(pattern, findPatternProblem(pattern) === BACKTRACKING_PROBLEM);
  return isUnsafeByPattern.get(pattern);
}

/**
 * Calls a pure function that matches text against a published pattern.
 * @returns its result, or undefined when an unsafe pattern made it exceed the timeout
 */
export function runWithMatchTimeout(pattern, callback) {
  if (!isUnsafe(pattern)) return callback();
  try {
    // Only a script's timeout can interrupt a regular expression on this thread.
    return callScript.runInContext(Object.assign(scriptContext, { callback }), {
      timeout: MATCH_TIMEOUT_MS,
    });
  } catch (error) {
    if (error.code !== 'ERR_SCRIPT_EXECUTION_TIMEOUT') throw error;
    return undefined;
  }
}

/** Returns a warning for the office when one of `steps` has an unsafe pattern, or null. */
export function getPatternWarning(steps) {
  const step = steps.find(({ pattern }) => isUnsafe(pattern));
  if (!step) return null;
  return (
    `In the ${getEquipmentNoun(step.equipmentType)} survey, “${step.label}” has a format in which ` +
    'a mistyped value can freeze a phone. An admin should change that format and publish the surveys.'
  );
}

/** Like `getPatternWarning`, for the version that new installs use. */
export async function findPatternWarning(client) {
  return getPatternWarning((await findLatestTemplate(client))?.steps ?? []);
}
