import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getToday } from '../../../../shared/format/dates';
import { Button } from '../../../../shared/ui/Button';
import { Text } from '../../../../shared/ui/Text';
import { isPayable } from '../../invoicePayment';
import type { InvoiceDetail } from '../../invoiceTypes';
import { PaymentRows } from '../pay/PaymentRows';

interface PaymentCardProps {
  invoice: InvoiceDetail;
  /** Absent for a member who may not pay. */
  onShowQrCode?: () => void;
}

export function PaymentCard({ invoice, onShowQrCode }: PaymentCardProps): ReactElement {
  const { t } = useTranslation('invoices');
  const isPayOffered = onShowQrCode !== undefined && isPayable(invoice);
  const isDueLater = invoice.dueDate !== null && invoice.dueDate > getToday();

  return (
    <View className="gap-2">
      <PaymentRows
        invoice={invoice}
        amountCents={invoice.payableCents}
        isPayeeShown={invoice.payeeName !== invoice.supplierName}
      >
        {isPayOffered && (
          <Button
            variant="link"
            size="small"
            icon="qr-code-outline"
            label={t('payment.showQrCode')}
            onPress={onShowQrCode}
          />
        )}
      </PaymentRows>
      {isPayOffered && isDueLater && (
        <Text variant="caption" className="px-4 text-center">
          {t('payment.scheduleNote')}
        </Text>
      )}
    </View>
  );
}
