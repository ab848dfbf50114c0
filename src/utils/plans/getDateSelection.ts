import type { OccurrenceDetailDto } from '@/store/api/api.generated';

import { getActiveOccurrences } from './occurrences';

export interface DateSelection {
  options: OccurrenceDetailDto[];
  /** Null for a venue, and for a plan whose occurrences are all cancelled. */
  selectedOccurrence: OccurrenceDetailDto | null;
}

interface SelectionIds {
  /** The occurrence that the detail was opened with. It stays an option after it has ended. */
  initialId?: string;
  pickedId?: string;
}

/** Selects pickedId, else initialId, else the next occurrence, else the last one. */
export function getDateSelection(
  occurrences: OccurrenceDetailDto[],
  { initialId, pickedId }: SelectionIds,
  now: Date,
): DateSelection {
  const scheduledOccurrences = occurrences.filter(({ isCancelled }) => !isCancelled);
  const activeOccurrences = getActiveOccurrences(scheduledOccurrences, now);
  const selectedOccurrence =
    scheduledOccurrences.find(({ id }) => id === (pickedId ?? initialId)) ??
    activeOccurrences.at(0) ??
    scheduledOccurrences.at(-1) ??
    null;

  const options = scheduledOccurrences.filter(
    (occurrence) =>
      occurrence === selectedOccurrence ||
      occurrence.id === initialId ||
      activeOccurrences.includes(occurrence),
  );
  return { options, selectedOccurrence };
}
