import type { TestProject } from 'vitest/node';
import { dropDatabase, getDatabaseName } from '../dev/database.js';
import { createThrowawayDatabase } from '../dev/throwaway-database.js';
import { migrateDatabase } from '../src/infrastructure/database/migrate.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = await createThrowawayDatabase();
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseName', getDatabaseName(templateUrl));
  return () => dropDatabase(templateUrl);
}
