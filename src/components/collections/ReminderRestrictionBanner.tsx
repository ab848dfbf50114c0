import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useReminderRestriction } from '@/hooks/reminders/useReminderRestriction';

/** Shown while reminders are on but the phone blocks or delays them. */
export function ReminderRestrictionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const restriction = useReminderRestriction();
  if (!restriction) return null;

  const { access, requestAccess } = restriction;
  const actionLabel = t(access === 'unrequested' ? 'reminders.allow' : 'reminders.openSettings');
  return (
    <Banner
      tone={access === 'denied' ? 'caution' : 'neutral'}
      icon={access === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
      message={t(`reminders.restrictions.${access}`)}
      action={{ label: actionLabel, onPress: requestAccess }}
    />
  );
}
