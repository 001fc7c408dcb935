import { parseDocument } from 'yaml';
import { SourceError } from './source-error.js';

const FRONT_MATTER = /^---[ \t]*\n((?:[^\n]*\n)*?)---[ \t]*(?:\n|$)/;
const PLAIN_VALUE_LINE = /^( *(?:- +)?\w+: +| *- +(?!\w+: ))([^"'[{|>\s].*)$/gm;

/**
 * Quotes the values that YAML would cut short or refuse, such as `Error code #4` and
 * `Step 1: wiring`. A `#` with a space after it still starts a comment, unless a number follows.
 */
function quotePlainValues(yaml) {
  return yaml.replace(PLAIN_VALUE_LINE, (line, prefix, text) => {
    const value = text.split(/(?:^| )# (?!\d)/)[0].trim();
    return /#|: /.test(value) ? prefix + JSON.stringify(value) : line;
  });
}

/**
 * Separates a Markdown file's front matter, in which every scalar is a string. Blank lines replace
 * it in `markdown`, so that line numbers stay those of the file.
 * @returns {{ frontMatter: Record<string, unknown>, markdown: string }}
 * @throws {SourceError}
 */
export function splitFrontMatter(text) {
  const [block, yaml] = FRONT_MATTER.exec(text) ?? [];
  // With no key, the dashes are two horizontal rules.
  if (!block || !/^["']?[\w-]+["']? *:/m.test(yaml)) return { frontMatter: {}, markdown: text };

  const document = parseDocument(quotePlainValues(yaml), { schema: 'failsafe' });
  const [error] = document.errors;
  if (error) {
    const reason = error.message.replace(/ at line \d[^]*/, '');
    throw new SourceError(`The front matter can’t be read: ${reason}.`, {
      line: error.linePos[0].line + 1,
    });
  }
  const markdown = block.replace(/[^\n]/g, '') + text.slice(block.length);
  return { frontMatter: document.toJS(), markdown };
}
