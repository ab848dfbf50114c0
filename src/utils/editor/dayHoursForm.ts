import { LIMITS } from '@/constants/contract.generated';
import { i18n } from '@/i18n/i18n';
import type { OpeningHoursDto, TimeRangeDto } from '@/store/api/api.generated';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';
import { FieldRule } from '@/utils/forms/fieldRules';
import { ALL_DAY_RANGE, getWeekdayRanges, isAllDayRange } from '@/utils/hours/weeklyHours';

export const DAY_MODES = ['ranges', 'allDay', 'closed'] as const;
type DayMode = (typeof DAY_MODES)[number];

export const MAX_RANGES_PER_DAY = Math.floor(
  LIMITS.openingHoursPerPlan / WEEKDAYS_FROM_MONDAY.length,
);

/** The usual shifts, in order. */
const SUGGESTED_RANGES = [
  { opens: '10:00', closes: '14:00' },
  { opens: '17:00', closes: '20:00' },
  { opens: '21:00', closes: '23:30' },
];

/** One day's opening hours, and the weekdays that receive them. */
export class DayHoursForm {
  mode: DayMode = 'ranges';

  @FieldRule(getRangesError)
  ranges: TimeRangeDto[] = [];

  weekdays: number[] = [];
}

export function isOvernightRange({ opens, closes }: TimeRangeDto): boolean {
  return closes <= opens;
}

function sortRanges(ranges: TimeRangeDto[]): TimeRangeDto[] {
  return [...ranges].sort((first, second) => first.opens.localeCompare(second.opens));
}

function getRangesError(ranges: TimeRangeDto[], { mode }: DayHoursForm): string | undefined {
  const hasOverlap = sortRanges(ranges).some((range, index, sortedRanges) => {
    const nextRange = sortedRanges.at(index + 1);
    return nextRange && (isOvernightRange(range) || nextRange.opens < range.closes);
  });
  return mode === 'ranges' && hasOverlap ? i18n.t('editor.hours.overlap') : undefined;
}

/** Returns the first usual shift that starts after all of `ranges`, or the earliest one. */
export function suggestNextRange(ranges: TimeRangeDto[]): TimeRangeDto {
  const laterRange = SUGGESTED_RANGES.find(({ opens }) =>
    ranges.every((range) => !isOvernightRange(range) && range.closes < opens),
  );
  return laterRange ?? SUGGESTED_RANGES[0];
}

/** A closed day starts with a suggested range, because the user selects it in order to open it. */
export function createDayHoursValues(
  openingHours: OpeningHoursDto[],
  weekday: number,
): DayHoursForm {
  const ranges = getWeekdayRanges(openingHours, weekday).map(({ opens, closes }) => ({
    opens,
    closes,
  }));
  const isAllDay = ranges.some(isAllDayRange);
  return {
    mode: isAllDay ? 'allDay' : 'ranges',
    ranges: isAllDay || ranges.length === 0 ? [suggestNextRange([])] : sortRanges(ranges),
    weekdays: [weekday],
  };
}

/** Replaces the rows of the form's weekdays, and returns the week in order from Monday. */
export function applyDayHours(
  openingHours: OpeningHoursDto[],
  { mode, ranges, weekdays }: DayHoursForm,
): OpeningHoursDto[] {
  const dayRanges = { ranges: sortRanges(ranges), allDay: [ALL_DAY_RANGE], closed: [] }[mode];
  return WEEKDAYS_FROM_MONDAY.flatMap((weekday) =>
    weekdays.includes(weekday)
      ? dayRanges.map((range) => ({ weekday, ...range }))
      : getWeekdayRanges(openingHours, weekday),
  );
}
