import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { OccurrenceDto, SavedPlanListDto } from '@/store/api/api.generated';
import {
  getSavedEntries,
  getUpcomingEntries,
  type DatedEntry,
} from '@/utils/collections/savedEntries';
import { formatInlineTime } from '@/utils/dates/formatDates';
import { hasPassed, HOUR_MS } from '@/utils/dates/madridTime';
import { buildPlanDeepLink } from '@/utils/links/deepLinks';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

const REMINDER_LEAD_TIME_MS = 2 * HOUR_MS;
/** Android keeps at most 50 trigger notifications, and iOS 64. */
const MAX_SCHEDULED_REMINDERS = 50;

export interface Reminder {
  id: string;
  firesAt: string;
  title: string;
  body: string;
  url: string;
}

export function getReminderId(occurrenceId: string): string {
  return `reminder-${occurrenceId}`;
}

function getReminderTime({ startsAt }: OccurrenceDto): Date {
  return new Date(Date.parse(startsAt) - REMINDER_LEAD_TIME_MS);
}

function needsReminder(occurrence: OccurrenceDto, now: Date): boolean {
  return !hasPassed(getReminderTime(occurrence), now);
}

/** Returns the reminders that the phone should have scheduled at `now`, earliest first. */
export function deriveReminders(
  savedPlans: SavedPlanListDto,
  now: Date,
  language: Language,
): Reminder[] {
  return getUpcomingEntries(getSavedEntries(savedPlans, now))
    .filter(({ occurrence }) => needsReminder(occurrence, now))
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((entry) => createReminder(entry, language));
}

function createReminder({ plan, occurrence }: DatedEntry, language: Language): Reminder {
  const t = i18n.getFixedT(language);
  const startLabel = t('reminders.starts', {
    time: formatInlineTime(occurrence.startsAt, 'at', language),
  });
  return {
    id: getReminderId(occurrence.id),
    firesAt: getReminderTime(occurrence).toISOString(),
    title: plan.title,
    body: [startLabel, plan.venueName ?? plan.address, formatPriceLabel(plan, language)].join(
      ' · ',
    ),
    url: buildPlanDeepLink(plan.id, occurrence.id),
  };
}
