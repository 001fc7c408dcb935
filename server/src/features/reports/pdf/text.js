// pdfkit's own text layout has no font fallback and no right-to-left order, and it takes quadratic
// time on a long word. So lines are broken here, and pdfkit only draws their runs.
import { LineBreaker } from 'linebreak';
import { escapeUnprintableText, getDirection, listRuns, sumWidths } from './text-runs.js';
import { TEXT_STYLES } from './theme.js';

/**
 * @typedef {object} Text
 * @property {string} text
 * @property {{ font: string, size: number, color: string }} [style]
 * @property {'left' | 'center' | 'right'} [align]
 * @property {number} [maxLineCount] further lines are replaced with an ellipsis
 *
 * @typedef {{ runs: import('./text-runs.js').Run[], style: object, indent: number, height: number }} Line
 */

const LINE_HEIGHT = 1.32;
const ASCENT = 0.95;
const ALIGNMENT_SHARES = { left: 0, center: 0.5, right: 1 };
const ELLIPSIS = '…';

// Thai has no spaces, so its words come from the segmenter's dictionary.
const SEGMENTERS = ['word', 'grapheme'].map(
  (granularity) => new Intl.Segmenter('en', { granularity }),
);

const measureWidth = (text, style) => sumWidths(listRuns(text, style));

/** Replaces the control characters that would print as boxes. */
function splitIntoParagraphs(text) {
  const paragraphs = text.normalize('NFC').split(/\r\n|[\r\n\u2028\u2029]/);
  return paragraphs.map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' '));
}

function* splitAtBreakOpportunities(paragraph) {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

/** Splits a piece that is wider than `width` into words, and then into graphemes. */
function splitToFit(piece, style, width, [segmenter, ...finerSegmenters] = SEGMENTERS) {
  if (!segmenter || measureWidth(piece.trimEnd(), style) <= width) return [piece];
  return Array.from(segmenter.segment(piece), ({ segment }) => segment).flatMap((segment) =>
    splitToFit(segment, style, width, finerSegmenters),
  );
}

function wrapParagraph(paragraph, style, width) {
  if (measureWidth(paragraph, style) <= width) return [paragraph];
  const pieces = [...splitAtBreakOpportunities(paragraph)].flatMap((piece) =>
    splitToFit(piece, style, width),
  );
  const lines = [''];
  let lineWidth = 0;
  for (const piece of pieces) {
    if (lineWidth > 0 && lineWidth + measureWidth(piece.trimEnd(), style) > width) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += piece;
    lineWidth += measureWidth(piece, style);
  }
  return lines;
}

function addEllipsis(line, style, width) {
  const [text] = wrapParagraph(line.text, style, width - measureWidth(ELLIPSIS, style));
  return { ...line, text: text.trimEnd() + ELLIPSIS };
}

/**
 * @param {Text} text
 * @returns {Line[]} none for an empty text
 */
export function layOutText(
  { text, style = TEXT_STYLES.body, align = 'left', maxLineCount = Infinity },
  width,
) {
  if (!text) return [];
  const lines = splitIntoParagraphs(text).flatMap((paragraph) => {
    const direction = getDirection(paragraph);
    const printableText = escapeUnprintableText(paragraph, style.font);
    return wrapParagraph(printableText, style, width).map((line) => ({ text: line, direction }));
  });
  const shownLines = lines.slice(0, maxLineCount);
  if (lines.length > maxLineCount) shownLines.push(addEllipsis(shownLines.pop(), style, width));

  return shownLines.map((line) => {
    const runs = listRuns(line.text.trimEnd(), style, line.direction);
    const indent = (width - sumWidths(runs)) * ALIGNMENT_SHARES[align];
    return { runs, style, indent, height: style.size * LINE_HEIGHT };
  });
}

/** @param {Line[]} lines */
export function drawLines(document, lines, x, y) {
  let lineY = y;
  for (const { runs, style, indent, height } of lines) {
    let runX = x + indent;
    document.fontSize(style.size).fillColor(style.color);
    for (const { text, font, width } of runs) {
      const options = { lineBreak: false, baseline: 'alphabetic' };
      document.font(font.content).text(text, runX, lineY + style.size * ASCENT, options);
      runX += width;
    }
    lineY += height;
  }
}

/** Draws one line, cut with an ellipsis. */
export function drawSingleLine(document, text, x, y, width) {
  drawLines(document, layOutText({ ...text, maxLineCount: 1 }, width), x, y);
}
