import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCountCell } from '../../../src/features/imports/cell.js';
import { readTable } from '../../../src/features/imports/table.js';

const COLUMNS = [
  { key: 'name', names: ['Site name'], isRequired: true, parse: String },
  { key: 'count', names: ['Count'], parse: parseCountCell },
];

function readText(text) {
  return readTable(Buffer.from(text), COLUMNS);
}

const EQUIVALENT_FILES = {
  'a byte order mark': '\uFEFFSite name,Count\nCafé,2\n',
  'CRLF line ends': 'Site name,Count\r\nCafé,2\r\n',
  'mixed line ends': 'Site name,Count\r\nCafé,2\n\r',
  semicolons: 'Site name;Count\nCafé;2',
  tabs: 'Site name\tCount\nCafé\t2',
  'another header spelling': ' SITE_NAME , count \nCafé,2',
  'extra and reordered columns': 'Region,Count,Site name\nWest,2,Café',
  'empty rows': '\nSite name,Count\n,\n\nCafé,2\n ,\n',
  'a title that has another delimiter': 'Installs, March, West\n\nSite name;Count\nCafé;2',
  'a repeated header': 'Site name,Count\nSite name,Count\nCafé,2',
  'decomposed accents': 'Site name,Count\nCafe\u0301,2',
};

for (const [description, text] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${description}`, async () => {
    const { rows, errors } = await readText(text);

    assert.deepEqual(errors.getAll(), []);
    assert.deepEqual(
      rows.map(({ name, count }) => [name, count]),
      [['Café', 2]],
    );
  });
}

const UNREADABLE_FILES = [
  ['Windows-1252', Buffer.from('Site name\nCafé', 'latin1'), /CSV UTF-8/],
  ['UTF-16', Buffer.from('Site name\nCafe', 'utf16le'), /CSV UTF-8/],
  ['no content', '', /is empty/],
  ['only a header', 'Site name,Count\n', /no rows/],
  ['a missing column', 'Count\n2', /no column named “Site name”/],
  ['a duplicate column', 'Site name,Count,count\nA,1,2', /mean the same/],
  ['too many rows', `Site name\nA${'\n'.repeat(1_100_000)}`, /more than 1,100,000 rows/],
  ['an overlong line', `Site name\nA${','.repeat(100_000)}`, /more than 100,000 characters/],
  ['an unclosed quotation mark', 'Site name,Count\nA,1\n"B,2\nC,3', /Row 3 has a quotation mark/],
];

for (const [description, content, expectedMessage] of UNREADABLE_FILES) {
  test(`rejects a file with ${description}`, async () => {
    await assert.rejects(readText(content), expectedMessage);
  });
}

test('locates an error by spreadsheet row and by the file’s own column name', async () => {
  const { errors } = await readText('Title\nSite name,COUNT\n"Two\nlines",1\n\nB,1.5');

  const [{ rowNumber, column }] = errors.getAll();
  assert.deepEqual([rowNumber, column], [5, 'COUNT']);
});

test('rejects a row that an unquoted delimiter has shifted', async () => {
  const { errors } = await readText('Site name,Count\nStore,12,3');

  assert.match(errors.getAll()[0].message, /header has 2 cells, but this row has 3/);
});

test('rejects a truncated row', async () => {
  const { errors } = await readText('Site name,Count\nStore');

  assert.match(errors.getAll()[0].message, /this row has 1/);
});

test('warns about a column that it ignores', async () => {
  const { warnings } = await readText('Site name,Cuont\nStore,2');

  assert.match(warnings.getAll()[0].message, /“Cuont”/);
});

test('stops after 100 errors', async () => {
  const { errors } = await readText(`Site name,Count\n${'Store,many\n'.repeat(500)}`);

  assert.equal(errors.getAll().length, 100);
});

test('keeps every row and its number in a file of several batches', async () => {
  const names = Array.from({ length: 12_000 }, (_, index) => `Store\n${index + 2}`);

  const { rows } = await readText(`Site name\n${names.map((name) => `"${name}"`).join('\n')}`);

  assert.deepEqual(
    rows,
    names.map((name, index) => ({ rowNumber: index + 2, name })),
  );
});

test('names the row of an unclosed quotation mark in a later batch', async () => {
  const text = `Site name\n${'Store\n'.repeat(7000)}"Store\n`;

  await assert.rejects(readText(text), /Row 7002 has a quotation mark/);
});
