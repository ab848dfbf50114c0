import type { PlanSummaryDto } from '@/store/api/api.generated';

export type PlanSchedule = Pick<PlanSummaryDto, 'occurrence' | 'openStatus' | 'dayHours'>;

/** What a card renders: a summary, a detail or the preview of a revision. */
export type PlanCardData = PlanSummaryDto;
