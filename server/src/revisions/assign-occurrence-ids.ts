import { randomUUID } from 'node:crypto';
import type { OccurrenceContent } from '../plans/plan-content';
import type { DraftOccurrence } from './plan-draft';

/**
 * Gives each occurrence an id that the server generated for this plan. One without a known id
 * takes the id of an unclaimed known occurrence with the same start, so a client that never
 * received the ids neither duplicates nor cancels dates.
 */
export function assignOccurrenceIds(
  occurrences: OccurrenceContent[],
  knownOccurrences: OccurrenceContent[],
): DraftOccurrence[] {
  const knownIds = new Set(knownOccurrences.map(({ id }) => id));
  const claimedIds = new Set(occurrences.map(({ id }) => id));

  function claimId(startsAt: string): string {
    const match = knownOccurrences.find(
      (known) => known.startsAt === startsAt && !claimedIds.has(known.id),
    );
    const id = match?.id ?? randomUUID();
    claimedIds.add(id);
    return id;
  }

  return occurrences.map(({ id, startsAt, endsAt }) => ({
    id: id && knownIds.has(id) ? id : claimId(startsAt),
    startsAt,
    endsAt: endsAt ?? null,
  }));
}
