import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLongDate, formatTime, getDaysFromToday } from '../../../shared/format/dates';
import { formatSignedMoney } from '../../../shared/format/money';
import type { IconName } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import type { TransactionListItem } from '../groupTransactions';

const TYPE_ICONS: Record<TransactionListItem['type'], IconName> = {
  fee: 'receipt-outline',
  topup: 'arrow-down',
  refund: 'return-up-back',
  adjustment: 'swap-vertical',
};

function DayHeading({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation();
  const relativeNames: Record<number, string> = { 0: t('today'), [-1]: t('yesterday') };

  return (
    <View className="pb-2 pt-3">
      <SectionLabel label={relativeNames[getDaysFromToday(timestamp)] ?? formatLongDate(timestamp)} />
    </View>
  );
}

export const TransactionRow = memo(function TransactionRow({ item }: { item: TransactionListItem }): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { type, amountCents, invoiceId, topUpId, createdAt, isFirstOfDay, isLastOfDay } = item;
  const isCredit = amountCents > 0;

  function getPressHandler(): (() => void) | undefined {
    if (invoiceId) return () => navigation.navigate('InvoiceDetail', { invoiceId });
    return topUpId ? () => navigation.navigate('TopUpPayment', { topUpId }) : undefined;
  }

  return (
    <>
      {isFirstOfDay && <DayHeading timestamp={createdAt} />}
      <View
        className={clsx(
          'border-x border-border bg-surface',
          isFirstOfDay && 'rounded-t-2xl border-t',
          isLastOfDay && 'rounded-b-2xl border-b',
        )}
      >
        {!isFirstOfDay && <View className="h-px bg-divider" />}
        <Row
          leading={<IconTile icon={TYPE_ICONS[type]} tone={isCredit ? 'success' : 'neutral'} />}
          title={item.supplierName ?? item.invoiceNumber ?? t(`transactions.${type}.title`)}
          titleLineCount={1}
          description={`${t(`transactions.${type}.description`)} · ${formatTime(createdAt)}`}
          trailing={
            <Text variant="label" color={isCredit ? 'on-success' : 'foreground'} isTabular>
              {formatSignedMoney(amountCents)}
            </Text>
          }
          onPress={getPressHandler()}
        />
      </View>
    </>
  );
});
