import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, getDaysFromToday } from '../../../../shared/format/dates';
import { formatMoney } from '../../../../shared/format/money';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { StatusPill } from '../../../../shared/ui/StatusPill';
import { Text } from '../../../../shared/ui/Text';
import { ValueRow } from '../../../../shared/ui/ValueRow';
import { getInvoiceStatus, STATUS_STYLES } from '../../invoiceStatus';
import { formatInvoiceAmount, formatRecentTime, joinParts } from '../../invoiceText';
import type { InvoiceDetail, InvoicesTranslator } from '../../invoiceTypes';
import { ValidationSection } from './ValidationSection';

// A longer amount does not fit a 320 dp screen in the largest type size.
const MAX_LARGE_AMOUNT_LENGTH = 14;

function getAmountLabel(t: InvoicesTranslator, { isPaymentTracked, paymentStatus }: InvoiceDetail): string {
  if (!isPaymentTracked) return t('detail.total');
  return t(paymentStatus === 'paid' ? 'payment.amount' : 'detail.amountToPay');
}

function getDueText(t: InvoicesTranslator, { dueDate, isPaymentTracked, paymentStatus }: InvoiceDetail): string | null {
  if (dueDate === null || !isPaymentTracked || paymentStatus === 'paid') return null;
  const dayCount = getDaysFromToday(dueDate);
  if (dayCount === 0) return t('detail.dueToday');
  return dayCount > 0 ? t('detail.dueIn', { count: dayCount }) : t('detail.overdueBy', { count: -dayCount });
}

function getDatesText(t: InvoicesTranslator, invoice: InvoiceDetail): string {
  const documentDate = invoice.issueDate
    ? t('detail.issued', { date: formatDate(invoice.issueDate) })
    : t('detail.received', { date: formatDate(invoice.receivedAt) });
  const text = joinParts([getDueText(t, invoice), documentDate]);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getPaidText(t: InvoicesTranslator, { paidAt, paidByEmail }: InvoiceDetail): string | null {
  if (paidAt === null) return null;
  const time = formatRecentTime(t, paidAt);
  return paidByEmail ? t('paid.by', { email: paidByEmail, time }) : t('paid.at', { time });
}

export function AmountCard({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices');
  const { creditedCents, remainder, currency } = invoice;
  const status = getInvoiceStatus(invoice);
  const amount = formatInvoiceAmount(invoice) ?? '—';
  const paidText = getPaidText(t, invoice);

  return (
    <RowGroup>
      <View className="gap-1 px-4 pb-4 pt-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="overline">{getAmountLabel(t, invoice)}</Text>
          <StatusPill label={t(`status.${status}`)} tone={STATUS_STYLES[status].tone} />
        </View>
        <Text
          variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'amount'}
          numberOfLines={1}
          adjustsFontSizeToFit
          selectable
        >
          {amount}
        </Text>
        <Text variant="caption" color={invoice.isOverdue ? 'on-danger' : 'caption'}>
          {getDatesText(t, invoice)}
        </Text>
        {paidText && (
          <Text variant="caption" weight="medium" color="on-success">
            {paidText}
          </Text>
        )}
        {invoice.isFirstFromSupplier && <Text variant="caption">{t('detail.firstFromSupplier')}</Text>}
      </View>
      {creditedCents > 0 && <ValueRow label={t('detail.credited')} value={formatMoney(-creditedCents, currency)} />}
      {remainder && status !== 'paid' && (
        <ValueRow label={t('detail.remainder')} value={formatMoney(remainder.amountCents, currency)} />
      )}
      <ValidationSection invoice={invoice} />
    </RowGroup>
  );
}
