import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompanyHeaderCard } from '../../../providers/active-company/CompanyHeaderCard';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import { getWalletQuery } from '../../../shared/api/sharedQueries';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { useLatestTopUps } from '../hooks/useLatestTopUps';
import { isRecentlyAbandoned, isTopUpInProgress } from '../topUpStatus';
import { BalanceCard } from './BalanceCard';
import { TopUpRow } from './TopUpRow';

function TopUpAction(): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { permissions, status } = useActiveCompany();

  if (permissions.canTopUp) {
    return <Button icon="add" label={t('topUp')} onPress={() => navigation.navigate('TopUpAmount')} />;
  }
  const reason = status === 'suspended' || status === 'closed' ? status : 'role';
  return <Banner tone="neutral" icon="lock-closed-outline" message={t(`topUpUnavailable.${reason}`)} />;
}

function BalanceWarning({ companyId }: { companyId: string }): ReactElement | null {
  const { t } = useTranslation('wallet');
  const { data: wallet } = useQuery(getWalletQuery(useApi(), companyId));

  if (wallet?.unchargedCount) {
    return (
      <Banner tone="warning" icon="lock-closed" message={t('balance.uncharged', { count: wallet.unchargedCount })} />
    );
  }
  return wallet?.isBalanceLow ? <Banner tone="warning" icon="alert-circle" message={t('balance.low')} /> : null;
}

export function WalletHeader(): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { id: companyId, status } = useActiveCompany();
  const topUps = useLatestTopUps(companyId);
  const topUpsInProgress = topUps.filter(isTopUpInProgress);
  const hasAbandonedTopUp = topUps.some(isRecentlyAbandoned);

  return (
    <View className="gap-3 pt-2">
      <CompanyHeaderCard title={t('title')}>
        <BalanceCard />
        {status !== 'closed' && <BalanceWarning companyId={companyId} />}
        <TopUpAction />
      </CompanyHeaderCard>
      {(topUpsInProgress.length > 0 || hasAbandonedTopUp) && (
        <RowGroup>
          {topUpsInProgress.map((topUp) => (
            <TopUpRow key={topUp.id} topUp={topUp} />
          ))}
          {hasAbandonedTopUp && (
            <Row
              leading={<IconTile icon="list-outline" />}
              title={t('history.title')}
              description={t('history.description')}
              onPress={() => navigation.navigate('TopUpHistory')}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}
