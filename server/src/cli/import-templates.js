import { Command } from 'commander';
import { publishTemplates } from '../features/publishing/index.js';
import { withContext } from './with-context.js';

export const importTemplatesCommand = new Command('import-templates')
  .description('check survey templates and publish them as a new version')
  .argument('<file>', 'a JSON file of steps')
  .option('--move-installs', 'also move the installs that have not started to that version')
  .option('--replace-office-edits', 'publish even if that undoes edits made in the back office')
  .action(async (filePath, { moveInstalls, replaceOfficeEdits }) => {
    const { version, isChanged, stepCount, movedCount } = await withContext((context) =>
      publishTemplates(context, filePath, {
        shouldMoveInstalls: moveInstalls,
        shouldReplaceOfficeEdits: replaceOfficeEdits,
      }),
    );
    console.log(
      isChanged
        ? `Published template version ${version} (steps: ${stepCount}).`
        : `Template version ${version} already has this content.`,
    );
    if (moveInstalls) console.log(`Moved to that version (installs: ${movedCount}).`);
  });
