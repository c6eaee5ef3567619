import type * as NotifyKit from 'react-native-notify-kit';

import { Emitter } from '../../emitter';
import type {
  PhoneChannelId,
  PhoneNotification,
  PhoneNotifications,
} from '../../phone-notifications';
import type { CallbackRunner } from '../runtime/android-background-runtime';
import { escapeHtml, NOTIFICATION_APPEARANCE } from './notification-content';

interface ChannelSettings {
  importanceName: keyof typeof NotifyKit.AndroidImportance;
  hasSound: boolean;
}

// Forwarding apps skip notifications of low importance, so `relay` is silenced by having no sound.
const CHANNEL_SETTINGS: Record<PhoneChannelId, ChannelSettings> = {
  relay: { importanceName: 'DEFAULT', hasSound: false },
  ringing: { importanceName: 'HIGH', hasSound: false },
  status: { importanceName: 'DEFAULT', hasSound: true },
  'health-check': { importanceName: 'DEFAULT', hasSound: false },
};

export class AndroidPhoneNotifications implements PhoneNotifications {
  readonly actionPresses = new Emitter<{ notificationId: string; actionId: string }>();

  constructor(
    private readonly notifyKit: typeof NotifyKit,
    private readonly runtime: CallbackRunner,
  ) {
    notifyKit.default.onForegroundEvent((event) => this.handleEvent(event));
    notifyKit.default.onBackgroundEvent((event) => {
      this.handleEvent(event);
      return Promise.resolve();
    });
  }

  async showNotification(notification: PhoneNotification): Promise<void> {
    const { AndroidImportance, AndroidVisibility, default: notifee } = this.notifyKit;
    const { id, channelId, channelName, title, body, actions = [], timeoutMs } = notification;
    const { importanceName, hasSound } = CHANNEL_SETTINGS[channelId];
    const isOngoing = notification.isOngoing ?? false;

    // For an existing channel this only updates the name, which follows the app's language.
    await notifee.createChannel({
      id: channelId,
      name: channelName,
      importance: AndroidImportance[importanceName],
      vibration: hasSound,
      lights: hasSound,
      badge: hasSound,
      ...(hasSound && { sound: 'default' }),
    });
    await notifee.displayNotification({
      id,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        ...NOTIFICATION_APPEARANCE,
        channelId,
        // The owner must be able to stop a ring without unlocking the phone.
        visibility: channelId === 'ringing' ? AndroidVisibility.PUBLIC : AndroidVisibility.PRIVATE,
        ongoing: isOngoing,
        autoCancel: !isOngoing,
        timeoutAfter: timeoutMs,
        actions: actions.map((action) => ({
          title: escapeHtml(action.label),
          pressAction: { id: action.id },
        })),
      },
    });
  }

  cancelNotification(id: string): Promise<void> {
    return this.notifyKit.default.cancelNotification(id);
  }

  private handleEvent({ type, detail }: NotifyKit.Event): void {
    const notificationId = detail.notification?.id;
    const actionId = detail.pressAction?.id;
    if (type !== this.notifyKit.EventType.ACTION_PRESS || !notificationId || !actionId) return;
    this.runtime.runCallback('notification-action', () =>
      this.actionPresses.emit({ notificationId, actionId }),
    );
  }
}
