import { i18n } from '@/i18n/i18n';
import { createPlanValues } from '@test/factories/planValues';
import { getFormErrors } from '@test/support/getFormErrors';

import { listInvalidFields, listUnsavableFields, toFormErrors } from './planFields';
import { PlanForm } from './planForm';
import { createEmptyValues, toDraftDto } from './planValues';

const OPENING_HOURS = [{ weekday: 1, opens: '10:00', closes: '14:00' }];

describe('PlanForm', () => {
  it('accepts a complete plan without photos', () => {
    expect(getFormErrors(PlanForm, createPlanValues())).toEqual({});
  });

  it('lists the required fields of a blank plan in display order', () => {
    expect(listInvalidFields(getFormErrors(PlanForm, createEmptyValues('en')))).toEqual([
      'title',
      'category',
      'body',
      'recommendation',
      'address',
      'position',
      'area',
      'priceMin',
      'occurrences',
    ]);
  });

  it.each<[Partial<PlanForm>, Record<string, string>]>([
    [{ priceMin: '1.200' }, { priceMin: 'Do you mean 1200 or 1.20? Type one of the two.' }],
    [{ priceMin: '10000' }, { priceMin: 'The maximum is 9999.99\u00A0€.' }],
    [
      { priceType: 'range', priceMin: '8', priceMax: '5' },
      { priceMax: "This can't be lower than the first price." },
    ],
    [{ title: 'a'.repeat(101) }, { title: 'Use 100 characters or fewer.' }],
    [{ position: { lat: 40.4, lon: -3.7 } }, { position: 'This place is outside València.' }],
    [
      { occurrences: [{ startsAt: '2020-01-01T10:00:00.000Z' }] },
      { occurrences: 'Add at least one upcoming date.' },
    ],
    [{ scheduleType: 'openingHours' }, { openingHours: 'Set the hours of at least one day.' }],
    [
      { photos: [{ id: 'first', fileUri: 'file:///first.jpg', photo: null }] },
      { photos: "Some photos aren't uploaded yet. Wait, retry or remove them." },
    ],
  ])('refuses %j', (overrides, expectedErrors) => {
    expect(getFormErrors(PlanForm, createPlanValues(overrides))).toEqual(expectedErrors);
  });
});

describe('listUnsavableFields', () => {
  it('lists invalid input and ignores missing input', () => {
    const values = { ...createEmptyValues('en'), title: ' ', priceMin: 'cheap' };

    expect(listUnsavableFields(values)).toEqual(['priceMin']);
  });
});

describe('toDraftDto', () => {
  it.each<[Partial<PlanForm>, object]>([
    [
      { priceType: 'free', priceMin: '8', priceMax: '12' },
      { priceMin: 0, priceMax: null },
    ],
    [
      { priceType: 'single', priceMin: '8', priceMax: '12' },
      { priceMin: 8, priceMax: null },
    ],
    [{ scheduleType: 'occurrences', openingHours: OPENING_HOURS }, { openingHours: [] }],
    [{ scheduleType: 'openingHours', openingHours: OPENING_HOURS }, { occurrences: [] }],
  ])('omits the values that %j does not use', (overrides, expectedFields) => {
    expect(toDraftDto(createPlanValues(overrides))).toMatchObject(expectedFields);
  });

  it.each([
    ['example.com/tickets ', 'https://example.com/tickets'],
    [' ', null],
  ])('sends the link "%s" as %s', (websiteUrl, expectedUrl) => {
    expect(toDraftDto(createPlanValues({ websiteUrl })).websiteUrl).toBe(expectedUrl);
  });
});

describe('toFormErrors', () => {
  it.each([
    ['lat', 'REQUIRED', { position: 'Fill in this field.' }],
    [
      'occurrences.2.endsAt',
      'INVALID_RANGE',
      { occurrences: 'The end must come after the start.' },
    ],
    [
      'photoKeys.1',
      'NOT_FOUND',
      { photos: 'Photo 2 is no longer available. Remove it and add it again.' },
    ],
  ] as const)('maps %s %s to its form field', (field, code, expectedErrors) => {
    expect(toFormErrors([{ field, code, message: '' }], i18n.t)).toEqual(expectedErrors);
  });
});
