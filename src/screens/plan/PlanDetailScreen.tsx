import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBrowsePlansAction } from '@/hooks/plan/useBrowsePlansAction';
import { usePlanDetail } from '@/hooks/plan/usePlanDetail';
import { useReportPlanView } from '@/hooks/stats/useReportPlanView';
import type { RootScreenProps } from '@/navigators/routeTypes';

import { PlanDetailContent } from './PlanDetailContent';
import { PlanDetailSkeleton } from './PlanDetailSkeleton';

export function PlanDetailScreen({ route }: RootScreenProps<'PlanDetail'>): ReactElement {
  const { t } = useTranslation();
  const browsePlansAction = useBrowsePlansAction();
  const { planId, occurrenceId } = route.params;
  const planState = usePlanDetail(planId, occurrenceId);
  const { summary, detail, isUnavailable, error, refetch } = planState;
  useReportPlanView(detail);

  if (summary) {
    return (
      <PlanDetailContent
        // A link can replace the params of the open screen, which must reset its state.
        key={`${planId}/${occurrenceId}`}
        {...planState}
        summary={summary}
        initialOccurrenceId={occurrenceId}
      />
    );
  }
  if (!isUnavailable && !error) {
    return <PlanDetailSkeleton />;
  }

  return (
    <Screen header={<ScreenHeader />} isScrollable>
      {isUnavailable ? (
        <StateView
          icon="eye-off-outline"
          title={t('plan.unavailable.title')}
          message={t('plan.unavailable.message')}
          action={browsePlansAction}
        />
      ) : (
        <QueryErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
