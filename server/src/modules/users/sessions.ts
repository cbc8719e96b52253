import { eq, sql } from 'drizzle-orm';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import { sessions } from './tables.js';

const getSessionStatement = cacheStatement((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session'),
);

export async function isSessionActive(db: Queryable, sessionId: string): Promise<boolean> {
  return (await getSessionStatement(db).execute({ sessionId })).length > 0;
}
