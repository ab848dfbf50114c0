import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { OccurrenceDto, PlanSummaryDto } from '@/store/api/api.generated';
import {
  capitalizeLabel,
  formatDateTime,
  formatInlineEnd,
  formatInlineTime,
  formatRelativeDay,
  formatTimeRange,
} from '@/utils/dates/formatDates';
import { getMadridDay, getMadridInstant } from '@/utils/dates/madridTime';
import { formatOpenStatus, getCurrentOpenStatus } from '@/utils/hours/openStatus';
import { formatHourRanges } from '@/utils/hours/weeklyHours';

import { getOccurrencePhase, isMultiDayOccurrence } from './occurrences';

export type PlanSchedule = Pick<PlanSummaryDto, 'occurrence' | 'openStatus' | 'dayHours'>;

/** The line of a card that says when: "Today · 17:15", "On now", "Open · until 16:30". */
export function formatScheduleLabel(
  { occurrence, openStatus, dayHours }: PlanSchedule,
  now: Date,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  if (occurrence) {
    const startLabel = formatDateTime(occurrence.startsAt, now, language);
    return formatOccurrenceLabel(occurrence, startLabel, now, language);
  }

  const currentStatus = getCurrentOpenStatus(openStatus, now);
  if (dayHours && (dayHours.day !== getMadridDay(now) || !currentStatus)) {
    const dayLabel = formatRelativeDay(dayHours.day, now, language);
    return `${dayLabel} · ${formatHourRanges(dayHours.ranges, language)}`;
  }
  if (currentStatus) {
    return formatOpenStatus(currentStatus, now, language);
  }
  return openStatus ? t('plan.hours.unknown') : t('plan.schedule.noDates');
}

/** The same line under a heading that already names day: "10:00–14:00", "Until Fri 19 Mar". */
export function formatDayScheduleLabel(
  schedule: PlanSchedule,
  day: string,
  now: Date,
  language: Language,
): string {
  const { occurrence, dayHours } = schedule;
  if (occurrence) {
    const timeLabel = formatTimeOnDay(occurrence, day, language);
    return day === getMadridDay(now)
      ? formatOccurrenceLabel(occurrence, timeLabel, now, language)
      : timeLabel;
  }
  return dayHours && day !== getMadridDay(now)
    ? formatHourRanges(dayHours.ranges, language)
    : formatScheduleLabel(schedule, now, language);
}

function formatOccurrenceLabel(
  occurrence: OccurrenceDto,
  timeLabel: string,
  now: Date,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  switch (getOccurrencePhase(occurrence, now)) {
    case 'upcoming':
      return timeLabel;
    case 'running':
      return occurrence.endsAt
        ? `${t('plan.schedule.onNow')} · ${formatInlineEnd(occurrence.endsAt, now, language)}`
        : t('plan.schedule.onNow');
    case 'ended':
      return `${t('plan.schedule.ended')} · ${timeLabel}`;
  }
}

function formatTimeOnDay(occurrence: OccurrenceDto, day: string, language: Language): string {
  const t = i18n.getFixedT(language);
  const { startsAt, endsAt } = occurrence;
  if (getMadridDay(startsAt) === day) {
    return isMultiDayOccurrence(occurrence)
      ? capitalizeLabel(formatInlineTime(startsAt, 'from', language))
      : formatTimeRange(occurrence);
  }
  return endsAt
    ? capitalizeLabel(formatInlineEnd(endsAt, getMadridInstant(day), language))
    : t('plan.schedule.previousNight', { time: formatTimeRange(occurrence) });
}
