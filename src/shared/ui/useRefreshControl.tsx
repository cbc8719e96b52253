import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/useColors';

/** Returns the refreshControl prop of a scroll view, in the colours of the theme; undefined without onRefresh. */
export function useRefreshControl(
  isRefreshing: boolean,
  onRefresh: (() => void) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
