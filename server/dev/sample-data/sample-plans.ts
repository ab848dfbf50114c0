import { PlanCategory } from '../../src/common/enums';
import { ACTIVITY_PLANS } from './plans/activity-plans';
import { BEACH_PLANS } from './plans/beach-plans';
import { EVENT_PLANS } from './plans/event-plans';
import { KIDS_PLANS } from './plans/kids-plans';
import { MARKET_PLANS } from './plans/market-plans';
import { RESTAURANT_PLANS } from './plans/restaurant-plans';
import type { SamplePlan, SamplePlanDefinition } from './sample-plan';

const PLANS_BY_CATEGORY: Record<PlanCategory, SamplePlanDefinition[]> = {
  restaurant: RESTAURANT_PLANS,
  event: EVENT_PLANS,
  market: MARKET_PLANS,
  beach: BEACH_PLANS,
  kids: KIDS_PLANS,
  activity: ACTIVITY_PLANS,
};

/**
 * The positions and public places are real. People, businesses, events and prices are invented.
 * Venues are listed in order of publication, so sorting by title mixes the categories.
 */
export const SAMPLE_PLANS: SamplePlan[] = Object.values(PlanCategory)
  .flatMap((category) => PLANS_BY_CATEGORY[category].map((plan) => ({ ...plan, category })))
  .sort((first, second) => first.title.localeCompare(second.title, 'es'));

export function getSamplePlan(cover: string): SamplePlan {
  const plan = SAMPLE_PLANS.find((candidate) => candidate.cover === cover);
  if (!plan) {
    throw new Error(`No sample plan has cover "${cover}"`);
  }
  return plan;
}
