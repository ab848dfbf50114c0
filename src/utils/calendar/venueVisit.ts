import type { PlanDetailDto } from '@/store/api/api.generated';
import {
  addDays,
  getMadridDay,
  getMadridInstant,
  getMadridTime,
  HOUR_MS,
  isExistingMadridTime,
} from '@/utils/dates/madridTime';
import { getDayRanges } from '@/utils/hours/weeklyHours';

import type { EventSpan } from './calendarEvent';

/** A Madrid wall-clock day and time. */
interface VenueVisit {
  day: string;
  time: string;
}

const VISIT_DURATION_MS = 2 * HOUR_MS;
// A week and a day, because the only weekly opening may have started earlier on the first day.
const SEARCH_DAY_COUNT = 8;

/** Returns the venue's next opening, or the next full hour if it never closes. */
export function getDefaultVisit(
  { openingHours, openStatus }: Pick<PlanDetailDto, 'openingHours' | 'openStatus'>,
  now: Date,
): VenueVisit {
  const nextHour = (Math.floor(now.getTime() / HOUR_MS) + 1) * HOUR_MS;
  // Searching from changesAt skips the rows that only continue the current opening.
  const nextOpening = openStatus?.changesAt
    ? findFirstOpening(openingHours, Math.max(Date.parse(openStatus.changesAt), now.getTime()))
    : undefined;
  const startsAt = nextOpening ?? nextHour;
  return { day: getMadridDay(startsAt), time: getMadridTime(startsAt) };
}

function findFirstOpening(
  openingHours: PlanDetailDto['openingHours'],
  earliestTime: number,
): number | undefined {
  const firstDay = getMadridDay(earliestTime);
  return Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addDays(firstDay, index))
    .flatMap((day) =>
      getDayRanges(openingHours, day).map(({ opens }) => getMadridInstant(day, opens).getTime()),
    )
    .sort((first, second) => first - second)
    .find((openingTime) => openingTime >= earliestTime);
}

export function validateVisit(
  { day, time }: VenueVisit,
  now: Date,
): 'nonexistentTime' | 'pastTime' | undefined {
  if (!isExistingMadridTime(day, time)) {
    return 'nonexistentTime';
  }
  return getMadridInstant(day, time) < now ? 'pastTime' : undefined;
}

export function getVisitSpan({ day, time }: VenueVisit): EventSpan {
  const startsAt = getMadridInstant(day, time);
  return { startsAt, effectiveEndsAt: startsAt.getTime() + VISIT_DURATION_MS };
}
