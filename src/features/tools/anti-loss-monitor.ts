import { reaction } from 'mobx';
import { z } from 'zod';

import type { BandConnection } from '../../band/band-connection';
import type { BandErrorCode } from '../../band/band-error';
import type { Localization } from '../../i18n/localization';
import type { CancelTimer } from '../../platform/clock';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { PhoneRingStore } from './phone-ring-store';
import type { ToolSettings } from './tool-settings';

const DEADLINE = ['anti-loss', 'ring'] as const;
const RING_DURATION_MS = MINUTE_MS;
const MAX_LATENESS_MS = 10 * MINUTE_MS;

/** A new process has no link yet, so it gets at least this long to connect. */
const MIN_START_UP_DELAY_MS = 20 * SECOND_MS;

/** These end a link although the band may be right beside the phone. */
const SUPPRESSING_ERROR_CODES: readonly (BandErrorCode | null)[] = [
  'bluetooth-off',
  'permission-denied',
  'official-app-conflict',
  'official-app-disconnected',
  'key-required',
  'wrong-key',
];

interface AntiLossMonitorOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock'>;
  database: Database;
  scheduler: Scheduler;
  localization: Localization;
  bandConnection: BandConnection;
  phoneRingStore: PhoneRingStore;
  toolSettings: RecordValue<ToolSettings>;
  uploadStore: { readonly isDisconnectionExpected: boolean };
}

/** Rings the phone once when a link that was up stays down. Each connection arms it again. */
export class AntiLossMonitor {
  private readonly stored: RecordValue<{ isArmed: boolean }>;
  private cancelTimer: CancelTimer | null = null;
  private minDelayMs = MIN_START_UP_DELAY_MS;

  constructor(private readonly options: AntiLossMonitorOptions) {
    const { platform, database, scheduler, bandConnection } = options;
    this.stored = database.openValue({
      name: 'anti-loss',
      schema: z.object({ isArmed: z.boolean() }),
      defaultValue: { isArmed: false },
    });
    scheduler.registerHandler(DEADLINE[0], () => this.ringPhone());
    bandConnection.disconnections.subscribe((cause) => {
      if (cause === 'user') this.disarmMonitor();
    });
    // The app starts after the first unlock, so at boot the owner is holding the phone.
    platform.backgroundRuntime.reconcileTriggers.subscribe((trigger) => {
      if (trigger === 'boot') this.disarmMonitor();
    });
    reaction(
      () => this.getLinkState(),
      () => this.reconcileMonitor(),
    );
  }

  reconcileMonitor(): void {
    const { phoneRingStore } = this.options;
    const linkState = this.getLinkState();
    const { isArmed } = this.stored.get();
    if (linkState === 'down') {
      if (isArmed && !this.cancelTimer) this.scheduleRing();
      return;
    }
    if (linkState === 'expectedDown') {
      this.cancelRing();
      return;
    }
    if (phoneRingStore.activeRing?.reason === 'antiLoss') phoneRingStore.stopRing('antiLoss');
    if (linkState === 'ignored') {
      this.disarmMonitor();
      return;
    }
    this.minDelayMs = 0;
    this.cancelRing();
    if (!isArmed) this.stored.update({ isArmed: true });
  }

  private getLinkState(): 'ignored' | 'up' | 'expectedDown' | 'down' {
    const { bandConnection, toolSettings, uploadStore } = this.options;
    const { band, state, errorCode } = bandConnection;
    const isIgnored =
      !toolSettings.get().isAntiLossEnabled ||
      !band ||
      band.isDisconnectedByUser ||
      !bandConnection.hasCapability('antiLoss') ||
      SUPPRESSING_ERROR_CODES.includes(errorCode);
    if (isIgnored) return 'ignored';
    if (state === 'connected') return 'up';
    return uploadStore.isDisconnectionExpected ? 'expectedDown' : 'down';
  }

  /** The timer is punctual in Doze, which can delay an alarm. The deadline outlives the process. */
  private scheduleRing(): void {
    const { platform, scheduler, toolSettings } = this.options;
    const nowMs = platform.clock.getNowMs();
    const fullDelayMs = toolSettings.get().antiLossSeconds * SECOND_MS;
    const remainingMs = (scheduler.getDueAtMs(...DEADLINE) ?? Infinity) - nowMs;
    if (remainingMs < -MAX_LATENESS_MS) {
      this.disarmMonitor();
      return;
    }
    const delayMs = Math.max(this.minDelayMs, Math.min(remainingMs, fullDelayMs));
    scheduler.setDeadline(...DEADLINE, nowMs + delayMs);
    this.cancelTimer = platform.clock.startTimer(delayMs, () => this.ringPhone());
  }

  private cancelRing(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.options.scheduler.cancelDeadline(...DEADLINE);
  }

  private disarmMonitor(): void {
    this.stored.reset();
    this.cancelRing();
  }

  private ringPhone(): void {
    const { phoneRingStore, localization } = this.options;
    if (!this.stored.get().isArmed) return;
    phoneRingStore.startRing({
      reason: 'antiLoss',
      title: localization.t('tools.antiLoss.alertTitle'),
      body: localization.t('tools.antiLoss.alertBody'),
      volume: 'maximum',
      maxDurationMs: RING_DURATION_MS,
    });
    this.disarmMonitor();
  }
}
