import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useActiveCompany } from '../../../../providers/active-company/useActiveCompany';
import { useConnectivity } from '../../../../providers/connectivity/useConnectivity';
import type { Schemas } from '../../../../shared/api/schemas';
import { useColors } from '../../../../shared/theme/useColors';
import { useGutter } from '../../../../shared/theme/useGutter';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { QueryState } from '../../../../shared/ui/QueryState';
import type { InvoiceListParameters } from '../../api/invoiceQueries';
import { useCompanyRefresh } from '../../hooks/useCompanyRefresh';
import { useInvoiceList } from '../../hooks/useInvoiceList';
import { useTogglePaid } from '../../hooks/useTogglePaid';
import { EmptyList } from './EmptyList';
import { InvoiceRow } from './InvoiceRow';
import { NextPageStatus } from './NextPageStatus';
import { RefreshFailedBanner } from './RefreshFailedBanner';
import { UnchargedRow } from './UnchargedRow';

type ListItem = Schemas['InvoicePage']['items'][number];

interface InvoiceListProps extends InvoiceListParameters {
  header: ReactElement;
  onSearchAll: () => void;
}

const NO_ITEMS: ListItem[] = [];
// A new invoice must appear at the top instead of above the visible area.
const SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item: ListItem) => item.id;
const getItemType = (item: ListItem) => (item.feeCharged ? 'invoice' : 'uncharged');

export function InvoiceList({ header, onSearchAll, ...parameters }: InvoiceListProps): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const gutter = useGutter();
  const colors = useColors();
  const { isOnline } = useConnectivity();
  const { canPay } = useActiveCompany().permissions;
  const { query, items } = useInvoiceList(parameters);
  const { isRefreshing, onRefresh } = useCompanyRefresh(parameters.companyId);
  const togglePaid = useTogglePaid();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const isSearch = parameters.search !== '';
  const isOfflineSearch = isSearch && !isOnline;

  const openInvoice = useCallback(
    (invoiceId: string) => navigation.navigate('InvoiceDetail', { invoiceId }),
    [navigation],
  );

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => (
      <View className="pb-2" style={{ paddingHorizontal: gutter }}>
        {item.feeCharged ? (
          <InvoiceRow invoice={item} canPay={canPay} onOpen={openInvoice} onTogglePaid={togglePaid} />
        ) : (
          <UnchargedRow receivedAt={item.receivedAt} />
        )}
      </View>
    ),
    [gutter, canPay, openInvoice, togglePaid],
  );

  function loadNextPage(): void {
    // cancelRefetch: false lets a refetch in flight finish, so that the earlier pages do not stay stale.
    if (query.hasNextPage && !query.isPlaceholderData) void query.fetchNextPage({ cancelRefetch: false });
  }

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
    <FlashList
      ref={listRef}
      data={isOfflineSearch ? NO_ITEMS : items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {query.isRefetchError && !query.isFetching && <RefreshFailedBanner onRetry={onRefresh} />}
        </>
      }
      ListEmptyComponent={<View style={{ paddingHorizontal: gutter }}>{emptyContent}</View>}
      ListFooterComponent={
        <View className="min-h-20 items-center justify-center" style={{ paddingHorizontal: gutter }}>
          {query.hasNextPage && !isOfflineSearch && <NextPageStatus query={query} onRetry={loadNextPage} />}
        </View>
      }
    />
  );
}
