export const FieldErrorCode = {
  REQUIRED: 'REQUIRED',
  /** Wrong type or format. */
  INVALID: 'INVALID',
  /** Control characters or lone surrogates. */
  INVALID_CHARACTERS: 'INVALID_CHARACTERS',
  /** Not an absolute `https` URL. */
  INVALID_LINK: 'INVALID_LINK',
  INVALID_EMAIL: 'INVALID_EMAIL',
  TOO_SHORT: 'TOO_SHORT',
  TOO_LONG: 'TOO_LONG',
  TOO_SMALL: 'TOO_SMALL',
  TOO_LARGE: 'TOO_LARGE',
  TOO_MANY: 'TOO_MANY',
  TOO_MANY_DECIMALS: 'TOO_MANY_DECIMALS',
  DUPLICATE: 'DUPLICATE',
  /** An id or key that does not exist or belongs to another user. */
  NOT_FOUND: 'NOT_FOUND',
  /** The end of a range (price, date or time) precedes its start. */
  INVALID_RANGE: 'INVALID_RANGE',
  IN_THE_PAST: 'IN_THE_PAST',
  TOO_FAR_AHEAD: 'TOO_FAR_AHEAD',
  OUTSIDE_CITY: 'OUTSIDE_CITY',
  /** The field cannot be combined with another field of the request. */
  MUTUALLY_EXCLUSIVE: 'MUTUALLY_EXCLUSIVE',
} as const;
export type FieldErrorCode = (typeof FieldErrorCode)[keyof typeof FieldErrorCode];
