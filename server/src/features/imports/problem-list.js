const MAX_PROBLEM_COUNT = 100;

/**
 * @typedef {object} Problem
 * @property {number | null} rowNumber The row as a spreadsheet numbers it.
 * @property {string | null} column
 * @property {string} message Text for the person who imports the file.
 */

/** Collects the first problems of a file, so that a file of bad rows gives a readable report. */
export function createProblemList() {
  const problems = [];
  const isFull = () => problems.length >= MAX_PROBLEM_COUNT;
  return {
    isFull,
    /** @param {Problem} problem */
    add(problem) {
      if (!isFull()) problems.push(problem);
    },
    /** @returns {Problem[]} in row order */
    getAll: () => problems.toSorted((first, second) => first.rowNumber - second.rowNumber),
  };
}

/** Formats where a problem is, such as `Row 4, column “Date”`; empty for the whole file. */
export function formatLocation({ rowNumber, column }) {
  return [rowNumber && `Row ${rowNumber}`, column && `column “${column}”`]
    .filter(Boolean)
    .join(', ');
}

/** Returns a problem in the column `key` of `row`, or in the whole row when `key` is `null`. */
export function createProblem(table, row, key, message) {
  return { rowNumber: row.rowNumber, column: table.columnNames[key] ?? null, message };
}
