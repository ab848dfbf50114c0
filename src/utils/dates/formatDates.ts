import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

import {
  createMadridMoment,
  DAY_MS,
  getDayDifference,
  getMadridDay,
  getMadridTime,
  hasPassed,
  type Instant,
} from './madridTime';

const DAY_FORMATS = {
  short: 'ddd D MMM',
  shortWithYear: 'ddd D MMM YYYY',
  long: 'dddd D MMMM',
  longWithYear: 'dddd D MMMM YYYY',
  dayMonth: 'D MMM',
  longDayMonth: 'D MMMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  weekdayDay: 'dddd D',
  month: 'MMMM',
  year: 'YYYY',
};

export type DayStyle = keyof typeof DAY_FORMATS;

// moment's ca locale adds the preposition before the month by itself; its es locale does not.
const DAY_FORMAT_OVERRIDES: Record<Language, Partial<typeof DAY_FORMATS>> = {
  en: {},
  es: {
    long: 'dddd D [de] MMMM',
    longWithYear: 'dddd D [de] MMMM [de] YYYY',
    longDayMonth: 'D [de] MMMM',
  },
  ca: { longWithYear: 'dddd D MMMM [de] YYYY' },
};

const MAX_DAYS_WITHOUT_YEAR = 300;

function formatUncapitalizedDay(day: Instant, style: DayStyle, language: Language): string {
  const format = DAY_FORMAT_OVERRIDES[language][style] ?? DAY_FORMATS[style];
  // moment's locales have abbreviation periods and a curly apostrophe; the app's texts have neither.
  return createMadridMoment(day, language).format(format).replaceAll('.', '').replace('’', "'");
}

export function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

export function formatDay(day: Instant, style: DayStyle, language: Language): string {
  return capitalizeLabel(formatUncapitalizedDay(day, style, language));
}

/** weekday is 0 for Sunday to 6 for Saturday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday',
  language: Language,
): string {
  return formatDay(createMadridMoment(0).day(weekday).toDate(), style, language);
}

/** Returns true when day is so far from now that a label without the year would be ambiguous. */
export function isYearRequired(day: string, now: Instant): boolean {
  return Math.abs(getDayDifference(getMadridDay(now), day)) > MAX_DAYS_WITHOUT_YEAR;
}

/** Returns "today" or "tomorrow" in lower case, or undefined for any other day. */
function getRelativeDayName(day: string, now: Instant, language: Language): string | undefined {
  const t = i18n.getFixedT(language);
  const dayOffset = getDayDifference(getMadridDay(now), day);
  return [t('dates.today'), t('dates.tomorrow')][dayOffset];
}

function formatShortDay(day: string, now: Instant, language: Language): string {
  return formatUncapitalizedDay(
    day,
    isYearRequired(day, now) ? 'shortWithYear' : 'short',
    language,
  );
}

/** "Today", "Tomorrow" or "Sat 16 Jan". */
export function formatRelativeDay(day: string, now: Instant, language: Language): string {
  return capitalizeLabel(
    getRelativeDayName(day, now, language) ?? formatShortDay(day, now, language),
  );
}

/** "Today · 17:15". */
export function formatDateTime(instant: Instant, now: Instant, language: Language): string {
  return `${formatRelativeDay(getMadridDay(instant), now, language)} · ${getMadridTime(instant)}`;
}

/** "10:00–14:00", or "21:30" when endsAt is absent. */
export function formatTimeRange({
  startsAt,
  endsAt,
}: {
  startsAt: Instant;
  endsAt?: Instant | null;
}): string {
  return endsAt ? `${getMadridTime(startsAt)}–${getMadridTime(endsAt)}` : getMadridTime(startsAt);
}

/** "2 days ago". An instant after now, which clock skew can produce, counts as now. */
export function formatTimeAgo(instant: Instant, now: Instant, language: Language): string {
  return createMadridMoment(hasPassed(instant, now) ? instant : now, language).from(now);
}

/** "today" or "on Sat 16 Jan", for use inside a sentence. */
function formatInlineDay(day: string, now: Instant, language: Language): string {
  const t = i18n.getFixedT(language);
  return (
    getRelativeDayName(day, now, language) ??
    t('dates.onDay', { day: formatShortDay(day, now, language) })
  );
}

/** "today", "tomorrow" or "Mon", for use inside a sentence. */
export function formatInlineWeekday(day: string, now: Instant, language: Language): string {
  return (
    getRelativeDayName(day, now, language) ?? formatUncapitalizedDay(day, 'shortWeekday', language)
  );
}

/** "at 15:15", "from 15:15" or "until 15:15", for use inside a sentence. */
export function formatInlineTime(
  instant: Instant,
  preposition: 'at' | 'from' | 'until',
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  // The hour selects the plural form, because the article agrees with it: "a la 01:00".
  const hour = createMadridMoment(instant).hour();
  return t(`dates.${preposition}Time`, { time: getMadridTime(instant), count: hour });
}

/** "today at 15:15", for use inside a sentence. */
export function formatInlineDateTime(instant: Instant, now: Instant, language: Language): string {
  const day = formatInlineDay(getMadridDay(instant), now, language);
  return `${day} ${formatInlineTime(instant, 'at', language)}`;
}

/** "until 02:00" when endsAt is less than 24 hours after now, otherwise "until Sun 24 Jan". */
export function formatInlineEnd(endsAt: Instant, now: Instant, language: Language): string {
  const t = i18n.getFixedT(language);
  const endTime = new Date(endsAt).getTime();
  if (endTime - new Date(now).getTime() < DAY_MS) {
    return formatInlineTime(endsAt, 'until', language);
  }
  // endsAt is excluded, so an end at midnight belongs to the previous day.
  return t('dates.untilDay', { day: formatShortDay(getMadridDay(endTime - 1), now, language) });
}
