import { getLinkedSectionId, isWebLink } from '../../domain/guide-links.js';
import { isInformationalCallout, markdownParser } from '../../domain/markdown.js';

// A phone of the preview's width stacks the cells of a table with more columns.
const MAX_UNSTACKED_COLUMN_COUNT = 4;

function resolveLink(token, guideUrl) {
  const href = token.attrGet('href');
  const sectionId = getLinkedSectionId(href);
  token.attrs = [];
  if (sectionId !== null) token.attrSet('href', `${guideUrl}/${encodeURIComponent(sectionId)}`);
  if (isWebLink(href)) {
    token.attrs = Object.entries({ href, class: 'web-link', target: '_blank', rel: 'noreferrer' });
  }
}

function resolveToken(token, guideUrl) {
  if (token.type === 'image') {
    token.attrSet('src', `/office/published/images/${encodeURIComponent(token.attrGet('src'))}`);
  }
  if (token.type === 'link_open') resolveLink(token, guideUrl);
  // An aligned table cell gets an inline style, which the content security policy blocks.
  token.attrs &&= token.attrs.filter(([name]) => name !== 'style');
  token.children?.forEach((child) => resolveToken(child, guideUrl));
}

/** Gives each cell its column's heading, and marks the tables that a phone stacks. */
function labelTableCells(tokens) {
  let table;
  let headings;
  let columnIndex;
  for (const [index, token] of tokens.entries()) {
    const children = tokens[index + 1]?.children ?? [];
    if (token.type === 'table_open') [table, headings] = [token, []];
    if (token.type === 'tr_open') columnIndex = 0;
    if (token.type === 'th_open') headings.push(children.map(({ content }) => content).join(''));
    if (token.type !== 'td_open') continue;
    token.attrSet('data-heading', headings[columnIndex]);
    columnIndex += 1;
    if (columnIndex > MAX_UNSTACKED_COLUMN_COUNT || children.some(({ type }) => type === 'image')) {
      table.attrSet('class', 'is-wide');
    }
  }
}

function markNotes(tokens) {
  for (const [index, token] of tokens.entries()) {
    const isNote =
      token.type === 'blockquote_open' && isInformationalCallout(tokens[index + 2]?.content ?? '');
    if (isNote) token.attrSet('class', 'is-note');
  }
}

/**
 * Renders a section's Markdown, with image keys and `#section-id` links resolved to URLs. Any HTML
 * in it is escaped.
 */
export function renderGuideSection(body, guideUrl) {
  const tokens = markdownParser.parse(body, {});
  tokens.forEach((token) => resolveToken(token, guideUrl));
  labelTableCells(tokens);
  markNotes(tokens);
  return markdownParser.renderer
    .render(tokens, markdownParser.options, {})
    .replace(/<img [^>]*alt="([^"]+)"[^>]*>/g, '$&<small aria-hidden="true">$1</small>');
}
