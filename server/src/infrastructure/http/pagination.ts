import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The sort key of the last row of the previous page. */
export interface Cursor {
  timestamp: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

const cursorSchema = z.string().transform((text, context): Cursor => {
  const parts = cursorPartsSchema.safeParse(text.split('_'));
  if (parts.success) return { timestamp: new Date(Number(parts.data[0])), id: parts.data[1] };
  context.addIssue({ code: 'custom', message: 'invalid_cursor' });
  return z.NEVER;
});

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number('invalid_page_size').int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `rows` comes from a query for `limit + 1` rows; the extra row shows that another page follows. */
export function createPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => Cursor): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const cursor = lastRow && getCursor(lastRow);
  return { items: rows.slice(0, limit), nextCursor: cursor ? `${cursor.timestamp.getTime()}_${cursor.id}` : null };
}
