import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { showErrorToast } from '@/services/errorToast';
import { useTheme } from '@/theme';

function isFailedResult(result: unknown): result is { error: unknown } {
  return (
    typeof result === 'object' && result !== null && 'error' in result && Boolean(result.error)
  );
}

/**
 * Returns `RefreshControl` props whose spinner shows for a pull, not for a background refetch.
 * `refetch` resolves to a query result or an array of them. The first error is shown in a toast,
 * because the screen keeps its previous data.
 */
export function usePullToRefresh(refetch: (() => unknown) | undefined): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    const failedResult = [await refetch?.()].flat().find(isFailedResult);
    if (failedResult) showErrorToast(failedResult.error);
  }

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetchQueries().finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
