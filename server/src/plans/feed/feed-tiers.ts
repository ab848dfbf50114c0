import { PlanSort } from '../dto/plan-filter-query.dto';
import type { PlanFilter } from '../filter/plan-filter';

/**
 * A list is a sequence of tiers, each with its own order. A matching plan is in exactly one.
 *
 * - `upcoming`: dated plans that start in the future or began within the last day, by start.
 * - `longRunning`: dated plans that began over a day ago and have not ended, by start.
 * - `openVenues`, `closedVenues`: venues, the most recently published first.
 * - `ended`: dated plans whose occurrences in the date window have all ended, by start.
 * - `startingInWindow`, `continuing`: dated plans that start inside a future date window, and
 *   those that only continue into it, by start.
 * - `nearby`: every matching plan, by distance.
 */
export type FeedTier =
  | 'upcoming'
  | 'longRunning'
  | 'openVenues'
  | 'closedVenues'
  | 'ended'
  | 'startingInWindow'
  | 'continuing'
  | 'nearby';

export function selectFeedTiers(filter: PlanFilter, sort: PlanSort | undefined): FeedTier[] {
  if (filter.origin) {
    return ['nearby'];
  }
  if (filter.openNow) {
    return ['openVenues'];
  }
  if (sort !== PlanSort.DatedFirst) {
    return ['upcoming', 'openVenues', 'longRunning', 'closedVenues', 'ended'];
  }
  const isFutureWindow = filter.dateWindow && filter.dateWindow.startsAt > filter.now;
  return isFutureWindow
    ? ['startingInWindow', 'continuing', 'openVenues', 'closedVenues']
    : ['upcoming', 'longRunning', 'ended', 'openVenues', 'closedVenues'];
}
