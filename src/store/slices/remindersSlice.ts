import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionState } from '@/services/permission';
import type { Reminder } from '@/utils/reminders/deriveReminders';

interface SystemAccess {
  permission: PermissionState;
  hasExactAlarms: boolean;
}

interface RemindersState extends SystemAccess {
  /** Android reports the same permission before the first prompt and after a refusal. */
  hasRequestedPermission: boolean;
  /** What this phone has handed to the notifier. */
  scheduledReminders: Reminder[];
}

/** Reminders are delivered when `exact`, and also, though possibly late, when `inexact`. */
export type ReminderAccess = 'exact' | 'inexact' | 'unrequested' | 'denied';

const initialState: RemindersState = {
  permission: 'undetermined',
  hasExactAlarms: true,
  hasRequestedPermission: false,
  scheduledReminders: [],
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    systemAccessRead(state, action: PayloadAction<SystemAccess>) {
      Object.assign(state, action.payload);
    },
    permissionAnswered(state, action: PayloadAction<PermissionState>) {
      state.permission = action.payload;
      state.hasRequestedPermission = true;
    },
    reminderScheduled(state, { payload: reminder }: PayloadAction<Reminder>) {
      const otherReminders = state.scheduledReminders.filter(({ id }) => id !== reminder.id);
      state.scheduledReminders = [...otherReminders, reminder];
    },
    reminderRemoved(state, { payload: reminderId }: PayloadAction<string>) {
      state.scheduledReminders = state.scheduledReminders.filter(({ id }) => id !== reminderId);
    },
    allRemindersRemoved(state) {
      state.scheduledReminders = [];
    },
  },
  selectors: {
    selectScheduledReminders: (state): Reminder[] => state.scheduledReminders,
    selectScheduledTime: (state, reminderId: string): string | undefined =>
      state.scheduledReminders.find(({ id }) => id === reminderId)?.firesAt,
    selectReminderAccess: ({
      permission,
      hasExactAlarms,
      hasRequestedPermission,
    }): ReminderAccess => {
      if (permission === 'granted') return hasExactAlarms ? 'exact' : 'inexact';
      const isRefused =
        permission === 'blocked' || (permission === 'denied' && hasRequestedPermission);
      return isRefused ? 'denied' : 'unrequested';
    },
  },
});

export const {
  systemAccessRead,
  permissionAnswered,
  reminderScheduled,
  reminderRemoved,
  allRemindersRemoved,
} = remindersSlice.actions;
export const { selectScheduledReminders, selectScheduledTime, selectReminderAccess } =
  remindersSlice.selectors;
