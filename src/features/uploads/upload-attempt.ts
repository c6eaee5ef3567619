import { action, makeObservable, observable, when } from 'mobx';

import type { BandAdapter } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import { BandError, type BandErrorCode, toBandError } from '../../band/band-error';
import type { BandSync } from '../../band/band-sync';
import { assertNotCancelled } from '../../band/upload/upload-cancellation';
import { UploadError } from '../../band/upload/upload-error';
import type { RecognizedFile, UploadControl } from '../../band/upload/upload-types';
import { runWithWakeLock } from '../../platform/background-runtime';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import type { ExpectedDisconnection } from './expected-disconnection';
import { checkBand, checkFile, findRefusal, type RefusalCode } from './upload-checks';
import type { FailureCode } from './upload-job';
import { UploadProgress } from './upload-progress';

// Enough for the largest file at 10 KB/s.
const WAKE_LOCK_TIMEOUT_MS = 4 * HOUR_MS;
const RECONNECT_TIMEOUT_MS = MINUTE_MS;
const REBOOT_START_TIMEOUT_MS = 5 * MINUTE_MS;

const LINK_LOSS_CODES: readonly BandErrorCode[] = ['disconnected', 'timeout', 'bluetooth-off'];

type AttemptResult = 'sent' | 'cancelled' | FailureCode;

interface UploadAttemptOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog'>;
  bandConnection: BandConnection;
  bandSync: BandSync;
  expectedDisconnection: ExpectedDisconnection;
  file: RecognizedFile;
  /** The band that `file` was inspected for. */
  bandId: string;
  onCommitStart: () => void;
}

/** One attempt to send a file. It is the only caller of `uploadFile`, and repeats every check. */
export class UploadAttempt {
  readonly progress: UploadProgress;
  isCancelled = false;
  private isCommitted = false;
  private readonly control: UploadControl = {
    isCancelled: () => this.isCancelled,
    onProgress: (sentByteCount) => this.progress.recordSentBytes(sentByteCount),
    onCommitStart: () => {
      this.options.onCommitStart();
      this.isCommitted = true;
    },
  };

  constructor(private readonly options: UploadAttemptOptions) {
    this.progress = new UploadProgress(options.platform.clock, options.file.payload.file.sizeBytes);
    makeObservable(this, { isCancelled: observable, requestCancellation: action });
  }

  /** Has no effect from the commit on. */
  requestCancellation(): void {
    if (!this.isCommitted) this.isCancelled = true;
  }

  /** Never rejects. For firmware, `sent` does not prove that the band installed the file. */
  async sendFile({ shouldReconnect }: { shouldReconnect: boolean }): Promise<AttemptResult> {
    const { bandSync, platform } = this.options;
    const checkAndSend = async () => {
      if (shouldReconnect) await this.restoreConnection();
      return (
        this.findRefusal(null) ??
        bandSync.runExclusively((adapter) => this.sendOnReservedLink(adapter))
      );
    };
    try {
      const { backgroundRuntime } = platform;
      return await runWithWakeLock(backgroundRuntime, 'upload', WAKE_LOCK_TIMEOUT_MS, checkAndSend);
    } catch (error) {
      if (this.isCancelled) return 'cancelled';
      if (error instanceof UploadError) return error.code;
      if (LINK_LOSS_CODES.includes(toBandError(error).code)) return 'disconnected';
      platform.errorLog.logError('upload', error);
      return 'transfer-failed';
    }
  }

  private get isFirmwareCommitted(): boolean {
    return this.isCommitted && this.options.file.payload.kind === 'firmware';
  }

  private async restoreConnection(): Promise<void> {
    const { bandConnection } = this.options;
    const isConnected = () => bandConnection.state === 'connected';
    if (isConnected()) return;
    bandConnection.reconnect();
    await this.waitUntil(() => isConnected() || this.isCancelled, RECONNECT_TIMEOUT_MS);
    if (isConnected()) return;
    throw new BandError('disconnected', `No connection: timeoutMs=${RECONNECT_TIMEOUT_MS}`);
  }

  private findRefusal(batteryPercent: number | null): RefusalCode | null {
    const { bandConnection, bandId, file } = this.options;
    const { band, state } = bandConnection;
    if (band?.id !== bandId) return 'model-mismatch';
    const bandStatus = { ...band, isConnected: state === 'connected', batteryPercent };
    return findRefusal([...checkFile(file), checkBand(bandStatus, file.payload.kind)]);
  }

  private async sendOnReservedLink(adapter: BandAdapter): Promise<AttemptResult> {
    const { bandConnection, expectedDisconnection } = this.options;
    const { batteryPercent } = await adapter.readBattery();
    assertNotCancelled(this.control);
    const refusalCode = this.findRefusal(batteryPercent);
    if (refusalCode) return refusalCode;

    // A protocol with no abort command cancels by closing the link.
    const stopWatching = when(
      () => this.isCancelled,
      () => expectedDisconnection.startPeriod(RECONNECT_TIMEOUT_MS),
    );
    try {
      await this.uploadPayload(adapter);
      return 'sent';
    } finally {
      stopWatching();
      const isLinkOpen = bandConnection.adapter === adapter;
      if (isLinkOpen && this.isCancelled) expectedDisconnection.endPeriod();
      // The band did not reboot, and only a new session reads its version again.
      if (isLinkOpen && this.isFirmwareCommitted) bandConnection.reconnect();
    }
  }

  private async uploadPayload(adapter: BandAdapter): Promise<void> {
    const { bandConnection, file } = this.options;
    try {
      await adapter.uploadFile(file.payload, this.control);
    } catch (error) {
      // Unless the band refused it, committed firmware may be installed despite a link error.
      if (!this.isFirmwareCommitted || error instanceof UploadError) throw error;
    }
    if (!this.isFirmwareCommitted) return;
    // The link stays reserved, so that no alert goes to a band that is about to reboot.
    await this.waitUntil(() => bandConnection.adapter !== adapter, REBOOT_START_TIMEOUT_MS);
  }

  /** Resolves when the observable `predicate` holds, or after `timeoutMs`. */
  private waitUntil(predicate: () => boolean, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = this.options.platform.clock.startTimer(timeoutMs, () => {
        stopWatching();
        resolve();
      });
      const stopWatching = when(predicate, () => {
        cancelTimer();
        resolve();
      });
    });
  }
}
