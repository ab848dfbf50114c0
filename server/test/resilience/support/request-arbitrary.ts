import fc, { type Arbitrary } from 'fast-check';
import { encodeCursor } from '../../../src/common/pagination/cursor';
import {
  findBodySchema,
  getParameterSchema,
  type Operation,
  resolveSchema,
  type Schema,
} from '../../support/openapi-operations';

/** Existing ids and other values that pass validation, by property or parameter name. */
export type KnownValues = Partial<Record<string, string[]>>;

export interface GeneratedRequest {
  url: string;
  body?: string;
}

// prettier-ignore
export const UNUSUAL_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u200b', '\u0301', '\uffff', '\r\nBcc: a', '👨‍👩‍👧',
  'ß'.repeat(40), 'ﷺ'.repeat(40), 'a '.repeat(50), 'a'.repeat(6000), '%', '_', '\\', "'", '"', '$1',
  'a & !b | (c', 'a:*', '<->', "'; --", '{a,b}', '__proto__', 'constructor', 'null', 'NaN', '1e999',
];
// prettier-ignore
const DAYS = [
  '2027-02-09', '2027-02-13', '2027-03-28', '2027-10-31', '2028-02-29', '2027-02-30', '1900-01-01',
  '2199-12-31', '0000-00-00', '9999-12-31',
];
const TIMES = ['00:00:00Z', '01:30:00Z', '23:59:59.9999Z', '24:00:00Z', '12:00:00+23:59'];
const NUMBERS = [0, -1, 1, 2, 0.5, 1e-7, 2 ** 31, 2 ** 53, -(2 ** 63), 8.64e15, 1e308, 5e-324];
const STRUCTURES: unknown[] = [
  null,
  true,
  [],
  [null],
  [[]],
  {},
  { toString: 1, valueOf: 1 },
  { constructor: 1 },
];

const day = fc.constantFrom(...DAYS);
const instant = fc.tuple(day, fc.constantFrom(...TIMES)).map((parts) => parts.join('T'));
const text = fc.oneof(
  fc.constantFrom(...UNUSUAL_TEXTS),
  fc.lorem(),
  fc.string({ unit: 'grapheme', minLength: 1 }),
);
const arbitraryValue = fc.oneof(
  text,
  instant,
  fc.constantFrom(...NUMBERS),
  fc.constantFrom(...STRUCTURES),
);

/** Mostly `expected`, so that a fair share of the requests passes validation and reaches SQL. */
function addInvalidValues(expected: Arbitrary<unknown>, weight: number): Arbitrary<unknown> {
  return fc.oneof({ arbitrary: expected, weight }, arbitraryValue);
}

const cursorNumber = addInvalidValues(fc.constantFrom(...NUMBERS, 0, 1, 1.8e12, 1.8e12), 8);
const cursorId = addInvalidValues(fc.uuid(), 8);
const cursor = fc
  .oneof(
    fc.tuple(cursorNumber, cursorId),
    fc.tuple(cursorNumber, cursorNumber, cursorNumber, cursorId),
    arbitraryValue,
  )
  .map(encodeCursor);

function generateString(schema: Schema, name: string, knownValues: KnownValues): Arbitrary<string> {
  const values = schema.enum ?? knownValues[name];
  if (values) return fc.constantFrom(...values);
  if (name === 'cursor') return cursor;
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  const arbitraryByFormat: Partial<Record<string, Arbitrary<string>>> = {
    uuid: fc.uuid(),
    date: day,
    'date-time': instant,
    uri: text.map((path) => `https://example.com/${path}`),
    email: text.map((localPart) => `${localPart}@example.com`),
  };
  return arbitraryByFormat[schema.format ?? ''] ?? text;
}

function generateObject(
  schema: Schema,
  knownValues: KnownValues,
): Arbitrary<Record<string, unknown>> {
  const properties = Object.entries(schema.properties ?? {});
  const model = properties.map(
    ([name, property]) =>
      [
        name,
        addInvalidValues(generateValue(property, name, knownValues), 3 * properties.length),
      ] as const,
  );
  return fc
    .record(Object.fromEntries(model))
    .chain((values) =>
      fc
        .shuffledSubarray(Object.keys(values), { maxLength: Math.min(properties.length, 4) })
        .map((names) =>
          Object.fromEntries(
            [...(schema.required ?? []), ...names].map((name) => [name, values[name]]),
          ),
        ),
    );
}

function generateValue(
  reference: Schema,
  name: string,
  knownValues: KnownValues,
): Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const { minimum: min, maximum: max } = schema;
  switch (schema.type) {
    case 'object':
      return generateObject(schema, knownValues);
    case 'array':
      return fc.array(addInvalidValues(generateValue(schema.items ?? {}, name, knownValues), 10), {
        maxLength: 3,
      });
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
    default:
      return generateString(schema, name, knownValues);
  }
}

/** A lone surrogate has no UTF-8 form, so it becomes a malformed percent-encoding. */
function encodeUrlValue(value: unknown): string {
  const valueText = typeof value === 'string' ? value : JSON.stringify(value);
  return valueText.isWellFormed() ? encodeURIComponent(valueText) : '%ED%A0%80';
}

export function generateRequest(
  operation: Operation,
  knownValues: KnownValues,
): Arbitrary<GeneratedRequest> {
  const bodySchema = findBodySchema(operation);
  return fc
    .tuple(
      generateObject(getParameterSchema(operation, 'path'), knownValues),
      generateObject(getParameterSchema(operation, 'query'), knownValues),
      bodySchema
        ? addInvalidValues(generateObject(bodySchema, knownValues), 15)
        : fc.constant(undefined),
    )
    .map(([pathValues, queryValues, body]) => {
      const path = operation.path.replace(/{(\w+)}/g, (_, name: string) =>
        encodeUrlValue(pathValues[name]),
      );
      const query = Object.entries(queryValues).flatMap(([name, value]) =>
        [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
      );
      return { url: `${path}?${query.join('&')}`, body: JSON.stringify(body) };
    });
}
