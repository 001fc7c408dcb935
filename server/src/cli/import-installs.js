import { createImportCommand } from './import-command.js';

export const importInstallsCommand = createImportCommand('installs').description(
  'create sites and installs from a CSV file',
);
