import { buildFilterParams, EMPTY_FILTERS, mergeFilters, type PlanFilters } from './planFilters';

const DATE_RANGE = { startDate: '2027-02-10', endDate: '2027-02-14' };
const POSITION = { lat: 39.47, lon: -0.376 };

describe('mergeFilters', () => {
  it('clears the date range when a preset is set', () => {
    const filters = mergeFilters({ ...EMPTY_FILTERS, ...DATE_RANGE }, { datePreset: 'today' });

    expect(filters).toEqual({ ...EMPTY_FILTERS, datePreset: 'today' });
  });

  it.each(['startDate', 'endDate'])('clears the preset when %s is set', (field) => {
    const filters = mergeFilters(
      { ...EMPTY_FILTERS, datePreset: 'weekend' },
      { [field]: '2027-02-10' },
    );

    expect(filters).toEqual({ ...EMPTY_FILTERS, [field]: '2027-02-10' });
  });

  it.each([
    ['startDate', '2027-02-20'],
    ['endDate', '2027-02-01'],
  ])('moves the other end along when %s crosses it', (field, day) => {
    const filters = mergeFilters({ ...EMPTY_FILTERS, ...DATE_RANGE }, { [field]: day });

    expect(filters).toMatchObject({ startDate: day, endDate: day });
  });

  it('keeps the preset when another filter changes', () => {
    const filters = mergeFilters({ ...EMPTY_FILTERS, datePreset: 'today' }, { price: 'free' });

    expect(filters).toMatchObject({ datePreset: 'today', price: 'free' });
  });
});

describe('buildFilterParams', () => {
  it.each<[Partial<PlanFilters>, object]>([
    [{}, {}],
    [{ price: 'under15' }, { pricePreset: 'under15' }],
    [{ price: 15 }, { maxPrice: 15 }],
    [{ price: 0 }, { maxPrice: 0 }],
    [{ categories: ['kids', 'beach'] }, { category: ['beach', 'kids'] }],
    [{ isOpenNow: true }, { openNow: true }],
    [{ isNearMe: true }, { origin: '39.47,-0.376' }],
    [DATE_RANGE, DATE_RANGE],
  ])('maps %j to %j', (filters, expectedParams) => {
    expect(buildFilterParams({ ...EMPTY_FILTERS, ...filters }, POSITION)).toEqual(expectedParams);
  });

  it('omits origin when Near me has no position', () => {
    expect(buildFilterParams({ ...EMPTY_FILTERS, isNearMe: true }, null)).toEqual({});
  });
});
