import type { Subscribable } from './emitter';
import type { RawNotification, RawNotificationAction } from './raw-notification';

export interface NotificationRemoval {
  key: string;
  packageId: string;
  /** One of `NotificationListenerService.REASON_*`. */
  reason: number;
}

export type ActionReference = Pick<RawNotificationAction, 'source' | 'index'>;

export interface NotificationListener {
  /** Includes this app's own notifications. */
  readonly postedNotifications: Subscribable<RawNotification>;
  readonly removedNotifications: Subscribable<NotificationRemoval>;
  /** Access can be granted while the system has not bound the service. */
  isConnected(): boolean;
  requestRebind(): void;
  /** Disables and enables the component, which makes the system bind it when a rebind did not. */
  restartComponent(): void;
  /** The values of `RawNotification.interruptionFilter`. */
  getInterruptionFilter(): number;
  getActiveNotifications(): Promise<RawNotification[]>;
  /** Resolves false if the notification or its action no longer exists. */
  sendReply(key: string, action: ActionReference, text: string): Promise<boolean>;
  /** Sends a call notification's decline intent. Resolves false if there is none. */
  declineCall(key: string): Promise<boolean>;
  dismissNotification(key: string): void;
}
