import type { PlatformAdapters } from '../../platform/platform-adapters';
import { SECOND_MS } from '../../scheduler/durations';
import { waitForDelay } from '../../scheduler/timers';

const REBIND_TIMEOUT_MS = 10 * SECOND_MS;

/** Android sometimes leaves the notification listener unbound after a crash or an update. */
export class ListenerWatchdog {
  private isRecovering = false;
  private wasConnected = false;

  /** `onConnected` runs once for each period in which the listener is bound. */
  constructor(
    private readonly platform: Pick<
      PlatformAdapters,
      'clock' | 'notificationListener' | 'permissions'
    >,
    private readonly onConnected: () => Promise<void>,
  ) {}

  async ensureConnected(): Promise<void> {
    const { notificationListener, permissions } = this.platform;
    if (!notificationListener.isConnected()) {
      this.wasConnected = false;
      if (permissions.isGranted('notificationAccess')) await this.recoverListener();
    }
    if (this.wasConnected || !notificationListener.isConnected()) return;
    this.wasConnected = true;
    await this.onConnected();
  }

  private async recoverListener(): Promise<void> {
    const { clock, notificationListener } = this.platform;
    notificationListener.requestRebind();
    if (this.isRecovering || notificationListener.isConnected()) return;
    this.isRecovering = true;
    await waitForDelay(clock, REBIND_TIMEOUT_MS);
    this.isRecovering = false;
    if (!notificationListener.isConnected()) notificationListener.restartComponent();
  }
}
