import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

interface ListContentStyle {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Returns the padding that keeps scrolling content clear of the tab bar or the home indicator. */
export function useListContentStyle({ isTab = false }: { isTab?: boolean } = {}): ListContentStyle {
  const insets = useSafeAreaInsets();

  return {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: isTab ? sizes.tabBarClearance : insets.bottom + spacing.xl,
  };
}
