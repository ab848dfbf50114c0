import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { Clock } from '../../src/common/clock';
import { Database } from '../../src/database/database';
import type { PlanDetailDto } from '../../src/plans/dto/plan-detail.dto';
import type { PlanContent, PlanPublication } from '../../src/plans/plan-content';
import { PlanPublisher } from '../../src/plans/plan-publisher';
import { PlanReader } from '../../src/plans/plan-reader';
import { createUser } from './user';

const DEFAULT_START_DELAY_MS = 24 * 60 * 60 * 1000;

export interface PlanOverrides extends Partial<PlanContent> {
  /** The id of an existing plan publishes an edit. */
  planId?: string;
  creatorId?: string;
}

export function buildPlanContent(overrides: Partial<PlanContent> = {}): PlanContent {
  return {
    title: 'Jazz in the garden',
    category: 'event',
    language: 'en',
    body: 'A quartet plays standards under the trees.',
    recommendation: 'Bring a blanket.',
    venueName: null,
    websiteUrl: null,
    address: 'Plaça de la Reina, 1',
    area: 'ciutat-vella',
    lat: 39.4745,
    lon: -0.3755,
    priceMin: 10,
    priceMax: null,
    photoKeys: [],
    occurrences: [],
    openingHours: [],
    ...overrides,
  };
}

/** By default the plan has a new creator and, without `openingHours`, one occurrence in 24 hours. */
export async function buildPublication(
  app: INestApplicationContext,
  { planId = randomUUID(), creatorId, ...overrides }: PlanOverrides = {},
): Promise<PlanPublication> {
  const startsAt = new Date(app.get(Clock).getCurrentTime().getTime() + DEFAULT_START_DELAY_MS);
  const occurrences = overrides.openingHours?.length ? [] : [{ startsAt: startsAt.toISOString() }];
  return {
    planId,
    creatorId: creatorId ?? (await createUser(app, { role: 'creator' })).id,
    content: buildPlanContent({ occurrences, ...overrides }),
  };
}

export async function createPublishedPlan(
  app: INestApplicationContext,
  overrides: PlanOverrides = {},
): Promise<PlanDetailDto> {
  const publication = await buildPublication(app, overrides);
  await app
    .get(Database)
    .transaction((transaction) => app.get(PlanPublisher).publishPlan(transaction, publication));
  return app.get(PlanReader).getPublishedPlan(publication.planId);
}
