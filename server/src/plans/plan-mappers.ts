import { toPhotoDto } from '../media/photo';
import type { OccurrenceDto } from './dto/occurrence.dto';
import type { PlanDetailDto } from './dto/plan-detail.dto';
import type { PlanSummaryDto } from './dto/plan-summary.dto';
import type { PlanFilter } from './filter/plan-filter';
import type { PlanContent } from './plan-content';
import type { FeedRow, PlanDetailRow, PlanRow } from './plan-rows';
import { findDayHours } from './schedule/day-hours';
import { parseMultirange } from './schedule/open-minutes';
import { getOpenStatus } from './schedule/open-status';

export interface MappingContext {
  now: Date;
  publicUrl: string;
}

/** The fields of a summary that a list item and a detail obtain differently. */
type SelectedFields = Pick<
  PlanSummaryDto,
  'coverPhoto' | 'occurrence' | 'dayHours' | 'distanceMeters'
>;

function toFeedOccurrence(row: FeedRow): OccurrenceDto | null {
  if (row.occurrence_id === null) {
    return null;
  }
  return {
    id: row.occurrence_id,
    startsAt: row.starts_at,
    endsAt: row.ends_at,
    effectiveEndsAt: row.effective_ends_at,
  };
}

/** `occurrences` are ordered by start. */
export function findNextOrLastOccurrence(
  occurrences: OccurrenceDto[],
  now: Date,
): OccurrenceDto | null {
  const occurrence =
    occurrences.find((item) => Date.parse(item.effectiveEndsAt) > now.getTime()) ??
    occurrences.at(-1);
  if (!occurrence) {
    return null;
  }
  const { id, startsAt, endsAt, effectiveEndsAt } = occurrence;
  return { id, startsAt, endsAt, effectiveEndsAt };
}

function toPlanSummaryDto(row: PlanRow, fields: SelectedFields, now: Date): PlanSummaryDto {
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    language: row.language,
    area: row.area,
    venueName: row.venue_name,
    lat: row.lat,
    lon: row.lon,
    priceMin: row.price_min,
    priceMax: row.price_max,
    coverPhoto: fields.coverPhoto,
    creator: row.creator_id ? { id: row.creator_id, displayName: row.creator_name ?? '' } : null,
    occurrence: fields.occurrence,
    openStatus: row.open_minutes ? getOpenStatus(parseMultirange(row.open_minutes), now) : null,
    dayHours: fields.dayHours,
    ratingAverage: row.review_count > 0 ? row.rating_sum / row.review_count : null,
    reviewCount: row.review_count,
    distanceMeters: fields.distanceMeters,
  };
}

export function toFeedItem(
  row: FeedRow,
  filter: PlanFilter,
  context: MappingContext,
): PlanSummaryDto {
  const { dateWindow, origin } = filter;
  const fields: SelectedFields = {
    coverPhoto: row.cover_photo && toPhotoDto(row.cover_photo, context.publicUrl),
    occurrence: toFeedOccurrence(row),
    dayHours: dateWindow && row.opening_hours ? findDayHours(row.opening_hours, dateWindow) : null,
    distanceMeters: origin && Math.round(row.sort_value),
  };
  return toPlanSummaryDto(row, fields, context.now);
}

export function toPlanDetailDto(row: PlanDetailRow, context: MappingContext): PlanDetailDto {
  const occurrence = findNextOrLastOccurrence(row.occurrences, context.now);
  const photos = row.photos.map((photo) => toPhotoDto(photo, context.publicUrl));
  const fields = { coverPhoto: photos[0] ?? null, occurrence, dayHours: null };
  return Object.assign(toPlanSummaryDto(row, fields, context.now), {
    body: row.body,
    recommendation: row.recommendation,
    address: row.address,
    websiteUrl: row.website_url,
    photos,
    occurrences: row.occurrences,
    openingHours: row.opening_hours,
    creatorFollowerCount: row.follower_count ?? 0,
    isAvailable: row.status === 'published',
  });
}

export function toPlanContent(row: PlanDetailRow): PlanContent {
  return {
    title: row.title,
    category: row.category,
    language: row.language,
    body: row.body,
    recommendation: row.recommendation,
    venueName: row.venue_name,
    websiteUrl: row.website_url,
    address: row.address,
    area: row.area,
    lat: row.lat,
    lon: row.lon,
    priceMin: row.price_min,
    priceMax: row.price_max,
    photoKeys: row.photos.map((photo) => photo.photoKey),
    occurrences: row.occurrences.map(({ id, startsAt, endsAt }) => ({ id, startsAt, endsAt })),
    openingHours: row.opening_hours,
  };
}
