import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetRemindersOn } from '@/hooks/profile/useSetRemindersOn';
import { useReminderRestriction } from '@/hooks/reminders/useReminderRestriction';
import type { UserDto } from '@/store/api/api.generated';

const RESTRICTION_STYLES = {
  unrequested: { icon: 'lock-open-outline', tone: 'primary' },
  denied: { icon: 'notifications-off-outline', tone: 'caution' },
  inexact: { icon: 'alarm-outline', tone: 'caution' },
} as const;

interface ReminderRowsProps {
  user: UserDto;
}

export function ReminderRows({ user }: ReminderRowsProps): ReactElement {
  const { t } = useTranslation();
  const setRemindersOn = useSetRemindersOn(user.id);
  const restriction = useReminderRestriction();

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('profile.reminders.title')}
        subtitle={t('profile.reminders.subtitle')}
        isOn={user.remindersOn}
        onChange={setRemindersOn}
      />
      {restriction && (
        <ListRow
          {...RESTRICTION_STYLES[restriction.access]}
          title={t(`profile.reminderRestrictions.${restriction.access}.title`)}
          subtitle={t(`profile.reminderRestrictions.${restriction.access}.subtitle`)}
          onPress={() => void restriction.requestAccess()}
        />
      )}
    </>
  );
}
