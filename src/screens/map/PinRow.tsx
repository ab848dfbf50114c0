import type { ReactElement } from 'react';

import { PlanRow } from '@/components/plan/PlanRow';
import type { PlanPinDto, PlanSummaryDto } from '@/store/api/api.generated';
import { selectCachedPlanSummary } from '@/store/api/plansApi';
import { useAppSelector } from '@/store/hooks';

import { PartialPlanRow } from './PartialPlanRow';

interface PinRowProps {
  pin: PlanPinDto | PlanSummaryDto;
  isLoading?: boolean;
}

/** The fullest row that needs no request: the given summary, a cached one, or the pin's own data. */
export function PinRow({ pin, isLoading = false }: PinRowProps): ReactElement {
  const plan = useAppSelector((state) =>
    'title' in pin ? pin : selectCachedPlanSummary(state, pin.id),
  );
  return plan ? <PlanRow plan={plan} /> : <PartialPlanRow pin={pin} isLoading={isLoading} />;
}
