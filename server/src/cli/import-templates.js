import { Command } from 'commander';
import { publishTemplates } from '../features/publishing/index.js';
import { withContext } from './with-context.js';

export const importTemplatesCommand = new Command('import-templates')
  .description('check survey templates and publish them as a new version')
  .argument('<file>', 'a JSON file of steps')
  .action(async (filePath) => {
    const { version, isChanged, stepCount } = await withContext((context) =>
      publishTemplates(context, filePath),
    );
    console.log(
      isChanged
        ? `Published template version ${version} (steps: ${stepCount}).`
        : `Template version ${version} already has this content.`,
    );
  });
