import { getWeekday } from '../../common/madrid-time';
import type { DayHoursDto } from '../dto/opening-hours.dto';
import type { OpeningHours } from '../plan-content';
import type { DateWindow } from './date-window';
import { getClosingMinute } from './open-minutes';
import { getMinuteOfWeek, MINUTES_PER_DAY } from './wall-clock';

/** Returns every range of the first day in `window` on which a row starts and overlaps it. */
export function findDayHours(openingHours: OpeningHours[], window: DateWindow): DayHoursDto | null {
  const windowStartMinute = getMinuteOfWeek(window.startsAt.getTime()) % MINUTES_PER_DAY;
  for (const [dayIndex, day] of window.days.entries()) {
    const weekday = getWeekday(day);
    const rows = openingHours.filter((row) => row.weekday === weekday);
    if (rows.some((row) => dayIndex > 0 || getClosingMinute(row) > windowStartMinute)) {
      return { day, ranges: rows.map(({ opens, closes }) => ({ opens, closes })) };
    }
  }
  return null;
}
