import type { OpeningHoursDto } from '@/store/api/api.generated';

import { groupWeeklyHours } from './weeklyHours';

function createRows(weekdays: number[], opens: string, closes: string): OpeningHoursDto[] {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

function listLabels(openingHours: OpeningHoursDto[]): string[][] {
  return groupWeeklyHours(openingHours, 'en').map((row) => [row.weekdaysLabel, row.hoursLabel]);
}

it('groups only consecutive weekdays with equal hours, from Monday to Sunday', () => {
  const openingHours = createRows([0, 2, 3, 4], '13:00', '16:30');

  expect(listLabels(openingHours)).toEqual([
    ['Monday', 'Closed'],
    ['Tuesday – Thursday', '13:00–16:30'],
    ['Friday – Saturday', 'Closed'],
    ['Sunday', '13:00–16:30'],
  ]);
});

it('lists the ranges of a split shift in order', () => {
  const openingHours = [...createRows([0], '20:00', '02:00'), ...createRows([0], '13:00', '16:00')];

  expect(listLabels(openingHours)).toContainEqual(['Sunday', '13:00–16:00, 20:00–02:00']);
});

it('describes a venue that never closes in one row', () => {
  const openingHours = createRows([0, 1, 2, 3, 4, 5, 6], '00:00', '00:00');

  expect(listLabels(openingHours)).toEqual([['Every day', 'Open all day']]);
});
