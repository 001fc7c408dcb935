import { decodeText } from './decode-text.js';
import { splitFrontMatter } from './front-matter.js';
import { parseHtml } from './hast.js';
import { simplifyHtml } from './html-cleanup.js';
import { GUIDE_LIMITS } from './limits.js';
import { renderMarkdown } from './markdown-html.js';
import { assertCountWithinLimit } from './source-error.js';
import { isWordFile } from './source-files.js';
import { renderWordFile } from './word-html.js';
import { restoreWordStructure } from './word-structure.js';

/**
 * @typedef {object} Document
 * @property {string} path
 * @property {Record<string, unknown>} frontMatter
 * @property {boolean} isSectionFile Its front matter has `id` and `chapter`, so it is one section.
 * @property {import('hast').Element[]} blocks
 * @property {string[]} lines The Markdown source, which a block's `data-source` indexes.
 * @property {import('./source-files.js').SourceFile[]} embeddedImages
 */

/** Sections can be counted only after parsing, whose time and memory these limits bound. */
function assertParsable(markdown, lines) {
  assertCountWithinLimit('lines', lines.length, GUIDE_LIMITS.lineCount);
  const headingCount = lines.filter((line) => /^#{1,6} /.test(line)).length;
  assertCountWithinLimit('headings', headingCount, GUIDE_LIMITS.headingCount);
  const markCount = markdown.length - markdown.replace(/[*_`[<|]/g, '').length;
  assertCountWithinLimit('formatting marks', markCount, GUIDE_LIMITS.markCount);
}

function parseMarkdownFile(content, addWarning) {
  const { frontMatter, markdown } = splitFrontMatter(decodeText(content));
  const lines = markdown.split('\n');
  assertParsable(markdown, lines);
  const isSectionFile = 'id' in frontMatter && 'chapter' in frontMatter;
  const tree = parseHtml(renderMarkdown(markdown, { linkify: !isSectionFile, addWarning }));
  return { tree, frontMatter, isSectionFile, lines, embeddedImages: [] };
}

async function parseWordFile(content, addWarning) {
  const { html, embeddedImages } = await renderWordFile(content, addWarning);
  const tree = parseHtml(html);
  const frontMatter = { title: restoreWordStructure(tree, addWarning) };
  return { tree, frontMatter, isSectionFile: false, lines: [], embeddedImages };
}

/**
 * @param {import('./source-files.js').SourceFile} file
 * @param {import('./report.js').Report} report
 * @returns {Promise<Document>}
 * @throws {SourceError}
 */
export async function readDocument(file, report) {
  const addWarning = (message, line) => report.addWarning({ file: file.path, line }, message);
  const parseFile = isWordFile(file) ? parseWordFile : parseMarkdownFile;
  const { tree, ...document } = await parseFile(await file.read(), addWarning);
  return { ...document, path: file.path, blocks: simplifyHtml(tree, addWarning) };
}
