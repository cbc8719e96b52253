import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { getTopUpQuery } from '../api/walletQueries';
import { ClaimForm } from '../components/ClaimForm';

export function PaymentClaimScreen({ route }: RootScreenProps<'PaymentClaim'>): ReactElement {
  const { t } = useTranslation('wallet');
  const company = useActiveCompany();
  const query = useQuery(getTopUpQuery(useApi(), company.id, route.params.topUpId));
  const header = <HeaderBar title={t('claim.title')} subtitle={company.name} />;

  if (query.data) return <ClaimForm topUp={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
