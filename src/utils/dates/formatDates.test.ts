import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';

import {
  formatDateTime,
  formatDay,
  formatInlineDateTime,
  formatInlineEnd,
  formatTimeAgo,
  formatWeekday,
} from './formatDates';

const NOW = '2027-01-15T13:55:00+01:00';

describe.each(PHONE_TIME_ZONES)('date labels with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it.each([
    ['en', 'short', 'Sat 3 Apr'],
    ['es', 'short', 'Sáb 3 abr'],
    ['ca', 'short', 'Ds 3 abr'],
    ['en', 'long', 'Saturday 3 April'],
    ['es', 'long', 'Sábado 3 de abril'],
    ['ca', 'long', "Dissabte 3 d'abril"],
    ['es', 'longWithYear', 'Sábado 3 de abril de 2027'],
    ['ca', 'longWithYear', "Dissabte 3 d'abril de 2027"],
    ['ca', 'month', 'Abril'],
  ] as const)('formats a day in %s with style %s as "%s"', (language, style, expected) => {
    expect(formatDay('2027-04-03', style, language)).toBe(expected);
  });

  it.each([
    ['en', '2027-01-15T23:59:00+01:00', 'Today · 23:59'],
    ['en', '2027-01-16T00:00:00+01:00', 'Tomorrow · 00:00'],
    ['en', '2027-01-14T20:00:00+01:00', 'Thu 14 Jan · 20:00'],
    ['en', '2028-01-16T10:00:00+01:00', 'Sun 16 Jan 2028 · 10:00'],
    ['es', '2027-01-16T09:00:00+01:00', 'Mañana · 09:00'],
    ['ca', '2027-01-15T17:15:00+01:00', 'Hui · 17:15'],
  ] as const)('formats in %s the instant %s as "%s"', (language, instant, expected) => {
    expect(formatDateTime(instant, NOW, language)).toBe(expected);
  });

  it('names weekday 0 as Sunday', () => {
    expect(formatWeekday(0, 'weekday', 'ca')).toBe('Diumenge');
  });
});

it.each([
  ['es', '2027-01-16T01:30:00+01:00', 'mañana a la 01:30'],
  ['es', '2027-01-16T00:30:00+01:00', 'mañana a las 00:30'],
  ['ca', '2027-01-15T15:15:00+01:00', 'hui a les 15:15'],
  ['en', '2027-01-23T15:15:00+01:00', 'on Sat 23 Jan at 15:15'],
] as const)(
  'formats inside a %s sentence the instant %s as "%s"',
  (language, instant, expected) => {
    expect(formatInlineDateTime(instant, NOW, language)).toBe(expected);
  },
);

it.each([
  ['2027-01-16T02:00:00+01:00', 'until 02:00'],
  ['2027-01-24T20:00:00+01:00', 'until Sun 24 Jan'],
  ['2027-01-25T00:00:00+01:00', 'until Sun 24 Jan'],
])('formats the end %s as "%s"', (endsAt, expected) => {
  expect(formatInlineEnd(endsAt, NOW, 'en')).toBe(expected);
});

it.each([
  ['ca', '2027-01-13T12:00:00+01:00', 'fa 2 dies'],
  ['en', '2027-01-15T13:55:40+01:00', 'a few seconds ago'],
] as const)('formats in %s the age of %s as "%s"', (language, instant, expected) => {
  expect(formatTimeAgo(instant, NOW, language)).toBe(expected);
});
