import * as Linking from 'expo-linking';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectReminderAccess, type ReminderAccess } from '@/store/slices/remindersSlice';
import { selectAreRemindersOn } from '@/store/slices/sessionSlice';
import { requestReminderPermission } from '@/store/thunks/reminderThunks';

interface ReminderRestriction {
  access: Exclude<ReminderAccess, 'exact'>;
  /** Shows the system prompt or opens the system settings. */
  requestAccess: () => Promise<void>;
}

/** Returns what keeps the phone from delivering reminders on time, or null if nothing does. */
export function useReminderRestriction(): ReminderRestriction | null {
  const dispatch = useAppDispatch();
  const { notificationAccess } = useServices();
  const areRemindersOn = useAppSelector(selectAreRemindersOn);
  const access = useAppSelector(selectReminderAccess);
  if (!areRemindersOn || access === 'exact') return null;

  const accessRequests = {
    unrequested: () => dispatch(requestReminderPermission()),
    denied: () => Linking.openSettings(),
    inexact: () => notificationAccess.openAlarmSettings(),
  };
  return { access, requestAccess: accessRequests[access] };
}
