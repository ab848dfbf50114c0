import { isAnyOf } from '@reduxjs/toolkit';

import { selectSavedPlanList } from '@/store/api/collectionsApi';
import { appForegrounded, appStarted } from '@/store/lifecycleActions';
import { selectReminderAccess } from '@/store/slices/remindersSlice';
import { selectAreRemindersOn } from '@/store/slices/sessionSlice';
import { selectLanguage } from '@/store/slices/settingsSlice';
import type { AppStartListening } from '@/store/storeTypes';
import {
  readSystemAccess,
  requestReminderPermission,
  syncReminders,
} from '@/store/thunks/reminderThunks';
import { planSaved } from '@/store/thunks/savedPlanThunks';
import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { deriveReminders } from '@/utils/reminders/deriveReminders';

const SYNC_INPUT_SELECTORS = [
  selectSavedPlanList,
  selectAreRemindersOn,
  selectReminderAccess,
  selectLanguage,
];

const isAppActivation = isAnyOf(appStarted, appForegrounded);

export function addReminderListeners(startListening: AppStartListening): void {
  // Each sync must see the result of the previous one.
  const enqueueSync = createTaskQueue();

  startListening({
    predicate: (action, state, previousState) =>
      isAppActivation(action) ||
      SYNC_INPUT_SELECTORS.some((select) => select(state) !== select(previousState)),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      // Android deletes an app's alarms when it is force-stopped or loses the exact-alarm
      // permission, so the first list of a launch and a change of access schedule them all again.
      const shouldRescheduleAll =
        selectSavedPlanList(getOriginalState()) === undefined ||
        selectReminderAccess(getState()) !== selectReminderAccess(getOriginalState());

      return enqueueSync(async () => {
        await dispatch(readSystemAccess());
        await dispatch(syncReminders(shouldRescheduleAll));
      });
    },
  });

  // Permission is requested at the first save that needs a reminder.
  startListening({
    actionCreator: planSaved,
    effect: async ({ payload: savedPlan }, { dispatch, getState }) => {
      const state = getState();
      if (!selectAreRemindersOn(state) || selectReminderAccess(state) !== 'unrequested') return;

      const plans = selectSavedPlanList(state)?.plans ?? [];
      const reminders = deriveReminders(
        { items: [savedPlan], plans },
        new Date(),
        selectLanguage(state),
      );
      if (reminders.length > 0) await dispatch(requestReminderPermission());
    },
  });
}
