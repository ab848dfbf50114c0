import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import {
  formatDay,
  formatInlineWeekday,
  formatRelativeDay,
  isYearRequired,
} from '@/utils/dates/formatDates';
import {
  DAYS_PER_WEEK,
  getDayDifference,
  getMadridDay,
  HOUR_MS,
  MINUTE_MS,
} from '@/utils/dates/madridTime';
import { formatDayScheduleLabel } from '@/utils/plans/formatScheduleLabel';

import type { DatedEntry } from './savedEntries';
import { getUpcomingDay } from './upcomingDays';

/** "today", "Sat" within a week, or "23 Jan". */
export function formatNextDay(
  occurrence: OccurrenceDetailDto,
  now: Date,
  language: Language,
): string {
  const day = getUpcomingDay(occurrence, now);
  return getDayDifference(getMadridDay(now), day) < DAYS_PER_WEEK
    ? formatInlineWeekday(day, now, language)
    : formatDay(day, 'dayMonth', language);
}

/** "10:00–14:00" under a day's heading, with a countdown for a start later today: "17:15 · in 3 h". */
export function formatUpcomingTime(
  { plan, occurrence, status }: DatedEntry,
  now: Date,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const day = getUpcomingDay(occurrence, now);
  const timeLabel = formatDayScheduleLabel({ ...plan, occurrence }, day, now, language);
  const remainingMs = Date.parse(occurrence.startsAt) - now.getTime();
  if (status !== 'upcoming' || day !== getMadridDay(now) || remainingMs <= 0) return timeLabel;

  const countdown =
    remainingMs < HOUR_MS
      ? t('collections.upcoming.inMinutes', { minutes: Math.ceil(remainingMs / MINUTE_MS) })
      : t('collections.upcoming.inHours', { hours: Math.floor(remainingMs / HOUR_MS) });
  return `${timeLabel} · ${countdown}`;
}

/** "Today" with "Friday 15", or "Sunday" with "24 January". */
export function formatDayHeading(
  day: string,
  now: Date,
  language: Language,
): { title: string; subtitle: string } {
  if (getDayDifference(getMadridDay(now), day) <= 1) {
    return {
      title: formatRelativeDay(day, now, language),
      subtitle: formatDay(day, 'weekdayDay', language),
    };
  }
  const date = formatDay(day, 'longDayMonth', language);
  return {
    title: formatDay(day, 'weekday', language),
    subtitle: isYearRequired(day, now) ? `${date}, ${formatDay(day, 'year', language)}` : date,
  };
}
