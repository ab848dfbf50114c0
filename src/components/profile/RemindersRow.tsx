import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetRemindersOn } from '@/hooks/profile/useSetRemindersOn';
import type { UserDto } from '@/store/api/api.generated';

interface RemindersRowProps {
  user: UserDto;
}

export function RemindersRow({ user }: RemindersRowProps): ReactElement {
  const { t } = useTranslation();
  const setRemindersOn = useSetRemindersOn(user.id);

  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('profile.reminders.title')}
      subtitle={t('profile.reminders.subtitle')}
      isOn={user.remindersOn}
      onChange={setRemindersOn}
    />
  );
}
