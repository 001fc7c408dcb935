import { Option } from 'commander';
import { DATE_ORDERS } from '../features/imports/date-cell.js';
import { createImportCommand } from './import-command.js';

export const importInstallsCommand = createImportCommand('installs')
  .description('add and change sites and installs from a schedule')
  .addOption(
    new Option('--date-order <order>', 'how to read a date such as 03/04/27').choices(
      Object.keys(DATE_ORDERS),
    ),
  );
