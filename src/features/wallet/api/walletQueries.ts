import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import type { Api } from '../../../shared/api/createSessionClient';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Schemas } from '../../../shared/api/schemas';
import { getResourceQuery, type ResourceQuery } from '../../../shared/api/sharedQueries';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedQuery<Item> = UseInfiniteQueryOptions<Page<Item>, Error, InfiniteData<Page<Item>>, QueryKey, string | null>;

function getPagedQuery<Item>(api: Api, queryKey: QueryKey, path: string): PagedQuery<Item> {
  return {
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.get<Page<Item>>(path, { params: { cursor }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function getTransactionsQuery(api: Api, companyId: string): PagedQuery<Schemas['WalletTransaction']> {
  return getPagedQuery(api, queryKeys.getTransactionsKey(companyId), `/companies/${companyId}/wallet/transactions`);
}

export function getTopUpsQuery(api: Api, companyId: string): PagedQuery<Schemas['TopUpSummary']> {
  return getPagedQuery(api, queryKeys.getTopUpsKey(companyId), `/companies/${companyId}/topups`);
}

export function getTopUpQuery(api: Api, companyId: string, topUpId: string): ResourceQuery<Schemas['TopUp']> {
  return getResourceQuery(api, queryKeys.getTopUpKey(companyId, topUpId), `/topups/${topUpId}`);
}
