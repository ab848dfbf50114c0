import type { PlanContent } from '../../src/plans/plan-content';
import { SAMPLE_CREATORS } from '../sample-data/sample-creators';
import type { SamplePlan } from '../sample-data/sample-plan';
import { expandRecurrence, expandWeeklyHours } from './sample-schedule';

interface ContentOptions {
  planKey: string;
  photoKeys: string[];
  today: string;
}

export function buildSampleContent(
  plan: SamplePlan,
  { planKey, photoKeys, today }: ContentOptions,
): PlanContent {
  return {
    title: plan.title,
    category: plan.category,
    language: SAMPLE_CREATORS[plan.creator].language,
    body: plan.body,
    recommendation: plan.recommendation,
    venueName: plan.venueName,
    websiteUrl: plan.websiteUrl ?? null,
    address: plan.address,
    ...plan.position,
    priceMin: plan.priceMin,
    priceMax: plan.priceMax ?? null,
    photoKeys,
    occurrences: plan.recurrence ? expandRecurrence(planKey, plan.recurrence, today) : [],
    openingHours: expandWeeklyHours(plan.hours ?? []),
  };
}
