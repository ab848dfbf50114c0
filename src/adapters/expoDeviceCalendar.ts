import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceCalendar } from '@/services/deviceCalendar';
import { isSameCalendarEvent, type CalendarEvent } from '@/utils/calendar/calendarEvent';

import { toPermissionState } from './expoPermission';

// Full access, because finding a duplicate event requires reading the calendar.
const IS_WRITE_ONLY = false;

async function listWritableCalendars(): Promise<Calendar.ExpoCalendar[]> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  // Android neither shows nor lists the events of a hidden calendar. isVisible is undefined on iOS.
  return calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
}

function selectTargetCalendar(calendars: Calendar.ExpoCalendar[]): Calendar.ExpoCalendar {
  // Only iOS has a default calendar; getDefaultCalendarSync throws on Android.
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

async function hasEvent(
  calendars: Calendar.ExpoCalendar[],
  event: CalendarEvent,
): Promise<boolean> {
  const overlappingEvents = await Calendar.listEvents(calendars, event.startsAt, event.endsAt);
  return overlappingEvents.some(({ title, location, startDate }) =>
    isSameCalendarEvent(event, { title, location: location ?? '', startsAt: new Date(startDate) }),
  );
}

export const expoDeviceCalendar: DeviceCalendar = {
  getPermission: async () =>
    toPermissionState(await Calendar.getCalendarPermissions(IS_WRITE_ONLY)),
  requestPermission: async () =>
    toPermissionState(await Calendar.requestCalendarPermissions(IS_WRITE_ONLY)),
  async addEvent(event) {
    const calendars = await listWritableCalendars();
    if (calendars.length === 0) return 'noWritableCalendar';
    if (await hasEvent(calendars, event)) return 'alreadyAdded';

    const { startsAt: startDate, endsAt: endDate, ...details } = event;
    await selectTargetCalendar(calendars).createEvent({ ...details, startDate, endDate });
    return 'added';
  },
};
