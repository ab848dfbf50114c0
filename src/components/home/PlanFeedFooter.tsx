import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { PlanCardSkeleton } from '@/components/plan/PlanCardSkeleton';
import { Logo } from '@/components/ui/Logo';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import type { PlanList } from '@/hooks/plan/usePlanList';
import { spacing } from '@/theme';

interface PlanFeedFooterProps {
  planList: PlanList;
}

export function PlanFeedFooter({ planList }: PlanFeedFooterProps): ReactElement {
  const { t } = useTranslation();
  const { hasNextPage, error, isFetching, loadNextPage } = planList;

  if (!hasNextPage) {
    return (
      <View style={styles.endOfList}>
        <Logo size={24} />
        <Text variant="label" color="textSecondary" align="center">
          {t('home.endOfList')}
        </Text>
      </View>
    );
  }

  if (error && !isFetching) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={t('home.loadMoreFailed')}
        action={{ label: t('common.retry'), onPress: loadNextPage }}
      />
    );
  }

  return (
    <SkeletonGroup>
      <PlanCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  endOfList: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
