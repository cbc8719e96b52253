import { createContext } from 'react';
import type { AccessTokenManager } from '../../shared/api/accessTokenManager';
import type { Api } from '../../shared/api/createSessionClient';
import { useRequiredContext } from '../useRequiredContext';

export interface Session {
  userId: string;
  api: Api;
  tokens: AccessTokenManager;
  /** Ends the session without asking and erases the user's data. Works offline. */
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

/** Available only while a user is signed in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useApi(): Api {
  return useSession().api;
}
