import type { PlanDetailDto, UserDto } from '@/store/api/api.generated';
import { getMadridDay } from '@/utils/dates/madridTime';
import { getNextDayHours } from '@/utils/hours/weeklyHours';
import { getActiveOccurrences } from '@/utils/plans/occurrences';

import { toOccurrenceDetail } from './draftOccurrences';
import type { PlanForm } from './planForm';
import { listUploadedPhotos, toDraftDto } from './planValues';

/** Returns the plan as it would be published, or null while a required value is missing. */
export function buildPreview(values: PlanForm, creator: UserDto, now: Date): PlanDetailDto | null {
  const draft = toDraftDto(values);
  const { title, category, body, recommendation, address, area, priceMin, openingHours } = draft;
  const occurrences = draft.occurrences.map(toOccurrenceDetail);
  const photos = listUploadedPhotos(values.photos);
  if (!title || !category || !body || !recommendation) return null;
  if (!address || !values.position || !area || priceMin === null) return null;
  if (openingHours.length === 0 && occurrences.length === 0) return null;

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
    // Only the server computes the open status, so a venue's card shows its next hours.
    openStatus: null,
    dayHours: getNextDayHours(openingHours, getMadridDay(now)),
    creator: { id: creator.id, displayName: creator.displayName ?? '' },
    creatorFollowerCount: 0,
    ratingAverage: null,
    reviewCount: 0,
    isAvailable: true,
  };
}
