import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { DayHoursDto, OpeningHoursDto, TimeRangeDto } from '@/store/api/api.generated';
import { formatWeekday } from '@/utils/dates/formatDates';
import { addDays, DAYS_PER_WEEK, getWeekday, WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';

export const ALL_DAY_RANGE: TimeRangeDto = { opens: '00:00', closes: '00:00' };

interface WeeklyHoursRow {
  weekdays: number[];
  weekdaysLabel: string;
  hoursLabel: string;
}

export function getWeekdayRanges(
  openingHours: OpeningHoursDto[],
  weekday: number,
): OpeningHoursDto[] {
  return openingHours.filter((row) => row.weekday === weekday);
}

/** Returns the rows that start on day. */
export function getDayRanges(openingHours: OpeningHoursDto[], day: string): OpeningHoursDto[] {
  return getWeekdayRanges(openingHours, getWeekday(day));
}

/** Returns the hours of the first opening day from firstDay on, or null without hours. */
export function getNextDayHours(
  openingHours: OpeningHoursDto[],
  firstDay: string,
): DayHoursDto | null {
  const weekHours = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const day = addDays(firstDay, index);
    return { day, ranges: getDayRanges(openingHours, day) };
  });
  return weekHours.find(({ ranges }) => ranges.length > 0) ?? null;
}

export function isAllDayRange({ opens, closes }: TimeRangeDto): boolean {
  return opens === ALL_DAY_RANGE.opens && closes === ALL_DAY_RANGE.closes;
}

/** "13:00–16:30, 20:00–01:00", "Open all day" or "Closed". */
export function formatHourRanges(ranges: TimeRangeDto[], language: Language): string {
  const t = i18n.getFixedT(language);
  if (ranges.length === 0) {
    return t('plan.hours.closed');
  }
  if (ranges.some(isAllDayRange)) {
    return t('plan.hours.allDay');
  }
  return ranges
    .map(({ opens, closes }) => `${opens}–${closes}`)
    .sort()
    .join(', ');
}

/** Lists the week from Monday, with consecutive weekdays that have equal hours in one row. */
export function groupWeeklyHours(
  openingHours: OpeningHoursDto[],
  language: Language,
): WeeklyHoursRow[] {
  const groups: { weekdays: number[]; hoursLabel: string }[] = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const hoursLabel = formatHourRanges(getWeekdayRanges(openingHours, weekday), language);
    const lastGroup = groups.at(-1);
    if (lastGroup?.hoursLabel === hoursLabel) {
      lastGroup.weekdays.push(weekday);
    } else {
      groups.push({ weekdays: [weekday], hoursLabel });
    }
  }

  return groups.map(({ weekdays, hoursLabel }) => ({
    weekdays,
    weekdaysLabel: formatWeekdayRange(weekdays, language),
    hoursLabel,
  }));
}

function formatWeekdayRange(weekdays: number[], language: Language): string {
  const t = i18n.getFixedT(language);
  if (weekdays.length === WEEKDAYS_FROM_MONDAY.length) {
    return t('plan.hours.everyDay');
  }
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'weekday', language));
  return names.length === 1 ? names[0] : `${names[0]} – ${names.at(-1)}`;
}
