import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/services/useServices';
import { useSession } from '../../../providers/session/useSession';
import { queryKeys } from '../../../shared/api/queryKeys';
import { openFirstBankLink } from '../../../shared/payments/openFirstBankLink';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { getFullPayment, getPaymentLinks, isPayable, type PayableInvoice, type PaymentOption } from '../invoicePayment';
import type { Invoice, InvoiceDetail } from '../invoiceTypes';
import { getPaymentWarnings, type PaymentWarning } from '../paymentWarnings';
import { useLatestInvoice } from './useLatestInvoice';
import { useOpenedPayment } from './useOpenedPayment';

type Destination = 'bankApp' | 'sheet';

export interface PayConfirmation {
  invoice: PayableInvoice;
  destination: Destination;
  warnings: PaymentWarning[];
}

export interface PaymentSheetContent {
  invoice: PayableInvoice;
  option: PaymentOption;
  /** Why Pay ended in the sheet; null when the user asked for it. */
  reason: 'no_bank_app' | 'over_limit' | null;
}

export interface PayFlow {
  step: 'idle' | 'confirmation' | 'sheet';
  /** These two keep their last value, so that a sheet has content while it closes. */
  confirmation: PayConfirmation | null;
  sheetContent: PaymentSheetContent | null;
  isBusy: boolean;
  startPayment: (invoice: InvoiceDetail, destination: Destination) => void;
  confirmPayment: (confirmation: PayConfirmation, option: PaymentOption) => void;
  openInAnyApp: (invoice: PayableInvoice, link: string) => void;
  closeSheet: () => void;
}

/** Refetches the invoice, asks about its warnings, then opens a bank app or the payment sheet. */
export function usePayFlow(): PayFlow {
  const { t } = useTranslation('invoices');
  const { api, userId } = useSession();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { bankLink } = useServices();
  const getLatestInvoice = useLatestInvoice();
  const { trackOpening } = useOpenedPayment();
  const [step, setStep] = useState<PayFlow['step']>('idle');
  const [confirmation, setConfirmation] = useState<PayConfirmation | null>(null);
  const [sheetContent, setSheetContent] = useState<PaymentSheetContent | null>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: (task: () => Promise<unknown>) => task(),
    onError: showErrorToast,
  });
  // A failure does not stop the payment: the record only warns whoever presses Pay next.
  const { mutate: recordPaymentStart } = useMutation({
    mutationFn: ({ id }: Invoice) => api.post(`/invoices/${id}/payment-starts`),
    onSuccess: (_response, { companyId, id }) =>
      queryClient.invalidateQueries({ queryKey: queryKeys.getInvoiceKey(companyId, id) }),
  });

  /** Ignores a second tap, which would open the bank app twice. */
  function runTask(task: () => Promise<unknown>): void {
    if (!isPending) mutate(task);
  }

  function showSheet(content: PaymentSheetContent): void {
    setSheetContent(content);
    setStep('sheet');
  }

  async function openDestination({ invoice, destination }: PayConfirmation, option: PaymentOption): Promise<void> {
    setStep('idle');
    if (destination === 'sheet') return showSheet({ invoice, option, reason: null });

    recordPaymentStart(invoice);
    const links = getPaymentLinks(invoice, option);
    if (links.length === 0) return showSheet({ invoice, option, reason: 'over_limit' });
    if (!bankLink.canExcludeBrowsers) return showSheet({ invoice, option, reason: null });

    const wasOpened = await trackOpening(invoice, () => openFirstBankLink(bankLink, links));
    if (!wasOpened) showSheet({ invoice, option, reason: 'no_bank_app' });
  }

  async function checkLatestInvoice(shownInvoice: InvoiceDetail, destination: Destination): Promise<void> {
    const invoice = await getLatestInvoice(shownInvoice);
    if (!navigation.isFocused()) return;
    if (!isPayable(invoice)) {
      const { paymentDisabledReason: reason } = invoice;
      showToast({ message: reason ? t(`pay.disabled.${reason}`) : t('pay.alreadyPaid'), tone: 'info' });
      void queryClient.invalidateQueries({ queryKey: queryKeys.getInvoicesKey(invoice.companyId) });
      return;
    }

    const request = { invoice, destination, warnings: getPaymentWarnings(t, invoice, userId) };
    if (request.warnings.length === 0) return openDestination(request, getFullPayment(invoice));
    setConfirmation(request);
    setStep('confirmation');
  }

  return {
    step,
    confirmation,
    sheetContent,
    isBusy: isPending,
    startPayment: (invoice, destination) => runTask(() => checkLatestInvoice(invoice, destination)),
    confirmPayment: (request, option) => runTask(() => openDestination(request, option)),
    openInAnyApp: (invoice, link) => {
      setStep('idle');
      runTask(() => trackOpening(invoice, () => bankLink.openInAnyApp(link).then(() => true)));
    },
    closeSheet: () => setStep('idle'),
  };
}
