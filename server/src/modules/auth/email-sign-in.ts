import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../locales/language.js';
import { sendEmailCode, verifyEmailCode } from '../users/email-codes.js';
import { startSession, type TokenPair } from '../users/session-tokens.js';
import { findOrCreateUser } from '../users/user-emails.js';

export interface SignInClient {
  language: Language;
  clientAddress: string;
}

/** Reads nothing about the account, so neither the answer nor its timing shows whether one exists. */
export function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  client: SignInClient,
): Promise<{ resendAfterSeconds: number }> {
  return sendEmailCode(dependencies, { purpose: 'sign_in', subject: '', email, ...client });
}

export function verifySignInCode(dependencies: Dependencies, email: string, code: string): Promise<void> {
  return verifyEmailCode(dependencies, { purpose: 'sign_in', subject: '', email }, code);
}

/** Starts a session for the user who has `email`. A new user gets `language`. */
export function signInWithVerifiedEmail(
  dependencies: Dependencies,
  email: string,
  language: Language,
): Promise<TokenPair> {
  return dependencies.db.transaction(async (tx) => {
    const userId = await findOrCreateUser(tx, dependencies.clock, { email, language, authProvider: 'email' });
    return startSession(tx, dependencies, { userId });
  });
}
