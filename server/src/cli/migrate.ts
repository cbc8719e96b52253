import type { Command } from 'commander';
import { z } from 'zod';
import { parseSettings } from '../infrastructure/config/config.js';
import { databaseUrlSchema } from '../infrastructure/config/setting-schemas.js';
import { migrateDatabase } from '../infrastructure/database/migrate.js';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply pending database migrations; needs only DATABASE_URL')
    .action(async () => {
      const { DATABASE_URL } = parseSettings(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
      await migrateDatabase(DATABASE_URL);
    });
}
