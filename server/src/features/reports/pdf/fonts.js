import fs from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const require = createRequire(import.meta.url);

// A character takes the first font that has it. A font is read on first use, so the large and the rare
// ones are last.
const FALLBACK_FAMILIES = [
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans Devanagari',
  'Noto Sans Bengali',
  'Noto Sans Tamil',
  'Noto Sans Thai',
  'Noto Emoji',
  'Noto Sans SC',
  'Noto Sans KR',
  'Noto Sans Armenian',
  'Noto Sans Georgian',
  'Noto Sans Ethiopic',
  'Noto Sans Gurmukhi',
  'Noto Sans Gujarati',
  'Noto Sans Telugu',
  'Noto Sans Kannada',
  'Noto Sans Malayalam',
  'Noto Sans Sinhala',
  'Noto Sans Khmer',
  'Noto Sans Lao',
  'Noto Sans Myanmar',
  'Noto Sans Oriya',
  'Noto Sans Ol Chiki',
  'Noto Sans Meetei Mayek',
  'Noto Serif Tibetan',
  'Noto Sans Mongolian',
  'Noto Sans Thaana',
  'Noto Sans Syriac',
  'Noto Sans NKo',
  'Noto Sans Tifinagh',
  'Noto Sans Cherokee',
  'Noto Sans Canadian Aboriginal',
  'Noto Sans Math',
  'Noto Sans Symbols',
  'Noto Sans Symbols 2',
];

const FAMILIES_WITHOUT_BOLD = new Set([
  'Noto Sans Mongolian',
  'Noto Sans NKo',
  'Noto Sans Tifinagh',
  'Noto Sans Math',
  'Noto Sans Symbols 2',
]);

function listFontPaths(families, preferredWeight) {
  return [...families, ...FALLBACK_FAMILIES].map((family) => {
    const weight = FAMILIES_WITHOUT_BOLD.has(family) ? '400Regular' : preferredWeight;
    const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
    return `${packageName}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`;
  });
}

const FONT_PATHS = {
  regular: listFontPaths(['Roboto'], '400Regular'),
  bold: listFontPaths(['Roboto'], '700Bold'),
  mono: listFontPaths(['Roboto Mono', 'Roboto'], '400Regular'),
};

/** @typedef {{ content: Buffer, face: import('fontkit').Font, wordWidths: Map<string, number> }} Font */

/** @type {Map<string, Font>} */
const fontsByPath = new Map();

function loadFont(fontPath) {
  if (!fontsByPath.has(fontPath)) {
    const content = fs.readFileSync(require.resolve(fontPath));
    fontsByPath.set(fontPath, { content, face: parseFont(content), wordWidths: new Map() });
  }
  return fontsByPath.get(fontPath);
}

/**
 * @param {keyof typeof FONT_PATHS} fontName
 * @param {string} cluster a character with its combining marks
 * @returns {Font | null} null when no font has the whole cluster
 */
export function findFont(fontName, cluster) {
  const codePoints = Array.from(cluster.replace(/\p{DI}/gu, ''), (each) => each.codePointAt(0));
  const hasCluster = ({ face }) => codePoints.every((each) => face.hasGlyphForCodePoint(each));
  const fontPath = FONT_PATHS[fontName].find((each) => hasCluster(loadFont(each)));
  return fontPath ? loadFont(fontPath) : null;
}

/** Returns the width of `text` in ems. It is shaped word by word, as pdfkit shapes it. */
export function measureText({ face, wordWidths }, text) {
  let width = 0;
  for (const word of text.split(/(?<= )/)) {
    if (!wordWidths.has(word))
      wordWidths.set(word, face.layout(word).advanceWidth / face.unitsPerEm);
    width += wordWidths.get(word);
  }
  return width;
}
