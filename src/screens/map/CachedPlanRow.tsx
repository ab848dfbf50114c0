import type { ReactElement } from 'react';

import { PlanRow } from '@/components/plan/PlanRow';
import type { PlanPinDto } from '@/store/api/api.generated';
import { selectCachedPlanSummary } from '@/store/api/plansApi';
import { useAppSelector } from '@/store/hooks';

import { PinSummaryRow } from './PinSummaryRow';

interface CachedPlanRowProps {
  pin: PlanPinDto;
  isLoading?: boolean;
}

/** A pin's plan without a request: its summary from any loaded list, or else the pin's own data. */
export function CachedPlanRow({ pin, isLoading = false }: CachedPlanRowProps): ReactElement {
  const plan = useAppSelector((state) => selectCachedPlanSummary(state, pin.id));
  return plan ? <PlanRow plan={plan} /> : <PinSummaryRow pin={pin} isLoading={isLoading} />;
}
