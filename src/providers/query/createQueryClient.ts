import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, hasErrorStatus } from '../../shared/api/apiError';
import { queryKeys } from '../../shared/api/queryKeys';

const STALE_TIME_MS = 30_000;

/** A timeout is not retried, so that the retry message appears after 15 s instead of 30 s. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !(error instanceof ApiError)) return false;
  return error.kind === 'network' ? onlineManager.isOnline() : (error.status ?? 0) >= 500;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        // A 403 or 404 for a company's data may mean that the role or the membership has changed.
        if (queryKey[0] === 'company' && hasErrorStatus(error, 403, 404)) {
          void queryClient.invalidateQueries({ queryKey: queryKeys.getCompaniesKey() });
        }
      },
    }),
    defaultOptions: {
      // With networkMode 'always', an offline call fails with a message instead of waiting.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // A query that is garbage-collected would also leave the persisted cache.
        gcTime: Infinity,
        retry: shouldRetryQuery,
        // UserQueryProvider invalidates every query instead, the unmounted ones included.
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
