import type { Language, MyPlanDto, PhotoDto, SavePlanDraftDto } from '@/store/api/api.generated';
import { normalizeLink } from '@/utils/forms/linkRules';

import { PlanForm, type DraftPhoto } from './planForm';
import { toDraftPrice, toPriceValues } from './priceRules';

export function createEmptyValues(appLanguage: Language): PlanForm {
  return { ...new PlanForm(), language: appLanguage };
}

export function toFormValues(plan: MyPlanDto, appLanguage: Language): PlanForm {
  const { lat, lon } = plan;
  return {
    photos: plan.photos.map((photo) => ({ id: photo.photoKey, fileUri: null, photo })),
    title: plan.title ?? '',
    category: plan.category,
    body: plan.body ?? '',
    recommendation: plan.recommendation ?? '',
    language: plan.language ?? appLanguage,
    address: plan.address ?? '',
    position: lat === null || lon === null ? null : { lat, lon },
    area: plan.area,
    venueName: plan.venueName ?? '',
    ...toPriceValues(plan, appLanguage),
    websiteUrl: plan.websiteUrl ?? '',
    scheduleType: plan.openingHours.length > 0 ? 'openingHours' : 'occurrences',
    occurrences: plan.occurrences,
    openingHours: plan.openingHours,
  };
}

export function listUploadedPhotos(photos: DraftPhoto[]): PhotoDto[] {
  return photos.flatMap(({ photo }) => photo ?? []);
}

export function toDraftDto(values: PlanForm): Required<SavePlanDraftDto> {
  return {
    photoKeys: listUploadedPhotos(values.photos).map(({ photoKey }) => photoKey),
    title: values.title.trim(),
    category: values.category,
    body: values.body.trim(),
    recommendation: values.recommendation.trim(),
    language: values.language,
    address: values.address.trim(),
    lat: values.position?.lat ?? null,
    lon: values.position?.lon ?? null,
    area: values.area,
    venueName: values.venueName.trim() || null,
    ...toDraftPrice(values),
    websiteUrl: normalizeLink(values.websiteUrl) || null,
    occurrences: values.scheduleType === 'occurrences' ? values.occurrences : [],
    openingHours: values.scheduleType === 'openingHours' ? values.openingHours : [],
  };
}

/** A null `baseUpdatedAt` stands for a plan that the server did not have yet. */
export function isUpdatedSince({ updatedAt }: MyPlanDto, baseUpdatedAt: string | null): boolean {
  return baseUpdatedAt === null || Date.parse(updatedAt) > Date.parse(baseUpdatedAt);
}

/** Ignores the order of keys, and the ids that the server gives to new occurrences. */
export function hasSameContent(plan: MyPlanDto, values: PlanForm): boolean {
  const draft = toDraftDto(values);
  const keys = [...Object.keys(draft), 'startsAt', 'endsAt', 'weekday', 'opens', 'closes'];
  const storedDraft = toDraftDto(toFormValues(plan, values.language));
  return JSON.stringify(storedDraft, keys) === JSON.stringify(draft, keys);
}
