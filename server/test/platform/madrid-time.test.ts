import { describe, expect, it } from 'vitest';
import { getMadridDay, getMadridInstant } from '../../src/common/madrid-time';

describe('getMadridDay', () => {
  it.each([
    ['2027-02-09T22:59:59Z', '2027-02-09'],
    ['2027-02-09T23:00:00Z', '2027-02-10'],
    ['2027-07-14T22:00:00Z', '2027-07-15'],
  ])('puts %s on %s', (instant, expectedDay) => {
    expect(getMadridDay(new Date(instant))).toBe(expectedDay);
  });
});

describe('getMadridInstant', () => {
  it.each([
    ['midnight before the clocks go forward', '2027-03-28', '00:00', '2027-03-27T23:00:00Z'],
    ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
    ['summer time', '2027-03-28', '10:00', '2027-03-28T08:00:00Z'],
    ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
    ['winter time', '2027-10-31', '03:00', '2027-10-31T02:00:00Z'],
  ])('converts %s', (_description, day, time, expectedInstant) => {
    expect(getMadridInstant(day, time)).toEqual(new Date(expectedInstant));
  });
});
