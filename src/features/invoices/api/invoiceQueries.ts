import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import type { PendingActionQueue } from '../../../providers/pending-actions/pendingActionQueue';
import type { Api } from '../../../shared/api/createSessionClient';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { InvoiceFilter, Schemas } from '../../../shared/api/schemas';
import { getResourceQuery, type ResourceQuery } from '../../../shared/api/sharedQueries';
import type { InvoiceDetail, InvoiceFields } from '../invoiceTypes';

type InvoicePage = Schemas['InvoicePage'];
type InvoiceSummary = Schemas['InvoiceSummary'];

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

// A document can have thousands of lines, which would evict the lists from the persisted cache.
const MAX_PERSISTED_LINE_COUNT = 100;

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

export function getInvoiceSummaryQuery(
  api: Api,
  queue: PendingActionQueue,
  companyId: string,
): ResourceQuery<InvoiceSummary> {
  const path = `/companies/${companyId}/invoice-summary`;
  const { queryKey, queryFn } = getResourceQuery<InvoiceSummary>(api, queryKeys.getInvoiceSummaryKey(companyId), path);

  return {
    queryKey,
    queryFn: async (context) => {
      const summary = await queryFn(context);
      // The response may already include an unconfirmed action, which the overlay would count a second time.
      // The cached summary stays until the refetch that follows the confirmation.
      return queue.hasUnconfirmedAction(companyId) ? (context.client.getQueryData(queryKey) ?? summary) : summary;
    },
  };
}

export function getInvoiceQuery(api: Api, companyId: string, invoiceId: string): ResourceQuery<InvoiceDetail> {
  return getResourceQuery(api, queryKeys.getInvoiceKey(companyId, invoiceId), `/invoices/${invoiceId}`);
}

export function getInvoiceFieldsQuery(api: Api, companyId: string, invoiceId: string): ResourceQuery<InvoiceFields> {
  return {
    ...getResourceQuery(api, queryKeys.getInvoiceFieldsKey(companyId, invoiceId), `/invoices/${invoiceId}/fields`),
    meta: { isPersisted: (fields: InvoiceFields) => fields.lines.length <= MAX_PERSISTED_LINE_COUNT },
  };
}
