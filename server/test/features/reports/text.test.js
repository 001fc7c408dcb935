import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumWidths } from '../../../src/features/reports/pdf/text-runs.js';
import { layOutText } from '../../../src/features/reports/pdf/text.js';
import { TEXT_STYLES } from '../../../src/features/reports/pdf/theme.js';

const WIDTH = 200;

const NAMES_BY_SCRIPT = {
  'Simplified Chinese': '张伟',
  'Traditional Chinese': '陳大文',
  Japanese: '髙橋さくら',
  Korean: '김민준',
  Cyrillic: 'Иван',
  Greek: 'Γιώργος',
  Arabic: 'محمد',
  Hebrew: 'שָׂרָה',
  Devanagari: 'प्रिया',
  Bengali: 'রবীন্দ্রনাথ',
  Tamil: 'கார்த்திக்',
  Thai: 'สมชาย',
  Armenian: 'Մկրտչյան',
  Georgian: 'გიორგი',
  Ethiopic: 'ኃይሌ',
  Gurmukhi: 'ਹਰਪ੍ਰੀਤ',
  Gujarati: 'ધર્મેન્દ્ર',
  Telugu: 'శ్రీనివాస్',
  Kannada: 'ಲಕ್ಷ್ಮಿ',
  Malayalam: 'ഉണ്ണികൃഷ്ണൻ',
  Sinhala: 'ප්‍රියන්ත',
  Khmer: 'ស្រីពៅ',
  Lao: 'ສົມພອນ',
  Myanmar: 'အောင်ဆန်း',
  Oriya: 'ସୁବ୍ରତ',
  'Ol Chiki': 'ᱨᱚᱜᱷᱩ',
  'Meetei Mayek': 'ꯃꯤꯇꯩ',
  Tibetan: 'བསྟན་འཛིན',
  Mongolian: 'ᠪᠠᠲᠤ',
  Thaana: 'މުޙައްމަދު',
  Syriac: 'ܐܦܪܝܡ',
  'N’Ko': 'ߞߊ߲ߕߍ',
  Tifinagh: 'ⵎⴰⵙⵉⵏ',
  Cherokee: 'ᏍᏏᏉᏯ',
  'Canadian syllabics': 'ᐃᓄᒃᑎᑐᑦ',
  'extended Latin': 'Ɔsɛe Ɗanjuma Ọláṣùpọ̀',
  'technical symbols': '⌀ ⏚ ⎓ ∓ ⏻',
  emoji: '👍',
};

const getLineText = ({ runs }) => runs.map(({ text }) => text).join('');

/** Returns the first line's runs, from left to right. */
const listRunTexts = (text) => layOutText({ text }, WIDTH)[0].runs.map((run) => run.text);

for (const [script, text] of Object.entries(NAMES_BY_SCRIPT)) {
  test(`has a glyph for each character of ${script}`, () => {
    const [{ runs }] = layOutText({ text, style: TEXT_STYLES.strong }, WIDTH);

    const glyphIds = runs
      .flatMap((run) => run.font.face.layout(run.text).glyphs)
      .map(({ id }) => id);

    assert.ok(glyphIds.length > 0 && !glyphIds.includes(0), `glyph ids: ${glyphIds}`);
    assert.doesNotMatch(getLineText({ runs }), /U\+/);
  });
}

test('orders Hebrew words from right to left', () => {
  assert.deepEqual(listRunTexts('שרה כהן'), ['כהן', ' ', 'שרה']);
});

test('orders Syriac words from right to left', () => {
  assert.deepEqual(listRunTexts('ܐܦܪ ܣܘ'), ['ܣܘ', ' ', 'ܐܦܪ']);
});

test('prints the code point of a character that no font has', () => {
  assert.equal(listRunTexts('𠮷田').join(''), '[U+20BB7]田');
});

test('keeps a letter whose combining mark no font has with it', () => {
  assert.equal(listRunTexts('ж\u0E31').join(''), 'ж[U+0E31]');
});

test('mirrors brackets in right-to-left text, and keeps a number in order', () => {
  assert.deepEqual(listRunTexts('חדר (12)'), ['(', '12', ') ', 'חדר']);
});

test('wraps 4,000 characters with no space without losing one', () => {
  const text = 'abcdefghij'.repeat(400);

  assert.equal(layOutText({ text }, WIDTH).map(getLineText).join(''), text);
});

test('wraps Thai, which has no spaces, within the width', () => {
  const lines = layOutText({ text: 'ผู้จัดการร้าน'.repeat(20) }, WIDTH);

  assert.ok(lines.every(({ runs }) => sumWidths(runs) <= WIDTH));
});

test('ends the last line with an ellipsis when the text exceeds maxLineCount', () => {
  const lines = layOutText({ text: 'one\ntwo\nthree', maxLineCount: 2 }, WIDTH);

  assert.deepEqual(lines.map(getLineText), ['one', 'two…']);
});
