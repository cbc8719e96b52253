import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** The database object of the connection that runs each transaction. */
const clientDatabasesByTransaction = new WeakMap<Queryable, Queryable>();

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A machine that loses power closes no connection. With the defaults, its peer would wait, and keep locks, for 2 hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // Without both listeners, a lost connection raises an uncaught exception. The affected query rejects by itself.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => logger.warn({ err }, 'database connection lost')));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const db = drizzle(pool, options);
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

  // On a pool, Drizzle never releases a client whose BEGIN fails, so each database restart could shrink the pool for good.
  db.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databasesByClient.get(client) ?? drizzle(client, options);
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction((tx) => {
        clientDatabasesByTransaction.set(tx, clientDatabase);
        return run(tx);
      }, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}

/** Builds a prepared statement once for the pool and once per connection, so that frequent queries skip SQL generation. */
export function cacheStatement<Statement>(prepare: (db: Queryable) => Statement): (db: Queryable) => Statement {
  const statementsByDatabase = new WeakMap<Queryable, Statement>();
  return (queryable) => {
    const db = clientDatabasesByTransaction.get(queryable) ?? queryable;
    const statement = statementsByDatabase.get(db) ?? prepare(db);
    statementsByDatabase.set(db, statement);
    return statement;
  };
}
