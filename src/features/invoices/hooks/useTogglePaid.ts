import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { showToast } from '../../../shared/ui/toastStore';
import type { Invoice } from '../invoiceTypes';
import { useSetPaymentStatus } from './useSetPaymentStatus';

/** Used by the swipe, the screen reader action and the detail's button. */
export function useTogglePaid(): (invoice: Invoice) => void {
  const { t } = useTranslation();
  const { canPay } = useActiveCompany().permissions;
  const setPaymentStatus = useSetPaymentStatus();

  return useCallback(
    (invoice) => {
      if (canPay) setPaymentStatus(invoice, invoice.paymentStatus === 'paid' ? 'unpaid' : 'paid');
      else showToast({ message: t('viewOnly'), tone: 'info' });
    },
    [canPay, setPaymentStatus, t],
  );
}
