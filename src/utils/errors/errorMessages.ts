import type { TFunction } from 'i18next';

import { LIMITS } from '@/constants/contract.generated';
import type { FieldErrorDto } from '@/store/api/api.generated';

import { getErrorCode, isApiError } from './apiError';

const LIMIT_PLACEHOLDERS = {
  limits: LIMITS,
  photoMegabytes: LIMITS.photoBytes / 2 ** 20,
  photoMegapixels: LIMITS.photoPixels / 1_000_000,
};

export function getErrorMessage(error: unknown, t: TFunction): string {
  const code = getErrorCode(error) ?? 'INTERNAL_ERROR';
  // A newer server can send a code that this release does not translate.
  return t([`errors.codes.${code}`, 'errors.codes.INTERNAL_ERROR'], LIMIT_PLACEHOLDERS);
}

export function formatFieldError(
  { code, limit }: Pick<FieldErrorDto, 'code' | 'limit'>,
  t: TFunction,
): string {
  return t([`errors.fields.${code}`, 'errors.fields.INVALID'], { ...LIMIT_PLACEHOLDERS, limit });
}

export function getFieldErrors(error: unknown): FieldErrorDto[] {
  return isApiError(error) ? (error.fieldErrors ?? []) : [];
}

/** Returns the message of the error at the dotted path `field`, if the response has one. */
export function getFieldErrorMessage(
  error: unknown,
  field: string,
  t: TFunction,
): string | undefined {
  const fieldError = getFieldErrors(error).find((candidate) => candidate.field === field);
  return fieldError && formatFieldError(fieldError, t);
}
