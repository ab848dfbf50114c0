import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { PlanRow } from '@/components/plan/PlanRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { formatDayScheduleLabel } from '@/utils/plans/formatScheduleLabel';

interface DayPlanItemProps {
  plan: PlanSummaryDto;
  day: string;
  isFirstItem: boolean;
  isFirstVenue: boolean;
}

export const DayPlanItem = memo(function DayPlanItem({
  plan,
  day,
  isFirstItem,
  isFirstVenue,
}: DayPlanItemProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();

  return (
    <View style={styles.item}>
      {isFirstVenue && isFirstItem && (
        <Banner icon="calendar-clear-outline" message={t('calendar.onlyVenues')} />
      )}
      {isFirstVenue && <SectionHeader title={t('calendar.venues')} style={styles.venuesHeading} />}
      <PlanRow plan={plan} scheduleLabel={formatDayScheduleLabel(plan, day, now, language)} />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingTop: spacing.md },
  venuesHeading: { marginTop: spacing.sm },
});
