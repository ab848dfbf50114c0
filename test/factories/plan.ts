import { randomUUID } from 'node:crypto';

import type {
  OccurrenceDetailDto,
  PhotoDto,
  PlanDetailDto,
  PlanSummaryDto,
} from '@/store/api/api.generated';
import { DAY_MS, getMadridDay, HOUR_MS, WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';

/** Derives effectiveEndsAt, firstDay and lastDay as the server does. Starts in 24 hours by default. */
export function createOccurrence(
  overrides: Partial<OccurrenceDetailDto> = {},
): OccurrenceDetailDto {
  const { startsAt = new Date(Date.now() + DAY_MS).toISOString(), endsAt = null } = overrides;
  const endTime = endsAt ? Date.parse(endsAt) : Date.parse(startsAt) + 2 * HOUR_MS;
  return {
    id: randomUUID(),
    effectiveEndsAt: new Date(endTime).toISOString(),
    firstDay: getMadridDay(startsAt),
    lastDay: getMadridDay(endTime - 1),
    isCancelled: false,
    ...overrides,
    startsAt,
    endsAt,
  };
}

export function createPhoto(overrides: Partial<PhotoDto> = {}): PhotoDto {
  const { photoKey = randomUUID() } = overrides;
  return {
    photoKey,
    width: 1320,
    height: 880,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    url: `/media/${photoKey}/1320.webp`,
    variantWidths: [240, 480, 840, 1320],
    ...overrides,
  };
}

export function createPlanSummary(overrides: Partial<PlanSummaryDto> = {}): PlanSummaryDto {
  return {
    id: randomUUID(),
    title: 'Jazz trio by candlelight',
    category: 'event',
    language: 'en',
    area: 'ciutat-vella',
    venueName: null,
    lat: 39.4755,
    lon: -0.3757,
    priceMin: 12,
    priceMax: null,
    coverPhoto: null,
    creator: { id: randomUUID(), displayName: 'Ana Ruiz' },
    occurrence: createOccurrence(),
    openStatus: null,
    dayHours: null,
    ratingAverage: null,
    reviewCount: 0,
    ...overrides,
  };
}

/** A dated plan, whose occurrence is the first of its occurrences by default. */
export function createPlanDetail(overrides: Partial<PlanDetailDto> = {}): PlanDetailDto {
  const { occurrences = [createOccurrence()], photos = [] } = overrides;
  return {
    ...createPlanSummary({ occurrence: occurrences[0] ?? null, coverPhoto: photos[0] ?? null }),
    body: 'Two sets of standards in a cellar.',
    recommendation: 'Arrive early for a table by the piano.',
    address: 'Carrer de la Pau, 5',
    websiteUrl: null,
    photos,
    occurrences,
    openingHours: [],
    creatorFollowerCount: 0,
    isAvailable: true,
    ...overrides,
  };
}

/** A venue that never closes by default. */
export function createVenueDetail(overrides: Partial<PlanDetailDto> = {}): PlanDetailDto {
  return createPlanDetail({
    title: 'Paella by the sea',
    category: 'restaurant',
    occurrences: [],
    openingHours: WEEKDAYS_FROM_MONDAY.map((weekday) => ({
      weekday,
      opens: '00:00',
      closes: '00:00',
    })),
    openStatus: { isOpen: true, changesAt: null },
    ...overrides,
  });
}
