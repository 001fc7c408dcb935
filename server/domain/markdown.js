import MarkdownIt from 'markdown-it';

/**
 * Creates a parser of the guide's Markdown: CommonMark with tables, in which HTML is plain text.
 * Use `markdownParser` unless you need to change a rule.
 */
export function createMarkdownParser() {
  return new MarkdownIt({ html: false, linkify: false, typographer: false });
}

export const markdownParser = createMarkdownParser();
