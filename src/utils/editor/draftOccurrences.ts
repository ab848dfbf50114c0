import type { OccurrenceDetailDto, OccurrenceInputDto } from '@/store/api/api.generated';
import { getMadridDay, hasPassed, HOUR_MS } from '@/utils/dates/madridTime';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

function getEffectiveEnd({ startsAt, endsAt }: OccurrenceInputDto): number {
  return endsAt ? Date.parse(endsAt) : Date.parse(startsAt) + DEFAULT_DURATION_MS;
}

export function hasEnded(occurrence: OccurrenceInputDto, now: Date): boolean {
  return hasPassed(getEffectiveEnd(occurrence), now);
}

/** An occurrence without an `id` is identified by its start, which is unique. */
export function getOccurrenceKey({ id, startsAt }: OccurrenceInputDto): string {
  return id ?? startsAt;
}

export function omitOccurrences(
  occurrences: OccurrenceInputDto[],
  omittedOccurrences: OccurrenceInputDto[],
): OccurrenceInputDto[] {
  const omittedKeys = new Set(omittedOccurrences.map(getOccurrenceKey));
  return occurrences.filter((occurrence) => !omittedKeys.has(getOccurrenceKey(occurrence)));
}

/** Returns both lists in order of start, without the additions whose start is already taken. */
export function mergeOccurrences(
  occurrences: OccurrenceInputDto[],
  additions: OccurrenceInputDto[],
): OccurrenceInputDto[] {
  const starts = new Set(occurrences.map(({ startsAt }) => startsAt));
  return [...occurrences, ...additions.filter(({ startsAt }) => !starts.has(startsAt))].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
}

/** Adds the fields that the server derives for a published occurrence. */
export function toOccurrenceDetail(occurrence: OccurrenceInputDto): OccurrenceDetailDto {
  const effectiveEnd = getEffectiveEnd(occurrence);
  return {
    id: getOccurrenceKey(occurrence),
    startsAt: occurrence.startsAt,
    endsAt: occurrence.endsAt ?? null,
    effectiveEndsAt: new Date(effectiveEnd).toISOString(),
    firstDay: getMadridDay(occurrence.startsAt),
    lastDay: getMadridDay(effectiveEnd - 1),
    isCancelled: false,
  };
}
