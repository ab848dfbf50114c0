import type { NotificationAccess } from '@/services/notifier';

import { FakePermissionSource } from './FakePermissionSource';

export class FakeNotificationAccess extends FakePermissionSource implements NotificationAccess {
  hasExactAlarms = true;
  alarmSettingsOpenCount = 0;
  launchUrl: string | null = null;
  private readonly pressListeners = new Set<(url: string) => void>();

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.hasExactAlarms;
  }

  async openAlarmSettings(): Promise<void> {
    this.alarmSettingsOpenCount += 1;
  }

  async getLaunchUrl(): Promise<string | null> {
    return this.launchUrl;
  }

  subscribeToPresses(listener: (url: string) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification(url: string): void {
    this.pressListeners.forEach((listener) => listener(url));
  }
}
