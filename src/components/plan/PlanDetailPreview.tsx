import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { useDateSelection } from '@/hooks/plan/useDateSelection';
import { useCarouselPhotoSize } from '@/hooks/plan/usePhotoSizes';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { PhotoCarousel } from './detail/PhotoCarousel';
import { PlanPanel } from './detail/PlanPanel';
import { PlanSections } from './detail/PlanSections';

/** The detail of unpublished content, as a card between the screen margins. */
export function PlanDetailPreview({ plan }: { plan: PlanDetailDto }): ReactElement {
  const photoSize = useCarouselPhotoSize(spacing.screen);
  const dateSelection = useDateSelection(plan.occurrences);

  return (
    <Card>
      <PhotoCarousel photos={plan.photos} category={plan.category} {...photoSize} />
      <PlanPanel plan={plan}>
        <PlanSections plan={plan} dateSelection={dateSelection} isPreview />
      </PlanPanel>
    </Card>
  );
}
