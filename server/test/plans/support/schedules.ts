import { getMadridInstant } from '../../../src/common/madrid-time';
import type { OccurrenceContent, OpeningHours } from '../../../src/plans/plan-content';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Parses rows such as `Tue 10:00-14:00`. */
export function parseHours(...rows: string[]): OpeningHours[] {
  return rows.map((row) => {
    const [weekdayName, opens, closes] = row.split(/[ -]/);
    return { weekday: WEEKDAY_NAMES.indexOf(weekdayName), opens, closes };
  });
}

/** Repeats a range such as `10:00-14:00` on all seven days. */
export function buildDailyHours(range: string): OpeningHours[] {
  return parseHours(...WEEKDAY_NAMES.map((weekdayName) => `${weekdayName} ${range}`));
}

/** Converts `MM-DD HH:mm` in Madrid in 2027 to an ISO instant. */
export function toInstant(localTime: string): string {
  const [monthAndDay, time] = localTime.split(' ');
  return getMadridInstant(`2027-${monthAndDay}`, time).toISOString();
}

/** Takes the format of `toInstant`. */
export function buildOccurrence(start: string, end?: string): OccurrenceContent {
  return { startsAt: toInstant(start), endsAt: end ? toInstant(end) : null };
}
