import type { AddEventResult, CalendarEvent, DeviceCalendar } from '@/services/deviceCalendar';

import { FakePermissionSource } from './FakePermissionSource';

export class FakeDeviceCalendar extends FakePermissionSource implements DeviceCalendar {
  readonly events: CalendarEvent[] = [];
  hasWritableCalendar = true;

  async addEvent(event: CalendarEvent): Promise<AddEventResult> {
    if (!this.hasWritableCalendar) return 'noWritableCalendar';
    const isDuplicate = this.events.some(
      ({ title, startsAt }) =>
        title === event.title && startsAt.getTime() === event.startsAt.getTime(),
    );
    if (isDuplicate) return 'alreadyAdded';
    this.events.push(event);
    return 'added';
  }
}
