import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';
import type { PlanList } from '@/hooks/plan/usePlanList';
import { useNow } from '@/hooks/time/useNow';
import { spacing } from '@/theme';
import { getCurrentOpenStatus } from '@/utils/hours/openStatus';

import { VenueTile, VenueTileSkeleton } from './VenueTile';

interface OpenNowRowProps {
  planList: PlanList;
  /** The plan of the card directly above the row. */
  excludedPlanId: string;
}

/** A horizontal row of open venues. It renders nothing when none is open or the request failed. */
export function OpenNowRow({ planList, excludedPlanId }: OpenNowRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { changeFilters } = useAppliedFilters();
  const now = useNow();
  // A cached response can contain venues that have closed since.
  const venues = planList.plans?.filter(
    (plan) => plan.id !== excludedPlanId && getCurrentOpenStatus(plan.openStatus, now)?.isOpen,
  );

  const isLoading = !venues && !planList.error;
  if (!isLoading && !venues?.length) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('filters.openNow')}
        trailing={
          <TextButton
            label={t('home.seeAll')}
            aria-label={t('home.seeAllOpenNow')}
            onPress={() => changeFilters({ isOpenNow: true })}
          />
        }
      />
      <ScrollView
        horizontal
        testID="open-now-row"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.tiles, styles.content]}
      >
        {venues?.map((venue) => (
          <VenueTile key={venue.id} plan={venue} />
        ))}
        {isLoading && (
          <SkeletonGroup style={styles.tiles}>
            <VenueTileSkeleton />
            <VenueTileSkeleton />
          </SkeletonGroup>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  scroller: { marginHorizontal: -spacing.screen },
  tiles: { flexDirection: 'row', gap: spacing.md },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
