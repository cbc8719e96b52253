import { useQueryClient } from '@tanstack/react-query';
import { useConnectivity } from '../../../providers/connectivity/useConnectivity';
import { overlayInvoiceDetail } from '../../../providers/pending-actions/overlay';
import { useOverlay } from '../../../providers/pending-actions/usePendingActions';
import { useApi } from '../../../providers/session/useSession';
import { isPermanentError } from '../../../shared/api/apiError';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { InvoiceDetail } from '../invoiceTypes';

// Shorter than the client's timeout, so that a slow network delays a payment instead of blocking it.
const REFETCH_TIMEOUT_MS = 5_000;

/** Returns a function that refetches invoice when online, and resolves to the given invoice when that fails. */
export function useLatestInvoice(): (invoice: InvoiceDetail) => Promise<InvoiceDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isOnline } = useConnectivity();
  const overlay = useOverlay();

  return async (invoice) => {
    if (!isOnline) return invoice;
    try {
      const { data } = await api.get<InvoiceDetail>(`/invoices/${invoice.id}`, { timeout: REFETCH_TIMEOUT_MS });
      queryClient.setQueryData(queryKeys.getInvoiceKey(invoice.companyId, invoice.id), data);
      return overlayInvoiceDetail(data, overlay);
    } catch (error) {
      if (isPermanentError(error)) throw error;
      return invoice;
    }
  };
}
