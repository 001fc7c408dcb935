import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { findByTagName, replaceElements } from './hast.js';

// mammoth drops a list's numbers, and starts a new list after any other paragraph. It keeps
// bookmarks, so each item's number passes through it as the name of one.

const BOOKMARK_PREFIX = 'lineset-list-number-';
const DOCUMENT_PART = /^word\/document\d*\.xml$/;
const PARAGRAPH_PROPERTIES_END = /(?<=<\/w:pPr>)(?!<\/w:pPrChange>)/;

/** Returns the `w:val` of the first element that is called `name`. */
const getValue = (xml, name) => new RegExp(`<w:${name} w:val="([^"]*)"`).exec(xml ?? '')?.[1];

/** Returns the XML of each element that is called `name`, by its `idAttribute`. */
function indexElements(xml = '', name, idAttribute) {
  const idPattern = new RegExp(`w:${idAttribute}="([^"]*)"`);
  const elements = xml.split(`<w:${name} `).slice(1);
  return new Map(elements.map((element) => [idPattern.exec(element)?.[1], element]));
}

/**
 * Returns a function that takes each paragraph's XML in order, and returns its number if it is a
 * top-level item. Lists of one definition share a counter, until a list overrides its start.
 */
function createItemCounter(numberingXml, stylesXml) {
  const definitions = indexElements(numberingXml, 'abstractNum', 'abstractNumId');
  const lists = indexElements(numberingXml, 'num', 'numId');
  const styles = indexElements(stylesXml, 'style', 'styleId');
  const nextNumbers = new Map();
  const startedListIds = new Set();

  return (paragraph) => {
    const style = styles.get(getValue(paragraph, 'pStyle'));
    const getProperty = (name) => getValue(paragraph, name) ?? getValue(style, name);
    const listId = getProperty('numId');
    if (!lists.has(listId) || (getProperty('ilvl') ?? '0') !== '0') return undefined;
    const definitionId = getValue(lists.get(listId), 'abstractNumId');
    const definition = definitions.get(definitionId);
    if (['bullet', 'none'].includes(getValue(definition, 'numFmt'))) return undefined;

    const override = indexElements(lists.get(listId), 'lvlOverride', 'ilvl').get('0');
    const restart = startedListIds.has(listId) ? undefined : getValue(override, 'startOverride');
    const start = getValue(definition, 'start') ?? 1;
    const number = Number(restart ?? nextNumbers.get(definitionId) ?? start);
    startedListIds.add(listId);
    nextNumbers.set(definitionId, number + 1);
    return number;
  };
}

/** Returns the Word file with a bookmark in each top-level list item, for `applyListNumbers`. */
export function markListNumbers(content) {
  const parts = unzipSync(content);
  const readPart = (partPath) => parts[partPath] && strFromU8(parts[partPath]);
  const countItem = createItemCounter(readPart('word/numbering.xml'), readPart('word/styles.xml'));
  const markParagraph = (xml) => {
    const number = countItem(xml);
    if (number === undefined) return xml;
    return `${xml}<w:bookmarkStart w:name="${BOOKMARK_PREFIX}${number}"/>`;
  };
  for (const partPath of Object.keys(parts).filter((each) => DOCUMENT_PART.test(each))) {
    const paragraphs = readPart(partPath).split(PARAGRAPH_PROPERTIES_END);
    parts[partPath] = strToU8(paragraphs.map(markParagraph).join(''));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

const isNumberBookmark = (node) => node?.properties?.id?.startsWith(BOOKMARK_PREFIX);

/**
 * Starts each list at the number that Word shows, and removes the bookmarks of `markListNumbers`.
 * @param {import('hast').Root} tree changed in place
 */
export function applyListNumbers(tree) {
  for (const list of findByTagName(tree, 'ol')) {
    const bookmark = list.children[0].children.find(isNumberBookmark);
    if (!bookmark) continue;
    list.properties.start = Number(bookmark.properties.id.slice(BOOKMARK_PREFIX.length));
  }
  replaceElements(tree, (element) => (isNumberBookmark(element) ? [] : element));
}
