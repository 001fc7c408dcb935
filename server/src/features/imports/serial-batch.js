import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordKeyAuditEvent } from '../api-keys/service.js';
import { findLatestTemplate } from '../templates/queries.js';
import { CellError } from './cell.js';
import { planSerialRows, serialImporter } from './serial-importer.js';
import { formatSummary } from './summary.js';

const OUTCOMES = { add: 'added', update: 'updated', skip: 'unchanged' };

/** Keeps the first problem of every row, unlike a file's list, which stops at a limit. */
function createProblemsByRow() {
  const messages = new Map();
  return {
    isFull: () => false,
    add: ({ rowNumber, message }) => messages.set(rowNumber, messages.get(rowNumber) ?? message),
    getMessage: (rowNumber) => messages.get(rowNumber),
  };
}

/** Parses the items as the cells of a file are parsed. Rows are numbered from 1. */
function createTable(items) {
  const [errors, warnings] = [createProblemsByRow(), createProblemsByRow()];
  const rows = items.flatMap((item, index) => {
    const rowNumber = index + 1;
    try {
      const cells = serialImporter.columns.map(({ key, parse }) => [
        key,
        parse((item[key] ?? '').trim()),
      ]);
      return { ...Object.fromEntries(cells), rowNumber };
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errors.add({ rowNumber, message: error.message });
      return [];
    }
  });
  return { rows, errors, warnings, columnNames: {} };
}

/** An item that repeats a rejected one is rejected for the same reason. */
function rejectRepeats({ errors }, plannedRows) {
  for (const row of plannedRows) {
    const message = errors.getMessage(row.rowNumber);
    if (message) row.repeatRowNumbers?.forEach((rowNumber) => errors.add({ rowNumber, message }));
  }
}

async function recordImport(client, key, rows) {
  const countRows = (expectedAction) =>
    rows.filter(({ action }) => action === expectedAction).length;
  const counts = { add: countRows('add'), update: countRows('update'), skip: 0, refuse: 0 };
  if (counts.add + counts.update === 0) return;
  const text = formatSummary('serials', counts);
  await recordKeyAuditEvent(client, key, { type: 'platform_sent_serials', text });
}

/**
 * Registers shipped serials by the rules of the file import. A rejected item does not affect the others.
 * @param {{ serial: string, equipmentType: string, model?: string | null }[]} items
 * @returns {Promise<{ serial: string, outcome: string, message?: string }[]>} in the order of `items`
 */
export function importSerialBatch({ pool }, key, items) {
  return withTransaction(pool, async (client) => {
    await serialImporter.acquireLock(client);
    const template = await findLatestTemplate(client);
    if (!template) throw new AppError('surveys_not_published');
    const table = createTable(items);
    const plannedRows = await planSerialRows(client, table, template);
    rejectRepeats(table, plannedRows);
    const rows = plannedRows.filter(({ rowNumber }) => !table.errors.getMessage(rowNumber));
    await serialImporter.applyImport(client, rows);
    await recordImport(client, key, rows);

    // A repeat of an earlier item has no row.
    const actions = new Map(rows.map(({ rowNumber, action }) => [rowNumber, action]));
    return items.map(({ serial }, index) => {
      const error = table.errors.getMessage(index + 1);
      if (error) return { serial, outcome: 'rejected', message: error };
      const outcome = OUTCOMES[actions.get(index + 1) ?? 'skip'];
      return { serial, outcome, message: table.warnings.getMessage(index + 1) };
    });
  });
}
