import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateSelectionState } from '@/hooks/plan/useDateSelection';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { OpenStatusRow } from './OpenStatusRow';
import { PlaceRow } from './PlaceRow';
import { PlaceSection } from './PlaceSection';
import { PlanBody } from './PlanBody';
import { PlanDates } from './PlanDates';
import { RecommendationCard } from './RecommendationCard';
import { WebsiteRow } from './WebsiteRow';
import { WeeklyHoursSection } from './WeeklyHoursSection';

interface PlanSectionsProps {
  plan: PlanDetailDto;
  dateSelection: DateSelectionState;
  isPreview?: boolean;
  /** Further sections, after the plan's own content. */
  children?: ReactNode;
}

export function PlanSections({
  plan,
  dateSelection,
  isPreview = false,
  children,
}: PlanSectionsProps): ReactElement {
  const isVenue = plan.openingHours.length > 0;

  return (
    <View style={styles.sections}>
      <View>
        {isVenue ? <OpenStatusRow plan={plan} /> : <PlanDates {...dateSelection} />}
        <PlaceRow plan={plan} />
        {plan.websiteUrl !== null && <WebsiteRow url={plan.websiteUrl} isVenue={isVenue} />}
        <View style={styles.description}>
          {plan.creator && (
            <RecommendationCard plan={plan} creator={plan.creator} isPreview={isPreview} />
          )}
          <PlanBody plan={plan} isInitiallyExpanded={isPreview} />
        </View>
      </View>
      {isVenue && <WeeklyHoursSection plan={plan} />}
      <PlaceSection plan={plan} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  description: { gap: spacing.lg, marginTop: spacing.sm },
});
