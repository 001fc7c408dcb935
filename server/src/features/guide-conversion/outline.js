import path from 'node:path/posix';
import { h } from 'hastscript';
import { capitalizeText } from '../../infrastructure/text-format.js';
import { MAX_CHAPTER_LENGTH, MAX_TITLE_LENGTH } from '../guide/section-schema.js';
import { findByTagName, findElements, getHeadingLevel, getText, hasContent } from './hast.js';

/**
 * @typedef {object} OutlineSection
 * @property {import('./documents.js').Document} document
 * @property {string} [id]
 * @property {string} chapter
 * @property {string} title
 * @property {import('hast').Element[]} headings Those that became its title or its chapter.
 * @property {import('hast').Element[]} blocks
 */

const isHeading = (block) => Boolean(getHeadingLevel(block)) && getText(block) !== '';
const getString = (value) => (typeof value === 'string' && value.trim()) || undefined;

function truncateText(text, maxLength) {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).toWellFormed()}…` : text;
}

/** "02-heat_pumps" becomes "Heat pumps". */
function formatFileName(name) {
  return capitalizeText(name.replace(/^\d+[-_. ]+(?=.)/, '').replace(/[-_]+/g, ' '));
}

/**
 * Returns the heading levels that start a chapter and a section: the two highest. A lone highest
 * heading is the document's name, and one file's chapters are below it if most have subheadings.
 */
function chooseLevels(headings, isOnlyDocument) {
  const levels = headings.map(getHeadingLevel);
  const [first, second, third] = [...new Set(levels)].sort();
  const countLevel = (level) => levels.filter((other) => other === level).length;
  if (!second && (first > 1 || countLevel(first) > 1)) {
    return { chapterLevel: 0, sectionLevel: first };
  }

  const parentCount = levels.filter(
    (level, index) => level === second && levels[index + 1] > level,
  ).length;
  const hasChaptersBelowName =
    isOnlyDocument &&
    countLevel(first) === 1 &&
    parentCount > 1 &&
    parentCount * 2 > countLevel(second);
  return hasChaptersBelowName
    ? { chapterLevel: second, sectionLevel: third }
    : { chapterLevel: first, sectionLevel: second ?? first };
}

/** Returns what a heading holds that a plain title cannot. */
function getHeadingRemainder(heading, maxLength) {
  const hasLink = findElements(heading, ({ properties }) => /^[^#]/.test(properties.href ?? ''))[0];
  if (hasLink || getText(heading).length > maxLength) return [h('p', heading.children)];
  return findByTagName(heading, 'img').map((image) => h('p', image));
}

function splitAtHeadings({ blocks }, documentName, { chapterLevel, sectionLevel }) {
  let chapter = documentName;
  const parts = [{ chapter, title: documentName, headings: [], blocks: [] }];
  for (const block of blocks) {
    const level = isHeading(block) ? getHeadingLevel(block) : Infinity;
    if (!(level <= sectionLevel)) {
      parts.at(-1).blocks.push(block);
      continue;
    }
    const title = getText(block);
    if (level <= chapterLevel) chapter = title;
    const maxLength = level <= chapterLevel ? MAX_CHAPTER_LENGTH : MAX_TITLE_LENGTH;
    parts.push({
      chapter,
      title,
      headings: [block],
      blocks: getHeadingRemainder(block, maxLength),
    });
  }
  return parts;
}

/**
 * Merges each part with no text into a neighbour. Its heading stays as bold text, unless it
 * becomes that neighbour's chapter.
 */
function mergeEmptyParts(parts) {
  const sections = [];
  let emptyParts = [];
  const getBlocks = (neighbour) =>
    emptyParts.flatMap(({ title, headings, blocks }) =>
      headings.length === 0 || title === neighbour.chapter
        ? blocks
        : [h('p', h('strong', title)), ...blocks],
    );
  const getHeadings = () => emptyParts.flatMap(({ headings }) => headings);

  for (const part of parts) {
    if (!part.blocks.some(hasContent)) {
      emptyParts.push(part);
      continue;
    }
    const blocks = [...getBlocks(part), ...part.blocks];
    sections.push({ ...part, blocks, headings: [...getHeadings(), ...part.headings] });
    emptyParts = [];
  }
  const lastSection = sections.at(-1);
  lastSection?.blocks.push(...getBlocks(lastSection));
  lastSection?.headings.push(...getHeadings());
  return sections;
}

/** Joins a logo or a notice above the document's name to the text below that name. */
function mergePreamble([first, second, ...rest]) {
  if (first.title !== second?.title) return [first, second, ...rest].filter(Boolean);
  return [{ ...second, blocks: [...first.blocks, ...second.blocks] }, ...rest];
}

/**
 * Splits a document into sections at its headings.
 * @param {import('./documents.js').Document} document
 * @param {{ isOnlyDocument: boolean, directoryName?: string }} options a document that is a single
 *   section is in the chapter of its `directoryName`
 * @returns {OutlineSection[]}
 */
export function splitDocument(document, { isOnlyDocument, directoryName }) {
  const { frontMatter, blocks } = document;
  const headings = blocks.filter(isHeading);
  const levels = chooseLevels(headings, isOnlyDocument);
  const [firstLevel, ...otherLevels] = headings.map(getHeadingLevel);
  const startsWithName = firstLevel && otherLevels.every((level) => level > firstLevel);
  const declaredTitle = getString(frontMatter.title);
  const documentName =
    (firstLevel === 1 && startsWithName ? getText(headings[0]) : declaredTitle) ??
    formatFileName(path.parse(document.path).name);
  // Below a declared title, headings that start at the second level are sections.
  if (declaredTitle && !isOnlyDocument && !headings.some((block) => getHeadingLevel(block) === 1)) {
    Object.assign(levels, {
      chapterLevel: 0,
      sectionLevel: levels.chapterLevel || levels.sectionLevel,
    });
  }

  const parts = mergeEmptyParts(mergePreamble(splitAtHeadings(document, documentName, levels)));
  const directoryChapter = parts.length === 1 && directoryName && formatFileName(directoryName);
  const chapter = getString(frontMatter.chapter) || directoryChapter;
  return parts.map((part) => ({
    ...part,
    document,
    chapter: truncateText(chapter || part.chapter, MAX_CHAPTER_LENGTH),
    title: truncateText(part.title, MAX_TITLE_LENGTH),
  }));
}
