import { createContext } from 'react';
import type { PushPermission } from '../../services/pushService';
import { useRequiredContext } from '../useRequiredContext';

interface PushPermissionState {
  /** Null until it has been read. It is read again on every return to the foreground. */
  permission: PushPermission | null;
  /** Shows the system prompt if possible, registers the device, and resolves to the outcome. */
  requestPermission: () => Promise<PushPermission>;
}

export const PushPermissionContext = createContext<PushPermissionState | null>(null);

export function usePushPermission(): PushPermissionState {
  return useRequiredContext(PushPermissionContext, 'PushPermissionContext');
}
