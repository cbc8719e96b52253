import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import type { Api } from '../../../shared/api/createSessionClient';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { InvoiceFilter, Schemas } from '../../../shared/api/schemas';
import { getResourceQuery, type ResourceQuery } from '../../../shared/api/sharedQueries';
import type { InvoiceDetail, InvoiceFields } from '../invoiceTypes';

type InvoicePage = Schemas['InvoicePage'];

export interface InvoiceListParameters {
  companyId: string;
  filter: InvoiceFilter;
  search: string;
}

type InvoiceListQuery = UseInfiniteQueryOptions<
  InvoicePage,
  Error,
  InfiniteData<InvoicePage>,
  QueryKey,
  string | undefined
>;

export const INVOICE_FILTERS: InvoiceFilter[] = ['all', 'unpaid', 'overdue', 'paid'];

export function getInvoiceListQuery(api: Api, { companyId, filter, search }: InvoiceListParameters): InvoiceListQuery {
  return {
    queryKey: queryKeys.getInvoiceListKey(companyId, filter, search),
    queryFn: async ({ pageParam, signal }) => {
      const params = { filter, search: search || undefined, cursor: pageParam };
      return (await api.get<InvoicePage>(`/companies/${companyId}/invoices`, { params, signal })).data;
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: search === '' },
  };
}

export function getInvoiceSummaryQuery(api: Api, companyId: string): ResourceQuery<Schemas['InvoiceSummary']> {
  return getResourceQuery(api, queryKeys.getInvoiceSummaryKey(companyId), `/companies/${companyId}/invoice-summary`);
}

export function getInvoiceQuery(api: Api, companyId: string, invoiceId: string): ResourceQuery<InvoiceDetail> {
  return getResourceQuery(api, queryKeys.getInvoiceKey(companyId, invoiceId), `/invoices/${invoiceId}`);
}

export function getInvoiceFieldsQuery(api: Api, companyId: string, invoiceId: string): ResourceQuery<InvoiceFields> {
  return {
    ...getResourceQuery(api, queryKeys.getInvoiceFieldsKey(companyId, invoiceId), `/invoices/${invoiceId}/fields`),
    // A document can have thousands of lines, which would not fit in the persisted cache.
    meta: { isPersisted: false },
  };
}
