import { reaction } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { MINUTE_MS } from '../../scheduler/durations';
import type { WakeSessionStore } from '../alarms/wake-session-store';
import type { PhoneRingStore } from './phone-ring-store';

const RING_DURATION_MS = 2 * MINUTE_MS;

interface FindPhoneStoreOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog'>;
  localization: Localization;
  bandConnection: BandConnection;
  bandSync: BandSync;
  phoneRingStore: PhoneRingStore;
  wakeSessionStore: Pick<WakeSessionStore, 'isCapturingBandInput'>;
}

/** Rings the phone at full alarm volume. Stopping on either device stops both. */
export class FindPhoneStore {
  private isBandSearching = false;

  constructor(private readonly options: FindPhoneStoreOptions) {
    options.bandConnection.events.subscribe((event) => {
      if (event.type === 'findPhone') this.handleBandRequest(event.isActive);
    });
    reaction(
      () => this.isActive,
      (isActive) => {
        if (!isActive) this.endBandSearch();
      },
    );
  }

  /** Observable. */
  get isActive(): boolean {
    return this.options.phoneRingStore.activeRing?.reason === 'findPhone';
  }

  startFindPhone(): void {
    const { phoneRingStore, localization } = this.options;
    if (this.isActive) return;
    phoneRingStore.startRing({
      reason: 'findPhone',
      title: localization.t('tools.findPhone.alertTitle'),
      body: localization.t('tools.findPhone.alertBody'),
      volume: 'maximum',
      maxDurationMs: RING_DURATION_MS,
    });
  }

  stopFindPhone(): void {
    this.options.phoneRingStore.stopRing('findPhone');
  }

  private handleBandRequest(isActive: boolean): void {
    this.isBandSearching = isActive;
    if (!isActive) this.stopFindPhone();
    else if (this.options.wakeSessionStore.isCapturingBandInput) this.endBandSearch();
    else this.startFindPhone();
  }

  private endBandSearch(): void {
    const { platform, bandSync } = this.options;
    if (!this.isBandSearching) return;
    this.isBandSearching = false;
    runBackgroundTask(platform, 'find-phone', () =>
      bandSync.runIfAvailable('find-phone', (adapter) => adapter.stopFindPhone()),
    );
  }
}
