import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';
import type { Schemas } from './schemas';

type Company = Schemas['Company'];

/** Replaces or appends company in the cached list, so that screens show a write without waiting for a refetch. */
export async function storeCompany(queryClient: QueryClient, company: Company): Promise<void> {
  const queryKey = queryKeys.getCompaniesKey();
  // A response that is already in flight predates the write.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<{ items: Company[] }>(queryKey, (list) => {
    const items = list?.items ?? [];
    const isListed = items.some(({ id }) => id === company.id);
    return { items: isListed ? items.map((item) => (item.id === company.id ? company : item)) : [...items, company] };
  });
}

export function refetchCompanies(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.getCompaniesKey() });
}
