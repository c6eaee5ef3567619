import type { Clock } from '../platform/clock';
import { Emitter, type Subscribable } from '../platform/emitter';
import { BandError } from './band-error';

/** Delays that end with the session, so that none holds a wake lock after the link has closed. */
export class SessionTimers {
  private readonly disposals = new Emitter();
  private isDisposed = false;

  constructor(private readonly clock: Pick<Clock, 'getUptimeMs' | 'startTimer'>) {}

  /** Resolves early if `interruptions` emits. Rejects with `disconnected` after `dispose`. */
  async waitForDelay(delayMs: number, interruptions?: Subscribable<void>): Promise<void> {
    this.assertActive();
    const cleanups: (() => void)[] = [];
    await new Promise<void>((resolve) => {
      cleanups.push(this.clock.startTimer(delayMs, resolve), this.disposals.subscribe(resolve));
      if (interruptions) cleanups.push(interruptions.subscribe(resolve));
    });
    for (const cleanUp of cleanups) cleanUp();
    this.assertActive();
  }

  /** `startedAtMs` is an uptime, so a change of the system time has no effect on the delay. */
  async waitForRemainingDelay(startedAtMs: number, delayMs: number): Promise<void> {
    const remainingMs = startedAtMs + delayMs - this.clock.getUptimeMs();
    if (remainingMs > 0) await this.waitForDelay(remainingMs);
  }

  dispose(): void {
    this.isDisposed = true;
    this.disposals.emit();
  }

  private assertActive(): void {
    if (this.isDisposed) throw new BandError('disconnected', 'Link closed during a delay');
  }
}
