import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

// Android cannot read an AsyncStorage value over 2 MB, and one UTF-16 unit takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 650_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first page only, clears a failed refetch, and marks the data stale for the next launch. */
function prepareQuery({ state, ...query }: DehydratedQuery): DehydratedQuery {
  const data = isInfiniteData(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  return {
    ...query,
    state: {
      ...state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** The user and the company list come first, because the app cannot open without them. */
function compareRetentionPriority(left: DehydratedQuery, right: DehydratedQuery): number {
  const getRank = ({ queryKey }: DehydratedQuery) => (queryKey[0] === 'company' ? 1 : 0);
  return getRank(left) - getRank(right) || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

/** Serializes the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;

  for (const query of client.clientState.queries.map(prepareQuery).sort(compareRetentionPriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }

  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
