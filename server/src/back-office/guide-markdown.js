import { markdownParser } from '../../domain/markdown.js';

function resolveToken(token, guideUrl) {
  if (token.type === 'image') {
    token.attrSet('src', `/office/published/images/${token.attrGet('src')}`);
  }
  if (token.type === 'link_open' && token.attrGet('href').startsWith('#')) {
    token.attrSet('href', `${guideUrl}/${token.attrGet('href').slice(1)}`);
  }
  // An aligned table cell gets an inline style, which the content security policy blocks.
  token.attrs &&= token.attrs.filter(([name]) => name !== 'style');
  token.children?.forEach((child) => resolveToken(child, guideUrl));
}

/** Renders a section's Markdown, with image keys and `#section-id` links resolved to URLs. */
export function renderGuideSection(body, guideUrl) {
  const tokens = markdownParser.parse(body, {});
  tokens.forEach((token) => resolveToken(token, guideUrl));
  return markdownParser.renderer.render(tokens, markdownParser.options, {});
}
