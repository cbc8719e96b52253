import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { overlayList } from '../../../providers/pending-actions/overlay';
import { useOverlay } from '../../../providers/pending-actions/usePendingActions';
import { useApi } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { getInvoiceListQuery, INVOICE_FILTERS, type InvoiceListParameters } from '../api/invoiceQueries';

interface InvoiceList {
  query: UseInfiniteQueryResult<InfiniteData<Schemas['InvoicePage']>>;
  /** The loaded rows with the pending actions applied. */
  items: Schemas['InvoicePage']['items'];
}

export function useInvoiceList({ companyId, filter, search }: InvoiceListParameters): InvoiceList {
  const api = useApi();
  const queryClient = useQueryClient();
  const overlay = useOverlay();
  const query = useInfiniteQuery({
    ...getInvoiceListQuery(api, { companyId, filter, search }),
    // While the user types, the previous results stay instead of a skeleton.
    placeholderData: search ? keepPreviousData : undefined,
  });
  const { data, dataUpdatedAt, hasNextPage, isFetching, isSuccess } = query;

  // Every filter must work offline. The others wait for the shown list, so that they never delay it.
  useEffect(() => {
    if (!isSuccess || isFetching || search) return;
    for (const otherFilter of INVOICE_FILTERS.filter((candidate) => candidate !== filter)) {
      const otherQuery = getInvoiceListQuery(api, { companyId, filter: otherFilter, search: '' });
      void queryClient.prefetchInfiniteQuery({ ...otherQuery, pages: 1 });
    }
  }, [api, queryClient, companyId, filter, search, isSuccess, isFetching, dataUpdatedAt]);

  const items = useMemo(() => {
    if (!data) return [];
    const loadedItems = data.pages.flatMap((page) => page.items);
    return overlayList(loadedItems, { companyId, filter, canInsertRows: search === '', hasNextPage }, overlay);
  }, [data, companyId, filter, search, hasNextPage, overlay]);

  return { query, items };
}
