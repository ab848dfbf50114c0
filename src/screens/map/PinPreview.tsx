import type { ReactElement } from 'react';

import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { usePlanList } from '@/hooks/plan/usePlanList';
import type { PlanPinDto } from '@/store/api/api.generated';

import { PinRow } from './PinRow';

/** Loads a pin's card under the applied filters, which decide the date that it shows. */
export function PinPreview({ pin }: { pin: PlanPinDto }): ReactElement {
  const { plans, error } = usePlanList({ ...usePlanFilters(), planId: [pin.id] });
  return <PinRow pin={plans?.[0] ?? pin} isLoading={!plans && !error} />;
}
