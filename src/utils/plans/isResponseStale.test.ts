import { createOccurrence, createPlanSummary, createVenueDetail } from '@test/factories/plan';

import { isResponseStale } from './isResponseStale';

const FETCHED_AT = Date.parse('2027-02-09T13:55+01:00');

it.each([
  ['2027-02-09T13:59+01:00', false],
  ['2027-02-09T14:00+01:00', true],
])('reports at %s a status that changes at 14:00 as stale: %s', (now, expected) => {
  const venue = createVenueDetail({
    openStatus: { isOpen: true, changesAt: '2027-02-09T14:00+01:00' },
  });

  expect(isResponseStale([venue], FETCHED_AT, new Date(now))).toBe(expected);
});

it.each([
  ['2027-02-09T23:59+01:00', false],
  ['2027-02-10T00:00+01:00', true],
])('reports at %s a response without plans as stale: %s', (now, expected) => {
  expect(isResponseStale([], FETCHED_AT, new Date(now))).toBe(expected);
});

it.each([
  ['before', '2027-02-09T13:00+01:00', false],
  ['after', '2027-02-09T14:00+01:00', true],
])(
  'reports an occurrence that ended %s the fetch (%s) as stale: %s',
  (_order, endsAt, expected) => {
    const occurrence = createOccurrence({ startsAt: '2027-02-09T10:00+01:00', endsAt });
    const now = new Date('2027-02-09T15:00+01:00');

    expect(isResponseStale([createPlanSummary({ occurrence })], FETCHED_AT, now)).toBe(expected);
  },
);
