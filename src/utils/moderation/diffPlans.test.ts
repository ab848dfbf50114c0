import { createOccurrence, createPhoto, createPlanDetail } from '@test/factories/plan';

import type { PlanDetailDto, SavePlanDraftDto } from '@/store/api/api.generated';

import { diffPlans } from './diffPlans';
import type { PlanChange } from './planChange';

const NOW = new Date('2027-02-09T11:00:00Z');
const [firstPhoto, secondPhoto] = [createPhoto(), createPhoto()];
const livePlan = createPlanDetail({ priceMin: 25, photos: [firstPhoto, secondPhoto] });

function diffEdit(edit: Partial<PlanDetailDto>): PlanChange[] {
  return diffPlans(livePlan, { ...livePlan, ...edit }, NOW, 'en');
}

/** Its type makes a field that is added to the API fail the type check until it has a case. */
const EDITS_BY_FIELD: Record<
  keyof SavePlanDraftDto,
  [label: string, edit: Partial<PlanDetailDto>]
> = {
  title: ['Title', { title: 'Another title' }],
  category: ['Category', { category: 'kids' }],
  language: ['Language', { language: 'ca' }],
  body: ['Description', { body: 'Another body.' }],
  recommendation: ['Tip', { recommendation: 'Another tip.' }],
  photoKeys: ['Photos', { photos: [firstPhoto, createPhoto()] }],
  venueName: ['Venue', { venueName: 'Jimmy Glass' }],
  address: ['Address', { address: 'Carrer de Baix, 28' }],
  lat: ['Map pin', { lat: livePlan.lat + 0.000001 }],
  lon: ['Map pin', { lon: livePlan.lon + 0.000001 }],
  area: ['Area', { area: 'campanar' }],
  priceMin: ['Price', { priceMin: 25.01 }],
  priceMax: ['Price', { priceMax: 30 }],
  websiteUrl: ['Website', { websiteUrl: 'https://example.com' }],
  occurrences: ['New date', { occurrences: [...livePlan.occurrences, createOccurrence()] }],
  openingHours: [
    'Opening hours',
    {
      openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
        weekday,
        opens: '10:00',
        closes: '14:00',
      })),
    },
  ],
};

it.each(Object.entries(EDITS_BY_FIELD))('reports a change of %s', (_field, [label, edit]) => {
  expect(diffEdit(edit)).toMatchObject([{ label }]);
});

it('reports nothing for equal content', () => {
  expect(diffEdit({ photos: [{ ...firstPhoto }, { ...secondPhoto }], reviewCount: 9 })).toEqual([]);
});

it.each([
  ['reordered', [secondPhoto, firstPhoto]],
  ['removed', [firstPhoto]],
  ['appended', [firstPhoto, secondPhoto, createPhoto()]],
])('reports %s photos', (_description, photos) => {
  expect(diffEdit({ photos })).toMatchObject([{ before: livePlan.photos, after: photos }]);
});

it('gives the whole link, of which the detail shows only the host', () => {
  const websiteUrl = 'https://example.com/tickets?referrer=7';

  expect(diffEdit({ websiteUrl })).toMatchObject([{ before: null, after: websiteUrl }]);
});

it('formats labels and values in the given language', () => {
  const changes = diffPlans(livePlan, { ...livePlan, priceMin: 6.5 }, NOW, 'ca');

  expect(changes).toMatchObject([{ label: 'Preu', before: '25\u00A0€', after: '6,50\u00A0€' }]);
});
