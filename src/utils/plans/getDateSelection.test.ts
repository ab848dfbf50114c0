import { createOccurrence } from '@test/factories/plan';

import { getDateSelection } from './getDateSelection';

const NOW = new Date('2027-02-09T12:00+01:00');
const OCCURRENCES = [
  createOccurrence({ id: 'past', startsAt: '2027-02-06T18:00+01:00' }),
  createOccurrence({ id: 'cancelled', startsAt: '2027-02-10T18:00+01:00', isCancelled: true }),
  createOccurrence({ id: 'next', startsAt: '2027-02-13T18:00+01:00' }),
  createOccurrence({ id: 'last', startsAt: '2027-02-20T18:00+01:00' }),
];

it.each([
  [{}, 'next'],
  [{ initialId: 'last' }, 'last'],
  [{ initialId: 'past' }, 'past'],
  [{ initialId: 'cancelled' }, 'next'],
  [{ initialId: 'unknown' }, 'next'],
  [{ initialId: 'past', pickedId: 'last' }, 'last'],
])('selects for %j the occurrence "%s"', (selectionIds, expectedId) => {
  expect(getDateSelection(OCCURRENCES, selectionIds, NOW).selectedOccurrence?.id).toBe(expectedId);
});

it.each([
  [{}, ['next', 'last']],
  [{ initialId: 'past', pickedId: 'last' }, ['past', 'next', 'last']],
])('offers for %j the occurrences %j', (selectionIds, expectedIds) => {
  const { options } = getDateSelection(OCCURRENCES, selectionIds, NOW);

  expect(options.map(({ id }) => id)).toEqual(expectedIds);
});

it('selects the last occurrence once all have ended', () => {
  const { selectedOccurrence } = getDateSelection(OCCURRENCES, {}, new Date('2027-03-01'));

  expect(selectedOccurrence?.id).toBe('last');
});
