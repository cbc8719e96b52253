import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/schemas';
import { formatDate } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { Banner } from '../../../shared/ui/Banner';

const STATUS_STYLES = {
  open: { tone: 'warning', icon: 'search' },
  resolved: { tone: 'success', icon: 'checkmark-circle' },
} as const;

export function ClaimStatus({ claim: { status, amountCents, paidOn } }: { claim: Schemas['Claim'] }): ReactElement {
  const { t } = useTranslation('wallet');

  return (
    <Banner
      {...STATUS_STYLES[status]}
      title={t(`claim.${status}.title`)}
      message={t(`claim.${status}.message`, { amount: formatMoney(amountCents), date: formatDate(paidOn) })}
    />
  );
}
