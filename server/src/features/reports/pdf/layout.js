import { splitIntoChunks } from '../../../infrastructure/chunks.js';
import { drawLines, layOutText } from './text.js';
import { COLORS, CONTENT_WIDTH, CORNER_RADIUS, TEXT_STYLES } from './theme.js';

/**
 * A full-width piece of the report, whose height is known before it is drawn. x = 0 is the left margin.
 * @typedef {object} Block
 * @property {number} height
 * @property {(document: PDFKit.PDFDocument, y: number) => void | Promise<void>} draw
 * @property {(height: number) => [Block, Block]} [split] into what fits `height`, and the rest
 * @property {boolean} [isKeptWithNext]
 *
 * @typedef {{ width: number, texts: import('./text.js').Text[] }} Cell
 */

const CELL_GAP = 12;
export const LABEL_WIDTH = 170;

/** @param {{ height: number }[]} items blocks or lines */
export function sumHeights(items) {
  return items.reduce((height, item) => height + item.height, 0);
}

/** @param {Cell} cell */
export function layOutCell({ texts, width }) {
  return texts.flatMap((text) => layOutText(text, width));
}

export function drawRule(document, y) {
  document.moveTo(0, y).lineTo(CONTENT_WIDTH, y).lineWidth(0.75).stroke(COLORS.border);
}

function splitColumn({ x, lines }, height) {
  let usedHeight = 0;
  const firstLines = lines.filter((line) => (usedHeight += line.height) <= height);
  return [firstLines, lines.slice(firstLines.length)].map((part) => ({ x, lines: part }));
}

function createColumnsBlock(columns, options) {
  const { padding = 4, fill, hasRule, isKeptWithNext } = options;
  const height = Math.max(...columns.map(({ lines }) => sumHeights(lines))) + 2 * padding;
  return {
    height,
    isKeptWithNext,
    draw(document, y) {
      if (fill) document.roundedRect(0, y, CONTENT_WIDTH, height, CORNER_RADIUS).fill(fill);
      for (const { x, lines } of columns) drawLines(document, lines, x, y + padding);
      if (hasRule) drawRule(document, y + height);
    },
    split(firstHeight) {
      const parts = columns.map((column) => splitColumn(column, firstHeight - 2 * padding));
      return [
        createColumnsBlock(
          parts.map(([first]) => first),
          { ...options, hasRule: false },
        ),
        createColumnsBlock(
          parts.map(([, rest]) => rest),
          options,
        ),
      ];
    },
  };
}

/**
 * Lays cells out side by side.
 * @param {Cell[]} cells Each width includes the gap to the next cell.
 * @param {{ padding?: number, inset?: number, fill?: string, hasRule?: boolean,
 *   isKeptWithNext?: boolean }} [options]
 * @returns {Block}
 */
export function createRow(cells, { inset = 0, ...options } = {}) {
  let nextX = inset;
  const columns = cells.map(({ texts, width }, index) => {
    const x = nextX;
    nextX += width;
    const gap = index === cells.length - 1 ? 0 : CELL_GAP;
    return { x, lines: layOutCell({ texts, width: width - gap }) };
  });
  return createColumnsBlock(columns, options);
}

/** @returns {Block} */
export function createParagraph(texts, options = {}) {
  return createRow([{ texts, width: CONTENT_WIDTH - 2 * (options.inset ?? 0) }], options);
}

/** @returns {Block} */
export function createMutedParagraph(text) {
  return createParagraph([{ text, style: TEXT_STYLES.muted }]);
}

/** @returns {Block} */
export function createHeading(text) {
  const options = { padding: 2, isKeptWithNext: true };
  return createParagraph([{ text, style: TEXT_STYLES.heading }], options);
}

/** @returns {Block} */
export function createLabelledRow(labelTexts, valueTexts, options) {
  const cells = [
    { width: LABEL_WIDTH, texts: labelTexts },
    { width: CONTENT_WIDTH - LABEL_WIDTH, texts: valueTexts },
  ];
  return createRow(cells, { hasRule: true, padding: 3.5, ...options });
}

/** @returns {Block} a tinted box; `tone` names a colour token that has a container colour */
export function createNotice({ tone, title, text }) {
  const texts = [
    { text: title, style: { ...TEXT_STYLES.subheading, color: COLORS[tone] } },
    { text },
  ];
  return createParagraph(texts, { padding: 8, inset: 12, fill: COLORS[`${tone}Container`] });
}

/**
 * @param {({ label: string } & import('./text.js').Text)[]} facts
 * @returns {Block[]} a grid of labelled values
 */
export function createFactRows(facts, columnCount) {
  const cells = facts.map(({ label, ...value }) => ({
    width: CONTENT_WIDTH / columnCount,
    texts: [{ text: label, style: TEXT_STYLES.caption }, value],
  }));
  return splitIntoChunks(cells, columnCount).map((rowCells) => createRow(rowCells));
}

/** @returns {Block} */
export function createRule() {
  return { height: 4, draw: (document, y) => drawRule(document, y + 4) };
}

/** @returns {Block} */
export function createSpacer(height) {
  return { height, isKeptWithNext: true, draw: () => {} };
}
