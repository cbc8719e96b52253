import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { Schemas } from '../../../shared/api/schemas';
import { formatDateTime } from '../../../shared/format/dates';
import { formatMoney, formatSignedMoney } from '../../../shared/format/money';
import { Card } from '../../../shared/ui/Card';
import { CopyRow } from '../../../shared/ui/CopyRow';
import { Icon } from '../../../shared/ui/Icon';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { TONES } from '../../../shared/ui/tones';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import { ValueRow } from '../../../shared/ui/ValueRow';
import { TOP_UP_STATUS_STYLES } from '../topUpStatus';

const ICON_ENTRANCE = ZoomIn.duration(300);

/** A top-up that needs no payment from this user: it has ended, its payment is reported, or the role is view-only. */
export function TopUpOutcome({ topUp }: { topUp: Schemas['TopUp'] }): ReactElement {
  const { t } = useTranslation('wallet');
  const { status, amountCents, creditedCents, creditedAt } = topUp;
  const { tone, icon } = TOP_UP_STATUS_STYLES[status];
  const isCredited = status === 'credited';
  const hasOtherAmount = isCredited && creditedCents !== amountCents;
  const amountText = isCredited ? formatSignedMoney(creditedCents) : formatMoney(amountCents);
  useAnnouncement(`${t(`statuses.${status}`)}, ${amountText}`);

  return (
    <>
      <Card variant="panel" className="grow items-center justify-center gap-1 p-6">
        <Animated.View key={status} entering={ICON_ENTRANCE}>
          <View className={clsx('mb-4 h-24 w-24 items-center justify-center rounded-full', TONES[tone].fillClassName)}>
            <Icon name={icon} size={48} color={TONES[tone].color} />
          </View>
        </Animated.View>
        <Text role="heading" variant="heading" className="text-center">
          {t(`statuses.${status}`)}
        </Text>
        <Text variant="amount" color={isCredited ? 'on-success' : 'secondary'}>
          {amountText}
        </Text>
        <Text color="secondary" className="pt-1 text-center">
          {hasOtherAmount ? t('outcomes.otherAmount', { amount: formatMoney(amountCents) }) : t(`outcomes.${status}`)}
        </Text>
      </Card>
      <RowGroup>
        <CopyRow label={t('payment.variableSymbol')} value={topUp.variableSymbol} />
        <ValueRow label={t('payment.createdAt')} value={formatDateTime(topUp.createdAt)} />
        {creditedAt !== null && <ValueRow label={t('payment.creditedAt')} value={formatDateTime(creditedAt)} />}
      </RowGroup>
    </>
  );
}
