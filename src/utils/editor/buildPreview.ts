import type {
  OpeningHoursDto,
  OpenStatusDto,
  PlanDetailDto,
  UserDto,
} from '@/store/api/api.generated';
import { addDays, getMadridDay, getMadridInstant, getWeekday } from '@/utils/dates/madridTime';
import { getActiveOccurrences } from '@/utils/plans/occurrences';

import { isOvernightRange } from './dayHoursForm';
import { toOccurrenceDetail } from './draftOccurrences';
import { DAYS_PER_WEEK } from './occurrenceForm';
import type { PlanForm } from './planForm';
import { listUploadedPhotos, toDraftDto } from './planValues';

interface Opening {
  start: Date;
  end: Date;
}

/** Lists the openings from the day before `today` to a week after it, in order of start. */
function listOpenings(openingHours: OpeningHoursDto[], today: string): Opening[] {
  return Array.from({ length: DAYS_PER_WEEK + 2 }, (_, index) => addDays(today, index - 1))
    .flatMap((day) =>
      openingHours
        .filter(({ weekday }) => weekday === getWeekday(day))
        .map((row) => ({
          start: getMadridInstant(day, row.opens),
          end: getMadridInstant(isOvernightRange(row) ? addDays(day, 1) : day, row.closes),
        })),
    )
    .sort((first, second) => first.start.getTime() - second.start.getTime());
}

/** The server computes the status of published plans. A preview must also work unsaved and offline. */
export function getPreviewOpenStatus(openingHours: OpeningHoursDto[], now: Date): OpenStatusDto {
  const today = getMadridDay(now);
  const openings = listOpenings(openingHours, today);
  const closesAt = openings.reduce(
    (instant, { start, end }) => (start <= instant && instant < end ? end : instant),
    now,
  );
  if (closesAt === now) {
    const nextOpening = openings.find(({ start }) => start > now);
    return { isOpen: false, changesAt: nextOpening?.start.toISOString() ?? null };
  }
  const isAlwaysOpen = getMadridDay(closesAt) > addDays(today, DAYS_PER_WEEK);
  return { isOpen: true, changesAt: isAlwaysOpen ? null : closesAt.toISOString() };
}

/** Returns the plan as it would be published, or null while a required value is missing. */
export function buildPreview(values: PlanForm, creator: UserDto, now: Date): PlanDetailDto | null {
  const draft = toDraftDto(values);
  const { title, category, body, recommendation, address, area, priceMin, openingHours } = draft;
  const occurrences = draft.occurrences.map(toOccurrenceDetail);
  const photos = listUploadedPhotos(values.photos);
  const isVenue = openingHours.length > 0;
  if (!title || !category || !body || !recommendation) return null;
  if (!address || !values.position || !area || priceMin === null) return null;
  if (!isVenue && occurrences.length === 0) return null;

  return {
    ...draft,
    ...values.position,
    id: 'preview',
    title,
    category,
    body,
    recommendation,
    language: values.language,
    address,
    area,
    priceMin,
    photos,
    coverPhoto: photos.at(0) ?? null,
    occurrences,
    occurrence: getActiveOccurrences(occurrences, now).at(0) ?? occurrences.at(-1) ?? null,
    openStatus: isVenue ? getPreviewOpenStatus(openingHours, now) : null,
    dayHours: null,
    creator: { id: creator.id, displayName: creator.displayName ?? '' },
    creatorFollowerCount: 0,
    ratingAverage: null,
    reviewCount: 0,
    isAvailable: true,
  };
}
