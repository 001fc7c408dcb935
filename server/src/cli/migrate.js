import { Command } from 'commander';
import { readConfig } from '../config.js';
import { migrateDatabase } from '../infrastructure/database/migrate.js';

export const migrateCommand = new Command('migrate')
  .description('apply pending database migrations, as the server does when it starts')
  .action(async () => {
    const names = await migrateDatabase(readConfig(process.env).databaseUrl);
    console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date.');
  });
