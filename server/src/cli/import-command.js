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
  for (const batch of getBatches(rows)) {
    console.log(batch.map((row) => JSON.stringify(row.values)).join('\n'));
  }
}

function reportPlan(kind, plan, isPreview) {
  for (const warning of plan.warnings) console.error(`Warning: ${formatProblem(warning)}`);
  if (plan.errors.length > 0) {
    for (const error of plan.errors) console.error(formatProblem(error));
    if (plan.hasMoreErrors) console.error(`Stopped after ${plan.errors.length} errors.`);
    console.error('Nothing was imported.');
    process.exitCode = 1;
  } else if (isPreview) {
    printRows(plan.rows);
    console.error(`Dry run: ${formatSummary(kind, plan.counts, { isPreview })}`);
  } else {
    console.log(formatSummary(kind, plan.counts));
  }
}

/** @param {'installs' | 'serials'} kind */
export function createImportCommand(kind) {
  return new Command(`import-${kind}`)
    .argument('<file>', 'a UTF-8 CSV file')
    .option('--dry-run', 'check the file and print its rows as JSON Lines, changing nothing')
    .action(async (filePath, { dryRun = false }) => {
      const file = { kind, fileName: path.basename(filePath), content: await readFile(filePath) };
      const plan = await withContext((context) =>
        dryRun ? previewImport(context, file) : runImport(context, file),
      );
      reportPlan(kind, plan, dryRun);
    });
}
