import { getFormErrors } from '@test/support/getFormErrors';

import { applyDayHours, createDayHoursValues, DayHoursForm } from './dayHoursForm';

const LUNCH = { opens: '13:00', closes: '16:00' };
const NIGHT = { opens: '20:00', closes: '02:00' };
const ALL_DAY = { opens: '00:00', closes: '00:00' };

it.each([
  ['a second range past midnight', [LUNCH, NIGHT], true],
  ['ranges that touch', [{ opens: '16:00', closes: '18:00' }, LUNCH], true],
  ['overlapping ranges', [LUNCH, { opens: '15:00', closes: '18:00' }], false],
  ['a range inside an overnight one', [NIGHT, { opens: '22:00', closes: '23:00' }], false],
  ['a repeated range', [LUNCH, LUNCH], false],
])('validates %s', (_description, ranges, isValid) => {
  const errors = getFormErrors(DayHoursForm, { mode: 'ranges', ranges, weekdays: [0] });

  expect(errors.ranges === undefined).toBe(isValid);
});

it.each([
  ['ranges', [LUNCH, NIGHT]],
  ['allDay', [ALL_DAY]],
  ['closed', []],
] as const)("replaces a day's rows in mode %s", (mode, expectedRanges) => {
  const dayHours = { mode, ranges: [NIGHT, LUNCH], weekdays: [2] };

  expect(applyDayHours([{ weekday: 2, ...LUNCH }], dayHours)).toEqual(
    expectedRanges.map((range) => ({ weekday: 2, ...range })),
  );
});

it('copies hours to the selected weekdays and keeps the others', () => {
  const openingHours = [1, 0].map((weekday) => ({ weekday, ...LUNCH }));

  expect(
    applyDayHours(openingHours, { mode: 'ranges', ranges: [NIGHT], weekdays: [0, 6] }),
  ).toEqual([
    { weekday: 1, ...LUNCH },
    { weekday: 6, ...NIGHT },
    { weekday: 0, ...NIGHT },
  ]);
});

it('opens 00:00–00:00 in the all-day mode', () => {
  expect(createDayHoursValues([{ weekday: 3, ...ALL_DAY }], 3).mode).toBe('allDay');
});
