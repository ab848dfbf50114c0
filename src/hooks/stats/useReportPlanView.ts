import { useEffect } from 'react';

import type { PlanSummaryDto } from '@/store/api/api.generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/networkSlice';
import { reportPlanView } from '@/store/thunks/planEventThunks';

/** Counts a view in the creator's statistics once `plan` is loaded and the phone is online. */
export function useReportPlanView(plan: Pick<PlanSummaryDto, 'id' | 'creator'> | undefined): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const planId = plan?.id;
  const creatorId = plan?.creator?.id;

  useEffect(() => {
    if (isOnline && planId && creatorId) dispatch(reportPlanView(planId, creatorId));
  }, [creatorId, dispatch, isOnline, planId]);
}
