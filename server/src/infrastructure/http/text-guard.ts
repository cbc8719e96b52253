import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error.js';

function hasUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed();
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return Object.values(value).some(hasUnstorableText);
}

/** Refuses text that PostgreSQL cannot store: NUL and unpaired surrogates. Only validated input reaches a query. */
export async function rejectUnstorableText({ body, query, params, routeOptions }: FastifyRequest): Promise<void> {
  if (hasUnstorableText([routeOptions.schema?.body && body, query, params])) {
    throw new ApiError(400, 'invalid_character', 'request text contains NUL or an unpaired surrogate');
  }
}
