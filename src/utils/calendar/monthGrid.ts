import {
  addDays,
  createMadridMoment,
  DAYS_PER_WEEK,
  getWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '@/utils/dates/madridTime';

/** Returns the YYYY-MM that contains day. */
export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function getFirstDay(month: string): string {
  return `${month}-01`;
}

export function addMonths(month: string, monthCount: number): string {
  return createMadridMoment(getFirstDay(month)).add(monthCount, 'months').format('YYYY-MM');
}

export function listMonthDays(month: string): string[] {
  const firstDay = getFirstDay(month);
  const dayCount = createMadridMoment(firstDay).daysInMonth();
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** Returns rows from Monday to Sunday, with null in the cells outside month. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const days = listMonthDays(month);
  const leadingCellCount = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(days[0]));
  const rowCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);

  return Array.from({ length: rowCount }, (_, rowIndex) =>
    WEEKDAYS_FROM_MONDAY.map(
      (_weekday, columnIndex) =>
        days[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
