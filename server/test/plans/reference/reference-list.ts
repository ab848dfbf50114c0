import type { PlanContent } from '../../../src/plans/plan-content';
import type { PlanQuery } from '../support/plan-client';
import {
  findFutureStart,
  getEffectiveEnd,
  isOccurrenceMatch,
  isVenueMatch,
  type ReferenceOccurrence,
} from './reference-dates';
import { isOpenAt, toWallTime } from './reference-hours';

const EARTH_RADIUS_METERS = 6_371_000;
const DAY_MS = 24 * 60 * 60_000;

export interface ReferencePlan extends Pick<
  PlanContent,
  'title' | 'category' | 'area' | 'lat' | 'lon' | 'priceMin' | 'openingHours'
> {
  id: string;
  publishedAt: number;
  isArchived: boolean;
  occurrences: ReferenceOccurrence[];
}

export interface ReferenceCard {
  plan: ReferencePlan;
  occurrence?: ReferenceOccurrence;
  group: 'dated' | 'run' | 'ended' | 'open' | 'closed';
}

type SortKey = (number | string)[];

function sortByKey<Item>(items: Item[], getKey: (item: Item) => SortKey): Item[] {
  return items.toSorted((left, right) => {
    const [leftKey, rightKey] = [getKey(left), getKey(right)];
    const index = leftKey.findIndex((value, keyIndex) => value !== rightKey[keyIndex]);
    return leftKey[index] < rightKey[index] ? -1 : 1;
  });
}

/** The haversine distance in meters. */
export function getDistance(origin: string, plan: Pick<PlanContent, 'lat' | 'lon'>): number {
  const degrees = [...origin.split(',').map(Number), plan.lat, plan.lon];
  const [fromLat, fromLon, toLat, toLon] = degrees.map((angle) => (angle * Math.PI) / 180);
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin((toLon - fromLon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

function isInsideBounds(bbox: string, { lat, lon }: ReferencePlan): boolean {
  const [west, south, east, north] = bbox.split(',').map(Number);
  return west <= lon && lon <= east && south <= lat && lat <= north;
}

function containsWords(searchQuery: string, { title }: ReferencePlan): boolean {
  return searchQuery
    .split(' ')
    .every((prefix) => title.split(' ').some((word) => word.startsWith(prefix)));
}

function hasMatchingAttributes(plan: ReferencePlan, query: PlanQuery, now: number): boolean {
  return (
    !plan.isArchived &&
    (!query.category || query.category.includes(plan.category)) &&
    (query.pricePreset !== 'free' || plan.priceMin === 0) &&
    (query.pricePreset !== 'under15' || plan.priceMin < 15) &&
    (query.maxPrice === undefined || plan.priceMin <= query.maxPrice) &&
    (!query.openNow || isOpenAt(plan.openingHours, now)) &&
    (!query.area || plan.area === query.area) &&
    (!query.origin || getDistance(query.origin, plan) <= 2000) &&
    (!query.bbox || isInsideBounds(query.bbox, plan)) &&
    (!query.searchQuery || containsWords(query.searchQuery, plan))
  );
}

function findVenueCard(
  plan: ReferencePlan,
  query: PlanQuery,
  now: number,
): ReferenceCard | undefined {
  const group = isOpenAt(plan.openingHours, now) ? 'open' : 'closed';
  return isVenueMatch(plan.openingHours, query, now) ? { plan, group } : undefined;
}

function findDatedCard(
  plan: ReferencePlan,
  query: PlanQuery,
  now: number,
): ReferenceCard | undefined {
  const matches = sortByKey(plan.occurrences, ({ start, id }) => [start, id]).filter(
    (occurrence) => !occurrence.isCancelled && isOccurrenceMatch(occurrence, query, now),
  );
  if (matches.length === 0) {
    return undefined;
  }
  const futureStart = !query.origin && query.sort === 'datedFirst' && findFutureStart(query, now);
  if (futureStart) {
    const occurrence = matches.find(({ start }) => toWallTime(start) >= futureStart);
    return { plan, occurrence: occurrence ?? matches[0], group: occurrence ? 'dated' : 'run' };
  }
  const occurrence = matches.find((match) => getEffectiveEnd(match) > now);
  if (!occurrence) {
    return { plan, occurrence: matches.at(-1), group: 'ended' };
  }
  return { plan, occurrence, group: now - occurrence.start > DAY_MS ? 'run' : 'dated' };
}

function findCard(plan: ReferencePlan, query: PlanQuery, now: number): ReferenceCard | undefined {
  return plan.openingHours.length > 0
    ? findVenueCard(plan, query, now)
    : findDatedCard(plan, query, now);
}

function sortGroup(cards: ReferenceCard[]): ReferenceCard[] {
  const sortedCards = sortByKey(cards, ({ plan, occurrence }) => [
    occurrence?.start ?? plan.publishedAt,
    plan.id,
  ]);
  return cards[0]?.occurrence ? sortedCards : sortedCards.reverse();
}

/** The rules of the list, applied to each plan in memory. */
export function listReferenceCards(
  plans: ReferencePlan[],
  query: PlanQuery,
  now: number,
): ReferenceCard[] {
  const { origin, sort } = query;
  const cards = plans
    .filter((plan) => hasMatchingAttributes(plan, query, now))
    .flatMap((plan) => findCard(plan, query, now) ?? []);
  if (origin) {
    return sortByKey(cards, ({ plan }) => [getDistance(origin, plan), plan.id]);
  }
  const groupNames =
    sort === 'datedFirst'
      ? ['dated', 'run', 'ended', 'open', 'closed']
      : ['dated', 'open', 'run', 'closed', 'ended'];
  return groupNames.flatMap((name) => sortGroup(cards.filter((card) => card.group === name)));
}
