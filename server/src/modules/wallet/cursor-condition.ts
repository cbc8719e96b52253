import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Cursor } from '../../infrastructure/http/pagination.js';

/** Selects the rows that follow `cursor` in a list ordered by createdAt and id, descending. */
export function isOlderThanCursor(
  { createdAt, id }: { createdAt: Column; id: Column },
  cursor?: Cursor,
): SQL | undefined {
  return cursor && sql`(${createdAt}, ${id}) < (${cursor.timestamp}, ${cursor.id})`;
}
