import type { ReactElement } from 'react';
import { formatMoney } from '../../../../shared/format/money';
import { Text } from '../../../../shared/ui/Text';

export function Amount({
  amountCents,
  currency,
}: {
  amountCents: number | null;
  currency: string | null;
}): ReactElement {
  return (
    <Text variant="label" isTabular>
      {amountCents === null ? '—' : formatMoney(amountCents, currency)}
    </Text>
  );
}
