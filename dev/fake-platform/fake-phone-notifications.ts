import { Emitter } from '../../src/platform/emitter';
import type { PhoneNotification, PhoneNotifications } from '../../src/platform/phone-notifications';
import type { FakeClock } from './fake-clock';
import type { FakeNotificationListener } from './fake-notification-listener';
import type { FakePermissions } from './fake-permissions';
import type { FakeProcess } from './fake-process';
import { buildNotification } from './notification-builders';

interface FakePhoneNotificationsOptions {
  process: FakeProcess;
  clock: FakeClock;
  permissions: FakePermissions;
  notificationListener: FakeNotificationListener;
  packageId: string;
}

/** As on Android, the app's own notifications also reach its notification listener. */
export class FakePhoneNotifications implements PhoneNotifications {
  readonly actionPresses: Emitter<{ notificationId: string; actionId: string }>;
  /** What other apps' listeners receive. */
  readonly posts = new Emitter<PhoneNotification>();
  readonly postedNotifications: PhoneNotification[] = [];
  readonly visibleNotifications = new Map<string, PhoneNotification>();

  constructor(private readonly options: FakePhoneNotificationsOptions) {
    this.actionPresses = options.process.createEmitter();
  }

  async showNotification(notification: PhoneNotification): Promise<void> {
    const { process, clock, permissions, notificationListener, packageId } = this.options;
    if (!process.isAlive || !permissions.isGranted('postNotifications')) return;
    const { id, channelId, title, body, timeoutMs } = notification;
    this.postedNotifications.push(notification);
    this.visibleNotifications.set(id, notification);
    if (timeoutMs !== undefined) {
      clock.startExternalTimer(timeoutMs, () => {
        if (this.visibleNotifications.get(id) === notification) void this.cancelNotification(id);
      });
    }
    this.posts.emit(notification);
    notificationListener.postNotification(
      buildNotification({
        key: this.getKey(id),
        packageId,
        appLabel: 'Smartband Notification',
        postTime: clock.getNowMs(),
        channelId,
        title,
        text: body,
      }),
    );
  }

  async cancelNotification(id: string): Promise<void> {
    this.visibleNotifications.delete(id);
    this.options.notificationListener.removeNotification(this.getKey(id));
  }

  private getKey(id: string): string {
    return `0|${this.options.packageId}|${id}|null|10001`;
  }
}
