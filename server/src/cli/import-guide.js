import { Command } from 'commander';
import { publishGuide } from '../features/publishing/index.js';
import { withContext } from './with-context.js';

export const importGuideCommand = new Command('import-guide')
  .description('check the install guide and publish it as a new version')
  .argument('<directory>', 'a directory of Markdown files and images')
  .action(async (directory) => {
    const { version, isChanged, sectionCount, imageCount } = await withContext((context) =>
      publishGuide(context, directory),
    );
    console.log(
      isChanged
        ? `Published guide version ${version} (sections: ${sectionCount}, images: ${imageCount}).`
        : `Guide version ${version} already has this content.`,
    );
  });
