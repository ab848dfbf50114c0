import type { Language } from '@/i18n/language';

import { listActiveFilters } from './activeFilters';
import { EMPTY_FILTERS, mergeFilters, type PlanFilters } from './planFilters';

describe.each<[Partial<PlanFilters>, Language, string]>([
  [{ price: 'free' }, 'es', 'Gratis'],
  [{ price: 0 }, 'en', 'Up to 0\u00A0€'],
  [{ price: 40 }, 'ca', 'Fins a 40\u00A0€'],
  [{ categories: ['kids'] }, 'en', 'Kids'],
  [{ startDate: '2027-01-15', endDate: '2027-01-24' }, 'en', '15 Jan – 24 Jan'],
  [{ startDate: '2027-01-15', endDate: '2027-01-15' }, 'en', 'Fri 15 Jan'],
  [{ startDate: '2027-01-15' }, 'en', 'From 15 Jan'],
  [{ endDate: '2027-01-24' }, 'en', 'Until 24 Jan'],
  [{ isOpenNow: true }, 'en', 'Open now'],
  [{ area: 'benimaclet' }, 'en', 'Benimaclet'],
  [{ searchQuery: 'jazz' }, 'es', '«jazz»'],
])('the active filter %j in %s', (values, language, expectedLabel) => {
  const filters = { ...EMPTY_FILTERS, ...values };

  it(`has the label ${expectedLabel}`, () => {
    expect(listActiveFilters(filters, language)).toMatchObject([{ label: expectedLabel }]);
  });

  it('is unset by its removal', () => {
    const [{ removal }] = listActiveFilters(filters, language);

    expect(mergeFilters(filters, removal)).toEqual(EMPTY_FILTERS);
  });
});

it('keeps the other categories in the removal of one', () => {
  const [beachFilter] = listActiveFilters(
    { ...EMPTY_FILTERS, categories: ['beach', 'kids'] },
    'en',
  );

  expect(beachFilter.removal).toEqual({ categories: ['kids'] });
});
