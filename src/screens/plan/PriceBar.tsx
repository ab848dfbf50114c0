import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import { SaveButton } from '@/components/collections/SaveButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { usePlanLabels } from '@/hooks/plan/usePlanLabels';
import type { OccurrenceDto, PlanDetailDto, PlanSummaryDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

interface PriceBarProps {
  summary: PlanSummaryDto;
  detail: PlanDetailDto | undefined;
  occurrence: OccurrenceDto | null;
}

const ACTIONS_WIDTH = 192;

/** The schedule wraps beside the actions. A price too wide for that moves them to a second row. */
export function PriceBar({ summary, detail, occurrence }: PriceBarProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const labels = usePlanLabels({ ...summary, occurrence, dayHours: null });
  const activeOccurrence = labels.hasEnded ? null : occurrence;
  const widthBesideActions = windowWidth - 2 * spacing.screen - spacing.sm - ACTIONS_WIDTH;

  return (
    <ScreenFooter>
      <View style={styles.bar}>
        <View accessible style={styles.summary}>
          <Text variant="title" style={styles.price}>
            {labels.price}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            style={{ maxWidth: Math.floor(widthBesideActions * fontScale) }}
          >
            {labels.schedule}
          </Text>
        </View>
        <View style={[styles.actions, { flexBasis: ACTIONS_WIDTH * Math.max(fontScale, 1) }]}>
          <AddToCalendarButton plan={detail} occurrence={activeOccurrence} />
          <View style={styles.saveButton}>
            <SaveButton planId={summary.id} occurrenceId={activeOccurrence?.id ?? null} />
          </View>
        </View>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // Takes the free width of a shared row, so that the actions grow only in a row of their own.
  summary: { flexGrow: 1000, flexShrink: 1 },
  price: { fontSize: 20, lineHeight: 25 },
  actions: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
});
