import { isISO8601, isUUID } from 'class-validator';
import { FieldErrorCode } from '../errors/field-error-code';
import type { Constraint } from './constraint';
import { type PropertyOptions, ValidatedProperty } from './validated-property';

// Years are limited to 1900-2199, so that date arithmetic stays within four-digit years.
const DAY_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function isDay(text: string): boolean {
  return DAY_PATTERN.test(text) && isISO8601(text, { strict: true });
}

function isInstant(text: string): boolean {
  return INSTANT_PATTERN.test(text) && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

function createFormatConstraint(
  requirement: string,
  isValid: (text: string) => boolean,
): Constraint {
  return {
    code: FieldErrorCode.INVALID,
    requirement,
    isSatisfied: (value) => typeof value === 'string' && isValid(value),
  };
}

/** A UUID, lower-cased so that it compares equal to ids read from PostgreSQL. */
export function UuidProperty(options: PropertyOptions = {}): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: String, format: 'uuid' },
      parseString: (text) => text.toLowerCase(),
      constraints: [createFormatConstraint('must be a UUID', (text) => isUUID(text, 'loose'))],
    },
    options,
  );
}

export function EnumProperty(
  enumeration: Record<string, string> | readonly string[],
  enumName: string,
  options: PropertyOptions = {},
): PropertyDecorator {
  const values = Object.values(enumeration);
  const requirement = `must be one of ${values.join(', ')}`;
  return ValidatedProperty(
    {
      schema: { enum: values, enumName },
      constraints: [createFormatConstraint(requirement, (text) => values.includes(text))],
    },
    options,
  );
}

export function DayProperty(options: PropertyOptions = {}): PropertyDecorator {
  const requirement = 'must be a day between 1900 and 2199 in the format YYYY-MM-DD';
  return ValidatedProperty(
    {
      schema: { type: String, format: 'date' },
      constraints: [createFormatConstraint(requirement, isDay)],
    },
    options,
  );
}

/** An ISO 8601 instant with an offset, normalized to UTC. */
export function InstantProperty(options: PropertyOptions = {}): PropertyDecorator {
  const requirement = 'must be an ISO 8601 instant between 1900 and 2199 with a UTC offset';
  return ValidatedProperty(
    {
      schema: { type: String, format: 'date-time' },
      parseString: (text) => (isInstant(text) ? new Date(text).toISOString() : text),
      constraints: [createFormatConstraint(requirement, isInstant)],
    },
    options,
  );
}

export function TimeProperty(options: PropertyOptions = {}): PropertyDecorator {
  const requirement = 'must be a time in the format HH:mm';
  return ValidatedProperty(
    {
      schema: { type: String, pattern: TIME_PATTERN.source },
      constraints: [createFormatConstraint(requirement, (text) => TIME_PATTERN.test(text))],
    },
    options,
  );
}

export function PatternProperty(pattern: RegExp, options: PropertyOptions = {}): PropertyDecorator {
  const requirement = `must match ${pattern.source}`;
  return ValidatedProperty(
    {
      schema: { type: String, pattern: pattern.source },
      constraints: [createFormatConstraint(requirement, (text) => pattern.test(text))],
    },
    options,
  );
}
