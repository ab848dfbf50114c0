import { addDays, getMadridInstant, getWeekday } from '../../src/common/madrid-time';
import type { OccurrenceContent, OpeningHours } from '../../src/plans/plan-content';
import { EVERY_DAY, type Recurrence, type WeeklyHours } from '../sample-data/sample-plan';
import { createSampleId, getSeededFraction } from './deterministic-values';

const SCHEDULED_DAY_COUNT = 35;
const MILLISECONDS_PER_WEEK = 604_800_000;

function isScheduledDay(
  planKey: string,
  { weekdays, intervalWeeks = 1 }: Recurrence,
  day: string,
): boolean {
  const weekIndex = Math.floor(Date.parse(day) / MILLISECONDS_PER_WEEK);
  const weekOffset = Math.floor(getSeededFraction(planKey) * intervalWeeks);
  return weekdays.includes(EVERY_DAY[getWeekday(day)]) && weekIndex % intervalWeeks === weekOffset;
}

/**
 * Lists the occurrences of the five weeks from `today`, and runs that are still in progress. An
 * occurrence's id depends only on its plan and day, so a later start recognizes it.
 */
export function expandRecurrence(
  planKey: string,
  recurrence: Recurrence,
  today: string,
): OccurrenceContent[] {
  const { starts, ends, durationDays = 0 } = recurrence;
  return Array.from({ length: durationDays + SCHEDULED_DAY_COUNT }, (_, index) =>
    addDays(today, index - durationDays),
  )
    .filter((day) => isScheduledDay(planKey, recurrence, day))
    .map((day) => {
      const startTime = typeof starts === 'string' ? starts : starts(day);
      const endsAfterMidnight = ends !== undefined && ends <= startTime;
      const endDay = addDays(day, durationDays || Number(endsAfterMidnight));
      return {
        id: createSampleId(`${planKey}/${day}`),
        startsAt: getMadridInstant(day, startTime).toISOString(),
        endsAt: ends ? getMadridInstant(endDay, ends).toISOString() : null,
      };
    });
}

export function expandWeeklyHours(hours: WeeklyHours[]): OpeningHours[] {
  return hours.flatMap(({ weekdays, opens, closes }) =>
    weekdays.map((weekday) => ({ weekday: EVERY_DAY.indexOf(weekday), opens, closes })),
  );
}
