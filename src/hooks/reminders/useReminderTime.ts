import { useNow } from '@/hooks/time/useNow';
import type { OccurrenceDto } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectScheduledTime } from '@/store/slices/remindersSlice';
import { hasPassed } from '@/utils/dates/madridTime';
import { getReminderId } from '@/utils/reminders/deriveReminders';

/** Returns when the reminder of `occurrence` will fire, or null if the phone has none pending. */
export function useReminderTime(occurrence: OccurrenceDto): Date | null {
  const now = useNow();
  const firesAt = useAppSelector((state) =>
    selectScheduledTime(state, getReminderId(occurrence.id)),
  );
  return firesAt && !hasPassed(firesAt, now) ? new Date(firesAt) : null;
}
