import type { ReactElement } from 'react';

import { PlanRow } from '@/components/plan/PlanRow';
import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { usePlanList } from '@/hooks/plan/usePlanList';
import type { PlanPinDto } from '@/store/api/api.generated';

import { CachedPlanRow } from './CachedPlanRow';

/** Loads a pin's card under the applied filters, which decide the date that it shows. */
export function PinPreview({ pin }: { pin: PlanPinDto }): ReactElement {
  const { plans, error } = usePlanList({ ...usePlanFilters(), planId: [pin.id] });
  if (plans?.[0]) return <PlanRow plan={plans[0]} />;
  return <CachedPlanRow pin={pin} isLoading={!plans && !error} />;
}
