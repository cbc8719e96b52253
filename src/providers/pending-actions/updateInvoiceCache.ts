import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../shared/api/queryKeys';
import type { Schemas } from '../../shared/api/schemas';
import { getToday } from '../../shared/format/dates';
import { type Overlay, overlayList, overlaySummary } from './overlay';
import type { PendingAction } from './pendingActionStore';

type InvoiceListKey = ReturnType<typeof queryKeys.getInvoiceListKey>;

/**
 * Writes the server's answer to `action` into the cache. Without it, the row would show its old status between
 * the removal of the action and the end of the refetch.
 */
export async function updateInvoiceCache(
  queryClient: QueryClient,
  action: PendingAction,
  storedInvoice: Schemas['InvoiceDetail'],
): Promise<void> {
  const { companyId, id, paymentStatus } = storedInvoice;
  const overlay = { actions: [{ ...action, newStatus: paymentStatus }], today: getToday() };

  // A response that the server built before the write must not replace the updated data.
  await queryClient.cancelQueries({ queryKey: queryKeys.getInvoicesKey(companyId) });

  updateLists(queryClient, companyId, overlay);
  queryClient.setQueryData<Schemas['InvoiceSummary']>(
    queryKeys.getInvoiceSummaryKey(companyId),
    (summary) => summary && overlaySummary(summary, companyId, overlay),
  );
  queryClient.setQueryData(queryKeys.getInvoiceKey(companyId, id), storedInvoice);
}

function updateLists(queryClient: QueryClient, companyId: string, overlay: Overlay): void {
  const lists = queryClient.getQueriesData<InfiniteData<Schemas['InvoicePage']>>({
    queryKey: queryKeys.getInvoiceListsKey(companyId),
  });

  for (const [queryKey, list] of lists) {
    if (!list) continue;
    const [, , , , filter, search] = queryKey as InvoiceListKey;
    const pages = list.pages.map((page, pageIndex) => {
      const canInsertRows = pageIndex === 0 && search === '';
      const scope = { companyId, filter, canInsertRows, hasNextPage: page.nextCursor !== null };
      return { ...page, items: overlayList(page.items, scope, overlay) };
    });
    queryClient.setQueryData(queryKey, { ...list, pages });
  }
}
