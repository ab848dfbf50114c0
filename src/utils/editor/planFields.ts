import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import type { TFunction } from 'i18next';

import type { FieldErrorDto } from '@/store/api/api.generated';
import { formatFieldError } from '@/utils/errors/errorMessages';

import { PlanForm } from './planForm';

export const EDITOR_STEPS = ['basics', 'place', 'schedule', 'preview'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

/** The step of each field that can have an error, in display order. */
export const FIELD_STEPS = {
  photos: 'basics',
  title: 'basics',
  category: 'basics',
  body: 'basics',
  recommendation: 'basics',
  address: 'place',
  position: 'place',
  area: 'place',
  priceMin: 'place',
  priceMax: 'place',
  venueName: 'place',
  websiteUrl: 'place',
  occurrences: 'schedule',
  openingHours: 'schedule',
} as const satisfies Partial<Record<keyof PlanForm, EditorStep>>;

export type PlanFieldName = keyof typeof FIELD_STEPS;

const FIELD_NAMES = Object.keys(FIELD_STEPS) as PlanFieldName[];

/** The API's fields that the form names differently. */
const API_FIELD_ALIASES: Record<string, PlanFieldName> = {
  lat: 'position',
  lon: 'position',
  photoKeys: 'photos',
};

/** Returns the names of the fields that have an entry in `errors`, in display order. */
export function listInvalidFields(
  errors: Partial<Record<PlanFieldName, unknown>>,
): PlanFieldName[] {
  return FIELD_NAMES.filter((name) => errors[name]);
}

function hasInput(value: PlanForm[PlanFieldName]): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  // The items of a list are validated as they are added, so a list can only be incomplete.
  return value !== null && !Array.isArray(value);
}

/** A draft may be incomplete, so only a field that holds invalid input prevents saving it. */
export function listUnsavableFields(values: PlanForm): PlanFieldName[] {
  const errors = validateSync(plainToInstance(PlanForm, values));
  return FIELD_NAMES.filter(
    (name) => hasInput(values[name]) && errors.some(({ property }) => property === name),
  );
}

/** Maps the API's field errors, whose paths are like `occurrences.2.startsAt`, to messages. */
export function toFormErrors(
  fieldErrors: FieldErrorDto[],
  t: TFunction,
): Partial<Record<PlanFieldName, string>> {
  return Object.fromEntries(
    fieldErrors.map((fieldError) => {
      const [apiField, itemIndex] = fieldError.field.split('.');
      const message =
        apiField === 'photoKeys' && fieldError.code === 'NOT_FOUND'
          ? t('editor.photos.expired', { number: Number(itemIndex) + 1 })
          : formatFieldError(fieldError, t);
      return [API_FIELD_ALIASES[apiField] ?? apiField, message];
    }),
  );
}
