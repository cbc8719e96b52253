import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../providers/session/useSession';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';
import { getCompaniesQuery, getResourceQuery } from '../../../shared/api/sharedQueries';

const REGISTRATION_POLL_INTERVAL_MS = 3_000;

/** Nothing notifies the app of an invite, so the list is fetched whenever the picker opens. */
export function useReceivedInvites(): UseQueryResult<{ items: Schemas['ReceivedInvite'][] }> {
  const query = getResourceQuery<{ items: Schemas['ReceivedInvite'][] }>(
    useApi(),
    queryKeys.getReceivedInvitesKey(),
    '/invites',
  );
  return useQuery({ ...query, refetchOnMount: 'always' });
}

export function useInvoiceCounts(): UseQueryResult<{ items: Schemas['InvoiceCounts'][] }> {
  const query = getResourceQuery<{ items: Schemas['InvoiceCounts'][] }>(
    useApi(),
    queryKeys.getInvoiceCountsKey(),
    '/invoice-counts',
  );
  return useQuery({ ...query, refetchOnMount: 'always' });
}

/** Keeps the company list current while the access point activates companyId. */
export function useActivationPolling(companyId: string): void {
  useQuery({
    ...getCompaniesQuery(useApi()),
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ id, registrationStep }) => id === companyId && registrationStep === 'activating')
        ? REGISTRATION_POLL_INTERVAL_MS
        : false,
  });
}
