import type { QueryClient } from '@tanstack/react-query';
import { type ApiError, isPermanentError } from '../../shared/api/apiError';
import { refetchCompanies } from '../../shared/api/companyCache';
import type { Api } from '../../shared/api/createSessionClient';
import { queryKeys } from '../../shared/api/queryKeys';
import type { Schemas } from '../../shared/api/schemas';
import type { SendAction } from './pendingActionQueue';
import type { PendingAction } from './pendingActionStore';
import { updateInvoiceCache } from './updateInvoiceCache';

interface SenderDependencies {
  api: Api;
  queryClient: QueryClient;
  onRejected: (action: PendingAction, error: ApiError) => void;
  /** The server kept a change that was made after the action. */
  onSuperseded: (action: PendingAction) => void;
}

export function createActionSender({ api, queryClient, onRejected, onSuperseded }: SenderDependencies): SendAction {
  return async (action, signal) => {
    const { id, companyId } = action.invoice;
    // An age, unlike a timestamp, does not depend on the phone's clock agreeing with the server's.
    const body = { paymentStatus: action.newStatus, actionAgeMs: Math.max(0, Date.now() - action.createdAt) };

    try {
      const { data } = await api.put<Schemas['InvoiceDetail']>(`/invoices/${id}/paid`, body, { signal });
      await updateInvoiceCache(queryClient, action, data);
      if (data.paymentStatus !== action.newStatus) onSuperseded(action);
    } catch (error) {
      if (!isPermanentError(error)) return 'retry';
      onRejected(action, error);
      // The usual cause is a changed role or membership.
      void refetchCompanies(queryClient);
    }

    void queryClient.invalidateQueries({ queryKey: queryKeys.getInvoicesKey(companyId) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.getInvoiceCountsKey() });
    return 'done';
  };
}
