import { isString, isURL } from 'class-validator';
import { FieldErrorCode } from '../errors/field-error-code';
import { LIMITS } from '../limits';
import type { Constraint } from './constraint';
import { type PropertyOptions, ValidatedProperty } from './validated-property';

interface TextOptions extends PropertyOptions {
  maxLength: number;
  /** Defaults to 1; 0 allows empty text. */
  minLength?: number;
  /** Keeps line breaks. Otherwise each run of white space becomes one space. */
  multiline?: boolean;
}

// Lone surrogates, and control characters other than tab and line feed. PostgreSQL cannot store
// the former or NUL.
const INVALID_CHARACTER_PATTERN = /\p{Surrogate}|[^\P{Control}\t\n]/u;

const INVISIBLE_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Counts like PostgreSQL's char_length, which the schema's constraints use. */
function countCodePoints(value: unknown): number {
  return [...String(value)].length;
}

function normalizeText(text: string, multiline: boolean): string {
  if (INVISIBLE_TEXT_PATTERN.test(text)) {
    return '';
  }
  const trimmedText = text.normalize('NFC').trim();
  return multiline ? trimmedText.replace(/\r\n?/g, '\n') : trimmedText.replace(/\s+/g, ' ');
}

function createTextConstraints(minLength: number, maxLength: number): Constraint[] {
  return [
    { code: FieldErrorCode.INVALID, requirement: 'must be a string', isSatisfied: isString },
    {
      code: FieldErrorCode.TOO_SHORT,
      limit: minLength,
      requirement: `must have at least ${minLength} characters`,
      isSatisfied: (value) => countCodePoints(value) >= minLength,
    },
    {
      code: FieldErrorCode.TOO_LONG,
      limit: maxLength,
      requirement: `must have at most ${maxLength} characters`,
      isSatisfied: (value) => countCodePoints(value) <= maxLength,
    },
    {
      code: FieldErrorCode.INVALID_CHARACTERS,
      requirement: 'must not contain control characters or lone surrogates',
      isSatisfied: (value) => !INVALID_CHARACTER_PATTERN.test(String(value)),
    },
  ];
}

/** Text that is trimmed and NFC-normalized before its length is checked. */
export function TextProperty({
  maxLength,
  minLength = 1,
  multiline = false,
  ...options
}: TextOptions): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: String, minLength, maxLength },
      parseString: (text) => normalizeText(text, multiline),
      constraints: createTextConstraints(minLength, maxLength),
    },
    options,
  );
}

/** An absolute `https` URL without credentials. */
export function LinkProperty(options: PropertyOptions = {}): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: String, format: 'uri', maxLength: LIMITS.linkLength },
      // Phone keyboards capitalize the first letter, and Android matches schemes by case.
      parseString: (link) => link.trim().replace(/^https:/i, 'https:'),
      constraints: [
        ...createTextConstraints(1, LIMITS.linkLength),
        {
          code: FieldErrorCode.INVALID_LINK,
          requirement: 'must be an https URL',
          isSatisfied: (value) =>
            String(value).startsWith('https://') && isURL(String(value), { disallow_auth: true }),
        },
      ],
    },
    options,
  );
}
