import { makeObservable, observable, runInAction } from 'mobx';

import type { ErrorLog } from '../platform/error-log';
import type { BandAdapter } from './band-adapter';
import type { BandConnection } from './band-connection';
import { BandError, logBandError } from './band-error';

type BandTask<Result = void> = (adapter: BandAdapter) => Promise<Result>;

/**
 * Orders the work on a session: waiting alerts first, then the adapter's initialisation, then each
 * feature's sync step. Features reach the adapter through this class, which keeps them off the link
 * during an upload.
 */
export class BandSync {
  isLinkReserved = false;
  private flushAlerts: () => Promise<void> = () => Promise.resolve();
  private readonly syncSteps = new Map<string, BandTask>();
  private readonly failedSteps = new Map<string, BandTask>();
  private runningSync: Promise<void> = Promise.resolve();

  constructor(
    private readonly connection: BandConnection,
    private readonly errorLog: ErrorLog,
  ) {
    makeObservable(this, { isLinkReserved: observable });
    connection.connections.subscribe((adapter) => {
      this.failedSteps.clear();
      this.runningSync = this.runSteps(adapter, [['initialize', () => adapter.initialize()]]);
    });
  }

  /** Null while the band is disconnected or the link is reserved. */
  get availableAdapter(): BandAdapter | null {
    return this.isLinkReserved ? null : this.connection.adapter;
  }

  setAlertFlush(flushAlerts: () => Promise<void>): void {
    this.flushAlerts = flushAlerts;
  }

  /** `step` runs after each connection and after each reservation of the link ends. */
  addSyncStep(name: string, step: BandTask): void {
    this.syncSteps.set(name, step);
  }

  /** Resolves false, and never rejects, if the band is unavailable or `task` fails. */
  async runIfAvailable(name: string, task: BandTask<unknown>): Promise<boolean> {
    const adapter = this.availableAdapter;
    if (!adapter) return false;
    try {
      await task(adapter);
      return true;
    } catch (error) {
      logBandError(this.errorLog, `band:${name}`, error);
      return false;
    }
  }

  /** If `step` fails or cannot run, `retryFailedSteps` repeats it until a new session starts. */
  async runStep(name: string, step: BandTask): Promise<void> {
    this.failedSteps.delete(name);
    if (!(await this.runIfAvailable(name, step))) this.failedSteps.set(name, step);
  }

  async retryFailedSteps(): Promise<void> {
    for (const [name, step] of [...this.failedSteps]) await this.runStep(name, step);
  }

  /** Runs `task` with no other traffic on the link. Alerts wait in their queue until it ends. */
  async runExclusively<Result>(task: BandTask<Result>): Promise<Result> {
    await this.runningSync;
    await this.flushAlerts();
    const adapter = this.availableAdapter;
    if (!adapter) throw new BandError('disconnected', 'Link is closed or already reserved');
    runInAction(() => (this.isLinkReserved = true));
    try {
      return await task(adapter);
    } finally {
      runInAction(() => (this.isLinkReserved = false));
      const currentAdapter = this.connection.adapter;
      if (currentAdapter) {
        // A session that opened during the reservation has not been initialised yet.
        const initialSteps: [string, BandTask][] =
          currentAdapter === adapter ? [] : [['initialize', () => currentAdapter.initialize()]];
        this.runningSync = this.runSteps(currentAdapter, initialSteps);
      }
    }
  }

  private async runSteps(adapter: BandAdapter, initialSteps: [string, BandTask][]): Promise<void> {
    await this.runIfAvailable('alerts', this.flushAlerts);
    for (const [name, step] of [...initialSteps, ...this.syncSteps]) {
      if (this.connection.adapter !== adapter) return;
      await this.runStep(name, step);
    }
  }
}
