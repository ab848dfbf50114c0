import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toOpenMinutes } from '../../src/plans/schedule/open-minutes';
import { getOpenStatus } from '../../src/plans/schedule/open-status';
import { instantArbitrary, openingHoursArbitrary, PROPERTY_SEED } from './reference/arbitraries';
import { findNextStatusChange, isOpenAt } from './reference/reference-hours';
import { buildDailyHours, parseHours, toInstant } from './support/schedules';

describe('getOpenStatus', () => {
  it.each([
    {
      name: 'rows that touch',
      rows: ['Tue 10:00-14:00', 'Tue 14:00-18:00'],
      now: '02-09 12:00',
      closes: '02-09 18:00',
    },
    {
      name: 'a row inside another',
      rows: ['Tue 10:00-20:00', 'Tue 11:00-13:00'],
      now: '02-09 12:00',
      closes: '02-09 20:00',
    },
    {
      name: 'all-day rows',
      rows: ['Tue 00:00-00:00', 'Wed 00:00-00:00'],
      now: '02-09 00:00',
      closes: '02-11 00:00',
    },
    {
      name: 'rows that touch at the end of the week',
      rows: ['Sun 20:00-00:00', 'Mon 00:00-03:00'],
      now: '02-14 21:00',
      closes: '02-15 03:00',
    },
  ])('treats $name as one opening', ({ rows, now, closes }) => {
    const status = getOpenStatus(toOpenMinutes(parseHours(...rows)), new Date(toInstant(now)));

    expect(status).toEqual({ isOpen: true, changesAt: toInstant(closes) });
  });

  it('has no change for a venue that never closes', () => {
    const openMinutes = toOpenMinutes(buildDailyHours('00:00-00:00'));

    const status = getOpenStatus(openMinutes, new Date(toInstant('02-09 12:00')));

    expect(status).toEqual({ isOpen: true, changesAt: null });
  });

  it.each([
    {
      name: 'after the skipped hour',
      row: 'Sat 22:00-04:00',
      now: '2027-03-27T22:00Z',
      closes: '2027-03-28T02:00Z',
    },
    {
      name: 'in the skipped hour',
      row: 'Sat 22:00-02:30',
      now: '2027-03-27T22:00Z',
      closes: '2027-03-28T01:00Z',
    },
    {
      name: 'after the repeated hour',
      row: 'Sat 22:00-03:00',
      now: '2027-10-30T22:00Z',
      closes: '2027-10-31T02:00Z',
    },
    {
      name: 'in the repeated hour',
      row: 'Sat 22:00-02:30',
      now: '2027-10-30T22:00Z',
      closes: '2027-10-31T00:30Z',
    },
  ])('follows the wall clock for a closing time $name', ({ row, now, closes }) => {
    const status = getOpenStatus(toOpenMinutes(parseHours(row)), new Date(now));

    expect(status).toEqual({ isOpen: true, changesAt: new Date(closes).toISOString() });
  });

  it('agrees with a scan of the wall clock for generated hours', () => {
    const property = fc.property(openingHoursArbitrary, instantArbitrary, (openingHours, now) => {
      const status = getOpenStatus(toOpenMinutes(openingHours), new Date(now));

      expect(status).toEqual({
        isOpen: isOpenAt(openingHours, now),
        changesAt: findNextStatusChange(openingHours, now),
      });
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });
});
