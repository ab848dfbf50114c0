import type { PlanCategory } from '../../src/common/enums';
import type { PlanContent } from '../../src/plans/plan-content';
import type { CreatorKey } from './sample-creators';

/** Indexed by weekday number. */
export const EVERY_DAY = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

type Weekdays = readonly (typeof EVERY_DAY)[number][];

/** Times are `HH:mm` in Madrid. */
export interface Recurrence {
  weekdays: Weekdays;
  starts: string | ((day: string) => string);
  ends?: string;
  /** Defaults to 1. */
  intervalWeeks?: number;
  /** The days from start to end. Defaults to 0, or to 1 if `ends` is not after `starts`. */
  durationDays?: number;
}

export interface WeeklyHours {
  weekdays: Weekdays;
  opens: string;
  closes: string;
}

export interface SamplePlanDefinition {
  /** A file name in covers/, without its extension. It also identifies a published sample plan. */
  cover: string;
  /** Further photos: the covers of other plans by the same creator. */
  gallery?: string[];
  creator: CreatorKey;
  title: string;
  recommendation: string;
  body: string;
  venueName: string;
  websiteUrl?: string;
  address: string;
  position: Pick<PlanContent, 'area' | 'lat' | 'lon'>;
  priceMin: number;
  priceMax?: number;
  recurrence?: Recurrence;
  hours?: WeeklyHours[];
}

export interface SamplePlan extends SamplePlanDefinition {
  category: PlanCategory;
}
