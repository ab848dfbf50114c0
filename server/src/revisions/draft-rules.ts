import moment from 'moment-timezone';
import { createValidationError } from '../common/errors/api-error';
import type { FieldErrorDto } from '../common/errors/error.dto';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { LIMITS } from '../common/limits';
import { CITY_TIME_ZONE } from '../common/madrid-time';
import type { OccurrenceContent } from '../plans/plan-content';
import { getOccurrenceSpan } from '../plans/schedule/occurrence-span';
import type { SavePlanDraftDto } from './dto/save-plan-draft.dto';
import { type PlanDraft, REQUIRED_FIELDS, type SubmittedContent } from './plan-draft';

/** Applies the rules that even an incomplete draft must meet. */
export function validateDraft(input: SavePlanDraftDto, now: Date): void {
  const occurrences = input.occurrences ?? [];
  throwFieldErrors([
    ...listPriceErrors(input),
    ...listDuplicateErrors(
      occurrences.map(({ id }) => id),
      'occurrences',
      'id',
    ),
    ...occurrences.flatMap((occurrence, index) =>
      listDateErrors(occurrence, `occurrences.${index}`, now),
    ),
  ]);
}

/** Applies the further rules of a submission. The errors are in the order of the editor's steps. */
export function validateSubmission(draft: PlanDraft, now: Date): asserts draft is SubmittedContent {
  const missingFields = REQUIRED_FIELDS.filter((field) => draft[field] === null);
  const starts = draft.occurrences.map(({ startsAt }) => startsAt);
  const openings = draft.openingHours.map(({ weekday, opens }) => `${weekday} ${opens}`);
  throwFieldErrors([
    ...missingFields.map((field) =>
      createFieldError(field, FieldErrorCode.REQUIRED, 'must have a value'),
    ),
    ...listScheduleErrors(draft, now),
    ...listDuplicateErrors(starts, 'occurrences', 'startsAt'),
    ...listDuplicateErrors(openings, 'openingHours', 'opens'),
  ]);
}

export function validateOccurrenceOwnership(
  occurrences: OccurrenceContent[],
  foreignIds: string[],
): void {
  throwFieldErrors(
    occurrences.flatMap(({ id }, index) =>
      id && foreignIds.includes(id)
        ? createFieldError(
            `occurrences.${index}.id`,
            FieldErrorCode.NOT_FOUND,
            `(${id}) must belong to this plan`,
          )
        : [],
    ),
  );
}

function listPriceErrors({ priceMin = null, priceMax = null }: SavePlanDraftDto): FieldErrorDto[] {
  if (priceMin === null || priceMax === null || priceMax >= priceMin) return [];
  const requirement = `(${priceMax}) must be greater than or equal to priceMin (${priceMin})`;
  return [createFieldError('priceMax', FieldErrorCode.INVALID_RANGE, requirement)];
}

function listDateErrors(
  { startsAt, endsAt }: OccurrenceContent,
  path: string,
  now: Date,
): FieldErrorDto[] {
  if (endsAt && Date.parse(endsAt) <= Date.parse(startsAt)) {
    const requirement = `(${endsAt}) must be after startsAt (${startsAt})`;
    return [createFieldError(`${path}.endsAt`, FieldErrorCode.INVALID_RANGE, requirement)];
  }

  const limit = LIMITS.occurrenceYearsAhead;
  const latestInstant = moment.tz(now, CITY_TIME_ZONE).add(limit, 'years').endOf('day');
  if (!latestInstant.isBefore(endsAt ?? startsAt)) return [];
  const field = `${path}.${latestInstant.isBefore(startsAt) ? 'startsAt' : 'endsAt'}`;
  const requirement = `must be at most ${limit} years ahead`;
  return [{ ...createFieldError(field, FieldErrorCode.TOO_FAR_AHEAD, requirement), limit }];
}

function listScheduleErrors({ occurrences, openingHours }: PlanDraft, now: Date): FieldErrorDto[] {
  if (occurrences.length > 0 && openingHours.length > 0) {
    return [
      createFieldError(
        'openingHours',
        FieldErrorCode.MUTUALLY_EXCLUSIVE,
        'must be empty unless occurrences is',
      ),
    ];
  }
  if (openingHours.length > 0) return [];
  if (occurrences.length === 0) {
    return [
      createFieldError('occurrences', FieldErrorCode.REQUIRED, 'or openingHours must have an item'),
    ];
  }
  const hasEnded = occurrences.every(
    (occurrence) => new Date(getOccurrenceSpan(occurrence).effectiveEndsAt) <= now,
  );
  return hasEnded
    ? [
        createFieldError(
          'occurrences',
          FieldErrorCode.IN_THE_PAST,
          'must have an item that has not ended',
        ),
      ]
    : [];
}

function listDuplicateErrors(
  keys: (string | undefined)[],
  arrayName: string,
  property: string,
): FieldErrorDto[] {
  return keys.flatMap((key, index) =>
    key !== undefined && keys.indexOf(key) < index
      ? createFieldError(
          `${arrayName}.${index}.${property}`,
          FieldErrorCode.DUPLICATE,
          'must not repeat an earlier item',
        )
      : [],
  );
}

function createFieldError(field: string, code: FieldErrorCode, requirement: string): FieldErrorDto {
  return { field, code, message: `${field} ${requirement}` };
}

function throwFieldErrors(fieldErrors: FieldErrorDto[]): void {
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
}
