import { useQueryClient } from '@tanstack/react-query';
import { invalidateCompany } from '../../../shared/api/invalidateCompany';
import { usePullToRefresh } from '../../../shared/ui/usePullToRefresh';

export function useCompanyRefresh(companyId: string): ReturnType<typeof usePullToRefresh> {
  const queryClient = useQueryClient();
  return usePullToRefresh(() => invalidateCompany(queryClient, companyId));
}
