import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../../providers/session/useSession';
import { getWalletQuery } from '../../../shared/api/sharedQueries';
import { formatMoney } from '../../../shared/format/money';
import { Text } from '../../../shared/ui/Text';
import { projectTopUp } from '../projectTopUp';
import { formatCoverage } from '../walletText';

interface TopUpPreviewProps {
  companyId: string;
  amountCents: number;
}

function PreviewLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text color="on-tint">{label}</Text>
      <Text variant="label" isTabular>
        {value}
      </Text>
    </View>
  );
}

/** What the wallet will hold once amountCents is credited. */
export function TopUpPreview({ companyId, amountCents }: TopUpPreviewProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const { data: wallet } = useQuery(getWalletQuery(useApi(), companyId));
  if (!wallet) return null;

  const { chargedInvoiceCount, balanceCents, coveredInvoiceCount } = projectTopUp(wallet, amountCents);
  return (
    <View className="gap-2.5 rounded-2xl bg-tint p-4">
      <PreviewLine label={t('amount.currentBalance')} value={formatMoney(wallet.balanceCents)} />
      {chargedInvoiceCount > 0 && (
        <PreviewLine
          label={t('amount.waitingFees', { count: chargedInvoiceCount })}
          value={formatMoney(-chargedInvoiceCount * wallet.feeCents)}
        />
      )}
      <PreviewLine label={t('amount.newBalance')} value={formatMoney(balanceCents)} />
      {coveredInvoiceCount !== null && (
        <PreviewLine label={t('balance.coverage')} value={formatCoverage(t, coveredInvoiceCount)} />
      )}
    </View>
  );
}
