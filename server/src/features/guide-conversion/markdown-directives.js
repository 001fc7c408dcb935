import { capitalizeText } from '../../infrastructure/text-format.js';

// The callout and figure syntaxes of documentation sites. Each becomes a `directive` token, whose
// `content` starts on the line after its opening line.

const FENCE_OPENING = /^\{([\w-]+)\}\s*(.*)$/;
const COLON_OPENING = /^(:{3,})\s*\{?([\w-]+)\}?\s*(.*)$/;
const INDENTED_OPENING = /^(?:!!!|\?\?\?\+?)\s*([\w-]+)\s*(.*)$/;
const OPTION_LINES = /^(?:[ \t]*:[\w-]+:.*\n)*/;
const CODE_DIRECTIVES = ['code', 'code-block', 'code-cell', 'math', 'mermaid', 'raw', 'eval-rst'];
const CONTENT_INDENT = 4;

const getLine = (state, line) =>
  state.src.slice(state.bMarks[line] + state.tShift[line], state.eMarks[line]);

function pushDirective(state, { name, argument, startLine, endLine, indent }) {
  const token = state.push('directive', '', 0);
  token.meta = { name: name.toLowerCase(), argument };
  token.content = state.getLines(startLine + 1, endLine, indent, true);
  token.map = [startLine, endLine];
}

/** Docusaurus, VitePress and MyST: `:::note Title` up to `:::`. */
function parseColonDirective(state, startLine, lastLine, isSilent) {
  const [, marker, name, argument] = COLON_OPENING.exec(getLine(state, startLine)) ?? [];
  if (!marker || isSilent) return Boolean(marker);
  let endLine = startLine + 1;
  while (endLine < lastLine && getLine(state, endLine).trim() !== marker) endLine += 1;
  pushDirective(state, { name, argument, startLine, endLine, indent: state.sCount[startLine] });
  state.line = Math.min(endLine + 1, lastLine);
  return true;
}

/** MkDocs: `!!! note "Title"` and the indented lines below it. */
function parseIndentedDirective(state, startLine, lastLine, isSilent) {
  const [, name, argument] = INDENTED_OPENING.exec(getLine(state, startLine)) ?? [];
  if (!name || isSilent) return Boolean(name);
  const isContent = (line) => state.isEmpty(line) || state.sCount[line] > state.sCount[startLine];
  let endLine = startLine + 1;
  while (endLine < lastLine && isContent(endLine)) endLine += 1;
  const indent = state.sCount[startLine] + CONTENT_INDENT;
  pushDirective(state, { name, argument, startLine, endLine, indent });
  state.line = endLine;
  return true;
}

/** MyST: a code fence whose language is `{note}`. */
function convertFenceDirectives({ tokens }) {
  for (const token of tokens) {
    const [, name, argument] = (token.type === 'fence' && FENCE_OPENING.exec(token.info)) || [];
    if (!name) continue;
    if (CODE_DIRECTIVES.includes(name)) token.info = argument;
    else Object.assign(token, { type: 'directive', meta: { name, argument } });
  }
}

/** GitHub and Obsidian: a quote that starts with `[!NOTE]`. */
function convertAlertMarkers({ tokens }) {
  for (const [index, token] of tokens.entries()) {
    if (token.type !== 'inline' || tokens[index - 2]?.type !== 'blockquote_open') continue;
    const [marker, name] = /^\[!(\w+)\][+-]?/.exec(token.content) ?? [];
    if (!marker) continue;
    const label = `<strong>${capitalizeText(name.toLowerCase())}:</strong>`;
    token.content = label + token.content.slice(marker.length);
  }
}

function renderDirective(parser, { meta: { name, argument }, content, map }, env) {
  const { escapeHtml } = parser.utils;
  const [options] = OPTION_LINES.exec(content);
  const openingLine = env.firstLine + map[0];
  const markdown = options.replace(/[^\n]/g, '') + content.slice(options.length);
  const { references, closedTagNames, addWarning } = env;
  const contentEnv = { references, closedTagNames, addWarning, firstLine: openingLine + 1 };
  const body = parser.render(markdown, contentEnv);

  if (name === 'toctree') return '';
  if (name === 'image' || name === 'figure') {
    const alt = escapeHtml(/:alt:(.*)/.exec(options)?.[1].trim() ?? '');
    const source = escapeHtml(argument.trim());
    return `<p><img src="${source}" alt="${alt}" data-line="${openingLine}"></p>${body}`;
  }
  const title = argument.trim().replace(/^["[](.*)["\]]$/, '$1');
  const labels = name === 'admonition' ? [title] : [capitalizeText(name), title];
  const label = parser.renderInline(labels.filter(Boolean).join(': '), contentEnv);
  return `<blockquote><p><strong>${label}</strong></p>${body}</blockquote>`;
}

/** A markdown-it plugin that renders callouts as quotes and figures as images. */
export function directivesPlugin(parser) {
  const options = { alt: ['paragraph', 'reference', 'blockquote', 'list'] };
  parser.block.ruler.before('fence', 'colon_directive', parseColonDirective, options);
  parser.block.ruler.before('fence', 'indented_directive', parseIndentedDirective, options);
  parser.core.ruler.after('block', 'fence_directive', convertFenceDirectives);
  parser.core.ruler.after('block', 'alert_marker', convertAlertMarkers);
  parser.renderer.rules.directive = (tokens, index, _options, env) =>
    renderDirective(parser, tokens[index], env);
}
