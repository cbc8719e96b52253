import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateCompany } from '../../shared/api/invalidateCompany';
import { useServices } from '../services/useServices';
import { parsePushPayload } from './pushPayload';

/** Refetches the data of the company that a received push names. */
export function usePushRefresh(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push.onReceive((data) => {
        const payload = parsePushPayload(data);
        if (payload) void invalidateCompany(queryClient, payload.companyId);
      }),
    [push, queryClient],
  );
}
