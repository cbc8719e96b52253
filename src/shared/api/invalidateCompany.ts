import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

/** Invalidates all data of companyId, and the lists that hold its balance and its counts. Resolves after the refetch. */
export async function invalidateCompany(queryClient: QueryClient, companyId: string): Promise<void> {
  const keys = [queryKeys.getCompanyKey(companyId), queryKeys.getCompaniesKey(), queryKeys.getInvoiceCountsKey()];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
