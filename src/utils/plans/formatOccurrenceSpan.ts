import type { Language } from '@/i18n/language';
import type { OccurrenceDetailDto, OccurrenceDto } from '@/store/api/api.generated';
import {
  formatDay,
  formatTimeRange,
  isYearRequired,
  type DayStyle,
} from '@/utils/dates/formatDates';
import { getMadridDay, getMadridTime } from '@/utils/dates/madridTime';

import { isMultiDayOccurrence } from './occurrences';

function formatBounds(
  { startsAt, effectiveEndsAt }: OccurrenceDto,
  dayStyle: DayStyle,
  language: Language,
): string {
  return [startsAt, effectiveEndsAt]
    .map((instant) => `${formatDay(instant, dayStyle, language)} ${getMadridTime(instant)}`)
    .join(' – ');
}

/** "Friday 5 March · 10:00–14:00" or "Mon 15 Mar 08:00 – Fri 19 Mar 23:00". */
export function formatOccurrenceSpan(
  occurrence: OccurrenceDto,
  now: Date,
  language: Language,
): string {
  const hasYear = isYearRequired(getMadridDay(occurrence.effectiveEndsAt), now);
  if (isMultiDayOccurrence(occurrence)) {
    return formatBounds(occurrence, hasYear ? 'shortWithYear' : 'short', language);
  }
  const dayLabel = formatDay(occurrence.startsAt, hasYear ? 'longWithYear' : 'long', language);
  return `${dayLabel} · ${formatTimeRange(occurrence)}`;
}

/** "Friday 5 March" or "15 March – 19 March". */
export function formatOccurrenceDays(
  occurrence: OccurrenceDetailDto,
  now: Date,
  language: Language,
): string {
  const { firstDay, lastDay } = occurrence;
  const hasYear = isYearRequired(lastDay, now);
  if (isMultiDayOccurrence(occurrence)) {
    const dayStyle = hasYear ? 'shortWithYear' : 'longDayMonth';
    return [firstDay, lastDay].map((day) => formatDay(day, dayStyle, language)).join(' – ');
  }
  return formatDay(firstDay, hasYear ? 'longWithYear' : 'long', language);
}

/** "10:00–14:00" or "Mon 08:00 – Fri 23:00". */
export function formatOccurrenceTimes(occurrence: OccurrenceDto, language: Language): string {
  return isMultiDayOccurrence(occurrence)
    ? formatBounds(occurrence, 'shortWeekday', language)
    : formatTimeRange(occurrence);
}
