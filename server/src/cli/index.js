import { program } from 'commander';
import { createAdminCommand } from './create-admin.js';
import { importAccountsCommand } from './import-accounts.js';
import { importGuideCommand } from './import-guide.js';
import { importInstallsCommand } from './import-installs.js';
import { importSerialsCommand } from './import-serials.js';
import { importTemplatesCommand } from './import-templates.js';
import { migrateCommand } from './migrate.js';

program.name('npm run cli --').description('Administers a Lineset server.');
program.addCommand(migrateCommand);
program.addCommand(createAdminCommand);
program.addCommand(importGuideCommand);
program.addCommand(importTemplatesCommand);
program.addCommand(importInstallsCommand);
program.addCommand(importSerialsCommand);
program.addCommand(importAccountsCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection is an AggregateError, which has a code and an empty message.
  program.error(error.message || error.code);
}
