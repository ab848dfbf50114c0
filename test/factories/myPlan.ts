import { randomUUID } from 'node:crypto';

import type { MyPlanDto } from '@/store/api/api.generated';

/** A draft that has only a title by default. */
export function createMyPlan(overrides: Partial<MyPlanDto> = {}): MyPlanDto {
  const { status = 'draft' } = overrides;
  return {
    id: randomUUID(),
    status,
    isLive: status === 'published',
    isArchived: status === 'archived',
    revisionId: status === 'published' || status === 'archived' ? null : randomUUID(),
    rejectReason: null,
    archiveReason: null,
    updatedAt: '2027-02-01T10:00:00.000Z',
    title: 'Boat trip',
    category: null,
    language: null,
    body: null,
    recommendation: null,
    photoKeys: [],
    photos: [],
    venueName: null,
    address: null,
    lat: null,
    lon: null,
    area: null,
    priceMin: null,
    priceMax: null,
    websiteUrl: null,
    occurrences: [],
    openingHours: [],
    liveOccurrences: [],
    ...overrides,
  };
}
