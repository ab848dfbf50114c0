import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ActiveFilterChips } from '@/components/filters/ActiveFilterChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { useActiveFilters } from '@/hooks/filters/useActiveFilters';
import { spacing } from '@/theme';

interface PlanFeedHeaderProps {
  /** Without data, the error state reports a lost connection in place of the banner. */
  hasData: boolean;
}

export function PlanFeedHeader({ hasData }: PlanFeedHeaderProps): ReactElement {
  const activeFilters = useActiveFilters(['search']);

  return (
    <>
      {activeFilters.length > 0 && (
        <ChipRow isFullBleed style={styles.chips}>
          <ActiveFilterChips activeFilters={activeFilters} />
        </ChipRow>
      )}
      {hasData && <OfflineBanner style={styles.banner} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  banner: { marginBottom: spacing.md },
});
