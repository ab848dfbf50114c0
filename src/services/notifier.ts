import type { PermissionSource } from './permission';

export interface NotificationDetails {
  body: string;
  /** The deep link that a press opens. */
  url: string;
  /** The channel's name in Android's notification settings. */
  channelName: string;
}

/** Schedules local notifications. Scheduling an `id` again replaces its notification. */
export interface Notifier {
  schedule(id: string, at: Date, title: string, details: NotificationDetails): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}

export interface NotificationAccess extends PermissionSource {
  /** False when Android withholds exact alarms, which lets a reminder arrive up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Returns the `url` of the notification whose press launched the app. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports the `url` of each pressed notification. Returns the unsubscribe function. */
  subscribeToPresses(listener: (url: string) => void): () => void;
}
