import { IntersectionType } from '@nestjs/swagger';
import { AreaId } from '../../areas/areas';
import { PlanCategory } from '../../common/enums';
import { LIMITS } from '../../common/limits';
import { PageQueryDto } from '../../common/pagination/page-query.dto';
import {
  BooleanProperty,
  DayProperty,
  EnumProperty,
  NumberProperty,
  PatternProperty,
  TextProperty,
  UuidProperty,
} from '../../common/validation';

export const DatePreset = { Today: 'today', Weekend: 'weekend' } as const;
export type DatePreset = (typeof DatePreset)[keyof typeof DatePreset];

export const PricePreset = { Free: 'free', Under15: 'under15' } as const;
export type PricePreset = (typeof PricePreset)[keyof typeof PricePreset];

export const PlanSort = { Default: 'default', DatedFirst: 'datedFirst' } as const;
export type PlanSort = (typeof PlanSort)[keyof typeof PlanSort];

function buildNumberListPattern(numberCount: number): RegExp {
  const numberPattern = String.raw`-?\d{1,3}(\.\d{1,20})?`;
  return new RegExp(`^${numberPattern}(, ?${numberPattern}){${numberCount - 1}}$`);
}

export class PlanFilterQueryDto {
  @EnumProperty(DatePreset, 'DatePreset', {
    optional: true,
    description: 'Cannot be combined with `startDate` or `endDate`',
  })
  datePreset?: DatePreset;

  @DayProperty({ optional: true, description: 'Included. With only `endDate`, it is today' })
  startDate?: string;

  @DayProperty({ optional: true, description: 'Included' })
  endDate?: string;

  @EnumProperty(PlanCategory, 'PlanCategory', {
    optional: true,
    maxItems: Object.keys(PlanCategory).length,
  })
  category?: PlanCategory[];

  @EnumProperty(PricePreset, 'PricePreset', { optional: true })
  pricePreset?: PricePreset;

  @NumberProperty({
    optional: true,
    minimum: LIMITS.minPrice,
    maximum: LIMITS.maxPrice,
    maxDecimalPlaces: 2,
    description: 'Keeps plans whose `priceMin` is at most this',
  })
  maxPrice?: number;

  @BooleanProperty({ optional: true, description: 'If true, keeps only the venues that are open' })
  openNow?: boolean;

  @EnumProperty(AreaId, 'AreaId', { optional: true })
  area?: AreaId;

  @PatternProperty(buildNumberListPattern(2), {
    optional: true,
    description: '`lat,lon`. Keeps plans within 2 km, and sorts a list by distance',
  })
  origin?: string;

  @PatternProperty(buildNumberListPattern(4), {
    optional: true,
    description: '`west,south,east,north`',
  })
  bbox?: string;

  @TextProperty({
    optional: true,
    minLength: 0,
    maxLength: LIMITS.searchQueryLength,
    description: 'Each word must start a word of the plan, its area or its creator’s name',
  })
  searchQuery?: string;

  @UuidProperty({ optional: true })
  creatorId?: string;

  @UuidProperty({ optional: true, maxItems: LIMITS.pageSize })
  planId?: string[];
}

export class PlanListQueryDto extends IntersectionType(PlanFilterQueryDto, PageQueryDto) {
  @EnumProperty(PlanSort, 'PlanSort', {
    optional: true,
    description:
      '`datedFirst` lists every dated plan, ended ones included, before the venues. For future ' +
      'days it prefers an occurrence that starts on them to one that continues into them. ' +
      '`origin` overrides it',
  })
  sort?: PlanSort;
}
