import type { AreaId } from '../areas/areas';
import type { Language, PlanCategory } from '../common/enums';

export interface OccurrenceContent {
  /** Absent for a new occurrence. */
  id?: string;
  /** ISO 8601. */
  startsAt: string;
  endsAt?: string | null;
}

/** `closes <= opens` means that the interval ends on the next day. */
export interface OpeningHours {
  /** 0 is Sunday. */
  weekday: number;
  /** `HH:mm` in Europe/Madrid. */
  opens: string;
  closes: string;
}

/** The complete content of a plan. It has either `occurrences` or `openingHours`. */
export interface PlanContent {
  title: string;
  category: PlanCategory;
  language: Language;
  body: string;
  recommendation: string;
  venueName: string | null;
  websiteUrl: string | null;
  address: string;
  area: AreaId;
  lat: number;
  lon: number;
  priceMin: number;
  priceMax: number | null;
  /** The first is the cover. */
  photoKeys: string[];
  occurrences: OccurrenceContent[];
  openingHours: OpeningHours[];
}

export interface PlanPublication {
  planId: string;
  creatorId: string;
  content: PlanContent;
}
