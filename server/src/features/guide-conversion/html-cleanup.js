import { h } from 'hastscript';
import {
  createText,
  findByTagName,
  findElements,
  getHeadingLevel,
  getText,
  hasClass,
  isBlankText,
  isElement,
  replaceElements,
} from './hast.js';
import { normalizeTable } from './html-tables.js';

const BLOCK_TAG_NAME = /^(p|h[1-6]|blockquote|[uod]l|table|pre|hr)$/;
const CONTAINER_TAG_NAME =
  /^(div|section|article|aside|main|header|footer|nav|center|details|figure|figcaption|form|fieldset|address|dialog|menu)$/;
const EMPHASIS_TAG_NAMES = ['strong', 'b', 'em', 'i', 'u', 'mark', 's', 'del'];
const OMITTED_TAG_NAME =
  /^(script|style|template|svg|math|canvas|select|textarea|title|applet|noembed|noframes|datalist)$/;
const EMBED_TAG_NAMES = ['iframe', 'video', 'audio', 'embed', 'object'];
const NOTE_ID = /^(fn|footnote-|endnote-)\d+$/;
const SCRIPT_CHARACTERS = { sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', sub: '₀₁₂₃₄₅₆₇₈₉₊₋' };

/** "mm<sup>2</sup>" becomes "mm²", and "10<sup>n</sup>" becomes "10^n" instead of "10n". */
function replaceScript(element) {
  const text = getText(element).replaceAll('−', '-');
  if (/^[\d+-]+$/.test(text)) {
    const characters = SCRIPT_CHARACTERS[element.tagName];
    return createText(text.replace(/./g, (digit) => characters['0123456789+-'.indexOf(digit)]));
  }
  const isExponent = isElement(element, 'sup') && /^(?!(st|nd|rd|th|o|TM)$)[\w+-]/.test(text);
  return isExponent ? [createText('^'), ...element.children] : element.children;
}

function replaceEmbed(element, addWarning) {
  const { src, data, title, dataLine } = element.properties;
  const href = src ?? data ?? findByTagName(element, 'source')[0]?.properties.src;
  addWarning(`Embedded content (<${element.tagName}>) doesn’t play in the guide.`, dataLine);
  const label = title || 'Open the video or embedded page';
  return href ? h('a', { href, dataLine }, label) : element.children;
}

/** Markdown emphasis cannot start or end with a space, and phones cannot show an image in it. */
function replaceEmphasis(element) {
  if (isElement(element, 'u') || findByTagName(element, 'img').length > 0) return element.children;
  const [first, last] = [element.children[0], element.children.at(-1)];
  const hasSpace = (node, pattern) => node?.type === 'text' && pattern.test(node.value);
  const before = hasSpace(first, /^\s/) ? [createText(' ')] : [];
  const after = hasSpace(last, /\s$/) ? [createText(' ')] : [];
  if (before.length > 0) first.value = first.value.trimStart();
  if (after.length > 0) last.value = last.value.trimEnd();
  return [...before, element, ...after];
}

function simplifyElement(element, addWarning) {
  const { tagName, properties } = element;
  if (OMITTED_TAG_NAME.test(tagName)) {
    addWarning(`The <${tagName}> element and its content were left out.`, properties.dataLine);
    return [];
  }
  if (EMBED_TAG_NAMES.includes(tagName)) return replaceEmbed(element, addWarning);
  if (EMPHASIS_TAG_NAMES.includes(tagName)) return replaceEmphasis(element);
  if (isElement(element, 'sup', 'sub')) return replaceScript(element);
  if (tagName === 'summary') return h('p', h('strong', element.children));
  if (tagName === 'table') return normalizeTable(element);
  return tagName === 'base' ? [] : element;
}

/** Moves each footnote's text to where it is cited, since its section is read without the others. */
function inlineFootnotes(tree) {
  const notes = findByTagName(tree, 'li').filter(({ properties }) => NOTE_ID.test(properties.id));
  if (notes.length === 0) return;
  const notesByHref = new Map(notes.map((note) => [`#${note.properties.id}`, note]));
  const isBackLink = ({ properties }) => /^#(fnref|(foot|end)note-ref-)/.test(properties.href);
  replaceElements(tree, (element) => (isBackLink(element) ? [] : element));
  replaceElements(tree, (element) => {
    if (notes.includes(element) || hasClass(element, 'footnotes-sep')) return [];
    const note = notesByHref.get(element.properties.href);
    return note ? createText(` (${getText(note)})`) : element;
  });
}

/** Removes `{#id}` from headings, keeping it as an anchor, and `{width=300}` after images. */
function removeAttributeLists(block) {
  const lastChild = block.children.at(-1);
  const [suffix, id] = /\{:? ?#([\w-]+) ?\}\s*$/.exec(lastChild?.value ?? '') ?? [];
  if (suffix && getHeadingLevel(block)) {
    lastChild.value = lastChild.value.slice(0, -suffix.length);
    block.properties = { id };
  }
  for (const [index, child] of block.children.entries()) {
    if (child.type === 'text' && isElement(block.children[index - 1], 'img')) {
      child.value = child.value.replace(/^\{[^{}]*[=.:][^{}]*\}/, '');
    }
  }
}

const isBlock = ({ tagName }) => BLOCK_TAG_NAME.test(tagName);

/** Unwraps containers, so that every heading is at the top level, and wraps loose inline content. */
function listBlocks(parent) {
  const blocks = [];
  let paragraph = null;
  for (const node of parent.children) {
    if (node.type === 'comment' || (!paragraph && isBlankText(node))) continue;
    if (isBlock(node)) {
      blocks.push(node);
      paragraph = null;
    } else if (CONTAINER_TAG_NAME.test(node.tagName) || findElements(node, isBlock).length > 0) {
      if (node.properties.id) blocks.push(h('p', { id: node.properties.id }));
      for (const block of listBlocks(node)) blocks.push(block);
      paragraph = null;
    } else {
      if (!paragraph) blocks.push((paragraph = h('p')));
      paragraph.children.push(node);
    }
  }
  return blocks;
}

/**
 * Reduces a document to what Markdown can express, and returns its top-level blocks.
 * @param {import('hast').Root} tree changed in place
 * @param {(message: string, line?: number) => void} addWarning
 * @returns {import('hast').Element[]}
 */
export function simplifyHtml(tree, addWarning) {
  inlineFootnotes(tree);
  replaceElements(tree, (element) => simplifyElement(element, addWarning));
  const blocks = listBlocks(tree);
  blocks.forEach(removeAttributeLists);
  return blocks;
}
