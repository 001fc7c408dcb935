import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { normalizeText, removeUnstorableCharacters } from '../../domain/text.js';
import { createTestContext } from '../support/environment.js';

const { context, close } = await createTestContext();
after(close);

for (const [text, expectedText] of [
  ['Café OLÉ', 'cafe ole'],
  ['Cafe\u0301', 'cafe'],
  ["Rio's Rio’s Rio´s Rioʼs", 'rios rios rios rios'],
  [' Burger \t Barn\u00A0#2\nEast ', 'burger barn #2 east'],
  ['Łódź Øst İzmir', 'lodz ost izmir'],
  ['ＴＳ－３１０', 'ts-310'],
  ['北京 100%', '北京 100%'],
]) {
  test(`normalizes ${JSON.stringify(text)} alike in JavaScript and in SQL`, async () => {
    const { rows } = await context.pool.query('SELECT normalize_text($1) AS text', [text]);

    assert.deepEqual([normalizeText(text), rows[0].text], [expectedText, expectedText]);
  });
}

test('removes NUL and lone surrogates', () => {
  assert.equal(removeUnstorableCharacters('a\0b\uD83Dc\uDC4Dd'), 'abcd');
});

test('keeps a surrogate pair', () => {
  assert.equal(removeUnstorableCharacters('👍'), '👍');
});
