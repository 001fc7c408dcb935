import footnotePlugin from 'markdown-it-footnote';
import { createMarkdownParser } from '../../../domain/markdown.js';
import { directivesPlugin } from './markdown-directives.js';
import { lenientReferencesPlugin } from './markdown-references.js';

const TAG_START_OR_NEWLINE = /<([a-z][\w-]*)|\n/gi;
const UNCLOSED_TAG_NAMES = new Set(
  'img br hr wbr p li dt dd tr td th col div center source track input embed link meta'.split(' '),
);
const REWRITTEN_TOKEN_TYPE = /^(html_|image|directive|footnote)/;

/**
 * Adds `data-line` to each tag of raw HTML. What only looks like a tag, such as the `<n>` of
 * "type b<n>", is escaped, because an HTML parser would drop it.
 */
function annotateRawHtml(html, firstLine, closedTagNames) {
  let line = firstLine;
  return html.replace(TAG_START_OR_NEWLINE, (match, tagName) => {
    if (!tagName) {
      line += 1;
      return match;
    }
    const name = tagName.toLowerCase();
    const isTag = UNCLOSED_TAG_NAMES.has(name) || closedTagNames.has(name);
    return isTag ? `${match} data-line="${line}" ` : `&lt;${tagName}`;
  });
}

function annotateLines({ tokens, env }) {
  let line = env.firstLine;
  for (const blockToken of tokens) {
    if (blockToken.map) line = env.firstLine + blockToken.map[0];
    for (const token of blockToken.children ?? [blockToken]) {
      if (token.type.endsWith('break')) line += 1;
      else if (token.type === 'image' || token.type === 'link_open')
        token.attrSet('data-line', line);
      else if (token.type.startsWith('html_')) {
        token.content = annotateRawHtml(token.content, line, env.closedTagNames);
      }
    }
  }
}

/** markdown-it drops the cells that a row has beyond its table's headings. */
function reportExtraCells({ tokens, src, env }) {
  const rows = tokens.filter(({ type }) => type === 'thead_open' || type === 'tr_open');
  const lines = rows.length > 0 ? src.split('\n') : [];
  let columnCount;
  for (const { type, map } of rows) {
    const cells = lines[map[0]].replace(/^[\s>]*\|/, '').split(/(?<!\\)\|/);
    if (type === 'thead_open') columnCount = cells.length - (cells.at(-1).trim() ? 0 : 1);
    const extraText = cells.slice(columnCount).join(' ').trim();
    if (extraText) {
      const message = `This row has more cells than the table has columns, so "${extraText}" was left out.`;
      env.addWarning(message, env.firstLine + map[0]);
    }
  }
}

function createParser(options) {
  const parser = createMarkdownParser().set({ html: true, ...options });
  parser.use(footnotePlugin).use(directivesPlugin).use(lenientReferencesPlugin);
  parser.core.ruler.push('line_numbers', annotateLines);
  parser.core.ruler.push('extra_cells', reportExtraCells);
  // "manual.md" is not a web address.
  parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
  // Targets stay as written. `resolveLinks` and `resolveImages` decide which are kept.
  return Object.assign(parser, { normalizeLink: (url) => url, validateLink: () => true });
}

const parser = createParser({ linkify: false });
const linkifyingParser = createParser({ linkify: true });

function needsRewriting(token, inlineSource) {
  if (token.type === 'link_open') return !inlineSource.includes(`](${token.attrGet('href')})`);
  return (
    REWRITTEN_TOKEN_TYPE.test(token.type) ||
    Boolean(token.children?.some((child) => needsRewriting(child, token.content)))
  );
}

/** Gives each top-level block that phones can show as written its line range, as `data-source`. */
function markPortableBlocks(tokens) {
  let blockToken;
  for (const token of tokens) {
    if (token.level === 0 && token.nesting >= 0) {
      blockToken = token;
      if (token.map) token.attrSet('data-source', token.map.join('-'));
    }
    if (needsRewriting(token)) blockToken.attrSet('data-source', '');
  }
}

/**
 * Renders Markdown as people write it. The HTML is only ever parsed again, never served.
 * @param {{ linkify: boolean, addWarning: (message: string, line?: number) => void }} options
 */
export function renderMarkdown(markdown, { linkify, addWarning }) {
  const closingTags = markdown.toLowerCase().matchAll(/<\/([a-z][\w-]*)/g);
  const closedTagNames = new Set(Array.from(closingTags, ([, name]) => name))
    .add('a')
    .add('strong');
  const env = { firstLine: 1, closedTagNames, addWarning };
  const { renderer, options } = parser;
  const tokens = (linkify ? linkifyingParser : parser).parse(markdown, env);
  markPortableBlocks(tokens);

  for (const [key, index] of Object.entries(env.footnotes?.refs ?? {})) {
    if (index !== -1) continue;
    const label = `[^${key.slice(1)}]`;
    const line = markdown.slice(0, markdown.indexOf(`${label}:`)).split('\n').length;
    addWarning(`Nothing refers to the footnote ${label}, so it was left out.`, line);
  }
  return renderer.render(tokens, options, env);
}
