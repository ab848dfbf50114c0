import type { Language } from '@/i18n/language';
import type { OccurrenceDto } from '@/store/api/api.generated';
import { formatDay, formatTimeRange } from '@/utils/dates/formatDates';
import { getMadridTime } from '@/utils/dates/madridTime';

import { isMultiDayOccurrence } from './occurrences';

/** "Friday 5 March" and "10:00–14:00", or "15 March – 19 March" and "Mon 08:00 – Fri 23:00". */
export function formatOccurrenceSpan(
  occurrence: OccurrenceDto,
  dayStyle: 'long' | 'longWithYear',
  language: Language,
): { dayLabel: string; timeLabel: string } {
  const { startsAt, effectiveEndsAt } = occurrence;
  if (!isMultiDayOccurrence(occurrence)) {
    return {
      dayLabel: formatDay(startsAt, dayStyle, language),
      timeLabel: formatTimeRange(occurrence),
    };
  }

  const bounds = [startsAt, effectiveEndsAt];
  const boundStyle = dayStyle === 'long' ? 'longDayMonth' : 'shortWithYear';
  return {
    dayLabel: bounds.map((bound) => formatDay(bound, boundStyle, language)).join(' – '),
    timeLabel: bounds
      .map((bound) => `${formatDay(bound, 'shortWeekday', language)} ${getMadridTime(bound)}`)
      .join(' – '),
  };
}
