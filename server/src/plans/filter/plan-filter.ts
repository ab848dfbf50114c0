import type { AreaId } from '../../areas/areas';
import type { BoundingBoxDto } from '../../areas/dto/area.dto';
import type { PlanCategory } from '../../common/enums';
import { createValidationError } from '../../common/errors/api-error';
import { FieldErrorCode } from '../../common/errors/field-error-code';
import { getMadridDay } from '../../common/madrid-time';
import type { Position } from '../../geocoding/position';
import {
  DatePreset,
  type PlanFilterQueryDto,
  type PricePreset,
} from '../dto/plan-filter-query.dto';
import {
  type DateWindow,
  getDayRangeWindow,
  getTodayWindow,
  getWeekendWindow,
} from '../schedule/date-window';

/** Prices have two decimals, so "under 15" is "at most 14.99". */
const MAX_PRICE_BY_PRESET: Record<PricePreset, number> = { free: 0, under15: 14.99 };

/** The filters of a request, parsed and evaluated at the instant `now`. */
export interface PlanFilter {
  now: Date;
  datePreset?: DatePreset;
  dateWindow?: DateWindow;
  categories?: PlanCategory[];
  maxPrice?: number;
  openNow?: boolean;
  area?: AreaId;
  origin?: Position;
  bounds?: BoundingBoxDto;
  /** A PostgreSQL `tsquery`. Null matches nothing. */
  tsQuery?: string | null;
  creatorId?: string;
  planIds?: string[];
}

function rejectParameter(
  field: keyof PlanFilterQueryDto,
  code: FieldErrorCode,
  message: string,
): never {
  throw createValidationError([{ field, code, message }]);
}

function parseDateWindow(query: PlanFilterQueryDto, now: Date): DateWindow | undefined {
  const { datePreset, startDate, endDate } = query;
  if (startDate === undefined && endDate === undefined) {
    return (
      datePreset && (datePreset === DatePreset.Today ? getTodayWindow(now) : getWeekendWindow(now))
    );
  }
  if (datePreset) {
    rejectParameter(
      'datePreset',
      FieldErrorCode.MUTUALLY_EXCLUSIVE,
      'datePreset cannot be combined with startDate or endDate',
    );
  }
  const firstDay = startDate ?? getMadridDay(now);
  if (endDate !== undefined && endDate < firstDay) {
    rejectParameter(
      'endDate',
      FieldErrorCode.INVALID_RANGE,
      `endDate (${endDate}) must not precede startDate (${firstDay})`,
    );
  }
  return getDayRangeWindow(firstDay, endDate);
}

function parseMaxPrice({ pricePreset, maxPrice }: PlanFilterQueryDto): number | undefined {
  return pricePreset ? Math.min(MAX_PRICE_BY_PRESET[pricePreset], maxPrice ?? Infinity) : maxPrice;
}

function assertValidPosition(field: 'origin' | 'bbox', { lat, lon }: Position): void {
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    rejectParameter(
      field,
      FieldErrorCode.INVALID,
      `${field} must have latitudes from -90 to 90 and longitudes from -180 to 180`,
    );
  }
}

function parseOrigin(origin: string): Position {
  const [lat, lon] = origin.split(',').map(Number) as [number, number];
  assertValidPosition('origin', { lat, lon });
  return { lat, lon };
}

function parseBounds(bbox: string): BoundingBoxDto {
  const [west, south, east, north] = bbox.split(',').map(Number) as [
    number,
    number,
    number,
    number,
  ];
  assertValidPosition('bbox', { lat: south, lon: west });
  assertValidPosition('bbox', { lat: north, lon: east });
  if (west > east || south > north) {
    rejectParameter(
      'bbox',
      FieldErrorCode.INVALID_RANGE,
      'bbox must have west <= east and south <= north',
    );
  }
  return { west, south, east, north };
}

/** Applies the rules that the DTO's decorators cannot express, and throws a 400 if one fails. */
export function parsePlanFilter(query: PlanFilterQueryDto, now: Date): Omit<PlanFilter, 'tsQuery'> {
  return {
    now,
    datePreset: query.datePreset,
    dateWindow: parseDateWindow(query, now),
    categories: query.category,
    maxPrice: parseMaxPrice(query),
    openNow: query.openNow,
    area: query.area,
    origin: query.origin === undefined ? undefined : parseOrigin(query.origin),
    bounds: query.bbox === undefined ? undefined : parseBounds(query.bbox),
    creatorId: query.creatorId,
    planIds: query.planId,
  };
}
