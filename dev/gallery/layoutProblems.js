import { sizes } from '@themes/metrics';

import { findControls, findVisibleElements, getAccessibleName } from './dom';

const ROUNDING_TOLERANCE = 0.5;
/** A longer word, such as an email address, may have no line that it fits. */
const SHORT_WORD_PATTERN = /(?<!\S)\p{L}{2,14}(?=[\s.,?]|$)/gu;

function* findControlProblems(control) {
  const name = getAccessibleName(control);
  const { width, height } = control.getBoundingClientRect();
  if (!control.role && !control.matches('button, input, textarea')) yield `"${name}" has no role`;
  if (!name) yield `A control has no accessible name: ${control.cloneNode().outerHTML}`;
  // A link inside a sentence cannot be taller than its line.
  const isInlineLink = getComputedStyle(control).display === 'inline';
  if (!isInlineLink && Math.min(width, height) < sizes.touchTarget - ROUNDING_TOLERANCE) {
    yield `"${name}" measures ${Math.round(width)}×${Math.round(height)}`;
  }
  if (control.parentElement.closest('[tabindex]')) yield `"${name}" is inside another control`;
}

function* findSplitWords(textNode) {
  const range = document.createRange();
  for (const { 0: word, index } of textNode.data.matchAll(SHORT_WORD_PATTERN)) {
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const lineTops = [...range.getClientRects()].map(({ top }) => top);
    if (new Set(lineTops).size > 1) yield `"${word}" is split across lines`;
  }
}

function* findTextProblems(text) {
  const { left, right } = text.getBoundingClientRect();
  if (left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE) {
    yield `"${text.textContent}" overflows the screen`;
  }
  for (const node of text.childNodes) {
    if (node.nodeType === Node.TEXT_NODE) yield* findSplitWords(node);
  }
}

/** Describes each control that is hard to use, and each text that does not fit its space. */
export function findLayoutProblems() {
  const problems = [
    ...findControls().flatMap((control) => [...findControlProblems(control)]),
    ...findVisibleElements('[dir=auto]').flatMap((text) => [...findTextProblems(text)]),
  ];
  return [...new Set(problems)];
}
