import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../testing/test-server.js';

const { db } = await startTestServer();

it('frees the pool slot of a connection that is lost before its transaction begins', async () => {
  db.$client.once('acquire', (client) => void client.end());

  await expect(db.transaction(async () => {})).rejects.toThrow('begin');

  expect(db.$client.totalCount - db.$client.idleCount).toBe(0);
});

it('lets PostgreSQL end the transaction of a machine that has been silent for a minute', async () => {
  const { rows } = await db.execute(sql`show idle_in_transaction_session_timeout`);

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
