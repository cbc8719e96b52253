import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { applyChange } from '../../../providers/pending-actions/overlay';
import { UNDO_WINDOW_MS } from '../../../providers/pending-actions/pendingActionQueue';
import type { PaymentStatus } from '../../../providers/pending-actions/pendingActionStore';
import { usePendingActionQueue } from '../../../providers/pending-actions/usePendingActions';
import { getToday } from '../../../shared/format/dates';
import { getInvoiceName } from '../../../shared/format/invoiceName';
import { showToast } from '../../../shared/ui/toastStore';
import type { Invoice } from '../invoiceTypes';

/** Returns the one function through which the user changes a paid status: it queues the change and offers Undo. */
export function useSetPaymentStatus(): (invoice: Invoice, newStatus: PaymentStatus) => void {
  const { t } = useTranslation(['invoices', 'common']);
  const queue = usePendingActionQueue();

  return useCallback(
    (invoice, newStatus) => {
      const changedInvoice = applyChange(invoice, { newStatus, createdAt: Date.now() }, getToday());
      queue.setPaymentStatus(invoice, newStatus);
      showToast({
        message: t(`paid.marked.${newStatus}`, { name: getInvoiceName(invoice) }),
        tone: 'success',
        durationMs: UNDO_WINDOW_MS,
        action: {
          label: t('common:actions.undo'),
          onPress: () => queue.setPaymentStatus(changedInvoice, invoice.paymentStatus),
        },
      });
    },
    [queue, t],
  );
}
