import type { CalendarEvent } from '@/utils/calendar/calendarEvent';

import type { PermissionSource } from './permission';

export type AddEventResult = 'added' | 'alreadyAdded' | 'noWritableCalendar';

export interface DeviceCalendar extends PermissionSource {
  /** Adds `event` unless the calendar already holds it. Requires the permission. */
  addEvent(event: CalendarEvent): Promise<AddEventResult>;
}
