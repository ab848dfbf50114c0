import type { AreaId } from '../areas/areas';
import type { Language, PlanCategory } from '../common/enums';
import type { Photo } from '../media/photo';
import type { OpeningHours } from './plan-content';

/** The columns that a list item and a detail share. The statement must join `users`. */
export const PLAN_COLUMNS = `
  plans.id, plans.title, plans.category, plans.language, plans.area, plans.venue_name,
  plans.lat, plans.lon, plans.price_min, plans.price_max, plans.open_minutes,
  plans.rating_sum, plans.review_count, plans.photos -> 0 AS cover_photo,
  plans.creator_id, users.display_name AS creator_name`;

export interface PlanRow {
  id: string;
  title: string;
  category: PlanCategory;
  language: Language;
  area: AreaId;
  venue_name: string | null;
  lat: number;
  lon: number;
  price_min: number;
  price_max: number | null;
  /** An `int4multirange` literal. */
  open_minutes: string | null;
  rating_sum: number;
  review_count: number;
  cover_photo: Photo | null;
  creator_id: string | null;
  creator_name: string | null;
}

/** Evaluates to the `OpeningHours[]` of the current row of `plans`. */
export const OPENING_HOURS_JSON = `(
  SELECT coalesce(json_agg(hours), '[]')
  FROM (
    SELECT weekday, left(opens::text, 5) AS opens, left(closes::text, 5) AS closes
    FROM opening_hours
    WHERE plan_id = plans.id
    ORDER BY weekday, opening_hours.opens, opening_hours.closes
  ) AS hours
)`;

export const OCCURRENCE_COLUMNS =
  'id, starts_at, ends_at, effective_ends_at, first_day, last_day, is_cancelled';

/** A timestamp is a `Date` when read from a column, and a string when read from JSON. */
export interface OccurrenceTimes {
  starts_at: Date | string;
  ends_at: Date | string | null;
  effective_ends_at: Date | string;
}

export interface OccurrenceRow extends OccurrenceTimes {
  id: string;
  first_day: string;
  last_day: string;
  is_cancelled: boolean;
}

export interface PlanDetailRow extends PlanRow {
  status: 'published' | 'archived';
  body: string;
  recommendation: string;
  address: string;
  website_url: string | null;
  photos: Photo[];
  follower_count: number | null;
  occurrences: OccurrenceRow[];
  opening_hours: OpeningHours[];
}

export type FeedRow = PlanRow &
  (({ occurrence_id: string } & OccurrenceTimes) | { occurrence_id: null }) & {
    /** Null without a date filter. */
    opening_hours: OpeningHours[] | null;
    /** Milliseconds since the epoch, or meters in the `nearby` tier. */
    sort_value: number;
  };
