import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { SessionState } from './sessionStore';

export const SessionStateContext = createContext<SessionState | null>(null);

/** Available whether or not a user is signed in. */
export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionStateContext');
}
