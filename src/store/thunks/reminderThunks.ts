import { shallowEqual } from 'react-redux';

import { i18n } from '@/i18n/i18n';
import { selectSavedPlanList } from '@/store/api/collectionsApi';
import {
  allRemindersRemoved,
  permissionAnswered,
  reminderRemoved,
  reminderScheduled,
  selectReminderAccess,
  selectScheduledReminders,
  systemAccessRead,
} from '@/store/slices/remindersSlice';
import { selectAreRemindersOn } from '@/store/slices/sessionSlice';
import { selectLanguage } from '@/store/slices/settingsSlice';
import type { AppThunk, RootState } from '@/store/storeTypes';
import { hasPassed } from '@/utils/dates/madridTime';
import { deriveReminders, type Reminder } from '@/utils/reminders/deriveReminders';

function selectCanDeliverReminders(state: RootState): boolean {
  const access = selectReminderAccess(state);
  return selectAreRemindersOn(state) && (access === 'exact' || access === 'inexact');
}

export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notificationAccess }) => {
    dispatch(permissionAnswered(await notificationAccess.requestPermission()));
  };
}

export function readSystemAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notificationAccess }) => {
    const permission = await notificationAccess.getPermission();
    const hasExactAlarms = await notificationAccess.canScheduleExactAlarms();
    dispatch(systemAccessRead({ permission, hasExactAlarms }));
  };
}

/**
 * Makes the notifier match the saved plans. With `shouldRescheduleAll`, it also schedules the
 * unchanged reminders again.
 */
export function syncReminders(shouldRescheduleAll: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const state = getState();
    if (!selectCanDeliverReminders(state)) {
      await notifier.cancelAll();
      dispatch(allRemindersRemoved());
      return;
    }

    const savedPlans = selectSavedPlanList(state);
    if (!savedPlans) return;

    const reminders = deriveReminders(savedPlans, new Date(), selectLanguage(state));
    const scheduledReminders = selectScheduledReminders(state);
    for (const scheduled of scheduledReminders) {
      if (!reminders.some(({ id }) => id === scheduled.id))
        await dispatch(removeReminder(scheduled));
    }
    for (const reminder of reminders) {
      const isScheduled = scheduledReminders.some((scheduled) => shallowEqual(scheduled, reminder));
      if (shouldRescheduleAll || !isScheduled) await dispatch(scheduleReminder(reminder));
    }
  };
}

function scheduleReminder(reminder: Reminder): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const { id, firesAt, title, body, url } = reminder;
    const channelName = i18n.t('reminders.channelName', { lng: selectLanguage(getState()) });
    await notifier.schedule(id, new Date(firesAt), title, { body, url, channelName });
    dispatch(reminderScheduled(reminder));
  };
}

function removeReminder({ id, firesAt }: Reminder): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    // An inexact alarm can still be pending after firesAt, and cancelling would lose it.
    if (!hasPassed(firesAt, new Date())) await notifier.cancel(id);
    dispatch(reminderRemoved(id));
  };
}
