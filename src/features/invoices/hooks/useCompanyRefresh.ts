import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateCompany } from '../../../shared/api/invalidateCompany';

/** Pull to refresh. isRefreshing ignores background refetches, which must not show the spinner. */
export function useCompanyRefresh(companyId: string): { isRefreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({ mutationFn: () => invalidateCompany(queryClient, companyId) });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
