import type { AddEventResult, DeviceCalendar } from '@/services/deviceCalendar';
import { isSameCalendarEvent, type CalendarEvent } from '@/utils/calendar/calendarEvent';

import { FakePermissionSource } from './FakePermissionSource';

export class FakeDeviceCalendar extends FakePermissionSource implements DeviceCalendar {
  readonly events: CalendarEvent[] = [];
  hasWritableCalendar = true;

  async addEvent(event: CalendarEvent): Promise<AddEventResult> {
    if (!this.hasWritableCalendar) return 'noWritableCalendar';
    if (this.events.some((other) => isSameCalendarEvent(other, event))) return 'alreadyAdded';
    // On a phone, the search and the write are two asynchronous calls.
    await Promise.resolve();
    this.events.push(event);
    return 'added';
  }
}
