import { toPhotoDto } from '../media/photo';
import type { OccurrenceDetailDto, OccurrenceDto } from './dto/occurrence.dto';
import type { PlanDetailDto } from './dto/plan-detail.dto';
import type { PlanSummaryDto } from './dto/plan-summary.dto';
import type { PlanFilter } from './filter/plan-filter';
import type { PlanContent } from './plan-content';
import type { FeedRow, OccurrenceRow, OccurrenceTimes, PlanDetailRow, PlanRow } from './plan-rows';
import { findDayHours } from './schedule/day-hours';
import { parseMultirange } from './schedule/open-minutes';
import { getOpenStatus } from './schedule/open-status';

export interface MappingContext {
  now: Date;
  publicUrl: string;
}

/** The fields of a summary that depend on the request's filters. */
type FilteredFields = Pick<PlanSummaryDto, 'occurrence' | 'dayHours' | 'distanceMeters'>;

function toIsoString(timestamp: Date | string): string {
  return new Date(timestamp).toISOString();
}

function toOccurrenceDto(id: string, times: OccurrenceTimes): OccurrenceDto {
  return {
    id,
    startsAt: toIsoString(times.starts_at),
    endsAt: times.ends_at && toIsoString(times.ends_at),
    effectiveEndsAt: toIsoString(times.effective_ends_at),
  };
}

export function toOccurrenceDetailDto(row: OccurrenceRow): OccurrenceDetailDto {
  return {
    ...toOccurrenceDto(row.id, row),
    firstDay: row.first_day,
    lastDay: row.last_day,
    isCancelled: row.is_cancelled,
  };
}

function toPlanSummaryDto(
  row: PlanRow,
  fields: FilteredFields,
  { now, publicUrl }: MappingContext,
): PlanSummaryDto {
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
    coverPhoto: row.cover_photo && toPhotoDto(row.cover_photo, publicUrl),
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
  const fields: FilteredFields = {
    occurrence: row.occurrence_id === null ? null : toOccurrenceDto(row.occurrence_id, row),
    dayHours: dateWindow && row.opening_hours ? findDayHours(row.opening_hours, dateWindow) : null,
    distanceMeters: origin && Math.round(row.sort_value),
  };
  return toPlanSummaryDto(row, fields, context);
}

export function toPlanDetailDto(row: PlanDetailRow, context: MappingContext): PlanDetailDto {
  const nextOrLast =
    row.occurrences.find((occurrence) => new Date(occurrence.effective_ends_at) > context.now) ??
    row.occurrences.at(-1);
  const occurrence = nextOrLast ? toOccurrenceDto(nextOrLast.id, nextOrLast) : null;
  return {
    ...toPlanSummaryDto(row, { occurrence, dayHours: null }, context),
    body: row.body,
    recommendation: row.recommendation,
    address: row.address,
    websiteUrl: row.website_url,
    photos: row.photos.map((photo) => toPhotoDto(photo, context.publicUrl)),
    occurrences: row.occurrences.map(toOccurrenceDetailDto),
    openingHours: row.opening_hours,
    creatorFollowerCount: row.follower_count ?? 0,
    isAvailable: row.status === 'published',
  };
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
    occurrences: row.occurrences
      .map(toOccurrenceDetailDto)
      .map(({ id, startsAt, endsAt }) => ({ id, startsAt, endsAt })),
    openingHours: row.opening_hours,
  };
}
