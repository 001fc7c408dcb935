import { RegExpParser } from '@eslint-community/regexpp';

// RegExp takes exponential time on a pattern such as `([A-Z0-9]+-?)+`, and neither a phone nor the
// server can interrupt it. Publishing rejects such a pattern, but release 1 did not, and an install
// keeps its template version. RE2 has no lookaround or backreference, which a pattern may use. This
// matcher advances every partial match at once and merges the equal ones, so its time is polynomial.

/**
 * A partial match. `captures` has the text of each group that a backreference uses, by its offset.
 * @typedef {{ index: number, captures: Record<number, string> }} State
 */

const getStateKey = ({ index, captures }) => `${index} ${JSON.stringify(captures)}`;

function removeDuplicates(states) {
  return [...new Map(states.map((state) => [getStateKey(state), state])).values()];
}

function matchAlternatives({ alternatives }, text, states) {
  const matchSequence = ({ elements }) =>
    elements.reduce((current, element) => matchNode(element, text, current), states);
  return removeDuplicates(alternatives.flatMap(matchSequence));
}

function matchCapturingGroup(group, text, states) {
  if (group.references.length === 0) return matchAlternatives(group, text, states);
  const matchFrom = (start) =>
    matchAlternatives(group, text, [start]).map(({ index, captures }) => ({
      index,
      captures: { ...captures, [group.start]: text.slice(start.index, index) },
    }));
  return removeDuplicates(states.flatMap(matchFrom));
}

function matchBackreference({ resolved }, text, states) {
  return states.flatMap(({ index, captures }) => {
    const capture = captures[resolved.start] ?? '';
    return text.startsWith(capture, index) ? { index: index + capture.length, captures } : [];
  });
}

/** Repeats from each state only once, after the minimum count. */
function matchQuantifier({ element, min, max }, text, states) {
  let newStates = states;
  for (let count = 0; count < min; count += 1) newStates = matchNode(element, text, newStates);

  const statesByKey = new Map();
  for (let count = min; newStates.length > 0; count += 1) {
    newStates.forEach((state) => statesByKey.set(getStateKey(state), state));
    const nextStates = count < max ? matchNode(element, text, newStates) : [];
    newStates = nextStates.filter((state) => !statesByKey.has(getStateKey(state)));
  }
  return [...statesByKey.values()];
}

function isLookaroundFound(assertion, text, state) {
  if (assertion.kind === 'lookahead') return matchAlternatives(assertion, text, [state]).length > 0;
  const starts = Array.from({ length: state.index + 1 }, (_, index) => ({ ...state, index }));
  return matchAlternatives(assertion, text, starts).some(({ index }) => index === state.index);
}

/** Matches one character, or an anchor. Neither can backtrack. */
function matchAtom({ raw }, text, states) {
  const expression = new RegExp(raw, 'iy');
  return states.flatMap((state) => {
    expression.lastIndex = state.index;
    return expression.test(text) ? { ...state, index: expression.lastIndex } : [];
  });
}

/** @returns {State[]} the states in which `node` can end, when it starts in one of `states` */
function matchNode(node, text, states) {
  if (states.length === 0) return states;
  if (node.type === 'Quantifier') return matchQuantifier(node, text, states);
  if (node.type === 'Group') return matchAlternatives(node, text, states);
  if (node.type === 'CapturingGroup') return matchCapturingGroup(node, text, states);
  if (node.type === 'Backreference') return matchBackreference(node, text, states);
  if (!node.alternatives) return matchAtom(node, text, states);
  return states.filter((state) => isLookaroundFound(node, text, state) !== node.negate);
}

/**
 * Whether `pattern` has no group, at most two repetitions and at most two `?` or `|`. RegExp is then at
 * worst quadratic, which `LIMITS.identifierLength` bounds.
 */
export function isAtMostQuadratic(pattern) {
  const repetitionCount = pattern.match(/[*+]|\{\d+,/g)?.length ?? 0;
  const optionCount = pattern.match(/[?|]/g)?.length ?? 0;
  return !pattern.includes('(') && repetitionCount <= 2 && optionCount <= 2;
}

function createMatcher(pattern) {
  if (isAtMostQuadratic(pattern)) {
    const expression = new RegExp(`^(?=.)(?:${pattern})$`, 'i');
    return (text) => expression.test(text);
  }
  const root = new RegExpParser().parsePattern(`(?=.)(?:${pattern})$`);
  return (text) => matchAlternatives(root, text, [{ index: 0, captures: {} }]).length > 0;
}

const matchersByPattern = new Map();

/**
 * @param {string} pattern regular expression source
 * @returns {(text: string) => boolean} whether a non-empty, upper-case text matches whole, ignoring case
 */
export function compilePattern(pattern) {
  if (!matchersByPattern.has(pattern)) matchersByPattern.set(pattern, createMatcher(pattern));
  return matchersByPattern.get(pattern);
}
