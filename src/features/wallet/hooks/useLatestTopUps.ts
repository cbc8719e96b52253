import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { getTopUpsQuery } from '../api/walletQueries';
import { TOP_UP_POLL_INTERVAL_MS } from '../topUpStatus';
import { useCreditRefresh } from './useCreditRefresh';

/** Returns the first page of top-ups. It polls while one is awaiting, because the user may have refused pushes. */
export function useLatestTopUps(companyId: string): Schemas['TopUpSummary'][] {
  const isFocused = useIsFocused();
  const { data } = useInfiniteQuery({
    ...getTopUpsQuery(useApi(), companyId),
    refetchInterval: ({ state }) => {
      const isAwaiting = state.data?.pages[0]?.items.some(({ status }) => status === 'awaiting');
      return isAwaiting && isFocused ? TOP_UP_POLL_INTERVAL_MS : false;
    },
  });
  const topUps = data?.pages[0]?.items;
  const creditedCents = topUps?.reduce((sum, topUp) => sum + topUp.creditedCents, 0);
  useCreditRefresh(companyId, creditedCents);
  return topUps ?? [];
}
