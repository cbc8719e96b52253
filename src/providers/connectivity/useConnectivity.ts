import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

interface Connectivity {
  /** False when the phone has no network or the server cannot be reached. */
  isOnline: boolean;
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

export function useConnectivity(): Connectivity {
  return { isOnline: useSyncExternalStore(subscribeToOnlineState, getSnapshot) };
}
