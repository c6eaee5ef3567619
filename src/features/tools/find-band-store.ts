import { action, makeObservable, observable } from 'mobx';
import { z } from 'zod';

import type { BandAdapter } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import type { Localization } from '../../i18n/localization';
import type { CancelTimer } from '../../platform/clock';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { SECOND_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

export const FIND_BAND_DURATION_MS = 30 * SECOND_MS;

const OPERATION_NAME = 'find-band';

interface FindBandStoreOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog'>;
  database: Database;
  localization: Localization;
  bandConnection: BandConnection;
  bandSync: BandSync;
}

/** Makes the band signal for at most FIND_BAND_DURATION_MS. */
export class FindBandStore {
  /** `waiting` holds a request until the connection that is being opened is ready. */
  state: 'idle' | 'waiting' | 'signalling' | 'failed' = 'idle';
  /** Some bands keep signalling without a link, so a stop that was missed is sent on connecting. */
  private readonly stored: RecordValue<{ isStopPending: boolean }>;
  private cancelTimeout: CancelTimer | null = null;

  constructor(private readonly options: FindBandStoreOptions) {
    const { database, bandConnection, bandSync } = options;
    this.stored = database.openValue({
      name: 'find-band',
      schema: z.object({ isStopPending: z.boolean() }),
      defaultValue: { isStopPending: false },
    });
    makeObservable<this, 'setState'>(this, { state: observable, setState: action });
    bandConnection.disconnections.subscribe(() => this.setState('idle'));
    bandConnection.events.subscribe((event) => {
      if (event.type !== 'findBandStopped') return;
      this.setState('idle');
      this.stored.reset();
    });
    bandSync.addSyncStep(OPERATION_NAME, async (adapter) => {
      if (this.state === 'waiting') await this.sendStart();
      else await this.sendPendingStop(adapter);
    });
  }

  get isActive(): boolean {
    return this.state === 'waiting' || this.state === 'signalling';
  }

  /** One sentence on why the band cannot signal now, or null if it can. */
  get unavailableMessage(): string | null {
    const { bandConnection, bandSync } = this.options;
    const { t } = this.options.localization;
    const capability = bandConnection.getCapability('findBand');
    if (!bandConnection.model) return t('tools.findBand.unpaired');
    if (capability.level === 'unsupported') {
      return t(`band.unsupported.${capability.reason}`, {
        model: bandConnection.model.displayName,
      });
    }
    if (bandSync.isLinkReserved) return t('tools.findBand.busy');
    return bandConnection.state === 'disconnected' ? t('tools.findBand.offline') : null;
  }

  /** Returns false, and does nothing, while there is an `unavailableMessage`. */
  startFindBand(): boolean {
    const { platform, bandSync } = this.options;
    if (this.unavailableMessage !== null) return false;
    if (this.isActive) return true;
    if (bandSync.availableAdapter)
      runBackgroundTask(platform, OPERATION_NAME, () => this.sendStart());
    else this.setState('waiting', () => this.setState('failed'));
    return true;
  }

  stopFindBand(): void {
    const { platform, bandSync } = this.options;
    this.setState('idle');
    runBackgroundTask(platform, OPERATION_NAME, () =>
      bandSync.runIfAvailable(OPERATION_NAME, (adapter) => this.sendPendingStop(adapter)),
    );
  }

  private async sendStart(): Promise<void> {
    this.stored.update({ isStopPending: true });
    this.setState('signalling', () => this.stopFindBand());
    const isStarted = await this.options.bandSync.runIfAvailable(OPERATION_NAME, (adapter) =>
      adapter.startFindBand(),
    );
    if (!isStarted && this.isActive) this.setState('failed');
  }

  private async sendPendingStop(adapter: BandAdapter): Promise<void> {
    if (this.isActive || !this.stored.get().isStopPending) return;
    if (this.options.bandConnection.hasCapability('findBand')) await adapter.stopFindBand();
    if (this.state !== 'signalling') this.stored.reset();
  }

  /** `onTimeout` runs if the state lasts for FIND_BAND_DURATION_MS. */
  private setState(state: FindBandStore['state'], onTimeout?: () => void): void {
    const { clock } = this.options.platform;
    this.state = state;
    this.cancelTimeout?.();
    this.cancelTimeout = onTimeout ? clock.startTimer(FIND_BAND_DURATION_MS, onTimeout) : null;
  }
}
