import type {
  OccurrenceDetailDto,
  PlanDetailDto,
  SavedPlanDto,
  SavedPlanListDto,
} from '@/store/api/api.generated';
import { hasPassed } from '@/utils/dates/madridTime';

/** `upcoming` includes an occurrence that is running. */
type SavedEntryStatus = 'upcoming' | 'venue' | 'past' | 'cancelled' | 'unavailable';

/** A saved plan joined with its plan and the occurrence that it currently refers to. */
export interface SavedEntry {
  savedPlan: SavedPlanDto;
  plan: PlanDetailDto;
  occurrence: OccurrenceDetailDto | null;
  status: SavedEntryStatus;
}

export interface DatedEntry extends SavedEntry {
  occurrence: OccurrenceDetailDto;
}

/** A null `occurrenceId` ("Any date") follows the plan's next occurrence, and finally its last. */
function resolveSavedOccurrence(
  plan: PlanDetailDto,
  occurrenceId: string | null,
  now: Date,
): OccurrenceDetailDto | null {
  if (occurrenceId) return plan.occurrences.find(({ id }) => id === occurrenceId) ?? null;

  const occurrences = plan.occurrences.filter(({ isCancelled }) => !isCancelled);
  const nextOccurrence = occurrences.find(
    ({ effectiveEndsAt }) => !hasPassed(effectiveEndsAt, now),
  );
  return nextOccurrence ?? occurrences.at(-1) ?? null;
}

function getEntryStatus(
  plan: PlanDetailDto,
  occurrence: OccurrenceDetailDto | null,
  now: Date,
): SavedEntryStatus {
  if (!plan.isAvailable) return 'unavailable';
  // A plan with neither opening hours nor an occurrence has had every date cancelled.
  if (!occurrence) return plan.openingHours.length > 0 ? 'venue' : 'cancelled';
  if (occurrence.isCancelled) return 'cancelled';
  return hasPassed(occurrence.effectiveEndsAt, now) ? 'past' : 'upcoming';
}

/** Keeps the order of `items`, and omits an item whose plan has not loaded yet. */
export function getSavedEntries({ items, plans }: SavedPlanListDto, now: Date): SavedEntry[] {
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  return items.flatMap((savedPlan) => {
    const plan = plansById.get(savedPlan.planId);
    if (!plan) return [];
    const occurrence = resolveSavedOccurrence(plan, savedPlan.occurrenceId, now);
    return { savedPlan, plan, occurrence, status: getEntryStatus(plan, occurrence, now) };
  });
}

export function compareEntriesByStart(a: SavedEntry, b: SavedEntry): number {
  return getStartTime(a) - getStartTime(b);
}

function getStartTime({ occurrence }: SavedEntry): number {
  return occurrence ? Date.parse(occurrence.startsAt) : 0;
}

/** Returns one entry per saved occurrence, however many collections hold it, ordered by start. */
export function getDatedEntries(entries: SavedEntry[]): DatedEntry[] {
  const datedEntries = entries.filter((entry): entry is DatedEntry => entry.occurrence !== null);
  const entriesByOccurrenceId = new Map(datedEntries.map((entry) => [entry.occurrence.id, entry]));
  return [...entriesByOccurrenceId.values()].sort(compareEntriesByStart);
}

export function getUpcomingEntries(entries: SavedEntry[]): DatedEntry[] {
  return getDatedEntries(entries.filter(({ status }) => status === 'upcoming'));
}
