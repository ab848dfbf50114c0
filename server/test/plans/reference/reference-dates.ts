import { addDays, getWeekday } from '../../../src/common/madrid-time';
import type { OpeningHours } from '../../../src/plans/plan-content';
import type { PlanQuery } from '../support/plan-client';
import { isOpenAt, listOpenings, toWallDay, toWallTime } from './reference-hours';

/** Further than any generated occurrence. */
const OPEN_RANGE_DAY_COUNT = 40;

export interface ReferenceOccurrence {
  id: string;
  start: number;
  end: number | null;
  isCancelled: boolean;
}

export function getEffectiveEnd({ start, end }: ReferenceOccurrence): number {
  return end ?? start + 2 * 60 * 60_000;
}

export function listDays(firstDay: string, lastDay: string): string[] {
  return firstDay > lastDay ? [] : [firstDay, ...listDays(addDays(firstDay, 1), lastDay)];
}

/** Returns the days that the query selects; none if it has no date filter. */
function listFilteredDays({ datePreset, startDate, endDate }: PlanQuery, now: number): string[] {
  const today = toWallDay(now);
  if (datePreset === 'today') {
    return [today];
  }
  if (datePreset === 'weekend') {
    const sunday = addDays(today, (7 - getWeekday(today)) % 7);
    return listDays(addDays(sunday, -2), sunday);
  }
  return startDate ? listDays(startDate, endDate ?? addDays(today, OPEN_RANGE_DAY_COUNT)) : [];
}

/** Returns the wall time at which the query's period starts, if that is in the future. */
export function findFutureStart(query: PlanQuery, now: number): string | undefined {
  const [firstDay] = listFilteredDays(query, now);
  const start = `${firstDay} ${query.datePreset === 'weekend' ? '18:00' : '00:00'}`;
  return firstDay && start > toWallTime(now) ? start : undefined;
}

export function isOccurrenceMatch(
  occurrence: ReferenceOccurrence,
  query: PlanQuery,
  now: number,
): boolean {
  const end = getEffectiveEnd(occurrence);
  const days = listFilteredDays(query, now);
  if (days.length === 0) {
    return end > now;
  }
  const overlapsDays = days.some(
    (day) => toWallDay(occurrence.start) <= day && day <= toWallDay(end - 1),
  );
  if (query.datePreset === 'weekend') {
    return overlapsDays && end > now && toWallTime(end) > `${days[0]} 18:00`;
  }
  return overlapsDays;
}

export function isVenueMatch(openingHours: OpeningHours[], query: PlanQuery, now: number): boolean {
  const days = listFilteredDays(query, now);
  if (query.datePreset === 'weekend') {
    return [addDays(days[0], -1), ...days]
      .flatMap((day) => listOpenings(openingHours, day))
      .some(({ end }) => end > `${days[0]} 18:00` && end > toWallTime(now));
  }
  return (
    days.length === 0 ||
    days.some((day) => listOpenings(openingHours, day).length > 0) ||
    (query.datePreset === 'today' && isOpenAt(openingHours, now))
  );
}
