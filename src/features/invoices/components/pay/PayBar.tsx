import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../../../shared/format/money';
import { Button } from '../../../../shared/ui/Button';
import { Text } from '../../../../shared/ui/Text';
import { useTogglePaid } from '../../hooks/useTogglePaid';
import { isPayable } from '../../invoicePayment';
import type { InvoiceDetail } from '../../invoiceTypes';

interface PayBarProps {
  invoice: InvoiceDetail;
  isBusy: boolean;
  onPay: () => void;
}

/** The content of the detail's bottom bar. */
export function PayBar({ invoice, isBusy, onPay }: PayBarProps): ReactElement {
  const { t } = useTranslation('invoices');
  const togglePaid = useTogglePaid();
  const isPaid = invoice.paymentStatus === 'paid';
  const disabledReason = isPaid ? 'paid' : invoice.paymentDisabledReason;
  // With a credit note the amount is chosen in the next step.
  const payLabel =
    isPayable(invoice) && invoice.creditedCents === 0
      ? t('pay.actionWithAmount', { amount: formatMoney(invoice.payableCents) })
      : t('pay.action');

  return (
    <>
      {disabledReason && (
        <Text variant="caption" color="secondary" className="text-center">
          {t(`pay.disabled.${disabledReason}`)}
        </Text>
      )}
      <View className="flex-row gap-2">
        {invoice.isPaymentTracked && (
          <Button
            variant="outline"
            size="large"
            icon={isPaid ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
            label={t(isPaid ? 'paid.markUnpaid' : 'paid.markPaid')}
            onPress={() => togglePaid(invoice)}
            className="min-w-[132px] max-w-[44%] gap-1.5 px-3"
          />
        )}
        <Button
          size="large"
          label={payLabel}
          disabled={!isPayable(invoice)}
          isLoading={isBusy}
          onPress={onPay}
          className="flex-1 px-2"
        />
      </View>
    </>
  );
}
