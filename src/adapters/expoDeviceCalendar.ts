import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceCalendar } from '@/services/deviceCalendar';

import { toPermissionState } from './expoPermission';

async function findWritableCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  if (writableCalendars.length === 0) return undefined;
  // Only iOS has a default calendar; getDefaultCalendarSync throws on Android.
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  return writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0];
}

export const expoDeviceCalendar: DeviceCalendar = {
  // Full access, not write-only: finding a duplicate event requires reading the calendar.
  requestPermission: async () =>
    toPermissionState(await Calendar.requestCalendarPermissions(false)),
  async addEvent({ startsAt, endsAt, ...details }) {
    const calendar = await findWritableCalendar();
    if (!calendar) return 'noWritableCalendar';

    const overlappingEvents = await calendar.listEvents(startsAt, endsAt);
    const isDuplicate = overlappingEvents.some(
      (event) =>
        event.title === details.title && new Date(event.startDate).getTime() === startsAt.getTime(),
    );
    if (isDuplicate) return 'alreadyAdded';

    await calendar.createEvent({ ...details, startDate: startsAt, endDate: endsAt });
    return 'added';
  },
};
