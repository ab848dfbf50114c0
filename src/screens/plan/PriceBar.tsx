import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import { SaveButton } from '@/components/collections/SaveButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { usePlanLabels } from '@/hooks/plan/usePlanLabels';
import type { OccurrenceDto, PlanDetailDto, PlanSummaryDto } from '@/store/api/api.generated';

interface PriceBarProps {
  summary: PlanSummaryDto;
  detail: PlanDetailDto | undefined;
  occurrence: OccurrenceDto | null;
}

const LONG_PRICE_LENGTH = 10;

export function PriceBar({ summary, detail, occurrence }: PriceBarProps): ReactElement {
  const labels = usePlanLabels({ ...summary, occurrence, dayHours: null });
  const activeOccurrence = labels.hasEnded ? null : occurrence;

  return (
    <ScreenFooter>
      <View accessible style={styles.summary}>
        <Text
          variant={labels.price.length < LONG_PRICE_LENGTH ? 'title' : 'bodyStrong'}
          weight="extraBold"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {labels.price}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {labels.schedule}
        </Text>
      </View>
      <AddToCalendarButton plan={detail} occurrence={activeOccurrence} />
      <View style={styles.saveButton}>
        <SaveButton planId={summary.id} occurrenceId={activeOccurrence?.id ?? null} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  saveButton: { minWidth: '38%', maxWidth: '50%' },
});
