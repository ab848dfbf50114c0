import { describe, expect, it } from 'vitest';
import {
  DayProperty,
  InstantProperty,
  LinkProperty,
  NumberProperty,
  ObjectProperty,
  TextProperty,
} from '../../src/common/validation';
import { RequestValidationPipe } from '../../src/common/validation/request-validation.pipe';

class ItemDto {
  @InstantProperty()
  startsAt!: string;
}

class ExampleDto {
  @TextProperty({ maxLength: 5, optional: true })
  name?: string;

  @TextProperty({ maxLength: 20, multiline: true, optional: true, nullable: true })
  body?: string | null;

  @LinkProperty({ optional: true })
  link?: string;

  @DayProperty({ optional: true })
  day?: string;

  @NumberProperty({ minimum: 0, maximum: 100, maxDecimalPlaces: 2, optional: true })
  price?: number;

  @ObjectProperty(ItemDto, { maxItems: 2, optional: true })
  items?: ItemDto[];
}

function validateBody(body: object): Promise<unknown> {
  return new RequestValidationPipe().transform(body, { type: 'body', metatype: ExampleDto });
}

describe('request validation', () => {
  it.each([
    ['name', '  a \n b ', 'a b'],
    ['name', 'Tu\u0301ria', 'Túria'],
    ['name', '🍊🍊🍊🍊🍊', '🍊🍊🍊🍊🍊'],
    ['body', 'a\r\n\r\nb\n', 'a\n\nb'],
    ['body', null, null],
    ['link', ' Https://example.com/A ', 'https://example.com/A'],
    ['price', '14.99', 14.99],
    ['items', [{ startsAt: '2027-06-12T21:00+02:00' }], [{ startsAt: '2027-06-12T19:00:00.000Z' }]],
  ])('accepts %s %j as %j', async (field, value, expected) => {
    await expect(validateBody({ [field]: value })).resolves.toEqual({ [field]: expected });
  });

  it.each([
    ['name', '   ', 'REQUIRED'],
    ['name', '\u200b \u3164', 'REQUIRED'],
    ['name', null, 'REQUIRED'],
    ['name', 7, 'INVALID'],
    ['name', 'abcdef', 'TOO_LONG'],
    ['name', 'a\0', 'INVALID_CHARACTERS'],
    ['name', 'a\ud800', 'INVALID_CHARACTERS'],
    ['link', 'http://example.com', 'INVALID_LINK'],
    ['link', 'https://example.com@example.org', 'INVALID_LINK'],
    ['day', '2027-02-29', 'INVALID'],
    ['price', 1.005, 'TOO_MANY_DECIMALS'],
    ['price', 1e-7, 'TOO_MANY_DECIMALS'],
    ['items', [[]], 'INVALID'],
  ])('rejects %s %j as %s', async (field, value, code) => {
    await expect(validateBody({ [field]: value })).rejects.toMatchObject({
      details: { fieldErrors: [{ field, code }] },
    });
  });

  it('names a nested field by its path', async () => {
    const items = [{ startsAt: '2027-06-12T19:00:00Z' }, { startsAt: '2027-06-12T19:00:00' }];

    await expect(validateBody({ items })).rejects.toMatchObject({
      details: { fieldErrors: [{ field: 'items.1.startsAt' }] },
    });
  });

  it('removes undeclared properties', async () => {
    await expect(validateBody({ name: 'Ana', role: 'reviewer' })).resolves.toEqual({ name: 'Ana' });
  });
});
