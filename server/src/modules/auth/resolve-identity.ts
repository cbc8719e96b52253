import type { Identity } from '../../adapters/identity/token-verifier.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { findIdentity, linkIdentity, type IdentityRow } from '../users/identities.js';
import { findOrCreateUser } from '../users/user-emails.js';
import { sendSignInCode, verifySignInCode, type SignInClient } from './email-sign-in.js';

export interface IdentitySignIn extends SignInClient {
  identityToken: string;
  emailCode?: string;
}

/** Uses sign-in codes, so that both ways to sign in share one count of failed attempts. */
async function requireEmailCode(dependencies: Dependencies, email: string, signIn: IdentitySignIn): Promise<void> {
  const { emailCode, language, clientAddress } = signIn;
  if (emailCode !== undefined) return verifySignInCode(dependencies, email, emailCode);

  await sendSignInCode(dependencies, email, { language, clientAddress });
  throw new ApiError(409, 'email_code_required', 'provider is not authoritative for email, and emailCode is missing');
}

/** Finds `identity` by provider and subject. A new one is linked to the user who has its address, or to a new user. */
export async function resolveIdentity(
  dependencies: Dependencies,
  identity: Identity,
  signIn: IdentitySignIn,
): Promise<IdentityRow> {
  const { db, clock } = dependencies;
  const knownIdentity = await findIdentity(db, identity);
  if (knownIdentity) return knownIdentity;

  const { email, provider } = identity;
  if (!email) throw new ApiError(400, 'identity_email_missing', `${provider} identity token has no email claim`);
  if (!identity.isAuthoritativeForEmail) await requireEmailCode(dependencies, email, signIn);

  return db.transaction(async (tx) => {
    const userId = await findOrCreateUser(tx, clock, { email, authProvider: provider, language: signIn.language });
    return linkIdentity(tx, clock, userId, identity);
  });
}
