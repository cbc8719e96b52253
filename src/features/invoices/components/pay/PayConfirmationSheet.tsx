import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../../shared/format/money';
import { Banner } from '../../../../shared/ui/Banner';
import { Button } from '../../../../shared/ui/Button';
import { Sheet } from '../../../../shared/ui/Sheet';
import type { PayConfirmation } from '../../hooks/usePayFlow';
import { getFullPayment, getRemainderPayment, type PaymentOption } from '../../invoicePayment';

interface PayConfirmationSheetProps {
  isOpen: boolean;
  confirmation: PayConfirmation;
  onConfirm: (option: PaymentOption) => void;
  onClose: () => void;
}

/** All warnings share one sheet, because a series of dialogs teaches users to dismiss them unread. */
export function PayConfirmationSheet({
  isOpen,
  confirmation,
  onConfirm,
  onClose,
}: PayConfirmationSheetProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { invoice, warnings } = confirmation;
  const fullPayment = getFullPayment(invoice);
  const remainderPayment = getRemainderPayment(invoice);
  const hasSevereWarning = warnings.some(({ tone }) => tone === 'danger');
  const fullLabel =
    invoice.creditedCents > 0
      ? t('pay.payFull', { amount: formatMoney(fullPayment.amountCents) })
      : t('pay.continueAnyway');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('pay.confirmTitle')}>
      {warnings.map(({ kind, ...warning }) => (
        <Banner key={kind} {...warning} />
      ))}
      {remainderPayment && (
        <Button
          variant={hasSevereWarning ? 'outline' : 'filled'}
          label={t('pay.payRemainder', { amount: formatMoney(remainderPayment.amountCents) })}
          onPress={() => onConfirm(remainderPayment)}
        />
      )}
      <Button variant="outline" label={fullLabel} onPress={() => onConfirm(fullPayment)} />
      <Button variant="muted" label={t('common:actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
