import type { AreaId } from '../areas/areas';
import type { Language, PlanCategory } from '../common/enums';
import type { Photo } from '../media/photo';
import type { OccurrenceDetailDto } from './dto/occurrence.dto';
import type { OpeningHours } from './plan-content';

/** The columns that a list item and a detail share. The statement must join `users`. */
export const PLAN_COLUMNS = `
  plans.id, plans.title, plans.category, plans.language, plans.area, plans.venue_name,
  plans.lat, plans.lon, plans.price_min, plans.price_max, plans.open_minutes,
  plans.rating_sum, plans.review_count,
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
  creator_id: string | null;
  creator_name: string | null;
}

/** The columns of `occurrences` that make an `OccurrenceDetailDto`. */
export const OCCURRENCE_DETAIL_COLUMNS = `
  id, format_instant(starts_at) AS "startsAt", format_instant(ends_at) AS "endsAt",
  format_instant(effective_ends_at) AS "effectiveEndsAt",
  first_day AS "firstDay", last_day AS "lastDay", is_cancelled AS "isCancelled"`;

export interface PlanDetailRow extends PlanRow {
  status: 'published' | 'archived';
  body: string;
  recommendation: string;
  address: string;
  website_url: string | null;
  photos: Photo[];
  follower_count: number | null;
  occurrences: OccurrenceDetailDto[];
  opening_hours: OpeningHours[];
}

interface OccurrenceColumns {
  occurrence_id: string;
  starts_at: string;
  ends_at: string | null;
  effective_ends_at: string;
}

interface FeedColumns extends PlanRow {
  cover_photo: Photo | null;
  /** Null without a date filter. */
  opening_hours: OpeningHours[] | null;
  /** Milliseconds since the epoch, or meters in the `nearby` tier. */
  sort_value: number;
}

export type FeedRow = FeedColumns & (OccurrenceColumns | { occurrence_id: null });
