import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../providers/session/useSession';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';
import { getResourceQuery } from '../../../shared/api/sharedQueries';

type ExportSummary = Schemas['ExportSummary'];

/** The summary is never taken from a cache, because it states what the archive will hold. */
export function useExportSummary(companyId: string, queryString: string): UseQueryResult<ExportSummary> {
  const queryKey = queryKeys.getExportSummaryKey(companyId, queryString);
  return useQuery({
    ...getResourceQuery<ExportSummary>(useApi(), queryKey, `/companies/${companyId}/export-summary${queryString}`),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
