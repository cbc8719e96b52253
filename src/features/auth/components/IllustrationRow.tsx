import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatShortDate } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { StatusPill } from '../../../shared/ui/StatusPill';
import { Text } from '../../../shared/ui/Text';

interface IllustrationRowProps {
  supplierName: string;
  number: string;
  amountCents: number;
  dueDate: string;
  isPaid: boolean;
}

/** A picture of an Inbox row. */
export function IllustrationRow({ isPaid, ...invoice }: IllustrationRowProps): ReactElement {
  const { t } = useTranslation('auth');
  const tone = isPaid ? 'success' : 'warning';
  return (
    <Card variant="row" className="flex-row items-center gap-3 px-3 py-3">
      <IconTile icon={isPaid ? 'checkmark-circle' : 'document-text-outline'} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {invoice.supplierName}
          </Text>
          <Text variant="label" weight="bold" color={isPaid ? 'on-success' : 'foreground'}>
            {formatMoney(invoice.amountCents)}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {invoice.number}
          </Text>
          <Text variant="caption">{t('illustration.due', { date: formatShortDate(invoice.dueDate) })}</Text>
        </View>
        <View className="flex-row items-center gap-1 pt-0.5">
          <StatusPill label={t(isPaid ? 'illustration.paid' : 'illustration.unpaid')} tone={tone} />
          <View className="pl-1">
            <Icon name="shield-checkmark" size={13} color="on-success" />
          </View>
          <Text variant="caption" color="secondary">
            {t('illustration.valid')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
