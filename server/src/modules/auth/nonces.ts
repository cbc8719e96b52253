import { randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { InvalidIdentityTokenError } from '../../adapters/identity/token-verifier.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import { signInNonces } from './tables.js';

/** Covers Apple's dialog and an email code after it. */
const NONCE_LIFETIME_MINUTES = 30;

function matchValidNonce(clock: Clock, nonce: string): SQL | undefined {
  return and(eq(signInNonces.nonce, nonce), gt(signInNonces.expiresAt, clock.now()));
}

export async function createNonce(db: Queryable, clock: Clock): Promise<string> {
  const nonce = randomBytes(32).toString('base64url');
  await db.insert(signInNonces).values({ nonce, expiresAt: addMinutes(clock.now(), NONCE_LIFETIME_MINUTES) });
  return nonce;
}

export async function requireValidNonce(db: Queryable, clock: Clock, nonce: string): Promise<void> {
  const rowCount = await db.$count(signInNonces, matchValidNonce(clock, nonce));
  if (rowCount === 0) throw new InvalidIdentityTokenError('nonce is unknown, expired or used');
}

export async function consumeNonce(db: Queryable, clock: Clock, nonce: string): Promise<void> {
  const { rowCount } = await db.delete(signInNonces).where(matchValidNonce(clock, nonce));
  if (rowCount === 0) throw new InvalidIdentityTokenError('nonce was used by a parallel request');
}

export async function deleteExpiredNonces(db: Queryable, clock: Clock): Promise<void> {
  await db.delete(signInNonces).where(lte(signInNonces.expiresAt, clock.now()));
}
