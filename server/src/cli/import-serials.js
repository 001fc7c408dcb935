import { createImportCommand } from './import-command.js';

export const importSerialsCommand = createImportCommand('serials').description(
  'add shipped serials to the device registry from a spreadsheet',
);
