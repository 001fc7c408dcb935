import { fromParse5 } from 'hast-util-from-parse5';
import { toString } from 'hast-util-to-string';
import { parse } from 'parse5';

/** Parses HTML as a page's body. parse5 takes quadratic time over the children of a fragment. */
export function parseHtml(html) {
  const [, htmlElement] = fromParse5(parse(`<!doctype html><body>${html}`)).children;
  const body = htmlElement.children.find(({ tagName }) => tagName === 'body');
  return { type: 'root', children: body.children };
}

export const isElement = (node, ...tagNames) => tagNames.includes(node?.tagName);
export const hasClass = (node, className) => node.properties?.className?.includes(className);
export const isBlankText = (node) => node.type === 'text' && node.value.trim() === '';
export const getText = (node) => toString(node).replace(/\s+/g, ' ').trim();
export const createText = (value) => ({ type: 'text', value });

/** Returns 1 to 6 for a heading, and otherwise undefined. */
export function getHeadingLevel(node) {
  return /^h[1-6]$/.test(node.tagName) ? Number(node.tagName[1]) : undefined;
}

/** Returns the elements at or below `node` that satisfy `predicate`, in document order. */
export function findElements(node, predicate, matches = []) {
  if (node.type === 'element' && predicate(node)) matches.push(node);
  for (const child of node.children ?? []) findElements(child, predicate, matches);
  return matches;
}

export const findByTagName = (node, ...tagNames) =>
  findElements(node, (element) => isElement(element, ...tagNames));

export const hasContent = (node) => getText(node) !== '' || findByTagName(node, 'img').length > 0;

/** Replaces each element below `parent`, innermost first, with what `replaceElement` returns. */
export function replaceElements(parent, replaceElement) {
  parent.children = parent.children.flatMap((child) => {
    if (child.type !== 'element') return child;
    replaceElements(child, replaceElement);
    return replaceElement(child);
  });
}

/** Reports whether `node` has text, and all of it is bold. */
export function isBold(node) {
  const boldText = findByTagName(node, 'strong', 'b').map(getText).join('');
  return boldText !== '' && boldText.replaceAll(' ', '') === getText(node).replaceAll(' ', '');
}
