import { useQueryClient } from '@tanstack/react-query';
import { usePullToRefresh } from '../ui/usePullToRefresh';
import { invalidateCompany } from './invalidateCompany';

export function useCompanyRefresh(companyId: string): ReturnType<typeof usePullToRefresh> {
  const queryClient = useQueryClient();
  return usePullToRefresh(() => invalidateCompany(queryClient, companyId));
}
