import { createMarkdownParser } from './markdown.js';

const LINK_DEFINITION = /^[\s>]*\[[^\]]+\]:/;
/** What follows the text of an inline link or image, up to the end of its destination. */
const DESTINATION = /(\]\(\s*)(<[^<>\n]*>|(?:\\.|[^\s()\\]|\([^\s()]*\))+)/g;

// This parser yields tokens for the HTML and the URLs that the guide's parser leaves as text.
const strictParser = createMarkdownParser().set({ html: true });
strictParser.validateLink = () => true;
strictParser.normalizeLink = (url) => url;

/** Returns every block and inline token in document order, each with its 1-based line number. */
function listTokens(markdown, environment = {}) {
  const tokens = [];
  let lineNumber = 1;
  for (const block of strictParser.parse(markdown, environment)) {
    if (block.map) lineNumber = block.map[0] + 1;
    for (const token of block.children ?? [block]) {
      tokens.push({ token, lineNumber });
      if (token.type === 'softbreak' || token.type === 'hardbreak') lineNumber += 1;
    }
  }
  return tokens;
}

function findSyntaxError(token) {
  if (token.type.startsWith('html_')) return 'HTML is not supported. Use Markdown.';
  if (token.type === 'image' && !token.content.trim()) {
    return `Image "${token.attrGet('src')}" needs alt text`;
  }
  if (token.type === 'link_open' && !token.attrGet('href').startsWith('#')) {
    return `Expected a link to a section, as #section-id, received "${token.attrGet('href')}"`;
  }
  return null;
}

/**
 * Validates a section's Markdown and lists its references, which the caller resolves.
 * @param {string} markdown
 * @returns {{ links: { lineNumber: number, sectionId: string }[],
 *   images: { lineNumber: number, url: string }[],
 *   problems: { lineNumber: number, message: string }[] }}
 */
export function inspectMarkdown(markdown) {
  const environment = {};
  const result = { links: [], images: [], problems: [] };
  for (const { token, lineNumber } of listTokens(markdown, environment)) {
    const message = findSyntaxError(token);
    if (message) {
      result.problems.push({ lineNumber, message });
    } else if (token.type === 'link_open') {
      result.links.push({ lineNumber, sectionId: token.attrGet('href').slice(1) });
    } else if (token.type === 'image') {
      result.images.push({ lineNumber, url: token.attrGet('src') });
    }
  }
  if (environment.references) {
    const lineIndex = markdown.split('\n').findIndex((line) => LINK_DEFINITION.test(line));
    const message = 'Write links and images inline, as [text](target).';
    result.problems.push({ lineNumber: Math.max(lineIndex, 0) + 1, message });
  }
  return result;
}

/**
 * Replaces the destination of each image, and leaves links and code as they are.
 * @param {string} markdown
 * @param {string[]} urls one for each of `inspectMarkdown`'s images, in the same order
 */
export function replaceImageUrls(markdown, urls) {
  // markdown-it gives no source offsets. Parsing a copy in which each candidate destination is its
  // own offset tells which candidates belong to images.
  const copy = markdown.replace(DESTINATION, (_match, prefix, _url, offset) => prefix + offset);
  const imageOffsets = listTokens(copy)
    .filter(({ token }) => token.type === 'image')
    .map(({ token }) => Number(token.attrGet('src')));
  return markdown.replace(
    DESTINATION,
    (_match, prefix, url, offset) => prefix + (urls[imageOffsets.indexOf(offset)] ?? url),
  );
}
