import { PermissionStatus } from 'expo';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/utils/calendar/calendarEvent';

import { expoDeviceCalendar } from './expoDeviceCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const EVENT: CalendarEvent = {
  title: 'Open-air cinema',
  startsAt: new Date('2027-06-12T19:00:00Z'),
  endsAt: new Date('2027-06-12T21:00:00Z'),
  timeZone: 'Europe/Madrid',
  location: 'Jardí del Túria, València',
  notes: 'Price: Free',
  url: 'eixim://plans/plan-1',
};

/** Installs calendars, of which the last is the iOS default, and returns the stored events. */
function installCalendars(
  ...definitions: Partial<Calendar.ExpoCalendar>[]
): Calendar.ExpoCalendarEvent[] {
  const storedEvents: Calendar.ExpoCalendarEvent[] = [];
  const calendars = definitions.map((definition) => {
    const createEvent: Calendar.ExpoCalendar['createEvent'] = async (details) => {
      // The library returns dates as ISO strings.
      const event = JSON.parse(JSON.stringify({ ...details, calendarId: definition.id }));
      storedEvents.push(event);
      return event;
    };
    return { allowsModifications: true, createEvent, ...definition } as Calendar.ExpoCalendar;
  });
  jest.mocked(Calendar.getCalendars).mockResolvedValue(calendars);
  jest.mocked(Calendar.getDefaultCalendarSync).mockReturnValue(calendars[calendars.length - 1]);
  jest.mocked(Calendar.listEvents).mockResolvedValue(storedEvents);
  return storedEvents;
}

afterEach(() => jest.restoreAllMocks());

it('writes every field of the event to the default calendar on iOS', async () => {
  const storedEvents = installCalendars({ id: 'work' }, { id: 'default' });

  await expoDeviceCalendar.addEvent(EVENT);

  expect(storedEvents).toEqual([
    {
      calendarId: 'default',
      title: 'Open-air cinema',
      startDate: '2027-06-12T19:00:00.000Z',
      endDate: '2027-06-12T21:00:00.000Z',
      timeZone: 'Europe/Madrid',
      location: 'Jardí del Túria, València',
      notes: 'Price: Free',
      url: 'eixim://plans/plan-1',
    },
  ]);
});

it.each([
  ['the primary calendar', { isPrimary: true }, 'primary'],
  [
    'another calendar when the primary is read-only',
    { isPrimary: true, allowsModifications: false },
    'first',
  ],
  ['another calendar when the primary is hidden', { isPrimary: true, isVisible: false }, 'first'],
])('writes on Android to %s', async (_name, primaryCalendar, expectedCalendarId) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const storedEvents = installCalendars(
    { id: 'first' },
    { id: 'primary', ...primaryCalendar },
    { id: 'last' },
  );

  await expoDeviceCalendar.addEvent(EVENT);

  expect(storedEvents).toMatchObject([{ calendarId: expectedCalendarId }]);
});

it('reports a phone without a writable calendar', async () => {
  installCalendars({ id: 'holidays', allowsModifications: false });

  expect(await expoDeviceCalendar.addEvent(EVENT)).toBe('noWritableCalendar');
});

it.each([
  ['the same event', 'alreadyAdded', {}],
  ['the same event with notes in another language', 'alreadyAdded', { notes: 'Precio: Gratis' }],
  ['a later session', 'added', { startsAt: new Date('2027-06-12T20:00:00Z') }],
  ['the same title at another address', 'added', { location: 'La Marina, València' }],
])('reports adding %s as %s', async (_name, expectedResult, overrides) => {
  installCalendars({ id: 'default' });
  await expoDeviceCalendar.addEvent(EVENT);

  expect(await expoDeviceCalendar.addEvent({ ...EVENT, ...overrides })).toBe(expectedResult);
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('reports a refusal with canAskAgain %s as %s', async (canAskAgain, expected) => {
  jest.mocked(Calendar.requestCalendarPermissions).mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    expires: 'never',
    canAskAgain,
  });

  expect(await expoDeviceCalendar.requestPermission()).toBe(expected);
});
