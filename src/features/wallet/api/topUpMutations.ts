import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useApi } from '../../../providers/session/useSession';
import { invalidateCompany } from '../../../shared/api/invalidateCompany';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';

type TopUp = Schemas['TopUp'];
type PaymentReport = Pick<Schemas['Claim'], 'paidOn' | 'amountCents'>;

async function storeTopUp(queryClient: QueryClient, topUp: TopUp): Promise<void> {
  const queryKey = queryKeys.getTopUpKey(topUp.companyId, topUp.id);
  // A poll that is already in flight predates the write.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, topUp);
}

/** All requests for one amount from one mounted form share an Idempotency-Key, so they create one top-up. */
export function useCreateTopUp(companyId: string): UseMutationResult<TopUp, Error, number> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [formId] = useState(() => uuid.v4());

  return useMutation({
    mutationFn: async (amountCents) => {
      const headers = { 'Idempotency-Key': `${formId}-${amountCents}` };
      return (await api.post<TopUp>('/topups', { companyId, amountCents }, { headers })).data;
    },
    onSuccess: (topUp) => storeTopUp(queryClient, topUp),
    // A request whose response was lost may also have created the top-up.
    onSettled: () => void invalidateCompany(queryClient, companyId),
  });
}

export function useCancelTopUp({ id, companyId }: TopUp): UseMutationResult<TopUp, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => (await api.post<TopUp>(`/topups/${id}/cancel`)).data,
    onSuccess: (topUp) => storeTopUp(queryClient, topUp),
    onSettled: () => void invalidateCompany(queryClient, companyId),
  });
}

export function useCreateClaim(topUp: TopUp): UseMutationResult<Schemas['Claim'], Error, PaymentReport> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (report) => (await api.post<Schemas['Claim']>('/claims', { topUpId: topUp.id, ...report })).data,
    onSuccess: (claim) => storeTopUp(queryClient, { ...topUp, claim }),
    onSettled: () => void invalidateCompany(queryClient, topUp.companyId),
  });
}
