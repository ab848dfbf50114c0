import { addDays, getMadridDay, getMadridInstant, getWeekday } from '../../common/madrid-time';
import type { MinuteRange } from './open-minutes';
import { DAYS_PER_WEEK, getMinuteOfWeek, MINUTES_PER_WEEK, toDaysSinceMonday } from './wall-clock';

const DAYS_FROM_MONDAY_TO_FRIDAY = 4;
const WEEKEND_START_TIME = '18:00';

/** The period that a date filter selects. */
export interface DateWindow {
  startsAt: Date;
  /** Excluded; null if the window has no end. */
  endsAt: Date | null;
  /** The window's days, up to the seventh, since opening hours repeat weekly. */
  days: string[];
  /** A venue matches if a row starts on one of these weekdays or overlaps `venueMinutes`. */
  venueWeekdays: number[];
  venueMinutes: MinuteRange[];
}

/** Both days are included. */
export function getDayRangeWindow(firstDay: string, lastDay: string | undefined): DateWindow {
  const days = [firstDay];
  while (days.length < DAYS_PER_WEEK && days.at(-1) !== lastDay) {
    days.push(addDays(firstDay, days.length));
  }
  return {
    startsAt: getMadridInstant(firstDay),
    endsAt: lastDay === undefined ? null : getMadridInstant(addDays(lastDay, 1)),
    days,
    venueWeekdays: days.map(getWeekday),
    venueMinutes: [],
  };
}

/** Unlike a day range, it includes a venue that is still open from yesterday's row. */
export function getTodayWindow(now: Date): DateWindow {
  const today = getMadridDay(now);
  const minuteOfWeek = getMinuteOfWeek(now.getTime());
  return { ...getDayRangeWindow(today, today), venueMinutes: [[minuteOfWeek, minuteOfWeek + 1]] };
}

/** Returns what is left of this week's period from Friday 18:00 to the end of Sunday. */
export function getWeekendWindow(now: Date): DateWindow {
  const today = getMadridDay(now);
  const friday = addDays(today, DAYS_FROM_MONDAY_TO_FRIDAY - toDaysSinceMonday(getWeekday(today)));
  const weekendStartsAt = getMadridInstant(friday, WEEKEND_START_TIME);
  const hasStarted = now >= weekendStartsAt;
  const startsAt = hasStarted ? now : weekendStartsAt;
  return {
    ...getDayRangeWindow(hasStarted ? today : friday, addDays(friday, 2)),
    startsAt,
    venueWeekdays: [],
    venueMinutes: [[getMinuteOfWeek(startsAt.getTime()), MINUTES_PER_WEEK]],
  };
}
