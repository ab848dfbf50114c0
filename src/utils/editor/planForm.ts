import { LIMITS } from '@/constants/contract.generated';
import { CITY_BOUNDS } from '@/constants/map';
import { i18n } from '@/i18n/i18n';
import type {
  AreaId,
  Language,
  OccurrenceInputDto,
  OpeningHoursDto,
  PhotoDto,
  PlanCategory,
} from '@/store/api/api.generated';
import { formatFieldError } from '@/utils/errors/errorMessages';
import { FieldRule, TextRule } from '@/utils/forms/fieldRules';
import { getLinkError } from '@/utils/forms/linkRules';
import { isInBounds } from '@/utils/geo/bounds';
import type { Position } from '@/utils/geo/position';

import { hasEnded } from './draftOccurrences';
import { getPriceMaxError, getPriceMinError, type PriceType } from './priceRules';

export const SCHEDULE_TYPES = ['occurrences', 'openingHours'] as const;
type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export interface DraftPhoto {
  id: string;
  /** Null for a photo that was loaded from the server. */
  fileUri: string | null;
  /** Null until the upload succeeds. */
  photo: PhotoDto | null;
}

/**
 * The editor's values, with the rules of a submission. Local drafts store them as JSON, so a change
 * to a field needs a new `DRAFTS_VERSION` and a migration.
 */
export class PlanForm {
  @FieldRule(getPhotosError)
  photos: DraftPhoto[] = [];

  @TextRule({ maxLength: LIMITS.titleLength })
  title = '';

  @FieldRule((category) => (category ? undefined : i18n.t('editor.basics.categoryRequired')))
  category: PlanCategory | null = null;

  @TextRule({ maxLength: LIMITS.bodyLength })
  body = '';

  @TextRule({ maxLength: LIMITS.recommendationLength })
  recommendation = '';

  language: Language = 'en';

  @TextRule({ maxLength: LIMITS.addressLength })
  address = '';

  @FieldRule(getPositionError)
  position: Position | null = null;

  @FieldRule((area) => (area ? undefined : i18n.t('editor.place.areaRequired')))
  area: AreaId | null = null;

  @TextRule({ maxLength: LIMITS.venueNameLength, isOptional: true })
  venueName = '';

  priceType: PriceType = 'single';

  @FieldRule(getPriceMinError)
  priceMin = '';

  @FieldRule(getPriceMaxError)
  priceMax = '';

  @FieldRule(getLinkError)
  websiteUrl = '';

  /** Selects which of the two lists is sent. The other is kept, so that switching loses nothing. */
  scheduleType: ScheduleType = 'occurrences';

  @FieldRule(getOccurrencesError)
  occurrences: OccurrenceInputDto[] = [];

  @FieldRule(getOpeningHoursError)
  openingHours: OpeningHoursDto[] = [];
}

function getPhotosError(photos: DraftPhoto[]): string | undefined {
  return photos.every(({ photo }) => photo) ? undefined : i18n.t('editor.photos.unfinished');
}

function getPositionError(position: Position | null): string | undefined {
  if (!position) return i18n.t('editor.place.positionRequired');
  return isInBounds(position, CITY_BOUNDS)
    ? undefined
    : formatFieldError({ code: 'OUTSIDE_CITY' }, i18n.t);
}

function getOccurrencesError(
  occurrences: OccurrenceInputDto[],
  { scheduleType }: PlanForm,
): string | undefined {
  if (scheduleType !== 'occurrences') return undefined;
  const now = new Date();
  return occurrences.every((occurrence) => hasEnded(occurrence, now))
    ? i18n.t('editor.dates.required')
    : undefined;
}

function getOpeningHoursError(
  openingHours: OpeningHoursDto[],
  { scheduleType }: PlanForm,
): string | undefined {
  return scheduleType === 'openingHours' && openingHours.length === 0
    ? i18n.t('editor.hours.required')
    : undefined;
}
