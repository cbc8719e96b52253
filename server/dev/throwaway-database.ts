import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, getDatabaseUrl, replaceDatabaseName } from './database.js';

/** Creates a database with a random name beside the one of DATABASE_URL, and returns its URL. */
export async function createThrowawayDatabase(templateName?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `prijato_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}
