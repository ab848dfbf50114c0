import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { useGetMyStatsQuery } from '@/store/api/creatorsApi';
import { radii, spacing } from '@/theme';

import { PlanStatsButton } from './PlanStatsButton';
import { StatsOverview } from './StatsOverview';

/** The signed-in creator's statistics. */
export function StatsCard(): ReactElement {
  const { t } = useTranslation();
  const {
    currentData: stats,
    error,
    refetch,
  } = useGetMyStatsQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Card isPadded style={styles.card}>
      <SectionHeader
        title={t('creator.stats.title')}
        trailing={
          <View style={styles.privacyNote}>
            <Icon name="lock-closed" size={13} color="textSecondary" />
            <Text variant="label" weight="medium" color="textSecondary">
              {t('creator.stats.onlyYou')}
            </Text>
          </View>
        }
      />
      {stats && <StatsOverview stats={stats} />}
      {stats && stats.plans.length > 0 && <PlanStatsButton plans={stats.plans} />}
      {!stats && error && <QueryErrorState error={error} onRetry={refetch} isCompact />}
      {!stats && !error && (
        <SkeletonGroup style={styles.card}>
          <Skeleton height={60} radius={radii.input} />
          <Skeleton height={146} radius={radii.input} />
        </SkeletonGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
