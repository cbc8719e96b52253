import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatShortDate } from '../../../../shared/format/dates';
import { IconTile } from '../../../../shared/ui/IconTile';
import { StatusPill } from '../../../../shared/ui/StatusPill';
import { Text } from '../../../../shared/ui/Text';
import { getInvoiceStatus, STATUS_STYLES } from '../../invoiceStatus';
import { formatInvoiceAmount, getSupplierName } from '../../invoiceText';
import type { Invoice } from '../../invoiceTypes';
import { InvoiceBadges } from './InvoiceBadges';

export function InvoiceRowContent({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  const status = getInvoiceStatus(invoice);
  const { tone, icon } = STATUS_STYLES[status];
  const date =
    invoice.isPaymentTracked && invoice.dueDate
      ? t('row.due', { date: formatShortDate(invoice.dueDate) })
      : t('row.received', { date: formatShortDate(invoice.receivedAt) });

  return (
    <View className="flex-row items-center gap-3 py-3 pl-3 pr-4">
      <IconTile icon={icon} tone={tone} size="medium" />
      <View className="flex-1">
        <View className="flex-row gap-3">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {getSupplierName(invoice)}
          </Text>
          <Text variant="label" weight="bold" color={status === 'paid' ? 'on-success' : 'foreground'} isTabular>
            {formatInvoiceAmount(invoice)}
          </Text>
        </View>
        <View className="flex-row gap-3">
          <Text variant="caption" color="caption" numberOfLines={1} className="flex-1">
            {invoice.number ?? t('row.noNumber')}
          </Text>
          <Text
            variant="caption"
            color={invoice.isOverdue ? 'on-danger' : 'caption'}
            weight={invoice.isOverdue ? 'semibold' : 'regular'}
          >
            {date}
          </Text>
        </View>
        <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatusPill label={t(`status.${status}`)} tone={tone} />
          <InvoiceBadges invoice={invoice} />
        </View>
      </View>
    </View>
  );
}
