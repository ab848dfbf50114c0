import { Transform } from 'class-transformer';
import { AreaId } from '../../areas/areas';
import { Language, PlanCategory } from '../../common/enums';
import { LIMITS } from '../../common/limits';
import {
  EnumProperty,
  InstantProperty,
  LinkProperty,
  NumberProperty,
  ObjectProperty,
  TextProperty,
  UuidProperty,
} from '../../common/validation';
import { OpeningHoursDto } from '../../plans/dto/opening-hours.dto';

const DRAFT_FIELD = { optional: true, nullable: true };
const DRAFT_TEXT = { ...DRAFT_FIELD, minLength: 0 };
const DRAFT_PRICE = {
  ...DRAFT_FIELD,
  minimum: LIMITS.minPrice,
  maximum: LIMITS.maxPrice,
  maxDecimalPlaces: 2,
};

export class OccurrenceInputDto {
  @UuidProperty({
    optional: true,
    description: 'Keep it when moving a date; omit it for a new one',
  })
  id?: string;

  @InstantProperty()
  startsAt!: string;

  @InstantProperty(DRAFT_FIELD)
  endsAt?: string | null;
}

/** The whole content of a draft: an absent field is cleared. */
export class SavePlanDraftDto {
  @TextProperty({ ...DRAFT_TEXT, maxLength: LIMITS.titleLength })
  title?: string | null;

  @EnumProperty(PlanCategory, 'PlanCategory', DRAFT_FIELD)
  category?: PlanCategory | null;

  @EnumProperty(Language, 'Language', DRAFT_FIELD)
  language?: Language | null;

  @TextProperty({ ...DRAFT_TEXT, maxLength: LIMITS.bodyLength, multiline: true })
  body?: string | null;

  @TextProperty({ ...DRAFT_TEXT, maxLength: LIMITS.recommendationLength })
  recommendation?: string | null;

  @UuidProperty({
    optional: true,
    maxItems: LIMITS.photosPerPlan,
    description: 'The first is the cover',
  })
  photoKeys?: string[];

  @TextProperty({ ...DRAFT_TEXT, maxLength: LIMITS.venueNameLength })
  venueName?: string | null;

  @TextProperty({ ...DRAFT_TEXT, maxLength: LIMITS.addressLength })
  address?: string | null;

  @NumberProperty({ ...DRAFT_FIELD, minimum: LIMITS.minLatitude, maximum: LIMITS.maxLatitude })
  lat?: number | null;

  @NumberProperty({ ...DRAFT_FIELD, minimum: LIMITS.minLongitude, maximum: LIMITS.maxLongitude })
  lon?: number | null;

  @EnumProperty(AreaId, 'AreaId', DRAFT_FIELD)
  area?: AreaId | null;

  @NumberProperty(DRAFT_PRICE)
  priceMin?: number | null;

  @NumberProperty(DRAFT_PRICE)
  priceMax?: number | null;

  @Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? value.trim() || null : value,
  )
  @LinkProperty(DRAFT_FIELD)
  websiteUrl?: string | null;

  @ObjectProperty(OccurrenceInputDto, { optional: true, maxItems: LIMITS.occurrencesPerPlan })
  occurrences?: OccurrenceInputDto[];

  @ObjectProperty(OpeningHoursDto, { optional: true, maxItems: LIMITS.openingHoursPerPlan })
  openingHours?: OpeningHoursDto[];
}
