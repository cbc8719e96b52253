import { randomUUID } from 'node:crypto';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

export class MockError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

function getCategory(statusCode: number): string {
  if (statusCode === 401 || statusCode === 403) return 'AUTH';
  return statusCode === 429 || statusCode >= 500 ? 'TEMPORARY' : 'VALIDATION';
}

/** Answers in the error envelope of SAPI-SK. */
export function sendError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = error instanceof z.ZodError ? 400 : (error.statusCode ?? 500);
  const category = getCategory(statusCode);
  const retryable = category === 'TEMPORARY';
  reply.status(statusCode).send({
    error: { category, code: `SAPI-${statusCode}`, message: error.message, retryable, correlation_id: randomUUID() },
  });
}

const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(20),
  pageToken: z.coerce.number().int().default(-1),
});

/** Returns the page that `query` asks for. The values of `getSortKey` ascend, and serve as page tokens. */
export function getPage<Item>(
  items: Item[],
  query: unknown,
  getSortKey: (item: Item) => number,
): { pageItems: Item[]; nextPageToken?: string } {
  const { limit, pageToken } = pageQuerySchema.parse(query);
  const remainingItems = items.filter((item) => getSortKey(item) > pageToken);
  const lastItem = remainingItems.length > limit ? remainingItems[limit - 1] : undefined;
  return { pageItems: remainingItems.slice(0, limit), nextPageToken: lastItem && String(getSortKey(lastItem)) };
}
