import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useReminderTime } from '@/hooks/reminders/useReminderTime';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { OccurrenceDto } from '@/store/api/api.generated';
import { formatInlineDateTime } from '@/utils/dates/formatDates';

export function ReminderNotice({ occurrence }: { occurrence: OccurrenceDto }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const reminderTime = useReminderTime(occurrence);
  if (!reminderTime) return null;

  const date = formatInlineDateTime(reminderTime, now, language);
  return <Banner icon="notifications-outline" message={t('reminders.notice', { date })} />;
}
