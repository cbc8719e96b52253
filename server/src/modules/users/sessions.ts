import { sql } from 'drizzle-orm';
import { batchCalls } from '../../infrastructure/database/batch-calls.js';
import type { Database } from '../../infrastructure/database/database.js';
import { sessions } from './tables.js';

/** Returns a function that tells whether a session is active. */
export function createSessionCheck(db: Database): (sessionId: string) => Promise<boolean> {
  const statement = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('select_sessions');

  return batchCalls(async (sessionIds) => {
    const activeIds = new Set((await statement.execute({ sessionIds })).map(({ id }) => id));
    return sessionIds.map((sessionId) => activeIds.has(sessionId));
  });
}
