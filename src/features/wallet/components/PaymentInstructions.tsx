import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { formatIban } from '../../../shared/format/identifiers';
import { formatInputAmount, formatMoney } from '../../../shared/format/money';
import { Card } from '../../../shared/ui/Card';
import { CopyRow } from '../../../shared/ui/CopyRow';
import { QrCode } from '../../../shared/ui/QrCode';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { StatusPill } from '../../../shared/ui/StatusPill';
import { Text } from '../../../shared/ui/Text';
import { TOP_UP_STATUS_STYLES } from '../topUpStatus';
import { SlowTransferNotice } from './SlowTransferNotice';

/** Below this window height, the default code would not fit between the header and the bottom bar. */
const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_QR_SIZE = 170;

export function PaymentInstructions({ topUp }: { topUp: Schemas['TopUp'] }): ReactElement {
  const { t } = useTranslation('wallet');
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { amountCents, iban } = topUp;

  return (
    <>
      <SlowTransferNotice createdAt={topUp.createdAt} />
      <Card variant="panel" className="items-center gap-2.5 p-4">
        <StatusPill label={t('statuses.awaiting')} {...TOP_UP_STATUS_STYLES.awaiting} />
        <Text variant="amount">{formatMoney(amountCents)}</Text>
        <QrCode value={topUp.payBySquare} label={t('payment.qrLabel')} size={isCompact ? COMPACT_QR_SIZE : undefined} />
        <View className="max-w-[280px]">
          <Text variant="caption" className="text-center">
            {t('payment.hint')}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <CopyRow label={t('payment.iban')} value={formatIban(iban)} copyValue={iban} />
        <CopyRow label={t('payment.variableSymbol')} value={topUp.variableSymbol} />
        <CopyRow
          label={t('payment.amount')}
          value={formatMoney(amountCents)}
          copyValue={formatInputAmount(amountCents)}
        />
        <CopyRow label={t('payment.payee')} value={topUp.payeeName} />
      </RowGroup>
    </>
  );
}
