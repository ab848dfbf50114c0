import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';

import { addMonths, buildMonthGrid } from './monthGrid';

describe.each(PHONE_TIME_ZONES)('buildMonthGrid with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it('starts the week on Monday', () => {
    const [firstWeek] = buildMonthGrid('2027-01');

    expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  });

  it.each([
    ['2027-02', 28, 4],
    ['2027-03', 31, 5],
    ['2027-08', 31, 6],
    ['2027-10', 31, 5],
    ['2028-02', 29, 5],
  ])('lays out %s as %i distinct days in %i rows', (month, dayCount, rowCount) => {
    const grid = buildMonthGrid(month);

    expect(new Set(grid.flat().filter(Boolean)).size).toBe(dayCount);
    expect(grid).toHaveLength(rowCount);
  });
});

it.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('moves %s by %i months to %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});
