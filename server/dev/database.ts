import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://prijato:prijato@127.0.0.1:5432/prijato';
const CONNECTION_TIMEOUT_MS = 3_000;
const INSUFFICIENT_PRIVILEGE = '42501';
const AUTHORIZATION_ERROR_CLASS = '28';

export class DatabaseSetupError extends Error {}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function describeSetupFailure(error: Error & { code?: string }, databaseUrl: string): string {
  const { host, username } = new URL(databaseUrl);
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${username}" may not create databases on PostgreSQL at ${host}. Grant it:
  sudo -u postgres psql -c "ALTER ROLE ${username} CREATEDB"`;
  }
  if (error.code?.startsWith(AUTHORIZATION_ERROR_CLASS)) {
    return `PostgreSQL at ${host} refused the login of the role "${username}". Correct DATABASE_URL, or create the default role:
  sudo -u postgres psql -c "CREATE ROLE prijato LOGIN CREATEDB PASSWORD 'prijato'"`;
  }
  return `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
}

/** Runs `use` on the maintenance database of the PostgreSQL server at `databaseUrl`. */
export async function withMaintenanceClient<Result>(
  databaseUrl: string,
  use: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await use(client);
  } catch (error) {
    throw new DatabaseSetupError(describeSetupFailure(error as Error, databaseUrl));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount) return;
    const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await client.query(`create database ${name} template ${template} encoding 'UTF8'`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withMaintenanceClient(databaseUrl, (client) => client.query(`drop database if exists ${name}`));
}
