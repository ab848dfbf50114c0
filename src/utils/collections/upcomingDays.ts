import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import { getMadridDay, hasPassed } from '@/utils/dates/madridTime';

import { getDatedEntries, type DatedEntry, type SavedEntry } from './savedEntries';

export interface UpcomingDay {
  day: string;
  entries: DatedEntry[];
}

/** Returns the day on which an occurrence starts, or today once it is running. */
export function getUpcomingDay(occurrence: OccurrenceDetailDto, now: Date): string {
  return hasPassed(occurrence.startsAt, now) ? getMadridDay(now) : occurrence.firstDay;
}

/** Cancelled and unavailable entries stay until their date has passed, so that the user sees them. */
export function groupUpcomingByDay(entries: SavedEntry[], now: Date): UpcomingDay[] {
  const days: UpcomingDay[] = [];
  for (const entry of getDatedEntries(entries)) {
    if (hasPassed(entry.occurrence.effectiveEndsAt, now)) continue;
    const day = getUpcomingDay(entry.occurrence, now);
    const lastDay = days.at(-1);
    if (lastDay?.day === day) lastDay.entries.push(entry);
    else days.push({ day, entries: [entry] });
  }
  return days;
}
