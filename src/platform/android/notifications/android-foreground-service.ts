import { Mutex } from 'async-mutex';
import type * as NotifyKit from 'react-native-notify-kit';

import { runWithWakeLock, type WakeLocks } from '../../background-runtime';
import type { Clock } from '../../clock';
import { Emitter } from '../../emitter';
import type { ErrorLog } from '../../error-log';
import type { ForegroundNotice, ForegroundService } from '../../foreground-service';
import { escapeHtml, NOTIFICATION_APPEARANCE } from './notification-content';

const CHANNEL_ID = 'band-connection';
const NOTIFICATION_ID = 'foreground-service';
// Android drops updates above 5 per second, which could leave an upload's progress bar showing.
const MIN_UPDATE_INTERVAL_MS = 500;
const WAKE_LOCK_TIMEOUT_MS = 10_000;

interface ForegroundServiceDependencies {
  notifyKit: typeof NotifyKit;
  clock: Pick<Clock, 'getNowMs' | 'startTimer'>;
  runtime: WakeLocks;
  errorLog: ErrorLog;
}

export class AndroidForegroundService implements ForegroundService {
  // A start takes two native calls, and a stop must not run between them.
  private readonly mutex = new Mutex();
  private readonly stops = new Emitter();
  private isStarted = false;
  private latestNotice: ForegroundNotice | null = null;
  private displayedAtMs = 0;

  constructor(private readonly dependencies: ForegroundServiceDependencies) {
    // The service leaves the foreground state when this headless task resolves.
    dependencies.notifyKit.default.registerForegroundService(() => this.waitUntilStopped());
  }

  showNotice(notice: ForegroundNotice): Promise<boolean> {
    this.latestNotice = notice;
    return this.runExclusive(async () => {
      await this.waitForUpdateInterval();
      if (this.isStarted && notice !== this.latestNotice) return true;
      try {
        await this.displayNotice(notice);
        this.isStarted = true;
        this.displayedAtMs = this.dependencies.clock.getNowMs();
        return true;
      } catch (error) {
        this.dependencies.errorLog.logError('foreground-service-start', error);
        return false;
      }
    });
  }

  stopService(): Promise<void> {
    return this.runExclusive(async () => {
      // notify-kit stops a stopped service by starting it with a placeholder notification.
      if (!this.isStarted) return;
      this.isStarted = false;
      await this.dependencies.notifyKit.default.stopForegroundService();
      this.stops.emit();
      this.stops.removeAllListeners();
    });
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const { runtime } = this.dependencies;
    return runWithWakeLock(runtime, 'foreground-service', WAKE_LOCK_TIMEOUT_MS, () =>
      this.mutex.runExclusive(task),
    );
  }

  // notify-kit delays its first headless task by 500 ms, so the task can begin after the stop.
  private async waitUntilStopped(): Promise<void> {
    await this.mutex.waitForUnlock();
    if (this.isStarted) await new Promise((resolve) => this.stops.subscribe(resolve));
  }

  private async waitForUpdateInterval(): Promise<void> {
    const { clock } = this.dependencies;
    const elapsedMs = Math.abs(clock.getNowMs() - this.displayedAtMs);
    const remainingMs = MIN_UPDATE_INTERVAL_MS - elapsedMs;
    if (remainingMs > 0)
      await new Promise<void>((resolve) => clock.startTimer(remainingMs, resolve));
  }

  private async displayNotice(notice: ForegroundNotice): Promise<void> {
    const { AndroidImportance, default: notifee } = this.dependencies.notifyKit;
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
