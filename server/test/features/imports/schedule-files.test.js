import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { previewImport } from '../../../src/features/imports/service.js';
import { createTestContext } from '../../support/environment.js';
import { createTestAccount } from '../../support/factories.js';
import { insertFileTemplate } from '../../support/file-fixtures.js';
import { createScheduleRow, createWorkbook, formatCsv } from '../../support/spreadsheets.js';

const { context, close } = await createTestContext();
after(close);
await insertFileTemplate(context);

const previewFile = (content, options) =>
  previewImport(context, { kind: 'installs', content, options });
const previewDates = (dates, options) =>
  previewFile(formatCsv(dates.map((date) => createScheduleRow({ Date: date }))), options);
const getDates = ({ rows }) => rows.map(({ values }) => values.scheduledDate);

const ROW = createScheduleRow();
const HEADER = Object.keys(ROW);
const RECORD = Object.values({ ...ROW, Date: new Date('2027-03-04') });

test('reads a column of US dates in the one order that fits them all', async () => {
  const dates = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

  const plan = await previewDates(dates.map((day) => `03/${day}/27`));

  assert.deepEqual(
    getDates(plan),
    dates.map((day) => `2027-03-${day}`),
  );
  assert.match(plan.dateNote, /month\/day\/year/);
});

test('asks once when the dates do not settle their order', async () => {
  const { errors, dateQuestion } = await previewDates(['03/04/2027', '05/04/2027', '2027-03-15']);

  assert.equal(errors.length, 1);
  assert.deepEqual(dateQuestion.readings, [
    { date: '2027-04-03', order: 'dmy' },
    { date: '2027-03-04', order: 'mdy' },
  ]);
});

test('reads dates in the chosen order', async () => {
  const plan = await previewDates(['03/04/2027'], { dateOrder: 'dmy' });

  assert.deepEqual(getDates(plan), ['2027-04-03']);
});

test('rejects a date that contradicts the chosen order', async () => {
  const { errors } = await previewDates(['03/15/2027'], { dateOrder: 'dmy' });

  assert.match(errors[0].message, /is not a day\/month\/year date/);
});

test('rejects an ambiguous date in a column that mixes orders', async () => {
  const { errors } = await previewDates(['03/15/2027', '15/03/2027', '03/04/2027']);

  assert.match(errors[0].message, /3 April 2027 or 4 March 2027/);
});

for (const line of ['Total,,,,,,2', 'Grand total:,1 site,,,,,2', ',,,,,,2', 'TOTAL,2']) {
  test(`skips the total row ${line} with a note`, async () => {
    const { errors, warnings } = await previewFile(Buffer.from(`${formatCsv([ROW])}\n${line}`));

    assert.deepEqual([errors, warnings[0].message], [[], 'This is a total, and is skipped.']);
  });
}

test('does not take an incomplete row of Total Wine for a total', async () => {
  const { errors } = await previewFile(formatCsv([{ ...ROW, Site: 'Total Wine', Date: '' }]));

  assert.equal(errors[0].column, 'Date');
});

test('reads Technician email beside a Technician column', async () => {
  const { email } = await createTestAccount(context);

  const plan = await previewFile(
    formatCsv([{ Technician: 'Sam', ...ROW, 'Technician email': email }]),
  );

  assert.equal(plan.rows[0].values.technicianEmail, email);
});

test('reads a workbook like the same CSV file', async () => {
  const workbookPlan = await previewFile(await createWorkbook({ Schedule: [HEADER, RECORD] }));
  const csvPlan = await previewFile(formatCsv([{ ...ROW, Date: '2027-03-04' }]));

  assert.deepEqual(workbookPlan.rows[0].values, csvPlan.rows[0].values);
});

test('numbers a workbook’s rows as the spreadsheet does', async () => {
  const workbook = await createWorkbook({ Schedule: [[], ['March'], [], HEADER, [], RECORD] });

  assert.equal((await previewFile(workbook)).rows[0].rowNumber, 6);
});

test('names the sheets that it leaves out', async () => {
  const workbook = await createWorkbook({ Notes: [['Read me']], Schedule: [HEADER, RECORD] });

  const { warnings } = await previewFile(workbook);

  assert.equal(warnings[0].message, 'Only the sheet “Schedule” is imported, not “Notes”.');
});

/** Previews a workbook of one sheet, whose XML `editXml` has changed. */
async function previewEditedSheet(records, editXml) {
  const parts = unzipSync(await createWorkbook({ Schedule: records }));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  parts[sheetPath] = strToU8(editXml(strFromU8(parts[sheetPath])));
  return previewFile(Buffer.from(zipSync(parts)));
}

test('says that it includes the rows that a filter hides', async () => {
  const records = Array.from({ length: 4 }, () => Object.values(createScheduleRow()));

  const { rows, warnings } = await previewEditedSheet([HEADER, ...records], (xml) =>
    xml.replace(/<row r="[35]"/g, '$& hidden="1"'),
  );

  assert.equal(rows.length, 4);
  assert.match(warnings[0].message, /includes 2 rows that are hidden.*first is row 3/);
});

test('does not count a hidden title or a hidden empty row', async () => {
  const { warnings } = await previewEditedSheet([['March'], HEADER, [], RECORD], (xml) =>
    xml.replace(/<row r="[13]"/g, '$& hidden="1"'),
  );

  assert.deepEqual(warnings, []);
});

test('rejects a workbook’s #N/A, which is not an empty cell', async () => {
  const errorCell = '<c r="G2" t="e"><f>VLOOKUP(A2,X:Y,2,0)</f><v>#N/A</v></c>';

  const { errors } = await previewEditedSheet([HEADER, RECORD], (xml) =>
    xml.replace(/<c r="G2".*?<\/c>/, errorCell),
  );

  assert.match(errors[0].message, /#N\/A/);
});

test('rejects a serial that a workbook holds as a rounded number', async () => {
  const content = await createWorkbook({
    Serials: [
      ['Serial', 'Type'],
      [1.23456789012345e15, 'Sensor'],
    ],
  });

  const { errors } = await previewImport(context, { kind: 'serials', content });

  assert.match(errors[0].message, /loses digits/);
});

test('rejects a workbook that is cut short', async () => {
  const workbook = await createWorkbook({ Schedule: [HEADER, RECORD] });

  assert.match((await previewFile(workbook.subarray(0, 500))).errors[0].message, /is damaged/);
});
