import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { renderEmail } from '../../adapters/mail/render-email.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../../infrastructure/http/rate-limit-counters.js';
import { EMAIL_CODE_TEXTS } from '../../locales/emails/email-code.js';
import type { Language } from '../../locales/language.js';
import { createLockError, hashEmailCode, matchEmailCode, type EmailCodeKey } from './email-code-rows.js';
import { emailCodes } from './tables.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MINUTES = 15;
const RESEND_AFTER_SECONDS = 30;
const HOUR_MS = 3_600_000;
const KEY_RATE_LIMIT: RateLimit = { name: 'email_codes_per_key', maxHitCount: 8, windowMs: HOUR_MS };
/** Bounds the attempts that many subjects gain together, and leaves codes when one subject has used all of its own. */
const ADDRESS_RATE_LIMIT: RateLimit = { name: 'email_codes_per_address', maxHitCount: 12, windowMs: HOUR_MS };

interface EmailCodeRequest extends EmailCodeKey {
  language: Language;
  clientAddress: string;
  /** A paragraph in `language` before the instruction, such as who asks for which company. */
  introduction?: string;
}

function listRateLimits({ email, purpose, subject }: EmailCodeKey): [RateLimit, string][] {
  return [
    [KEY_RATE_LIMIT, `${purpose}:${email}:${subject}`],
    [ADDRESS_RATE_LIMIT, `${purpose}:${email}`],
  ];
}

async function deliverCode(
  { mailSender, logger }: Dependencies,
  request: EmailCodeRequest,
  code: string,
): Promise<void> {
  const { email, purpose, language, introduction } = request;
  const { heading, instruction, footnote } = EMAIL_CODE_TEXTS[purpose][language];
  const paragraphs = introduction ? [introduction, instruction] : [instruction];
  const content = { subject: `Prijato: ${heading}`, heading, paragraphs, code, footnote };
  try {
    await mailSender.send(renderEmail(email, language, content));
  } catch (err) {
    logger.error({ err, purpose }, 'email code delivery failed');
    throw new ApiError(503, 'email_not_sent', `SMTP server did not accept the ${purpose} code`);
  }
}

/**
 * Sends a new code, which replaces the previous one. It uses no job, so that the user learns of a failure and the
 * code is never stored in plain text. Call it outside a transaction.
 */
export async function sendEmailCode(
  dependencies: Dependencies,
  request: EmailCodeRequest,
): Promise<{ resendAfterSeconds: number }> {
  const { db, clock, config } = dependencies;
  const { email, purpose, subject } = request;
  const now = clock.now();
  const [previous] = await db.select().from(emailCodes).where(matchEmailCode(request));
  if (previous?.lockedUntil && previous.lockedUntil > now) throw createLockError(previous.lockedUntil, now);

  const maxHitCount = config.EMAIL_CODES_PER_CLIENT_PER_HOUR;
  const clientRateLimit = { name: 'email_codes_per_client', maxHitCount, windowMs: HOUR_MS };
  await consumeRateLimit(db, clock, clientRateLimit, request.clientAddress);
  for (const [limit, counterKey] of listRateLimits(request)) await consumeRateLimit(db, clock, limit, counterKey);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashEmailCode(config.SESSION_SECRET, request, code),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  };
  await db
    .insert(emailCodes)
    .values({ email, purpose, subject, ...values })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose, emailCodes.subject], set: values });
  await deliverCode(dependencies, request, code);
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}

/** Returns the refusal and does not throw it, because a rollback would undo the count of the failed attempt. */
function attemptCode({ db, clock, config }: Dependencies, key: EmailCodeKey, code: string): Promise<ApiError | null> {
  const invalidCodeError = new ApiError(400, 'invalid_code', `${key.purpose} code does not match`, { field: 'code' });
  return db.transaction(async (tx) => {
    // The row lock serializes parallel attempts.
    const [row] = await tx.select().from(emailCodes).where(matchEmailCode(key)).for('update');
    const now = clock.now();
    if (!row) return invalidCodeError;
    if (row.lockedUntil && row.lockedUntil > now) return createLockError(row.lockedUntil, now);
    if (row.expiresAt <= now)
      return new ApiError(400, 'code_expired', `${key.purpose} code expired`, { field: 'code' });

    if (row.codeHash === hashEmailCode(config.SESSION_SECRET, key, code)) {
      await tx.delete(emailCodes).where(matchEmailCode(key));
      return null;
    }
    const failedAttemptCount = row.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
      await tx.update(emailCodes).set({ failedAttemptCount }).where(matchEmailCode(key));
      return invalidCodeError;
    }
    const lockedUntil = addMinutes(now, LOCK_DURATION_MINUTES);
    await tx.update(emailCodes).set({ failedAttemptCount: 0, lockedUntil }).where(matchEmailCode(key));
    return createLockError(lockedUntil, now);
  });
}

/** Consumes the code, or throws 400, or 429 while `key` is locked. Call it outside a transaction. */
export async function verifyEmailCode(dependencies: Dependencies, key: EmailCodeKey, code: string): Promise<void> {
  const refusal = await attemptCode(dependencies, key, code);
  if (refusal) throw refusal;
  for (const [limit, counterKey] of listRateLimits(key)) await resetRateLimit(dependencies.db, limit, counterKey);
}
