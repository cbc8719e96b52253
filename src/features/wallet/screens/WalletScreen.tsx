import type { ListRenderItem } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { useApi } from '../../../providers/session/useSession';
import { useCompanyRefresh } from '../../../shared/api/useCompanyRefresh';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { PagedList } from '../../../shared/ui/PagedList';
import { QueryState } from '../../../shared/ui/QueryState';
import { Screen } from '../../../shared/ui/Screen';
import { getTransactionsQuery } from '../api/walletQueries';
import { TransactionRow } from '../components/TransactionRow';
import { WalletHeader } from '../components/WalletHeader';
import { groupTransactions, type TransactionListItem } from '../groupTransactions';

const renderTransaction: ListRenderItem<TransactionListItem> = ({ item }) => <TransactionRow item={item} />;
const getItemType = (item: TransactionListItem) => (item.isFirstOfDay ? 'rowWithHeading' : 'row');

export function WalletScreen(): ReactElement {
  const { t } = useTranslation('wallet');
  const { id: companyId } = useActiveCompany();
  const query = useInfiniteQuery(getTransactionsQuery(useApi(), companyId));
  const refreshProps = useCompanyRefresh(companyId);
  const items = useMemo(() => groupTransactions(query.data?.pages.flatMap((page) => page.items) ?? []), [query.data]);

  return (
    <Screen isScrollable={false}>
      <PagedList
        {...refreshProps}
        query={query}
        data={items}
        renderItem={renderTransaction}
        getItemType={getItemType}
        header={<WalletHeader />}
        emptyContent={
          <View className="pt-3">
            <QueryState query={query}>
              {() => (
                <EmptyState icon="receipt-outline" title={t('empty.title')} description={t('empty.description')} />
              )}
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}
