import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { onlineManager, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGutter } from '../theme/useGutter';
import { Banner } from './Banner';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

// A new row must appear at the top instead of above the visible area.
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'getItemType'> {
  query: UseInfiniteQueryResult;
  header?: ReactNode;
  /** Shown while data is empty, so it includes the loading and error states. */
  emptyContent: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function getItemKey({ id }: { id: string }): string {
  return id;
}

function NextPageStatus({ query, onLoad }: { query: UseInfiniteQueryResult; onLoad: () => void }): ReactElement {
  const { t } = useTranslation();

  if (query.isFetching) return <Spinner />;
  return (
    <>
      {query.isError && <Text variant="caption">{t('list.nextPageFailed')}</Text>}
      <Button variant="link" size="small" label={t('list.showOlder')} onPress={onLoad} />
    </>
  );
}

/** A newest-first list of an infinite query, with the page gutter, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, header, emptyContent, isRefreshing, onRefresh, ...listProps } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);
  const gutter = useGutter();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  // Offline, the Offline banner already says that the rows are from the cache.
  const hasRefreshFailed = query.isRefetchError && !query.isFetching && onlineManager.isOnline();

  function loadNextPage(): void {
    // cancelRefetch: false lets a refetch in flight finish, so that the earlier pages do not stay stale.
    if (query.hasNextPage && !query.isPlaceholderData) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      keyExtractor={getItemKey}
      contentContainerStyle={{ paddingHorizontal: gutter }}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          {header}
          {hasRefreshFailed && (
            <View className="py-2">
              <Banner
                tone="danger"
                icon="alert-circle"
                message={t('list.refreshFailed')}
                action={{ label: t('actions.retry'), onPress: onRefresh }}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={<View>{emptyContent}</View>}
      ListFooterComponent={
        <View className="min-h-20 items-center justify-center">
          {query.hasNextPage && <NextPageStatus query={query} onLoad={loadNextPage} />}
        </View>
      }
    />
  );
}
