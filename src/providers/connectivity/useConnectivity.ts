import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

interface Connectivity {
  /** False when the phone has no network or the server cannot be reached. */
  isOnline: boolean;
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

export function useConnectivity(): Connectivity {
  return { isOnline: useSyncExternalStore(subscribe, getSnapshot) };
}
