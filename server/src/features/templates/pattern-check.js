import { isSafePattern } from 'redos-detector';
import { isAtMostQuadratic } from '../../../domain/pattern.js';

const REGULAR_EXPRESSION_LITERAL = /^\/(.+)\/[dgimsuvy]*$/;
/** Bounds the analysis, which takes seconds for some unsafe patterns with the default. */
const MAX_ANALYSIS_STEPS = 1000;

export const BACKTRACKING_PROBLEM =
  'This pattern can match one text in many ways, so a mistyped value could freeze an older ' +
  'version of the app. Avoid a repeat inside a repeat: write [A-Z0-9]+(-[A-Z0-9]+)*, not ([A-Z0-9]+-?)+';

function canBacktrackBadly(pattern) {
  // The detector's parser has no named groups, and a name makes no difference to a match.
  const source = `^(?:${pattern.replace(/\(\?<\w+>/g, '(')})$`;
  return !isSafePattern(source, { caseInsensitive: true, maxSteps: MAX_ANALYSIS_STEPS }).safe;
}

/** Returns why an identifier step cannot use `pattern`, or `null`. */
export function findPatternProblem(pattern) {
  const source = REGULAR_EXPRESSION_LITERAL.exec(pattern)?.[1];
  if (source) return `Write the pattern without its slashes and flags: ${source}`;
  try {
    new RegExp(pattern);
    // The detector assumes input of any length, so it also reports `[A-Z]*[A-Z0-9]+`.
    if (isAtMostQuadratic(pattern) || !canBacktrackBadly(pattern)) return null;
  } catch (error) {
    return error.message;
  }
  return BACKTRACKING_PROBLEM;
}
