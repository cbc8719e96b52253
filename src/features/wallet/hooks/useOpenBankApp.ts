import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/services/useServices';
import type { Schemas } from '../../../shared/api/schemas';
import { openFirstBankLink } from '../../../shared/payments/openFirstBankLink';
import { getTopUpPaymentLinks } from '../../../shared/payments/paymentLinks';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';

export function useOpenBankApp(topUp: Schemas['TopUp']): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation('wallet');
  const { bankLink } = useServices();
  const { iban, amountCents, payeeName, variableSymbol } = topUp;

  return useMutation({
    mutationFn: async () => {
      const links = getTopUpPaymentLinks({
        iban,
        amountCents,
        payeeName,
        variableSymbol,
        message: t('payment.message'),
      });
      // The screen already shows the details to copy, so the user can still pay if the link opens in a browser.
      if (!bankLink.canExcludeBrowsers && links[0]) return bankLink.openInAnyApp(links[0]);
      if (!(await openFirstBankLink(bankLink, links))) showToast({ message: t('payment.noBankApp'), tone: 'info' });
    },
    onError: showErrorToast,
  });
}
