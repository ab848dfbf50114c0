import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationAccess, Notifier } from '@/services/notifier';
import type { PermissionState } from '@/services/permission';

const CHANNEL_ID = 'reminders';
/** The Android drawable that plugins/withNotificationIcon.js writes. */
const SMALL_ICON = 'ic_notification';

async function canScheduleExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifeeNotifier: Notifier = {
  async schedule(id, at, title, { body, url, channelName }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    // Without the permission, notifee drops an exact alarm silently.
    const alarmType = (await canScheduleExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { url },
        android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: at.getTime(), alarmManager: { type: alarmType } },
    );
  },
  cancel: (id) => notifee.cancelTriggerNotification(id),
  // Also removes displayed reminders, which must not outlive a sign-out.
  cancelAll: () => notifee.cancelAllNotifications(),
};

/** Registers notifee's only background handler, so call it once, outside React. */
export function createNotifeeAccess(): NotificationAccess {
  const pressListeners = new Set<(url: string) => void>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = readUrl(detail.notification);
    if (type === EventType.PRESS && url) pressListeners.forEach((listener) => listener(url));
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission: async () => toPermissionState(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionState(await notifee.requestPermission()),
    canScheduleExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    getLaunchUrl: async () => readUrl((await notifee.getInitialNotification())?.notification),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

/** On Android, notifee parses the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function readUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

function toPermissionState({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before the first request; iOS never prompts twice.
  return Platform.OS === 'android' ? 'denied' : 'blocked';
}
