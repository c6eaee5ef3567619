import type { NotificationListenerModule } from '../../../../modules/notification-listener';
import { Emitter } from '../../emitter';
import type {
  ActionReference,
  NotificationListener,
  NotificationRemoval,
} from '../../notification-listener';
import type { RawNotification } from '../../raw-notification';
import type { NativeEvents } from '../runtime/native-event';

export class AndroidNotificationListener implements NotificationListener {
  readonly postedNotifications = new Emitter<RawNotification>();
  readonly removedNotifications = new Emitter<NotificationRemoval>();

  constructor(
    private readonly nativeModule: NotificationListenerModule,
    events: NativeEvents,
  ) {
    events.subscribe('notificationPosted', (posted) => this.postedNotifications.emit(posted));
    events.subscribe('notificationRemoved', (removal) => this.removedNotifications.emit(removal));
  }

  isConnected(): boolean {
    return this.nativeModule.isConnected();
  }

  requestRebind(): void {
    this.nativeModule.requestRebind();
  }

  restartComponent(): void {
    this.nativeModule.restartComponent();
  }

  getInterruptionFilter(): number {
    return this.nativeModule.getInterruptionFilter();
  }

  async getActiveNotifications(): Promise<RawNotification[]> {
    return JSON.parse(await this.nativeModule.getActiveNotificationsAsJson()) as RawNotification[];
  }

  sendReply(key: string, action: ActionReference, text: string): Promise<boolean> {
    return this.nativeModule.sendReply(key, action.source, action.index, text);
  }

  declineCall(key: string): Promise<boolean> {
    return this.nativeModule.declineCall(key);
  }

  dismissNotification(key: string): void {
    this.nativeModule.dismissNotification(key);
  }
}
