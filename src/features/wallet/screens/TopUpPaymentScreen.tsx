import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useCompanyRefresh } from '../../../shared/api/useCompanyRefresh';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Card } from '../../../shared/ui/Card';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { Skeleton } from '../../../shared/ui/Skeleton';
import { CancelTopUpButton } from '../components/CancelTopUpButton';
import { ClaimStatus } from '../components/ClaimStatus';
import { PaymentInstructions } from '../components/PaymentInstructions';
import { TopUpActions } from '../components/TopUpActions';
import { TopUpOutcome } from '../components/TopUpOutcome';
import { useTopUp } from '../hooks/useTopUp';
import { isTopUpPayable } from '../topUpStatus';

function PaymentSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Card variant="panel" className="items-center gap-3 p-4 pb-12">
        <Skeleton className="h-6 w-36 rounded-full" />
        <Skeleton className="h-9 w-32" />
        <Skeleton className="h-60 w-60 rounded-2xl" />
      </Card>
    </View>
  );
}

export function TopUpPaymentScreen({ route }: RootScreenProps<'TopUpPayment'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { id: companyId, name, permissions } = useActiveCompany();
  const query = useTopUp(companyId, route.params.topUpId);
  const refreshProps = useCompanyRefresh(companyId);
  const cancelButton = permissions.canTopUp && query.data?.status === 'awaiting' && (
    <CancelTopUpButton topUp={query.data} />
  );

  return (
    <Screen
      {...refreshProps}
      header={<HeaderBar title={t('amount.title')} subtitle={name} actions={cancelButton} />}
      footer={query.data && <TopUpActions topUp={query.data} canTopUp={permissions.canTopUp} />}
    >
      <QueryState query={query} skeleton={<PaymentSkeleton />}>
        {(topUp) => (
          <>
            {topUp.claim && <ClaimStatus claim={topUp.claim} />}
            {permissions.canTopUp && isTopUpPayable(topUp) ? (
              <PaymentInstructions topUp={topUp} />
            ) : (
              <TopUpOutcome topUp={topUp} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
