import type { Dependencies } from '../../dependencies.js';
import { storeAppleToken } from '../users/apple-tokens.js';
import { findIdentity, revokeIdentitySessions, type IdentityRow } from '../users/identities.js';
import { startSession, type TokenPair } from '../users/session-tokens.js';
import { consumeNonce, requireValidNonce } from './nonces.js';
import { resolveIdentity, type IdentitySignIn } from './resolve-identity.js';

/** The deletion event is known under both spellings. */
const REVOCATION_EVENT_TYPES = ['consent-revoked', 'account-delete', 'account-deleted'];

interface AppleSignIn extends IdentitySignIn {
  authorizationCode: string;
  nonce: string;
}

/** The refresh token serves only the revocation at account deletion, so a failure here does not fail the sign-in. */
async function obtainRefreshToken(
  dependencies: Dependencies,
  identity: IdentityRow,
  clientId: string,
  authorizationCode: string,
): Promise<void> {
  const { appleIdentityProvider, logger } = dependencies;
  try {
    const { subject, refreshToken } = await appleIdentityProvider.exchangeAuthorizationCode(
      clientId,
      authorizationCode,
    );
    if (subject !== identity.subject) throw new Error('authorizationCode and identityToken have different subjects');
    await storeAppleToken(dependencies, { identityId: identity.id, clientId, refreshToken });
  } catch (err) {
    logger.warn({ err, identityId: identity.id }, 'Apple authorization code exchange failed');
  }
}

export async function signInWithApple(dependencies: Dependencies, signIn: AppleSignIn): Promise<TokenPair> {
  const { db, clock, appleIdentityProvider } = dependencies;
  const appleIdentity = await appleIdentityProvider.verifyIdentityToken(signIn.identityToken, signIn.nonce);
  // The nonce is consumed later, because the app repeats this call after email_code_required.
  await requireValidNonce(db, clock, signIn.nonce);
  const identity = await resolveIdentity(dependencies, appleIdentity, signIn);

  const tokenPair = await db.transaction(async (tx) => {
    await consumeNonce(tx, clock, signIn.nonce);
    return startSession(tx, dependencies, { userId: identity.userId, identityId: identity.id });
  });
  await obtainRefreshToken(dependencies, identity, appleIdentity.clientId, signIn.authorizationCode);
  return tokenPair;
}

/** Ends the sessions that an Apple ID started before its revocation, so a repeated notification keeps later ones. */
export async function handleAppleNotification(
  { db, appleIdentityProvider }: Dependencies,
  payload: string,
): Promise<void> {
  const { type, subject, issuedAt } = await appleIdentityProvider.verifyNotification(payload);
  if (!REVOCATION_EVENT_TYPES.includes(type)) return;

  const identity = await findIdentity(db, { provider: 'apple', subject });
  if (identity) await revokeIdentitySessions(db, identity.id, issuedAt);
}
