import { splitIntoChunks } from '../../infrastructure/chunks.js';
import { COLORS, CORNER_RADIUS, PAGE, TEXT_STYLES } from './theme.js';

/**
 * A piece of the report whose height is known before it is drawn, so that it can move to the next
 * page whole.
 * @typedef {{ height: number, draw: (y: number) => void }} Block
 *
 * @typedef {{ text: string, style?: object, align?: 'left' | 'center' | 'right' }} Line
 * @typedef {{ width: number, lines: Line[] }} Cell
 */

const LINE_GAP = 1.5;
const CELL_GAP = 12;
const OPENING_BLOCK_COUNT = 2;
const PAGE_HEIGHT = PAGE.bottom - PAGE.top;
const MAX_UNBROKEN_HEIGHT = PAGE_HEIGHT / 2;

function applyStyle(document, { font, size, color } = TEXT_STYLES.body) {
  return document.font(font).fontSize(size).fillColor(color);
}

/** Replaces the control characters that would print as boxes. */
function toPrintableText(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ');
}

function measureText(document, { text, style = TEXT_STYLES.body }, width) {
  return document
    .font(style.font)
    .fontSize(style.size)
    .heightOfString(toPrintableText(text), { width, lineGap: LINE_GAP });
}

/** Draws wrapped text. Text that passes the bottom margin continues on a new page. */
function drawText(document, { text, style, align }, x, y, width) {
  applyStyle(document, style).text(toPrintableText(text), x, y, {
    width,
    align,
    lineGap: LINE_GAP,
  });
}

/** Draws one line, cut with an ellipsis, which may be outside the margins. */
export function drawSingleLine(document, { text, style, align }, x, y, width) {
  const options = { width, align, height: style.size * 1.5, ellipsis: true };
  applyStyle(document, style).text(toPrintableText(text), x, y, options);
}

export function drawRule(document, y) {
  document
    .moveTo(PAGE.left, y)
    .lineTo(PAGE.left + PAGE.contentWidth, y)
    .lineWidth(0.75)
    .stroke(COLORS.border);
}

export function measureCell(document, { lines, width }) {
  return lines.reduce((height, line) => height + measureText(document, line, width), 0);
}

export function drawCell(document, { lines, width }, x, y) {
  document.y = y;
  for (const line of lines) drawText(document, line, x, document.y, width);
}

/**
 * Lays cells out side by side.
 * @param {PDFKit.PDFDocument} document
 * @param {Cell[]} cells Each width includes the gap to the next cell.
 * @param {{ padding?: number, inset?: number, fill?: string, hasRule?: boolean }} [options]
 * @returns {Block}
 */
export function createRow(document, cells, { padding = 4, inset = 0, fill, hasRule } = {}) {
  let nextX = PAGE.left + inset;
  const placedCells = cells.map(({ lines, width }, index) => {
    const cell = { lines, x: nextX, width: index === cells.length - 1 ? width : width - CELL_GAP };
    nextX += width;
    return { ...cell, height: measureCell(document, cell) };
  });
  const height = Math.max(...placedCells.map((cell) => cell.height)) + 2 * padding;
  const isLong = height > MAX_UNBROKEN_HEIGHT;
  // Only the cell that is drawn last can continue on the next page.
  if (isLong) placedCells.sort((first, second) => first.height - second.height);

  const draw = (y) => {
    if (fill) {
      document.roundedRect(PAGE.left, y, PAGE.contentWidth, height, CORNER_RADIUS).fill(fill);
    }
    for (const cell of placedCells) drawCell(document, cell, cell.x, y + padding);
    if (hasRule) drawRule(document, isLong ? document.y + padding : y + height);
  };
  return { height, draw };
}

/** @returns {Block} full-width lines of text */
export function createParagraph(document, lines, options = {}) {
  const width = PAGE.contentWidth - 2 * (options.inset ?? 0);
  return createRow(document, [{ lines, width }], options);
}

/** @returns {Block} a tinted box; `tone` names a colour token that has a container colour */
export function createNotice(document, { tone, title, text }) {
  const lines = [
    { text: title, style: { ...TEXT_STYLES.subheading, color: COLORS[tone] } },
    { text, style: TEXT_STYLES.body },
  ];
  return createParagraph(document, lines, {
    padding: 10,
    inset: 12,
    fill: COLORS[`${tone}Container`],
  });
}

/**
 * @param {({ label: string } & Line)[]} facts
 * @returns {Block[]} a grid of labelled values
 */
export function createFactRows(document, facts, columnCount) {
  const cells = facts.map(({ label, ...value }) => ({
    width: PAGE.contentWidth / columnCount,
    lines: [{ text: label, style: TEXT_STYLES.caption }, value],
  }));
  return splitIntoChunks(cells, columnCount).map((rowCells) => createRow(document, rowCells));
}

/** @returns {Block} */
export function createSpacer(height) {
  return { height, draw: () => {} };
}

/** @returns {Block} blocks that no page break separates */
export function joinBlocks(blocks) {
  const draw = (y) => {
    blocks.forEach((block, index) => block.draw(y + sumHeights(blocks.slice(0, index))));
  };
  return { height: sumHeights(blocks), draw };
}

function sumHeights(blocks) {
  return blocks.reduce((height, block) => height + block.height, 0);
}

/** Only a text block exceeds a page. It starts where a quarter of a page is free, and then overflows. */
function getOpeningHeight(blocks) {
  return blocks.reduce(
    (sum, { height }) => sum + (height > MAX_UNBROKEN_HEIGHT ? PAGE_HEIGHT / 4 : height),
    0,
  );
}

/** Places blocks down the pages of `document`. */
export function createFlow(document) {
  const getPageCount = () => document.bufferedPageRange().count;
  const continuedTitles = new Map();
  let y = PAGE.top;

  function reserveHeight(height) {
    if (y + height <= PAGE.bottom) return;
    document.addPage();
    y = PAGE.top;
  }

  function addBlock(block) {
    reserveHeight(getOpeningHeight([block]));
    const pageCount = getPageCount();
    block.draw(y);
    y = getPageCount() === pageCount ? y + block.height : document.y + CELL_GAP;
  }

  return {
    /** The title of the section that each page continues, by page index. */
    continuedTitles,

    moveTo(top) {
      y = top;
    },

    /**
     * Adds blocks of which the first is a heading, which is never left alone at a page's end.
     * @param {Block[]} blocks
     * @param {{ title: string, gap?: number, isKeptTogether?: boolean }} options
     */
    addSection(blocks, { title, gap = 18, isKeptTogether = false }) {
      y += gap;
      const fitsOnOnePage = sumHeights(blocks) <= PAGE_HEIGHT;
      const openingBlocks = blocks.slice(0, OPENING_BLOCK_COUNT);
      reserveHeight(
        isKeptTogether && fitsOnOnePage ? sumHeights(blocks) : getOpeningHeight(openingBlocks),
      );
      const firstPageCount = getPageCount();
      blocks.forEach(addBlock);
      for (let pageIndex = firstPageCount; pageIndex < getPageCount(); pageIndex += 1) {
        continuedTitles.set(pageIndex, title);
      }
    },
  };
}
