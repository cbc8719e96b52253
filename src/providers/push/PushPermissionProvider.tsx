import { useMutation, useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import type { PushPermission, PushRegistration } from '../../services/pushService';
import { queryKeys } from '../../shared/api/queryKeys';
import { useConnectivity } from '../connectivity/useConnectivity';
import { useServices } from '../services/useServices';
import { useApi } from '../session/useSession';
import { PushPermissionContext } from './usePushPermission';

const REGISTRATION_RETRY_COUNT = 5;

/** Tracks the notification permission, and keeps this device registered while it is granted. */
export function PushPermissionProvider({ children }: PropsWithChildren): ReactElement {
  const { push } = useServices();
  const api = useApi();
  const { isOnline } = useConnectivity();

  const { data: permission = null, refetch: refetchPermission } = useQuery({
    queryKey: queryKeys.getPushPermissionKey(),
    queryFn: () => push.getPermission(),
    meta: { isPersisted: false },
  });

  const { mutate: registerDevice } = useMutation({
    mutationFn: async (changedRegistration: PushRegistration | null) => {
      const registration = changedRegistration ?? (await push.register());
      if (registration) await api.put('/devices', registration);
    },
    retry: REGISTRATION_RETRY_COUNT,
  });

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    registerDevice(null);
    return push.onTokenChange(registerDevice);
  }, [permission, isOnline, push, registerDevice]);

  const value = useMemo(() => {
    async function requestPermission(): Promise<PushPermission> {
      // Offline, no token can be fetched after the prompt; the effect above fetches it later.
      await push.register().catch(() => null);
      const { data } = await refetchPermission();
      return data === 'granted' ? 'granted' : 'denied';
    }
    return { permission, requestPermission };
  }, [permission, push, refetchPermission]);

  return <PushPermissionContext value={value}>{children}</PushPermissionContext>;
}
