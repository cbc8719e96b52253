import type { Dependencies } from '../../dependencies.js';
import { startSession, type TokenPair } from '../users/session-tokens.js';
import { resolveIdentity, type IdentitySignIn } from './resolve-identity.js';

/** There is no nonce, because the app's Google library cannot set one. */
export async function signInWithGoogle(dependencies: Dependencies, signIn: IdentitySignIn): Promise<TokenPair> {
  const identity = await dependencies.googleIdentityProvider.verifyIdentityToken(signIn.identityToken);
  const { id: identityId, userId } = await resolveIdentity(dependencies, identity, signIn);
  return dependencies.db.transaction((tx) => startSession(tx, dependencies, { userId, identityId }));
}
