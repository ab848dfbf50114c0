import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { CachePartition } from '@/services/responseCache';
import type { CountPlansApiArg, PlanPinListDto, SavedPlanListDto } from '@/store/api/api.generated';
import { compactPins } from '@/utils/cache/compactPins';
import { compactSavedPlans } from '@/utils/cache/compactSavedPlans';
import { createMadridMoment, getMadridDay, type Instant } from '@/utils/dates/madridTime';

/**
 * Android allows AsyncStorage 6 MB in total. These limits leave room for the persisted slices and
 * for SQLite's own overhead.
 */
export const PARTITIONS = {
  home: { maxBytes: 150_000, isPrivate: false },
  pins: { maxBytes: 800_000, isPrivate: false },
  filteredPins: { maxBytes: 160_000, isPrivate: false },
  lists: { maxBytes: 350_000, isPrivate: false },
  details: { maxBytes: 400_000, isPrivate: false },
  savedPlans: { maxBytes: 3_400_000, isPrivate: true },
  collections: { maxBytes: 40_000, isPrivate: true },
  account: { maxBytes: 150_000, isPrivate: true },
};

type PartitionName = keyof typeof PARTITIONS;

/** Endpoints that are absent here, such as the review queue, are never written to disk. */
const PARTITION_BY_ENDPOINT: Partial<Record<string, PartitionName>> = {
  listPlanPages: 'lists',
  listPlanPins: 'filteredPins',
  listAreas: 'lists',
  getPlanCalendar: 'lists',
  getPlan: 'details',
  getCreator: 'details',
  listReviewPages: 'details',
  listSavedPlans: 'savedPlans',
  listCollections: 'collections',
  listFollows: 'account',
  listBlocks: 'account',
  listMyReviews: 'account',
  getMyApplication: 'account',
  listMyPlans: 'account',
  getMyStats: 'account',
};

/** These arguments rarely recur, and `origin` is the user's position. */
const UNCACHED_ARGUMENTS = ['origin', 'bbox', 'searchQuery'];
/** The arguments of the lists that Home requests at launch. */
const HOME_ARGUMENTS = ['openNow', 'limit'];
const MAX_CACHED_PAGE_COUNT = 3;

function getPartitionName(endpointName: string, args: unknown): PartitionName | undefined {
  const argumentNames = Object.entries(args ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name]) => name);

  if (argumentNames.some((name) => UNCACHED_ARGUMENTS.includes(name))) return undefined;
  if (endpointName === 'listPlanPins') {
    if (argumentNames.length === 0) return 'pins';
    // A pin has no open status by which the app could drop a venue that has closed since.
    if (argumentNames.includes('openNow')) return undefined;
  }
  if (endpointName === 'listPlanPages') {
    if (argumentNames.every((name) => HOME_ARGUMENTS.includes(name))) return 'home';
    if (argumentNames.includes('planId')) return 'details';
  }
  return PARTITION_BY_ENDPOINT[endpointName];
}

/** Returns the partition of a query, or undefined if its responses are not cached. */
export function getCachePartition(
  endpointName: string,
  args: unknown,
  currentUserId: string | null,
): CachePartition | undefined {
  const name = getPartitionName(endpointName, args);
  if (!name) return undefined;

  const { maxBytes, isPrivate } = PARTITIONS[name];
  if (isPrivate && currentUserId === null) return undefined;
  return { name, maxBytes, userId: isPrivate ? currentUserId : null };
}

/** The key of a date preset includes the last day that it covers, so no later day restores it. */
export function getEntryKey(cacheKey: string, args: unknown, now: Instant): string {
  const { datePreset } = (args ?? {}) as CountPlansApiArg;
  if (!datePreset) return cacheKey;

  const periodEnd = createMadridMoment(now).endOf(datePreset === 'today' ? 'day' : 'isoWeek');
  return `${cacheKey}:${getMadridDay(periodEnd.toDate())}`;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Reduces the responses that can outgrow their partition. */
export function compactResponse(endpointName: string, data: unknown, maxBytes: number): unknown {
  if (endpointName === 'listPlanPins') return compactPins(data as PlanPinListDto, maxBytes);
  if (endpointName === 'listSavedPlans') {
    return compactSavedPlans(data as SavedPlanListDto, maxBytes, new Date());
  }
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  };
}
