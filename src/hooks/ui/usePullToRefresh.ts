import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** Returns `RefreshControl` props whose spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refetch: (() => unknown) | undefined): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(refetch?.()).finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
