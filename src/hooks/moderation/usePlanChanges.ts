import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PendingRevisionDto } from '@/store/api/api.generated';
import { diffPlans } from '@/utils/moderation/diffPlans';
import type { PlanChange } from '@/utils/moderation/planChange';

/** Returns what a revision changes in the last approved version. A new plan has no changes. */
export function usePlanChanges({ livePlan, proposedPlan }: PendingRevisionDto): PlanChange[] {
  const language = useLanguage();
  const now = useNow();

  return livePlan ? diffPlans(livePlan, proposedPlan, now, language) : [];
}
