import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PostcardIllustration } from '@/components/account/PostcardIllustration';
import { CreatorsOnlyState } from '@/components/creator/CreatorsOnlyState';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { CardList } from '@/components/lists/CardList';
import { CardListSkeleton } from '@/components/lists/CardListSkeleton';
import { ManagedPlanCard } from '@/components/managePlans/ManagedPlanCard';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useManagedPlans } from '@/hooks/managePlans/useManagedPlans';
import type { RootScreenProps } from '@/navigators/routeTypes';
import type { PlanStatus } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { groupPlansByStatus } from '@/utils/managePlans/managedPlans';

export function ManagePlansScreen({ navigation }: RootScreenProps<'ManagePlans'>): ReactElement {
  const { t } = useTranslation();
  const { isCreator, plans, isLoaded, error, refetch } = useManagedPlans();
  const [selectedStatus, setSelectedStatus] = useState<PlanStatus | 'all'>('all');
  const groups = [{ status: 'all' as const, plans }, ...groupPlansByStatus(plans)];
  const selectedGroup = groups.find(({ status }) => status === selectedStatus) ?? groups[0];

  const newPlanAction = {
    label: t('profile.newPlan.title'),
    onPress: () => navigation.navigate('Editor'),
  };
  const header = (
    <ScreenHeader
      title={t('managePlans.title')}
      trailing={
        isCreator && (
          <IconButton icon="add" aria-label={newPlanAction.label} onPress={newPlanAction.onPress} />
        )
      }
    />
  );

  function renderListFooter(): ReactElement | null {
    if (!isLoaded)
      return <QueryErrorState error={error} onRetry={refetch} isCompact={plans.length > 0} />;
    if (plans.length > 0) return null;
    return (
      <StateView
        illustration={<PostcardIllustration badgeIcon="create" />}
        title={t('managePlans.empty.title')}
        message={t('managePlans.empty.message')}
        action={newPlanAction}
      />
    );
  }

  if (!isCreator) {
    return (
      <Screen header={header} isScrollable>
        <CreatorsOnlyState message={t('managePlans.creatorsOnly')} />
      </Screen>
    );
  }
  if (!isLoaded && !error) {
    return (
      <Screen header={header} isScrollable>
        <CardListSkeleton />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {isLoaded && plans.length > 0 && (
        <ChipRow style={styles.filters}>
          {groups.map((group) => (
            <Chip
              key={group.status}
              label={`${t(`managePlans.filters.${group.status}`)} · ${group.plans.length}`}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedStatus(group.status)}
            />
          ))}
        </ChipRow>
      )}
      <CardList
        key={selectedGroup.status}
        items={selectedGroup.plans}
        renderCard={(plan) => <ManagedPlanCard plan={plan} />}
        footer={renderListFooter()}
        onRefresh={refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: spacing.xs },
});
