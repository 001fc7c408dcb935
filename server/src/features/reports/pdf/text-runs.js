import createBidi from 'bidi-js';
import { findFont, measureText } from './fonts.js';

/** @typedef {{ text: string, font: import('./fonts.js').Font, width: number }} Run */

const bidi = createBidi();

const CLUSTER = /.[\p{M}\p{Join_Control}]*/gsu;
const RIGHT_TO_LEFT_SCRIPT =
  /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}\p{Script=Nko}]/u;

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** Replaces each character that no font has with its code point, such as `[U+20BB7]`. */
export function escapeUnprintableText(text, fontName) {
  return text.replace(CLUSTER, (cluster) => {
    if (findFont(fontName, cluster)) return cluster;
    const [base, ...marks] = cluster;
    const printableBase = findFont(fontName, base) ? base : formatCodePoint(base);
    return printableBase + marks.map(formatCodePoint).join('');
  });
}

/** Splits a line wherever the font or the bidirectional embedding level changes. */
function splitIntoRuns(text, fontName, levels) {
  const runs = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    const font = findFont(fontName, cluster);
    const level = levels?.[index] ?? 0;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font && lastRun.level === level) lastRun.text += cluster;
    else runs.push({ text: cluster, font, level, index });
  }
  return runs;
}

/**
 * fontkit reverses a run by its script, not by its level. That is wrong for punctuation within
 * right-to-left text, and for Arabic-Indic digits, which read left to right.
 */
function orientRun(run) {
  const isRightToLeft = run.level % 2 === 1;
  if (isRightToLeft === RIGHT_TO_LEFT_SCRIPT.test(run.text)) return run;
  const characters = [...run.text].map((each) => bidi.getMirroredCharacter(each) ?? each);
  return { ...run, text: characters.reverse().join('') };
}

function listBidirectionalRuns(text, fontName, direction) {
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const runs = splitIntoRuns(text, fontName, embedding.levels).map(orientRun);
  const runsByIndex = new Map(runs.map((run) => [run.index, run]));
  return bidi.getReorderedIndices(text, embedding).flatMap((index) => runsByIndex.get(index) ?? []);
}

/** @returns {'ltr' | 'rtl'} the direction of the paragraph's first letter */
export function getDirection(paragraph) {
  return RIGHT_TO_LEFT_SCRIPT.test(/\p{L}/u.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/**
 * @param {string} text one line of what `escapeUnprintableText` returned
 * @returns {Run[]} its pieces, from left to right, each in a font that can print it
 */
export function listRuns(text, { font: fontName, size }, direction = 'ltr') {
  const runs = RIGHT_TO_LEFT_SCRIPT.test(text)
    ? listBidirectionalRuns(text, fontName, direction)
    : splitIntoRuns(text, fontName);
  return runs.map((run) => ({ ...run, width: measureText(run.font, run.text) * size }));
}

export function sumWidths(runs) {
  return runs.reduce((width, run) => width + run.width, 0);
}
