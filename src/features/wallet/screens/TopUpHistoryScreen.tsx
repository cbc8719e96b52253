import type { ListRenderItem } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { useCompanyRefresh } from '../../../shared/api/useCompanyRefresh';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { PagedList } from '../../../shared/ui/PagedList';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { getTopUpsQuery } from '../api/walletQueries';
import { TopUpRow } from '../components/TopUpRow';

const renderTopUp: ListRenderItem<Schemas['TopUpSummary']> = ({ item }) => (
  <Card className="mb-2">
    <TopUpRow topUp={item} />
  </Card>
);

export function TopUpHistoryScreen(): ReactElement {
  const { t } = useTranslation('wallet');
  const company = useActiveCompany();
  const query = useInfiniteQuery(getTopUpsQuery(useApi(), company.id));
  const refreshProps = useCompanyRefresh(company.id);

  return (
    <Screen isScrollable={false} header={<HeaderBar title={t('history.title')} subtitle={company.name} />}>
      <PagedList
        {...refreshProps}
        query={query}
        data={query.data?.pages.flatMap((page) => page.items)}
        renderItem={renderTopUp}
        header={<View className="h-3" />}
        emptyContent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="wallet-outline"
                title={t('history.emptyTitle')}
                description={t('history.emptyDescription')}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
