import { markdownParser } from '../markdown.js';

/**
 * @typedef {object} Passage The unit that the assistant quotes and the Guide highlights.
 * @property {'heading'|'paragraph'|'list'|'callout'|'image'|'tableRow'} kind
 * @property {string} text Plain text. A table row includes its column headings, and an
 *   image is its description.
 * @property {string} subject What it is about: its bold text, or a table row's first cell.
 * @property {string} markdown Source text; empty for a table row.
 * @property {{ index: number, headings: string[], cells: string[] }} [row] A table row's
 *   zero-based index in its table, its plain-text headings and its cells as Markdown.
 */

const PASSAGE_KINDS = {
  heading_open: 'heading',
  bullet_list_open: 'list',
  ordered_list_open: 'list',
  blockquote_open: 'callout',
};

/** Each row repeats its table's headings, so a longer one could multiply a section's size. */
const MAX_REPEATED_HEADING_LENGTH = 500;

/** Groups a flat markdown-it token stream into one array per top-level block. */
function groupBlocks(tokens) {
  const blocks = [];
  for (const token of tokens) {
    if (token.level === 0 && token.nesting >= 0) blocks.push([]);
    blocks.at(-1).push(token);
  }
  return blocks;
}

function getInlineText(inlineToken) {
  return inlineToken.children
    .map((child) => (child.type.endsWith('break') ? ' ' : child.content))
    .join('')
    .trim();
}

/** Returns one line per paragraph or list item, with list markers kept. */
function getBlockText(block) {
  const lines = [];
  let marker = '';
  for (const token of block) {
    if (token.type === 'list_item_open') {
      marker = token.info ? `${token.info}. ` : '• ';
    } else if (token.content) {
      lines.push(marker + (token.type === 'inline' ? getInlineText(token) : token.content.trim()));
      marker = '';
    }
  }
  return lines.join('\n');
}

function getBoldText(block) {
  return block
    .flatMap((token) => token.children ?? [])
    .filter((_, index, children) => children[index - 1]?.type === 'strong_open')
    .map((child) => child.content)
    .join(' ');
}

function splitTable(block) {
  const rows = [];
  for (const token of block) {
    if (token.type === 'tr_open') rows.push([]);
    if (token.type === 'inline') rows.at(-1).push(token);
  }
  const headings = rows[0].map(getInlineText);
  const labels = headings.map((heading) =>
    heading.length > MAX_REPEATED_HEADING_LENGTH
      ? `${heading.slice(0, MAX_REPEATED_HEADING_LENGTH).replace(/\s*\S*$/, '')}…`
      : heading,
  );
  return rows.slice(1).map((cells, index) => ({
    kind: 'tableRow',
    text: cells
      .map(getInlineText)
      .map((text, column) => (text && labels[column] ? `${labels[column]}: ${text}` : text))
      .filter(Boolean)
      .join('\n'),
    subject: getInlineText(cells[0]),
    markdown: '',
    row: { index, headings, cells: cells.map((cell) => cell.content) },
  }));
}

/**
 * Splits a section body into passages in reading order: one per block, and one per table row.
 * A citation's `passageIndex` is an index into this array.
 * @param {string} body Markdown.
 * @returns {Passage[]}
 */
export function splitPassages(body) {
  const lines = body.split(/\r\n?|\n/);
  return groupBlocks(markdownParser.parse(body, {})).flatMap((block) => {
    const [{ type, map: lineRange }] = block;
    if (type === 'table_open') return splitTable(block);
    const text = getBlockText(block);
    const isImage =
      type === 'paragraph_open' && block[1].children.every((child) => child.type === 'image');
    const kind = isImage ? 'image' : (PASSAGE_KINDS[type] ?? 'paragraph');
    return {
      kind,
      text,
      subject: getBoldText(block),
      markdown: lines.slice(...lineRange).join('\n'),
    };
  });
}
