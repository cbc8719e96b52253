import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import { getWalletQuery } from '../../../shared/api/sharedQueries';
import { formatMoney } from '../../../shared/format/money';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { formatCoverage } from '../walletText';

/** The offset of the icon's centre from the card's top and right edges. */
const ICON_CENTER_OFFSET = 36;
const RINGS = [
  { radius: 60, opacity: 0.55 },
  { radius: 95, opacity: 0.3 },
  { radius: 130, opacity: 0.15 },
];

/** Up to 999,99 € fits the narrowest phone in the largest size, and up to 9 999,99 € in the next one. */
function getBalanceVariant(balanceCents: number): 'display' | 'amount' | 'total' {
  if (balanceCents < 100_000) return 'display';
  return balanceCents < 1_000_000 ? 'amount' : 'total';
}

function Rings(): ReactElement[] {
  return RINGS.map(({ radius, opacity }) => {
    const offset = ICON_CENTER_OFFSET - radius;
    return (
      <View
        key={radius}
        className="absolute rounded-full border border-primary"
        style={{ top: offset, right: offset, width: 2 * radius, height: 2 * radius, opacity }}
      />
    );
  });
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="inverse-caption">
        {label}
      </Text>
      <Text variant="label" color="on-inverse">
        {value}
      </Text>
    </View>
  );
}

export function BalanceCard(): ReactElement {
  const { t } = useTranslation('wallet');
  const company = useActiveCompany();
  const { data: wallet } = useQuery(getWalletQuery(useApi(), company.id));
  // The company list is always cached, so the balance also shows offline before the wallet has ever loaded.
  const { balanceCents, feeCents } = wallet ?? { balanceCents: company.walletBalanceCents, feeCents: company.feeCents };
  const coveredInvoiceCount = wallet?.coveredInvoiceCount ?? null;

  return (
    <View className="gap-3.5 overflow-hidden rounded-2xl bg-inverse p-4">
      <Rings />
      <View className="absolute right-6 top-6">
        <Icon name="wallet" size={24} color="inverse-link" />
      </View>
      <View accessible className="pr-9">
        <Text variant="overline" color="inverse-caption">
          {t('balance.title')}
        </Text>
        <Text variant={getBalanceVariant(balanceCents)} color="on-inverse" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(balanceCents)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Figure label={t('balance.fee')} value={formatMoney(feeCents)} />
        {coveredInvoiceCount !== null && (
          <Figure label={t('balance.coverage')} value={formatCoverage(t, coveredInvoiceCount)} />
        )}
      </View>
    </View>
  );
}
