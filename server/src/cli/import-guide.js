import { Command } from 'commander';
import { publishGuide, readGuide } from '../features/publishing/index.js';
import { formatProblem } from '../features/publishing/problems.js';
import { withContext } from './with-context.js';

const printWarning = (warning) => console.error(`Warning: ${formatProblem(warning)}`);

/** Rewrites one line of a terminal, and erases it when a stage ends. */
function printProgress({ stage, doneCount, totalCount }) {
  if (!process.stderr.isTTY) return;
  process.stderr.clearLine(0);
  if (doneCount < totalCount)
    process.stderr.write(`Converting ${stage}: ${doneCount} of ${totalCount}\r`);
}

/** Needs no database and no settings. */
async function printSections(sourcePath) {
  const { sections, images, warnings } = await readGuide(sourcePath, printProgress);
  warnings.forEach(printWarning);
  for (const section of sections) console.log(JSON.stringify(section));
  console.error(
    `Dry run (sections: ${sections.length}, images: ${images.length}). Nothing was published.`,
  );
}

async function publishSource(sourcePath, { replaceOfficeEdits }) {
  const { version, isChanged, sectionCount, imageCount } = await withContext((context) =>
    publishGuide(context, sourcePath, {
      shouldReplaceOfficeEdits: replaceOfficeEdits,
      onWarning: printWarning,
      onProgress: printProgress,
    }),
  );
  console.log(
    isChanged
      ? `Published guide version ${version} (sections: ${sectionCount}, images: ${imageCount}).`
      : `Guide version ${version} already has this content.`,
  );
}

export const importGuideCommand = new Command('import-guide')
  .description('check the install guide and publish it as a new version')
  .argument('<path>', 'a .docx, a Markdown file, or a zip or directory of Markdown and images')
  .option('--dry-run', 'convert it and print its sections as JSON Lines, changing nothing')
  .option('--replace-office-edits', 'publish even if that undoes edits made in the back office')
  .action((sourcePath, options) =>
    options.dryRun ? printSections(sourcePath) : publishSource(sourcePath, options),
  );
