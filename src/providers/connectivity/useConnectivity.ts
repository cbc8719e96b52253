import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

interface Connectivity {
  /** False when the phone has no network or the server cannot be reached. */
  isOnline: boolean;
}

export const ConnectivityContext = createContext<Connectivity | null>(null);

export function useConnectivity(): Connectivity {
  return useRequiredContext(ConnectivityContext, 'ConnectivityContext');
}
