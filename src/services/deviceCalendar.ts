import type { PermissionSource } from './permission';

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  location: string;
  notes: string;
  url: string;
}

export type AddEventResult = 'added' | 'alreadyAdded' | 'noWritableCalendar';

export interface DeviceCalendar extends Pick<PermissionSource, 'requestPermission'> {
  /** Adds `event` unless the calendar already holds it. Requires the permission. */
  addEvent(event: CalendarEvent): Promise<AddEventResult>;
}
