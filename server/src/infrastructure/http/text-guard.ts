import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error.js';

/** Iterative, because JSON can nest deeper than the call stack. */
function hasUnstorableText(root: unknown): boolean {
  const values = [root];
  for (const value of values) {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) return true;
    if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) continue;
    for (const child of Object.values(value)) values.push(child);
  }
  return false;
}

/** Refuses text that PostgreSQL cannot store: NUL and unpaired surrogates. */
export async function rejectUnstorableText({ body, query, params }: FastifyRequest): Promise<void> {
  if (hasUnstorableText([body, query, params])) {
    throw new ApiError(400, 'invalid_character', 'request text contains NUL or an unpaired surrogate');
  }
}
