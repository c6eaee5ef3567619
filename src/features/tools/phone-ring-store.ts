import { action, makeObservable, observableRef } from 'mobx';

import type { Translate } from '../../i18n/localization';
import type { CancelTimer } from '../../platform/clock';
import { Emitter } from '../../platform/emitter';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';

const NOTIFICATION_ID = 'phone-ring';

type RingReason = 'findPhone' | 'antiLoss' | 'countdown' | 'wakeUp' | 'nap';

interface RingRequest {
  reason: RingReason;
  title: string;
  body: string;
  volume: 'current' | 'maximum';
  /** At most MAX_TIMER_DELAY_MS. */
  maxDurationMs: number;
}

/** Rings the phone, with a notification that stops it. A new ring replaces the current one. */
export class PhoneRingStore {
  activeRing: RingRequest | null = null;
  /** Emits when the owner stops a ring on the phone. */
  readonly dismissals = new Emitter<RingReason>();
  private cancelTimeout: CancelTimer | null = null;

  constructor(
    private readonly platform: PlatformAdapters,
    private readonly t: Translate,
  ) {
    makeObservable(this, { activeRing: observableRef, startRing: action, stopRing: action });
    platform.phoneNotifications.actionPresses.subscribe(({ notificationId, actionId }) => {
      // The action id is the reason, so a press that starts a new process still names the ring.
      if (notificationId === NOTIFICATION_ID) this.dismissRing(actionId as RingReason);
    });
  }

  startRing(request: RingRequest): void {
    const { clock, errorLog, phoneNotifications, ringer } = this.platform;
    const { reason, title, body, volume, maxDurationMs } = request;
    this.activeRing = request;
    this.cancelTimeout?.();
    this.cancelTimeout = clock.startTimer(maxDurationMs, () => this.stopRing(reason));
    ringer.startRinging({ maxDurationMs, volume });
    const notificationTask = phoneNotifications.showNotification({
      id: NOTIFICATION_ID,
      channelId: 'ringing',
      channelName: this.t('common.ringChannelName'),
      title,
      body,
      actions: [{ id: reason, label: this.t('common.stop') }],
      isOngoing: true,
      timeoutMs: maxDurationMs,
    });
    runDetached(errorLog, 'ring-notification', notificationTask);
  }

  /** Leaves a ring that has another reason running. */
  stopRing(reason: RingReason): void {
    const { errorLog, phoneNotifications, ringer } = this.platform;
    if (this.activeRing && this.activeRing.reason !== reason) return;
    this.activeRing = null;
    this.cancelTimeout?.();
    ringer.stopRinging();
    const notificationTask = phoneNotifications.cancelNotification(NOTIFICATION_ID);
    runDetached(errorLog, 'ring-notification', notificationTask);
  }

  dismissRing(reason: RingReason): void {
    this.stopRing(reason);
    this.dismissals.emit(reason);
  }
}
