import fs from 'node:fs/promises';
import { formatInvitationCsv } from '../features/exports/invitation-export.js';
import { createImportCommand, importFile } from './import-command.js';
import { withContext } from './with-context.js';

/** Creates the links file first, because a link cannot be read again after the import. */
async function importWithLinks(context, filePath, options) {
  await fs.writeFile(options.links, '', { flag: 'wx', mode: 0o600 });
  let invitations = [];
  try {
    invitations = (await importFile(context, 'accounts', filePath, options)).invitations ?? [];
  } finally {
    if (invitations.length === 0) await fs.rm(options.links);
  }
  if (invitations.length > 0) {
    await fs.writeFile(options.links, formatInvitationCsv(context.config, invitations));
    console.log(`The invitation links are in ${options.links}.`);
  }
}

export const importAccountsCommand = createImportCommand('accounts')
  .description('invite the people in a file, and correct the names and firms of those who exist')
  .option('--links <file>', 'the new CSV file for the invitation links', 'invitation-links.csv')
  .action((filePath, options) =>
    withContext((context) =>
      options.dryRun
        ? importFile(context, 'accounts', filePath, options)
        : importWithLinks(context, filePath, options),
    ),
  );
