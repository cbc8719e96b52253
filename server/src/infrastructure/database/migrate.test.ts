import { readdirSync } from 'node:fs';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../../dev/database.js';
import { createThrowawayDatabase } from '../../../dev/throwaway-database.js';
import { migrateDatabase } from './migrate.js';

it('applies each migration once when three processes migrate concurrently', async () => {
  const databaseUrl = await createThrowawayDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end().then(() => dropDatabase(databaseUrl)));

  await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  const migrationFiles = readdirSync(new URL('../../../migrations', import.meta.url)).filter((name) =>
    name.endsWith('.sql'),
  );
  expect((await client.query('select from drizzle.__drizzle_migrations')).rowCount).toBe(migrationFiles.length);
});
