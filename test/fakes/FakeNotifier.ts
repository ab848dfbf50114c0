import type { NotificationDetails, Notifier } from '@/services/notifier';

interface PendingNotification extends NotificationDetails {
  id: string;
  at: Date;
  title: string;
}

export class FakeNotifier implements Notifier {
  readonly calls: { method: keyof Notifier; id?: string }[] = [];
  private readonly notificationsById = new Map<string, PendingNotification>();

  /** The scheduled notifications that have not fired yet, earliest first. */
  get pendingNotifications(): PendingNotification[] {
    return [...this.notificationsById.values()]
      .filter(({ at }) => at.getTime() > Date.now())
      .sort((a, b) => a.at.getTime() - b.at.getTime());
  }

  async schedule(id: string, at: Date, title: string, details: NotificationDetails): Promise<void> {
    this.calls.push({ method: 'schedule', id });
    this.notificationsById.set(id, { id, at, title, ...details });
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({ method: 'cancel', id });
    this.notificationsById.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.calls.push({ method: 'cancelAll' });
    this.notificationsById.clear();
  }
}
