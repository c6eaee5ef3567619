import type { Subscribable } from './emitter';

/**
 * `relay` makes no sound and hides its text on the lock screen. `ringing` is prominent but silent,
 * since the Ringer plays its sound. `status` uses the default sound. `health-check` is silent.
 */
export type PhoneChannelId = 'relay' | 'ringing' | 'status' | 'health-check';

export interface PhoneNotification {
  id: string;
  channelId: PhoneChannelId;
  channelName: string;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  actions?: { id: string; label: string }[];
  isOngoing?: boolean;
  /** The system removes the notification after this long, even if the process has died. */
  timeoutMs?: number;
}

export interface PhoneNotifications {
  readonly actionPresses: Subscribable<{ notificationId: string; actionId: string }>;
  showNotification(notification: PhoneNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
