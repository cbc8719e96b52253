import { createHmac } from 'node:crypto';
import { differenceInSeconds, subDays } from 'date-fns';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { emailCodes, type EmailCodePurpose } from './tables.js';

/** A code verifies only with the key that it was sent for, and failed attempts are counted per key. */
export interface EmailCodeKey {
  /** Trimmed and in lower case. */
  email: string;
  purpose: EmailCodePurpose;
  /** The ID of the user or company that the code acts on; empty for sign_in. */
  subject: string;
}

export function matchEmailCode({ email, purpose, subject }: EmailCodeKey): SQL | undefined {
  return and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose), eq(emailCodes.subject, subject));
}

/** The hash is keyed, because an unkeyed hash of six digits is reversed by trying them all. */
export function hashEmailCode(secret: string, { email, purpose, subject }: EmailCodeKey, code: string): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([email, purpose, subject, code]))
    .digest('base64url');
}

export function createLockError(lockedUntil: Date, now: Date): ApiError {
  const retryAfterSeconds = differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' });
  return new ApiError(429, 'too_many_code_attempts', `email code is locked until ${lockedUntil.toISOString()}`, {
    retryAfterSeconds,
  });
}

/** A row stays for a day after its code has expired, so that waiting for the expiry gains no attempts. */
export async function deleteExpiredEmailCodes(db: Queryable, clock: Clock): Promise<void> {
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, subDays(clock.now(), 1)));
}
