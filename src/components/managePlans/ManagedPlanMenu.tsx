import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListSheet } from '@/components/ui/ListSheet';
import { Text } from '@/components/ui/Text';
import { useConfirmRemoval } from '@/hooks/managePlans/useConfirmRemoval';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { useNow } from '@/hooks/time/useNow';
import type { IconName } from '@/theme';
import {
  listPlanRemovals,
  type ManagedPlan,
  type PlanRemoval,
} from '@/utils/managePlans/managedPlans';
import { getActiveOccurrences } from '@/utils/plans/occurrences';

import { CancelDateRow } from './CancelDateRow';

const REMOVAL_ICONS: Record<PlanRemoval, IconName> = {
  discardLocalChanges: 'phone-portrait-outline',
  discardRevision: 'arrow-undo-outline',
  archive: 'archive-outline',
  delete: 'trash-outline',
};

interface ManagedPlanMenuProps {
  plan: ManagedPlan;
  title: string;
  onEdit: () => void;
}

export function ManagedPlanMenu({ plan, title, onEdit }: ManagedPlanMenuProps): ReactElement {
  const { t } = useTranslation();
  const openPlan = useOpenPlan();
  const confirmRemoval = useConfirmRemoval(plan, title);
  const [openSheet, setOpenSheet] = useState<'menu' | 'dates' | null>(null);
  const occurrences = getActiveOccurrences(plan.serverPlan?.liveOccurrences ?? [], useNow());
  if (openSheet === 'dates' && occurrences.length === 0) setOpenSheet(null);

  const actions: SheetAction[] = [
    { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
  ];
  if (plan.serverPlan?.isLive) {
    actions.push({
      label: t('managePlans.viewLive'),
      icon: 'eye-outline',
      onPress: () => openPlan(plan.id),
    });
  }
  if (occurrences.length > 0) {
    actions.push({
      label: t('managePlans.cancelDate.label'),
      icon: 'calendar-clear-outline',
      onPress: () => setOpenSheet('dates'),
    });
  }
  const removalActions = listPlanRemovals(plan).map((removal) => ({
    label: t(`managePlans.removals.${removal}.label`),
    icon: REMOVAL_ICONS[removal],
    isDestructive: true,
    onPress: () => confirmRemoval(removal),
  }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        aria-label={t('managePlans.openMenu', { title })}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={title}
        actions={[...actions, ...removalActions]}
        onClose={() => setOpenSheet(null)}
      />
      <ListSheet
        isOpen={openSheet === 'dates'}
        title={t('managePlans.cancelDate.label')}
        data={occurrences}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CancelDateRow planId={plan.id} occurrence={item} />}
        ListHeaderComponent={<Text color="textSecondary">{t('managePlans.cancelDate.hint')}</Text>}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
