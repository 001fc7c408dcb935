import { isSafePattern } from 'redos-detector';

const REGULAR_EXPRESSION_LITERAL = /^\/(.+)\/[dgimsuvy]*$/;
/** Bounds the analysis, which takes seconds for some unsafe patterns with the default. */
const MAX_ANALYSIS_STEPS = 1000;

export const BACKTRACKING_PROBLEM =
  'This pattern can match one text in many ways, so a mistyped value could freeze the phone ' +
  'and the server. Avoid a repeat inside a repeat: write [A-Z0-9]+(-[A-Z0-9]+)*, not ([A-Z0-9]+-?)+';

/**
 * The detector assumes input of any length, so it also reports `[A-Z]*[A-Z0-9]+`. With no group and
 * two choices, a pattern is at worst quadratic, which an identifier's length limit makes harmless.
 */
function isAtMostQuadratic(pattern) {
  const repetitionCount = pattern.match(/[*+]|\{\d+,/g)?.length ?? 0;
  const optionCount = pattern.match(/[?|]/g)?.length ?? 0;
  return !pattern.includes('(') && repetitionCount <= 2 && optionCount <= 2;
}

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
    if (isAtMostQuadratic(pattern) || !canBacktrackBadly(pattern)) return null;
  } catch (error) {
    return error.message;
  }
  return BACKTRACKING_PROBLEM;
}
