import { getMadridDay, MILLISECONDS_PER_MINUTE } from '../../common/madrid-time';
import type { OccurrenceContent } from '../plan-content';

const DEFAULT_DURATION_MS = 120 * MILLISECONDS_PER_MINUTE;

export interface OccurrenceSpan {
  effectiveEndsAt: string;
  firstDay: string;
  lastDay: string;
}

export function getOccurrenceSpan({ startsAt, endsAt }: OccurrenceContent): OccurrenceSpan {
  const start = Date.parse(startsAt);
  const end = endsAt ? Date.parse(endsAt) : start + DEFAULT_DURATION_MS;
  return {
    effectiveEndsAt: new Date(end).toISOString(),
    firstDay: getMadridDay(new Date(start)),
    // The end is excluded, so an occurrence that ends at midnight does not overlap the next day.
    lastDay: getMadridDay(new Date(end - 1)),
  };
}
