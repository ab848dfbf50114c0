import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeDeviceCalendar } from '@test/fakes/FakeDeviceCalendar';
import { FakeLocationProvider } from '@test/fakes/FakeLocationProvider';
import { FakeNotificationAccess } from '@test/fakes/FakeNotificationAccess';

import type { DeviceCalendar } from '@/services/deviceCalendar';
import type { LocationProvider } from '@/services/locationProvider';
import type { NotificationAccess, Notifier } from '@/services/notifier';
import type { TokenStorage } from '@/services/tokenStorage';

import { hasScenario } from './scenario';

const TOKENS_KEY = 'dev.tokens';
const MADRID_POSITION = { lat: 40.417, lon: -3.704 };

export const plainTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse((await AsyncStorage.getItem(TOKENS_KEY)) ?? 'null'),
  writeTokens: (tokens) => AsyncStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  deleteTokens: () => AsyncStorage.removeItem(TOKENS_KEY),
};

export const consoleNotifier: Notifier = {
  schedule: async (id, at, title) =>
    console.info(`Reminder ${id} scheduled at ${at.toISOString()}: ${title}`),
  cancel: async (id) => console.info(`Reminder ${id} cancelled`),
  cancelAll: async () => console.info('All reminders cancelled'),
};

export function createLocationProvider(): LocationProvider {
  const provider = new FakeLocationProvider();
  if (hasScenario('locationGranted')) provider.permission = 'granted';
  if (hasScenario('locationDenied')) provider.promptResult = 'blocked';
  if (hasScenario('locationUnavailable')) provider.position = null;
  if (hasScenario('locationFar')) provider.position = MADRID_POSITION;
  return provider;
}

export function createNotificationAccess(): NotificationAccess {
  const access = new FakeNotificationAccess();
  access.permission = hasScenario('notificationsDenied') ? 'blocked' : 'granted';
  access.hasExactAlarms = !hasScenario('exactAlarmsDenied');
  return access;
}

export function createDeviceCalendar(): DeviceCalendar {
  const calendar = new FakeDeviceCalendar();
  if (hasScenario('calendarDenied')) calendar.promptResult = 'denied';
  if (hasScenario('calendarBlocked')) calendar.promptResult = 'blocked';
  calendar.hasWritableCalendar = !hasScenario('calendarReadOnly');
  return calendar;
}
