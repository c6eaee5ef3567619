import { makeObservable, observable, runInAction } from 'mobx';

import type { Clock } from '../../platform/clock';

// Limits renders and notification updates. Android drops updates above five a second.
const UPDATE_INTERVAL_MS = 500;
// The first packets only fill the phone's buffers, which would overstate the rate.
const MIN_MEASUREMENT_MS = 2_000;

/** Throttles an adapter's progress calls, and estimates the remaining time from the mean rate. */
export class UploadProgress {
  /** From 0 to 1. */
  fraction = 0;
  remainingMs: number | null = null;
  /** A resumed upload starts above 0, and those bytes do not count towards the rate. */
  private firstSample: { byteCount: number; timeMs: number } | null = null;
  private updatedAtMs = -Infinity;

  constructor(
    private readonly clock: Pick<Clock, 'getNowMs'>,
    private readonly sizeBytes: number,
  ) {
    makeObservable(this, { fraction: observable, remainingMs: observable });
  }

  get percent(): number {
    return Math.floor(this.fraction * 100);
  }

  recordSentBytes(byteCount: number): void {
    const nowMs = this.clock.getNowMs();
    this.firstSample ??= { byteCount, timeMs: nowMs };
    const isComplete = byteCount === this.sizeBytes;
    // The absolute value keeps updates coming after the system time is set back.
    if (!isComplete && Math.abs(nowMs - this.updatedAtMs) < UPDATE_INTERVAL_MS) return;
    this.updatedAtMs = nowMs;
    const elapsedMs = nowMs - this.firstSample.timeMs;
    const bytesPerMs = (byteCount - this.firstSample.byteCount) / elapsedMs;
    const canEstimate = elapsedMs >= MIN_MEASUREMENT_MS && bytesPerMs > 0;
    runInAction(() => {
      this.fraction = byteCount / this.sizeBytes;
      this.remainingMs = canEstimate ? (this.sizeBytes - byteCount) / bytesPerMs : null;
    });
  }
}
