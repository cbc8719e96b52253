import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useConnectivity } from '../connectivity/useConnectivity';
import { useHttpClient } from '../connectivity/useHttpClient';
import { useServices } from '../services/useServices';
import { createSessionStore } from './sessionStore';
import { SessionContext } from './useSession';
import { SessionStateContext } from './useSessionState';

export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const httpClient = useHttpClient();
  const { isOnline } = useConnectivity();
  const [store] = useState(() => createSessionStore(services, httpClient));
  const state = useStore(store);
  const { restoreSession, sendRevocations } = state;

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    if (isOnline) void sendRevocations();
  }, [isOnline, sendRevocations]);

  if (!state.isRestored) return null;
  return (
    <SessionStateContext value={state}>
      <SessionContext value={state.session}>{children}</SessionContext>
    </SessionStateContext>
  );
}
