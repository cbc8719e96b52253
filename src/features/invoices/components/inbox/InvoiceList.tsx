import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { useConnectivity } from '../../../../providers/connectivity/useConnectivity';
import type { Schemas } from '../../../../shared/api/schemas';
import { useCompanyRefresh } from '../../../../shared/api/useCompanyRefresh';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { PagedList } from '../../../../shared/ui/PagedList';
import { QueryState } from '../../../../shared/ui/QueryState';
import type { InvoiceListParameters } from '../../api/invoiceQueries';
import { useInvoiceList } from '../../hooks/useInvoiceList';
import { useTogglePaid } from '../../hooks/useTogglePaid';
import { EmptyList } from './EmptyList';
import { InvoiceRow } from './InvoiceRow';
import { UnchargedRow } from './UnchargedRow';

type ListItem = Schemas['InvoicePage']['items'][number];

interface InvoiceListProps extends InvoiceListParameters {
  header: ReactElement;
  onSearchAll: () => void;
}

const getItemType = (item: ListItem) => (item.feeCharged ? 'invoice' : 'uncharged');

export function InvoiceList({ header, onSearchAll, ...parameters }: InvoiceListProps): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { isOnline } = useConnectivity();
  const { canPay } = useActiveCompany().permissions;
  const { query, items } = useInvoiceList(parameters);
  const refreshProps = useCompanyRefresh(parameters.companyId);
  const togglePaid = useTogglePaid();

  const isSearch = parameters.search !== '';
  const isOfflineSearch = isSearch && !isOnline;

  const openInvoice = useCallback(
    (invoiceId: string) => navigation.navigate('InvoiceDetail', { invoiceId }),
    [navigation],
  );

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => (
      <View className="pb-2">
        {item.feeCharged ? (
          <InvoiceRow invoice={item} canPay={canPay} onOpen={openInvoice} onTogglePaid={togglePaid} />
        ) : (
          <UnchargedRow receivedAt={item.receivedAt} />
        )}
      </View>
    ),
    [canPay, openInvoice, togglePaid],
  );

  const emptyContent = isOfflineSearch ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('empty.searchOffline.title')}
      description={t('empty.searchOffline.description')}
    />
  ) : (
    <QueryState query={query}>
      {() =>
        !query.hasNextPage && <EmptyList filter={parameters.filter} isSearch={isSearch} onSearchAll={onSearchAll} />
      }
    </QueryState>
  );

  return (
    <PagedList
      {...refreshProps}
      query={query}
      data={isOfflineSearch ? [] : items}
      renderItem={renderItem}
      getItemType={getItemType}
      header={header}
      emptyContent={emptyContent}
    />
  );
}
