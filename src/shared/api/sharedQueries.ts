import type { DataTag, QueryFunction, QueryKey, QueryMeta } from '@tanstack/react-query';
import type { Api } from './createSessionClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './schemas';

export interface ResourceQuery<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  queryFn: QueryFunction<Data>;
  meta?: QueryMeta;
}

/** Returns the options of a query whose data is the response body of GET path. */
export function getResourceQuery<Data>(api: Api, queryKey: readonly unknown[], path: string): ResourceQuery<Data> {
  return {
    queryKey: queryKey as ResourceQuery<Data>['queryKey'],
    queryFn: async ({ signal }) => (await api.get<Data>(path, { signal })).data,
  };
}

export function getUserQuery(api: Api): ResourceQuery<Schemas['User']> {
  return getResourceQuery(api, queryKeys.getUserKey(), '/me');
}

export function getCompaniesQuery(api: Api): ResourceQuery<{ items: Schemas['Company'][] }> {
  return getResourceQuery(api, queryKeys.getCompaniesKey(), '/companies');
}

export function getServiceInfoQuery(api: Api): ResourceQuery<Schemas['ServiceInfo']> {
  return getResourceQuery(api, queryKeys.getServiceInfoKey(), '/service-info');
}

export function getWalletQuery(api: Api, companyId: string): ResourceQuery<Schemas['Wallet']> {
  return getResourceQuery(api, queryKeys.getWalletKey(companyId), `/companies/${companyId}/wallet`);
}
