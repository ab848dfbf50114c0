import type { CalendarDayDto, PlanSummaryDto } from '@/store/api/api.generated';
import {
  getDatedEntries,
  type DatedEntry,
  type SavedEntry,
} from '@/utils/collections/savedEntries';
import { getDayRanges } from '@/utils/hours/weeklyHours';

import { listMonthDays } from './monthGrid';

function getScheduledEntries(entries: SavedEntry[]): DatedEntry[] {
  return getDatedEntries(
    entries.filter(({ status }) => status === 'upcoming' || status === 'past'),
  );
}

function filterEntriesByDay(entries: DatedEntry[], day: string): DatedEntry[] {
  return entries.filter(
    ({ occurrence }) => occurrence.firstDay <= day && day <= occurrence.lastDay,
  );
}

/** The counterpart of GET /plans/calendar for the saved plans: the days that have a dated plan. */
export function getSavedCalendarDays(entries: SavedEntry[], month: string): CalendarDayDto[] {
  const scheduledEntries = getScheduledEntries(entries);
  return listMonthDays(month)
    .map((day) => {
      const dayEntries = filterEntriesByDay(scheduledEntries, day);
      const categories = [...new Set(dayEntries.map(({ plan }) => plan.category))];
      return { day, planCount: dayEntries.length, categories };
    })
    .filter(({ planCount }) => planCount > 0);
}

/** Returns the saved occurrences that overlap day by start, then the saved venues that open on it. */
export function getSavedDayPlans(entries: SavedEntry[], day: string): PlanSummaryDto[] {
  const datedPlans = filterEntriesByDay(getScheduledEntries(entries), day).map(
    ({ plan, occurrence }) => ({ ...plan, occurrence }),
  );

  const venues = new Set(
    entries.filter(({ status }) => status === 'venue').map(({ plan }) => plan),
  );
  const openVenues = [...venues].flatMap((venue) => {
    const ranges = getDayRanges(venue.openingHours, day);
    return ranges.length > 0 ? { ...venue, dayHours: { day, ranges } } : [];
  });

  return [...datedPlans, ...openVenues];
}
