import type { OccurrenceDetailDto, OccurrenceDto } from '@/store/api/api.generated';
import { DAY_MS, hasPassed } from '@/utils/dates/madridTime';

type OccurrencePhase = 'upcoming' | 'running' | 'ended';

export function getOccurrencePhase(occurrence: OccurrenceDto, now: Date): OccurrencePhase {
  if (hasPassed(occurrence.effectiveEndsAt, now)) {
    return 'ended';
  }
  return hasPassed(occurrence.startsAt, now) ? 'running' : 'upcoming';
}

/** Returns the occurrences that are running or upcoming. */
export function getActiveOccurrences(
  occurrences: OccurrenceDetailDto[],
  now: Date,
): OccurrenceDetailDto[] {
  return occurrences.filter((occurrence) => getOccurrencePhase(occurrence, now) !== 'ended');
}

/** Returns true from 24 hours on, where a range of two times would misstate the duration. */
export function isMultiDayOccurrence({ startsAt, effectiveEndsAt }: OccurrenceDto): boolean {
  return Date.parse(effectiveEndsAt) - Date.parse(startsAt) >= DAY_MS;
}
