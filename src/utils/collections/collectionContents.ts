import type {
  CollectionDto,
  OccurrenceDetailDto,
  PlanDetailDto,
  PlanPinDto,
} from '@/store/api/api.generated';

import { compareEntriesByStart, type SavedEntry } from './savedEntries';

export const COLLECTION_SECTIONS = ['upcoming', 'venues', 'past'] as const;

export interface CollectionContents {
  collection: CollectionDto;
  /** `past` also holds the cancelled and the unavailable entries. */
  sections: Record<(typeof COLLECTION_SECTIONS)[number], SavedEntry[]>;
  /** Each plan once, in the order of the sections. */
  plans: PlanDetailDto[];
  nextOccurrence: OccurrenceDetailDto | null;
}

export function getCollectionContents(
  collection: CollectionDto,
  allEntries: SavedEntry[],
): CollectionContents {
  const entries = allEntries.filter(({ savedPlan }) => savedPlan.collectionId === collection.id);
  const upcoming = entries
    .filter(({ status }) => status === 'upcoming')
    .sort(compareEntriesByStart);
  const venues = entries.filter(({ status }) => status === 'venue');
  const past = entries
    .filter(({ status }) => status !== 'upcoming' && status !== 'venue')
    .sort((a, b) => compareEntriesByStart(b, a));

  return {
    collection,
    sections: { upcoming, venues, past },
    plans: [...new Set([...upcoming, ...venues, ...past].map(({ plan }) => plan))],
    nextOccurrence: upcoming.at(0)?.occurrence ?? null,
  };
}

/** Returns one pin per available plan, with that plan's first entry. */
export function getCollectionPins({
  sections,
}: CollectionContents): (PlanPinDto & { entry: SavedEntry })[] {
  const firstEntries = new Map<string, SavedEntry>();
  for (const entry of COLLECTION_SECTIONS.flatMap((section) => sections[section])) {
    if (entry.plan.isAvailable && !firstEntries.has(entry.plan.id))
      firstEntries.set(entry.plan.id, entry);
  }
  return [...firstEntries.values()].map((entry) => ({ ...entry.plan, entry }));
}
