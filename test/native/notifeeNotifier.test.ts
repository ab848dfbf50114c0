import { notifeeNativeModule } from '@test/support/notifeeNativeModule';

import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createNotifeeAccess, notifeeNotifier } from '@/adapters/notifeeNotifier';

const URL = 'eixim://plans/1';
const FIRE_TIME = new Date(Date.now() + 3_600_000);
const isAndroid = Platform.OS === 'android';

/** Returns the notification and trigger that reach native code. */
async function scheduleNotification(
  title = 'Jazz',
): Promise<{ notification: unknown; trigger: unknown }> {
  await notifeeNotifier.schedule('reminder-1', FIRE_TIME, title, {
    body: 'Starts at 21:00',
    url: URL,
    channelName: 'Reminders',
  });
  const [notification, trigger] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

describe('notifeeNotifier', () => {
  it('schedules a notification with its id, link and time', async () => {
    expect(await scheduleNotification()).toMatchObject({
      notification: { id: 'reminder-1', title: 'Jazz', data: { url: URL } },
      trigger: {
        timestamp: FIRE_TIME.getTime(),
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    });
  });

  it('uses an inexact alarm only when Android withholds exact ones', async () => {
    notifeeNativeModule.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });

    const { trigger } = await scheduleNotification();

    const expectedType = isAndroid
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    expect(trigger).toMatchObject({ alarmManager: { type: expectedType } });
  });

  it('escapes a title only on Android, which parses it as HTML', async () => {
    const { notification } = await scheduleNotification('R&B <live>');

    expect(notification).toMatchObject({ title: isAndroid ? 'R&amp;B &lt;live>' : 'R&B <live>' });
  });
});

describe('createNotifeeAccess', () => {
  const access = createNotifeeAccess();

  it.each([
    ['reports a press', EventType.PRESS, [URL]],
    ['ignores a dismissal', EventType.DISMISSED, []],
  ])('%s', (_label, type, expectedUrls) => {
    const urls: string[] = [];
    const unsubscribe = access.subscribeToPresses((url) => urls.push(url));

    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: { data: { url: URL } } },
    });
    unsubscribe();

    expect(urls).toEqual(expectedUrls);
  });

  it('returns the link of the notification that launched the app', async () => {
    notifeeNativeModule.getInitialNotification.mockResolvedValueOnce({
      notification: { data: { url: URL } },
    });

    expect(await access.getLaunchUrl()).toBe(URL);
  });

  it('treats a denial as final only on iOS', async () => {
    notifeeNativeModule.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await access.getPermission()).toBe(isAndroid ? 'denied' : 'blocked');
  });
});
