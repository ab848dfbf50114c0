import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanRow } from '@/components/plan/PlanRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import type { SavedEntry } from '@/utils/collections/savedEntries';
import { getMadridTime } from '@/utils/dates/madridTime';

interface SavedPlanRowProps {
  entry: SavedEntry;
  action: ReactNode;
  scheduleLabel?: string;
  reminderTime?: Date | null;
}

export function SavedPlanRow({
  entry,
  action,
  scheduleLabel,
  reminderTime,
}: SavedPlanRowProps): ReactElement {
  const { t } = useTranslation();
  const { savedPlan, plan, occurrence, status } = entry;
  const rowProps = { plan, occurrence, action, scheduleLabel };

  if (status === 'cancelled' || status === 'unavailable') {
    const statusLabel = t(`collections.statuses.${status}`);
    // An unavailable plan without an occurrence may be a venue, which has no date to strike through.
    const undatedLabel = status === 'cancelled' ? t('collections.anyDate') : '';
    return (
      <PlanRow
        {...rowProps}
        scheduleLabel={occurrence ? scheduleLabel : undatedLabel}
        isStruckThrough
        trailing={
          <Badge label={statusLabel} tone={status === 'cancelled' ? 'critical' : 'neutral'} />
        }
        trailingLabel={statusLabel}
      />
    );
  }

  if (reminderTime) {
    const time = getMadridTime(reminderTime);
    return (
      <PlanRow
        {...rowProps}
        trailingLabel={t('reminders.timeLabel', { time })}
        trailing={
          <View style={styles.reminder}>
            <Icon name="notifications" size={12} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          </View>
        }
      />
    );
  }

  const followsNextDate = status === 'upcoming' && savedPlan.occurrenceId === null;
  return followsNextDate ? (
    <PlanRow
      {...rowProps}
      trailing={<Icon name="repeat" size={16} color="textSecondary" />}
      trailingLabel={t('collections.anyDate')}
    />
  ) : (
    <PlanRow {...rowProps} />
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
