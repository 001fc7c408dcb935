import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { getBatches } from '../features/imports/batches.js';
import { formatLocation } from '../features/imports/problem-list.js';
import { previewImport, runImport } from '../features/imports/service.js';
import { formatSummary } from '../features/imports/summary.js';
import { withContext } from './with-context.js';

function formatProblem(problem) {
  const location = formatLocation(problem);
  return location ? `${location}: ${problem.message}` : problem.message;
}

function printRows(rows) {
  for (const batch of getBatches(rows.filter(({ action }) => action !== 'refuse'))) {
    console.log(batch.map((row) => JSON.stringify(row.values)).join('\n'));
  }
}

function printErrors(plan) {
  for (const error of plan.errors) console.error(formatProblem(error));
  if (plan.hasMoreErrors) console.error(`Stopped after ${plan.errors.length} errors.`);
  if (plan.dateQuestion) {
    const flags = plan.dateQuestion.readings.map(({ order }) => `--date-order ${order}`);
    console.error(`Pass ${flags.join(' or ')}.`);
  }
  console.error('Nothing was imported.');
}

function printChanges(rows) {
  for (const { rowNumber, action, reason, changes = [] } of rows) {
    if (action === 'refuse') console.error(`Row ${rowNumber} is refused: ${reason}`);
    if (action !== 'update') continue;
    for (const { label, from, to } of changes) {
      console.error(`Row ${rowNumber}: ${label} changes from ${from ?? 'none'} to ${to ?? 'none'}`);
    }
  }
}

function printPlan(kind, plan, isPreview) {
  for (const warning of plan.warnings) console.error(`Warning: ${formatProblem(warning)}`);
  if (plan.errors.length > 0) {
    printErrors(plan);
    process.exitCode = 1;
    return;
  }
  if (plan.dateNote) console.error(plan.dateNote);
  printChanges(plan.rows);
  if (isPreview) {
    printRows(plan.rows);
    console.error(`Dry run: ${formatSummary(kind, plan.counts, { isPreview })}`);
  } else {
    console.log(formatSummary(kind, plan.counts));
  }
}

/**
 * Imports or previews a file with a command's options, and prints the result.
 * @param {'installs' | 'serials' | 'accounts'} kind
 */
export async function importFile(context, kind, filePath, { dryRun, dateOrder, skipInvalid }) {
  const file = {
    kind,
    fileName: path.basename(filePath),
    content: await readFile(filePath),
    options: { dateOrder, skipInvalid },
  };
  const plan = await (dryRun ? previewImport(context, file) : runImport(context, file));
  printPlan(kind, plan, Boolean(dryRun));
  return plan;
}

export function createImportCommand(kind) {
  return new Command(`import-${kind}`)
    .argument('<file>', 'an .xlsx file or a UTF-8 CSV file')
    .option('--dry-run', 'check the file and print its rows as JSON Lines, changing nothing')
    .option('--skip-invalid', 'refuse only the rows that have an error, and import the rest')
    .action(async (filePath, options) => {
      await withContext((context) => importFile(context, kind, filePath, options));
    });
}
