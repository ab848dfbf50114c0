import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';

import {
  addDays,
  getDayDifference,
  getMadridDay,
  getMadridInstant,
  getMadridTime,
  getWeekday,
  isExistingMadridTime,
} from './madridTime';

describe.each(PHONE_TIME_ZONES)('Madrid time with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it.each([
    ['2027-01-15T22:59:00Z', '2027-01-15', '23:59'],
    ['2027-01-15T23:00:00Z', '2027-01-16', '00:00'],
    ['2027-03-28T08:00:00Z', '2027-03-28', '10:00'],
    ['2027-07-14T22:00:00Z', '2027-07-15', '00:00'],
  ])('reads %s as %s %s', (instant, expectedDay, expectedTime) => {
    expect([getMadridDay(instant), getMadridTime(instant)]).toEqual([expectedDay, expectedTime]);
  });

  it.each([
    ['2027-03-14', '02:30', '2027-03-14T01:30:00Z'],
    ['2027-03-21', '10:00', '2027-03-21T09:00:00Z'],
    ['2027-03-28', '10:00', '2027-03-28T08:00:00Z'],
    ['2027-06-12', '21:00', '2027-06-12T19:00:00Z'],
    ['2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ])('converts %s %s to %s', (day, time, expectedInstant) => {
    expect(getMadridInstant(day, time)).toEqual(new Date(expectedInstant));
  });

  it.each([
    ['2027-03-28', '01:30', true],
    ['2027-03-28', '02:30', false],
    ['2027-03-28', '03:00', true],
    ['2027-10-31', '02:30', true],
  ])('reports whether %s %s exists as %s', (day, time, expected) => {
    expect(isExistingMadridTime(day, time)).toBe(expected);
  });

  it.each([
    ['2027-03-28', 1, '2027-03-29'],
    ['2027-10-31', 1, '2027-11-01'],
    ['2027-03-29', -2, '2027-03-27'],
    ['2028-02-28', 2, '2028-03-01'],
  ])('counts calendar days: %s plus %i is %s', (fromDay, dayCount, toDay) => {
    expect(addDays(fromDay, dayCount)).toBe(toDay);
    expect(getDayDifference(fromDay, toDay)).toBe(dayCount);
  });

  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday('2027-03-28')).toBe(0);
  });
});

it('has zone data for the summer after the latest date that a plan may have', () => {
  const year = new Date().getUTCFullYear() + 3;

  expect(getMadridTime(`${year}-07-01T10:00:00Z`)).toBe('12:00');
});
