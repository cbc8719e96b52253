import { createHash, randomBytes } from 'node:crypto';
import { addDays, subDays } from 'date-fns';
import { and, eq, gt, inArray, lte, notExists } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { getSingleRow, type Queryable, type Transaction } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { refreshTokens, sessions } from './tables.js';

const REFRESH_TOKEN_LIFETIME_DAYS = 365;

type SessionRow = typeof sessions.$inferSelect;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
  userId: string;
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

async function issueTokenPair(
  tx: Transaction,
  { clock, accessTokens }: Dependencies,
  { id: sessionId, userId }: SessionRow,
  predecessorHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = addDays(clock.now(), REFRESH_TOKEN_LIFETIME_DAYS);
  await tx
    .insert(refreshTokens)
    .values({ tokenHash: hashRefreshToken(refreshToken), sessionId, predecessorHash, expiresAt });
  return { accessToken: await accessTokens.sign({ userId, sessionId }), refreshToken, userId };
}

export async function startSession(
  tx: Transaction,
  dependencies: Dependencies,
  owner: { userId: string; identityId?: string },
): Promise<TokenPair> {
  const values = { ...owner, createdAt: dependencies.clock.now() };
  return issueTokenPair(tx, dependencies, getSingleRow(await tx.insert(sessions).values(values).returning()), null);
}

/**
 * Accepts the token that was used last and every successor issued for it, so a lost response keeps the session.
 * Any other token of the session means that two parties hold it, and revokes the session.
 */
export async function refreshSession(dependencies: Dependencies, refreshToken: string): Promise<TokenPair> {
  const { db, clock, logger } = dependencies;
  const tokenHash = hashRefreshToken(refreshToken);
  const tokenPair = await db.transaction(async (tx) => {
    const [row] = await tx
      .select({ session: sessions, predecessorHash: refreshTokens.predecessorHash })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, clock.now())))
      .for('no key update', { of: sessions });
    if (!row) return null;

    const { session, predecessorHash } = row;
    if (session.lastUsedTokenHash !== tokenHash && session.lastUsedTokenHash !== predecessorHash) {
      logger.warn({ sessionId: session.id }, 'superseded refresh token revoked its session');
      await tx.delete(sessions).where(eq(sessions.id, session.id));
      return null;
    }
    await tx.update(sessions).set({ lastUsedTokenHash: tokenHash }).where(eq(sessions.id, session.id));
    return issueTokenPair(tx, dependencies, session, tokenHash);
  });
  // Thrown after the commit, which keeps the revocation.
  if (!tokenPair) throw new ApiError(401, 'unauthenticated', 'refreshToken is unknown, expired or superseded');
  return tokenPair;
}

/** Accepts any token of the session, and does nothing for an unknown one. */
export async function revokeSessionByRefreshToken(db: Queryable, refreshToken: string): Promise<void> {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashRefreshToken(refreshToken)));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export async function revokeSessionByAccessToken(
  { db, accessTokens }: Dependencies,
  accessToken: string,
): Promise<void> {
  const caller = await accessTokens.verify(accessToken);
  if (!caller) throw new ApiError(401, 'unauthenticated', 'refreshToken is missing, and the access token is not valid');
  await db.delete(sessions).where(eq(sessions.id, caller.sessionId));
}

export async function deleteExpiredSessions(db: Queryable, clock: Clock): Promise<void> {
  await db.delete(refreshTokens).where(lte(refreshTokens.expiresAt, clock.now()));
  const isOld = lte(sessions.createdAt, subDays(clock.now(), REFRESH_TOKEN_LIFETIME_DAYS));
  const sessionTokens = db.select().from(refreshTokens).where(eq(refreshTokens.sessionId, sessions.id));
  await db.delete(sessions).where(and(isOld, notExists(sessionTokens)));
}
