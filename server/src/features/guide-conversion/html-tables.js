import { h } from 'hastscript';
import { createText, findByTagName, hasContent, isBlankText, isElement } from './hast.js';

// A Markdown table has one header row, no merged cells, and only inline content.

const MAX_COLUMN_COUNT = 50;
const BLOCK_TAG_NAME = /^(p|div|h[1-6]|blockquote|[uod]l|d[dt]|table|thead|tbody|tr|figure)$/;

function getRows(table) {
  return table.children
    .flatMap((child) => (isElement(child, 'thead', 'tbody', 'tfoot') ? child.children : child))
    .filter((row) => isElement(row, 'tr'))
    .map((row) => row.children.filter((cell) => isElement(cell, 'th', 'td')));
}

/** Returns inline nodes, with a `<br>` around what was a block. */
function flattenBlocks(parent) {
  let itemNumber = 0;
  return parent.children.flatMap((node) => {
    if (isElement(node, 'li')) {
      itemNumber += 1;
      const marker = isElement(parent, 'ol') ? `${itemNumber}. ` : '• ';
      return [h('br'), createText(marker), ...getInlineContent(node)];
    }
    if (isElement(node, 'td', 'th')) return [...getInlineContent(node), createText(' ')];
    if (isElement(node, 'pre')) return [h('br'), h('code', node.children), h('br')];
    return BLOCK_TAG_NAME.test(node.tagName) ? [h('br'), ...flattenBlocks(node), h('br')] : node;
  });
}

/** Returns a cell's content with single line breaks between its lines, and none around them. */
function getInlineContent(cell) {
  const lines = [[]];
  for (const node of flattenBlocks(cell)) {
    if (isElement(node, 'br')) lines.push([]);
    else lines.at(-1).push(node);
  }
  return lines
    .filter((line) => !line.every(isBlankText))
    .flatMap((line, index) => (index === 0 ? line : [h('br'), ...line]));
}

/**
 * Returns the content of each position. A cell that spans rows is repeated, because the assistant
 * quotes a row alone. So is a heading that spans columns.
 */
function createGrid(rows, headerRowCount) {
  const grid = rows.map(() => []);
  for (const [rowIndex, cells] of rows.entries()) {
    let columnIndex = 0;
    for (const cell of cells) {
      while (grid[rowIndex][columnIndex]) columnIndex += 1;
      const content = getInlineContent(cell);
      const isHeader = rowIndex < headerRowCount;
      const rowSpan = Math.max(1, Number(cell.properties.rowSpan) || 1);
      const columnSpan = Math.min(Number(cell.properties.colSpan) || 1, MAX_COLUMN_COUNT);
      for (const [rowOffset, row] of grid.slice(rowIndex, rowIndex + rowSpan).entries()) {
        for (let offset = 0; offset < Math.max(1, columnSpan); offset += 1) {
          const isRepeated = isHeader ? rowOffset === 0 : offset === 0;
          row[columnIndex + offset] = isRepeated ? structuredClone(content) : [];
        }
      }
    }
  }
  return grid;
}

/** Phones show headings as plain text, so a row with an image stays in the body. */
function countHeaderRows(rows) {
  const isHeaderRow = (cells) =>
    cells.every((cell) => isElement(cell, 'th') && findByTagName(cell, 'img').length === 0);
  return Math.max(
    0,
    rows.findIndex((cells) => !isHeaderRow(cells)),
  );
}

/** Returns the nodes that replace `table`. A table that only lays out its content is unwrapped. */
export function normalizeTable(table) {
  const captions = table.children
    .filter((child) => isElement(child, 'caption'))
    .map((caption) => h('p', h('strong', caption.children)));
  const rows = getRows(table);
  const hasOneColumn = rows.every((cells) => cells.length < 2);
  if (table.properties.dataSource && rows.length > 1) return table;
  if (rows.length < 2 || hasOneColumn) {
    return [...captions, ...rows.flat().map((cell) => h('div', cell.children))];
  }

  const headerRowCount = countHeaderRows(rows);
  const grid = createGrid(rows, headerRowCount);
  const columnCount = grid.reduce((count, row) => Math.max(count, row.length), 0);
  const createRow = (createCell) =>
    h(
      'tr',
      Array.from({ length: columnCount }, (_, index) => createCell(index)),
    );
  const headerRow = createRow((index) =>
    h(
      'th',
      grid.slice(0, headerRowCount).flatMap((row) => [...(row[index] ?? []), ' ']),
    ),
  );
  const bodyRows = grid
    .slice(headerRowCount)
    .map((row) => createRow((index) => h('td', row[index] ?? [])))
    .filter(hasContent);
  return [...captions, h('table', [headerRow, ...bodyRows])];
}
