import { h } from 'hastscript';
import { findByTagName, getHeadingLevel, getText, hasClass, isBold, isElement } from './hast.js';
import { applyListNumbers } from './word-list-numbers.js';

const MAX_HEADING_LENGTH = 80;

/** Many authors make a heading by setting a short paragraph in bold. */
function isTypedHeading(block) {
  const text = getText(block);
  return (
    isElement(block, 'p') &&
    isBold(block) &&
    text.length <= MAX_HEADING_LENGTH &&
    !/[.:!]$/.test(text) &&
    !hasClass(block, 'document-title')
  );
}

/** "2.1 Wiring" is one level below "2 Installation". */
function createTypedHeading(block) {
  return h(/^\d+\.\d/.test(getText(block)) ? 'h2' : 'h1', block.children);
}

/** Few Word tables mark their header row. Two plain columns are usually names and values. */
function markHeaderRow(table) {
  const [{ children: cells } = { children: [] }] = findByTagName(table, 'tr');
  if (cells.length > 2 || cells.every(isBold)) for (const cell of cells) cell.tagName = 'th';
}

/**
 * Recovers the structure that a Word document shows only through formatting.
 * @param {import('hast').Root} tree changed in place
 * @returns {string | undefined} the document's title
 */
export function restoreWordStructure(tree, addWarning) {
  applyListNumbers(tree);
  const isContentsEntry = (block) => hasClass(block, 'contents-entry');
  if (tree.children.some(isContentsEntry)) {
    addWarning('The table of contents was left out, because the app lists the sections itself.');
  }
  const blocks = tree.children.filter((block) => !isContentsEntry(block));
  const hasHeadings = blocks.some(getHeadingLevel);
  tree.children = blocks.map((block) =>
    !hasHeadings && isTypedHeading(block) ? createTypedHeading(block) : block,
  );
  findByTagName(tree, 'table').forEach(markHeaderRow);

  const titleBlock = blocks.find((block) => hasClass(block, 'document-title'));
  return titleBlock && getText(titleBlock);
}
