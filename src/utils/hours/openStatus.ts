import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { OpenStatusDto } from '@/store/api/api.generated';
import { formatInlineEnd, formatInlineWeekday } from '@/utils/dates/formatDates';
import {
  createMadridMoment,
  getMadridDay,
  getMadridTime,
  hasPassed,
} from '@/utils/dates/madridTime';

/** Returns null once changesAt has passed, because only the server computes the next status. */
export function getCurrentOpenStatus(
  openStatus: OpenStatusDto | null,
  now: Date,
): OpenStatusDto | null {
  return openStatus?.changesAt && hasPassed(openStatus.changesAt, now) ? null : openStatus;
}

/** "Open · until 16:30", "Open all day", "Opens 20:00" or "Opens Mon 10:00". */
export function formatOpenStatus(
  { isOpen, changesAt }: OpenStatusDto,
  now: Date,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  if (changesAt === null) {
    return isOpen ? t('plan.hours.allDay') : t('plan.hours.closed');
  }
  if (isOpen) {
    return `${t('plan.hours.open')} · ${formatInlineEnd(changesAt, now, language)}`;
  }

  const day = getMadridDay(changesAt);
  const time = getMadridTime(changesAt);
  return day === getMadridDay(now)
    ? t('plan.hours.opensToday', { time, count: createMadridMoment(changesAt).hour() })
    : t('plan.hours.opensLater', { time, day: formatInlineWeekday(day, now, language) });
}

/** "Open now · until 16:30", "Open now" or "Closed · Opens 20:00". */
export function formatDetailedOpenStatus(
  openStatus: OpenStatusDto,
  now: Date,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const { isOpen, changesAt } = openStatus;
  const stateLabel = isOpen ? t('plan.hours.openNow') : t('plan.hours.closed');
  if (changesAt === null) {
    return stateLabel;
  }
  const changeLabel = isOpen
    ? formatInlineEnd(changesAt, now, language)
    : formatOpenStatus(openStatus, now, language);
  return `${stateLabel} · ${changeLabel}`;
}
