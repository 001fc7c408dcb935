import { CellError, quoteCell } from './cell.js';
import { DATE_ORDERS, findDateReadings, parseDateCell } from './date-cell.js';
import { createProblem } from './problem-list.js';

const ORDERS = Object.keys(DATE_ORDERS);

const getDates = (readings) => new Set(readings.map(({ date }) => date));

/** Returns the orders in which every numeric date of a column can be read. */
function findCommonOrders(readingLists) {
  const numericLists = readingLists.filter((readings) => readings.some(({ order }) => order));
  return ORDERS.filter((order) =>
    numericLists.every((readings) => readings.some((reading) => reading.order === order)),
  );
}

/**
 * Decides how a column's numeric dates are read.
 * @returns {{ orders?: string[], question?: { text: string, readings: object[] }, note?: string }}
 */
function resolveDateOrder(readingsByText, chosenOrder) {
  const ambiguousEntries = [...readingsByText].filter(([, each]) => getDates(each).size > 1);
  if (chosenOrder) {
    return { orders: [chosenOrder], note: `Dates are read as ${DATE_ORDERS[chosenOrder]}.` };
  }
  const orders = findCommonOrders([...readingsByText.values()]);
  // A column that mixes orders determines none, so each of its ambiguous dates is an error.
  if (ambiguousEntries.length === 0 || orders.length === 0) return {};

  for (const [text, allReadings] of ambiguousEntries) {
    const readings = allReadings.filter(({ order }) => orders.includes(order));
    if (getDates(readings).size > 1) return { question: { text, readings } };
  }
  const note = `Dates are read as ${DATE_ORDERS[orders[0]]}, the only order that fits all of them.`;
  return { orders, note };
}

/**
 * Replaces the text in the column `key` of each row with its `YYYY-MM-DD`, and drops the rows that
 * have none. Sets `table.dateNote`, or `table.dateQuestion` when the planner must choose the order.
 * @param {import('./table.js').Table} table
 * @param {{ today: Date, dateOrder?: keyof DATE_ORDERS }} options
 */
export function parseDateColumn(table, key, { today, dateOrder }) {
  // A schedule repeats few dates, and each one is tried against a dozen formats.
  const texts = new Set(table.rows.map((row) => row[key]));
  const readingsByText = new Map([...texts].map((text) => [text, findDateReadings(text, today)]));
  const { orders, question = null, note = null } = resolveDateOrder(readingsByText, dateOrder);
  Object.assign(table, { dateQuestion: question, dateNote: note });

  if (question) {
    const choices = question.readings.map(({ order }) => DATE_ORDERS[order]).join(' or ');
    const message = `The dates could be ${choices}, as in ${quoteCell(question.text)}.`;
    table.errors.add({ rowNumber: null, column: table.columnNames[key], message });
    table.rows = [];
    return;
  }
  table.rows = table.rows.flatMap((row) => {
    try {
      const readings = readingsByText.get(row[key]);
      return { ...row, [key]: parseDateCell(row[key], today, { readings, orders }) };
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      table.errors.add(createProblem(table, row, key, error.message));
      return [];
    }
  });
}
