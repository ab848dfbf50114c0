import { useNow } from '@/hooks/time/useNow';
import type { OccurrenceDto } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectCanDeliverReminders } from '@/store/thunks/reminderThunks';
import { getReminderTime, needsReminder } from '@/utils/reminders/deriveReminders';

/** Returns when the reminder of a saved occurrence will fire, or null if it will not. */
export function useReminderTime(occurrence: OccurrenceDto): Date | null {
  const now = useNow();
  const canDeliverReminders = useAppSelector(selectCanDeliverReminders);
  return canDeliverReminders && needsReminder(occurrence, now) ? getReminderTime(occurrence) : null;
}
