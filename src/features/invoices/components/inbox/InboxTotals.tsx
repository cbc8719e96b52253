import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../../../shared/format/money';
import type { ColorToken } from '../../../../shared/theme/tokens';
import { Skeleton } from '../../../../shared/ui/Skeleton';
import { Text } from '../../../../shared/ui/Text';
import { useInvoiceSummary } from '../../hooks/useInvoiceSummary';

interface TotalProps {
  label: string;
  count: number;
  amounts: { currency: string; amountCents: number }[];
  color: ColorToken;
}

function Total({ label, count, amounts, color }: TotalProps): ReactElement {
  const [mainAmount = { currency: 'EUR', amountCents: 0 }, ...otherAmounts] = amounts.filter(
    ({ amountCents }) => amountCents > 0,
  );

  return (
    <View accessible className="min-w-[50%] grow border-l border-border pl-4 pr-1">
      <Text variant="overline" color="caption">{`${label} · ${count}`}</Text>
      <Text variant="total" color={color}>
        {formatMoney(mainAmount.amountCents, mainAmount.currency)}
      </Text>
      {otherAmounts.map(({ currency, amountCents }) => (
        <Text key={currency} variant="caption" weight="semibold" color="secondary">
          {`+ ${formatMoney(amountCents, currency)}`}
        </Text>
      ))}
    </View>
  );
}

export function InboxTotals({ companyId }: { companyId: string }): ReactElement | null {
  const { t } = useTranslation('invoices');
  const { summary, isPending } = useInvoiceSummary(companyId);

  if (isPending) {
    return (
      <View className="flex-row gap-8">
        <Skeleton className="h-11 flex-1" />
        <Skeleton className="h-11 flex-1" />
      </View>
    );
  }

  if (!summary) return null;

  // The offset clips the divider of whichever total starts a line, so long amounts can stack.
  return (
    <View className="overflow-hidden">
      <View className="-ml-[17px] flex-row flex-wrap gap-y-2">
        <Total
          label={t('inbox.filters.unpaid')}
          count={summary.unpaidCount}
          amounts={summary.totals.map(({ currency, unpaidCents }) => ({ currency, amountCents: unpaidCents }))}
          color="foreground"
        />

        <Total
          label={t('inbox.filters.overdue')}
          count={summary.overdueCount}
          amounts={summary.totals.map(({ currency, overdueCents }) => ({ currency, amountCents: overdueCents }))}
          color={summary.overdueCount > 0 ? 'on-danger' : 'foreground'}
        />
      </View>
    </View>
  );
}
