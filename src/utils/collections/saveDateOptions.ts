import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import { hasPassed } from '@/utils/dates/madridTime';

import type { SavedEntry } from './savedEntries';

export interface SaveDateOption {
  /** Null is "Any date". */
  occurrence: OccurrenceDetailDto | null;
  isSaved: boolean;
}

/**
 * Returns "Any date" and the occurrences that have not ended, or nothing for a venue. An ended or
 * cancelled occurrence is included while it is selected or saved, so that its save can be removed.
 */
export function getSaveDateOptions(
  planOccurrences: OccurrenceDetailDto[],
  planEntries: SavedEntry[],
  selectedOccurrenceId: string | null,
  now: Date,
): SaveDateOption[] {
  const savedIds = new Set(planEntries.map(({ savedPlan }) => savedPlan.occurrenceId));
  const entryOccurrences = planEntries.flatMap(({ occurrence }) => occurrence ?? []);
  const occurrencesById = new Map(
    [...planOccurrences, ...entryOccurrences].map((occurrence) => [occurrence.id, occurrence]),
  );
  const occurrences = [...occurrencesById.values()]
    .filter(
      ({ id, effectiveEndsAt }) =>
        id === selectedOccurrenceId || savedIds.has(id) || !hasPassed(effectiveEndsAt, now),
    )
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  if (occurrences.length === 0) return [];

  return [null, ...occurrences].map((occurrence) => ({
    occurrence,
    isSaved: savedIds.has(occurrence?.id ?? null),
  }));
}
