import MarkdownIt from 'markdown-it';

/** markdown-it drops an escaped character, such as the `\_` of `R\_1`, from an image's alt text. */
function keepEscapesInAltText({ tokens }) {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    for (const child of token.children ?? []) {
      if (child.type === 'text_special') child.type = 'text';
    }
  }
}

/**
 * Creates a parser of the guide's Markdown: CommonMark with tables, in which HTML is plain text.
 * Use `markdownParser` unless you need to change a rule.
 */
export function createMarkdownParser() {
  const parser = new MarkdownIt({ html: false, linkify: false, typographer: false });
  parser.core.ruler.push('alt_text_escapes', keepEscapesInAltText);
  return parser;
}

export const markdownParser = createMarkdownParser();

/** A callout is a safety warning, unless its Markdown starts with a bold label such as "Tip". */
export function isInformationalCallout(markdown) {
  return /^[>\s]*\*\*(note|tip|hint|info)\b/i.test(markdown);
}
