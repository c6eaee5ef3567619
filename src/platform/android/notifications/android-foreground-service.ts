import { Mutex } from 'async-mutex';
import type * as NotifyKit from 'react-native-notify-kit';

import { Emitter } from '../../emitter';
import type { ErrorLog } from '../../error-log';
import type { ForegroundNotice, ForegroundService } from '../../foreground-service';
import { escapeHtml, NOTIFICATION_APPEARANCE } from './notification-content';

const CHANNEL_ID = 'band-connection';
const NOTIFICATION_ID = 'foreground-service';

export class AndroidForegroundService implements ForegroundService {
  // A start takes two native calls, and a stop must not run between them.
  private readonly mutex = new Mutex();
  private readonly stops = new Emitter();
  private isStarted = false;

  constructor(
    private readonly notifyKit: typeof NotifyKit,
    private readonly errorLog: ErrorLog,
  ) {
    // The service leaves the foreground state when this headless task resolves.
    notifyKit.default.registerForegroundService(
      () => new Promise((resolve) => this.stops.subscribe(resolve)),
    );
  }

  showNotice(notice: ForegroundNotice): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.displayNotice(notice);
        this.isStarted = true;
        return true;
      } catch (error) {
        this.errorLog.logError('foreground-service-start', error);
        return false;
      }
    });
  }

  stopService(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // notify-kit stops a stopped service by starting it with a placeholder notification.
      if (!this.isStarted) return;
      this.isStarted = false;
      await this.notifyKit.default.stopForegroundService();
      this.stops.emit();
      this.stops.removeAllListeners();
    });
  }

  private async displayNotice(notice: ForegroundNotice): Promise<void> {
    const { AndroidImportance, default: notifee } = this.notifyKit;
    const { channelName, title, body, progressPercent } = notice;
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        ...NOTIFICATION_APPEARANCE,
        channelId: CHANNEL_ID,
        asForegroundService: true,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        localOnly: true,
        ...(progressPercent !== null && {
          progress: { max: 100, current: Math.round(progressPercent) },
        }),
      },
    });
  }
}
