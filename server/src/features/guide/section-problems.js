import { getLinkedSectionId, isWebLink } from '../../../domain/guide-links.js';
import { createMarkdownParser } from '../../../domain/markdown.js';

const LINK_DEFINITION = /^[\s>]*\[[^\]]+\]:/;
const HTML_TAG = /<(\/[a-z]|(img|br|hr|a)\b)/i;

// This parser yields tokens for the HTML and the URLs that the guide's parser leaves as text.
const strictParser = createMarkdownParser().set({ html: true });
strictParser.validateLink = () => true;
strictParser.normalizeLink = (url) => url;

/** Returns every block and inline token in document order, with its block's source and its line. */
function listTokens(body, environment) {
  const tokens = [];
  let line = 1;
  for (const block of strictParser.parse(body, environment)) {
    if (block.map) line = block.map[0] + 1;
    for (const token of block.children ?? [block]) {
      tokens.push({ token, source: block.content, line });
      if (token.type.endsWith('break')) line += 1;
    }
  }
  return tokens;
}

function findLinkProblem(href, sectionIds) {
  const sectionId = getLinkedSectionId(href);
  if (isWebLink(href) || sectionIds.has(sectionId)) return null;
  return sectionId === null
    ? `The link to "${href}" can’t be opened. Link to a section, or to an address that starts with https://.`
    : `The guide has no section "${sectionId}" to link to.`;
}

function findTokenProblem({ token, source }, { sectionIds, imageKeys }) {
  const { type, content } = token;
  if (type === 'link_open') return findLinkProblem(token.attrGet('href'), sectionIds);
  if (type === 'image' && !imageKeys.includes(token.attrGet('src'))) {
    return `The guide has no picture "${token.attrGet('src')}". Use “Add picture”.`;
  }
  if (type === 'text' && content.includes('![') && !/\\[![]/.test(source)) {
    return 'This looks like a picture, but would show as text. Use “Add picture”.';
  }
  const isHtml = type.startsWith('html_') && HTML_TAG.test(content);
  return isHtml ? 'HTML would show as text. Use the buttons above the text instead.' : null;
}

/** Returns the distinct sources of a section's images, in order. */
export function listImageSources(body) {
  const images = listTokens(body, {}).filter(({ token }) => token.type === 'image');
  return [...new Set(images.map(({ token }) => token.attrGet('src')))];
}

/**
 * Finds what phones would not show as its author meant in a section that was edited by hand.
 * @param {{ body: string, imageKeys: string[] }} section
 * @param {Set<string>} sectionIds
 * @returns {{ line: number, message: string }[]}
 */
export function findSectionProblems({ body, imageKeys }, sectionIds) {
  const environment = {};
  const problems = listTokens(body, environment)
    .map((entry) => ({
      line: entry.line,
      message: findTokenProblem(entry, { sectionIds, imageKeys }),
    }))
    .filter(({ message }) => message);
  if (environment.references) {
    const lineIndex = body.split('\n').findIndex((line) => LINK_DEFINITION.test(line));
    const message =
      'Phones would hide this line. Write a link where it is used, as [text](address).';
    problems.push({ line: Math.max(lineIndex, 0) + 1, message });
  }
  return problems;
}
