import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useIsPlanSaved } from '@/hooks/collections/useIsPlanSaved';
import { useOpenCollectionPicker } from '@/hooks/collections/useOpenCollectionPicker';
import type { PlanSummaryDto } from '@/store/api/api.generated';

interface SaveIconButtonProps {
  plan: Pick<PlanSummaryDto, 'id' | 'title' | 'occurrence'>;
  variant: 'overlay' | 'plain';
}

export function SaveIconButton({ plan, variant }: SaveIconButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsPlanSaved(plan.id);
  const openCollectionPicker = useOpenCollectionPicker();

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : 'text'}
      variant={variant}
      aria-label={t(isSaved ? 'collections.savedPlan' : 'collections.savePlan', {
        title: plan.title,
      })}
      onPress={() =>
        openCollectionPicker({ planId: plan.id, occurrenceId: plan.occurrence?.id ?? null })
      }
    />
  );
}
