import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../../shared/ui/useConfirm';
import { useOpenedPayment } from '../../hooks/useOpenedPayment';
import { useSetPaymentStatus } from '../../hooks/useSetPaymentStatus';
import { getSupplierName, joinParts } from '../../invoiceText';
import type { Invoice } from '../../invoiceTypes';

/**
 * Asks whether to mark an invoice paid after it was opened in a bank app. The dialog opens behind the bank app,
 * or at the next launch if the system terminated Prijato meanwhile.
 */
export function BankReturnPrompt(): null {
  const { t } = useTranslation('invoices');
  const confirm = useConfirm();
  const setPaymentStatus = useSetPaymentStatus();
  const { openedInvoice, clearOpenedInvoice } = useOpenedPayment();

  const confirmPaymentStatus = useEffectEvent(async (invoice: Invoice) => {
    const isPaid = await confirm({
      title: t('pay.returnTitle'),
      message: t('pay.returnMessage', {
        name: joinParts([getSupplierName(invoice), invoice.number]),
      }),
      confirmLabel: t('paid.markPaid'),
      cancelLabel: t('pay.notYet'),
    });
    if (isPaid) setPaymentStatus(invoice, 'paid');
    await clearOpenedInvoice();
  });

  useEffect(() => {
    if (openedInvoice) void confirmPaymentStatus(openedInvoice);
  }, [openedInvoice]);

  return null;
}
