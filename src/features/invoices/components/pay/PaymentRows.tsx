import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../../shared/format/dates';
import { formatIban } from '../../../../shared/format/identifiers';
import { formatInputAmount, formatMoney } from '../../../../shared/format/money';
import { CopyRow } from '../../../../shared/ui/CopyRow';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import type { InvoiceDetail } from '../../invoiceTypes';

interface PaymentRowsProps {
  invoice: InvoiceDetail;
  amountCents: number | null;
  isPayeeShown: boolean;
  /** A last row of the card. */
  children?: ReactNode;
}

/** The payment fields that the invoice has, each copied with one tap in the form that a bank app accepts. */
export function PaymentRows({ invoice, amountCents, isPayeeShown, children }: PaymentRowsProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { payeeName, iban, currency, variableSymbol, specificSymbol, constantSymbol, paymentReference, dueDate } =
    invoice;

  return (
    <RowGroup>
      {isPayeeShown && payeeName && <CopyRow label={t('payment.payee')} value={payeeName} />}
      {iban && <CopyRow label={t('payment.iban')} value={formatIban(iban)} copyValue={iban} />}
      {amountCents !== null && (
        <CopyRow
          label={t('payment.amount')}
          value={formatMoney(amountCents, currency)}
          copyValue={formatInputAmount(amountCents)}
        />
      )}
      {variableSymbol && <CopyRow label={t('payment.variableSymbol')} value={variableSymbol} />}
      {specificSymbol && <CopyRow label={t('payment.specificSymbol')} value={specificSymbol} />}
      {constantSymbol && <CopyRow label={t('payment.constantSymbol')} value={constantSymbol} />}
      {paymentReference && <CopyRow label={t('payment.reference')} value={paymentReference} />}
      {dueDate && <CopyRow label={t('payment.dueDate')} value={formatDate(dueDate)} />}
      {children}
    </RowGroup>
  );
}
