import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { acquireAdvisoryLock } from '../../infrastructure/database/transaction.js';
import { EQUIPMENT_LABELS, getEquipmentNoun } from '../../infrastructure/labels.js';
import { findRegisteredSerials, upsertSerials } from '../registry/queries.js';
import { getBatches } from './batches.js';
import { CellError, parseTextCell, quoteCell, unescapeExportedText } from './cell.js';
import { getEquipmentNames } from './equipment-names.js';
import { normalizeName } from './header.js';
import { createProblem } from './problem-list.js';
import { checkSerial, parseSerialCell } from './serial-cell.js';
import { readTable } from './table.js';

const MAX_MODEL_LENGTH = 120;

const EQUIPMENT_TYPES_BY_NAME = new Map(
  EQUIPMENT_TYPES.flatMap((equipmentType) =>
    getEquipmentNames(equipmentType).map((name) => [normalizeName(name), equipmentType]),
  ),
);

function parseEquipmentTypeCell(text) {
  const equipmentType = EQUIPMENT_TYPES_BY_NAME.get(normalizeName(text));
  if (!equipmentType) {
    const names = EQUIPMENT_TYPES.map(getEquipmentNoun).join(', ');
    throw new CellError(`${quoteCell(text)} is not an equipment type. Use one of: ${names}.`);
  }
  return equipmentType;
}

const COLUMNS = [
  {
    key: 'serial',
    names: ['Serial', 'Serial number', 'Serial no', 'S/N'],
    isRequired: true,
    parse: parseSerialCell,
  },
  {
    key: 'equipmentType',
    names: ['Equipment type', 'Device type', 'Type'],
    isRequired: true,
    parse: parseEquipmentTypeCell,
  },
  {
    key: 'model',
    names: ['Model', 'Model number'],
    parse: (text) => parseTextCell(unescapeExportedText(text), { maxLength: MAX_MODEL_LENGTH }),
  },
];

/** Returns the row with its serial normalized, or `null` when it is invalid or a repeat. */
function checkRow(row, { table, serialSteps, rowsBySerial }) {
  const serialStep = serialSteps.get(row.equipmentType);
  if (!serialStep) {
    const message = `The published templates have no ${getEquipmentNoun(row.equipmentType)}.`;
    table.errors.add(createProblem(table, row, 'equipmentType', message));
    return null;
  }
  const { serial, error, warning } = checkSerial(row.serial, serialStep);
  if (warning) table.warnings.add(createProblem(table, row, 'serial', warning));
  if (error) {
    table.errors.add(createProblem(table, row, 'serial', error));
    return null;
  }

  const { rowNumber, equipmentType, model = null } = row;
  const firstRow = rowsBySerial.get(serial);
  if (!firstRow) return { rowNumber, values: { serial, equipmentType, model }, action: 'add' };

  const fact = `${serial} is also in row ${firstRow.rowNumber}`;
  if (firstRow.values.equipmentType === equipmentType && firstRow.values.model === model) {
    (firstRow.repeatRowNumbers ??= []).push(rowNumber);
    table.warnings.add(createProblem(table, row, 'serial', `${fact}, and is imported once.`));
  } else {
    const message = `${fact}, with another type or model. Delete the wrong row.`;
    table.errors.add(createProblem(table, row, 'serial', message));
  }
  return null;
}

/** A file can correct the model of any serial, and the type of one that is not commissioned. */
function compareWithRegistry(row, registered, table) {
  const { serial, equipmentType, model } = row.values;
  if (equipmentType === registered.equipmentType) {
    return model === null || model === registered.model ? 'skip' : 'update';
  }
  const fact = `${serial} is registered as a ${getEquipmentNoun(registered.equipmentType)}`;
  if (registered.isBound) {
    const message = `${fact} and is commissioned. Release it in the registry before changing its type.`;
    table.errors.add(createProblem(table, row, 'equipmentType', message));
  } else {
    const message = `${fact}. It becomes a ${getEquipmentNoun(equipmentType)}.`;
    table.warnings.add(createProblem(table, row, 'equipmentType', message));
  }
  return 'update';
}

function listChanges({ equipmentType, model }, registered) {
  return [
    {
      label: 'Type',
      from: EQUIPMENT_LABELS[registered.equipmentType],
      to: EQUIPMENT_LABELS[equipmentType],
    },
    { label: 'Model', from: registered.model, to: model ?? registered.model },
  ].filter(({ from, to }) => from !== to);
}

/** Returns the planned row of each distinct valid serial, and adds the problems to `table`. */
export async function planSerialRows(client, table, template) {
  const serialSteps = new Map(
    template.steps.filter((step) => step.isSerial).map((step) => [step.equipmentType, step]),
  );
  const rowsBySerial = new Map();
  for (const batch of getBatches(table.rows)) {
    if (table.errors.isFull()) break;
    const serials = [];
    for (const tableRow of batch) {
      const row = checkRow(tableRow, { table, serialSteps, rowsBySerial });
      if (!row) continue;
      rowsBySerial.set(row.values.serial, row);
      serials.push(row.values.serial);
    }
    for (const registered of await findRegisteredSerials(client, serials)) {
      const row = rowsBySerial.get(registered.serial);
      row.action = compareWithRegistry(row, registered, table);
      if (row.action === 'update') row.changes = listChanges(row.values, registered);
    }
  }
  return [...rowsBySerial.values()];
}

/** @type {import('./service.js').Importer} */
export const serialImporter = {
  columns: COLUMNS,
  needsTemplate: true,
  auditEventType: 'serials_imported',
  acquireLock: (client) => acquireAdvisoryLock(client, 'registry'),

  async planImport(client, content, { template, ...options }) {
    const table = await readTable(content, COLUMNS, options);
    return { ...table, rows: await planSerialRows(client, table, template) };
  },

  async applyImport(client, rows) {
    const changedRows = rows.filter(({ action }) => action === 'add' || action === 'update');
    for (const batch of getBatches(changedRows)) {
      await upsertSerials(
        client,
        batch.map((row) => row.values),
      );
    }
    return {};
  },
};
