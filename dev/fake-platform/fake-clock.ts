import {
  type CancelTimer,
  type Clock,
  MAX_TIMER_DELAY_MS,
  type TimeZone,
} from '../../src/platform/clock';
import type { Emitter } from '../../src/platform/emitter';
import type { FakeProcess } from './fake-process';
import { createFakeTimeZone } from './fake-time-zone';

interface PendingTimer {
  dueAtMs: number;
  callback: () => void;
  isAppTimer: boolean;
}

/** Time moves only in `advanceTime`. */
export class FakeClock implements Clock {
  readonly wakeAlarms: Emitter;
  readonly timeChanges: Emitter;
  wakeAlarmAtMs: number | null = null;
  firedWakeAlarmCount = 0;
  bootedAtMs: number;
  private timeZone: TimeZone;
  private readonly timers = new Set<PendingTimer>();

  constructor(
    private readonly process: FakeProcess,
    private nowMs: number,
    private timeZoneId: string,
  ) {
    this.bootedAtMs = nowMs;
    this.wakeAlarms = process.createEmitter();
    this.timeChanges = process.createEmitter();
    this.timeZone = createFakeTimeZone(timeZoneId);
    process.terminations.subscribe(() => {
      for (const timer of this.timers) if (timer.isAppTimer) this.timers.delete(timer);
    });
  }

  /** On a phone, each of these holds a wake lock. */
  get appTimerCount(): number {
    return [...this.timers].filter((timer) => timer.isAppTimer).length;
  }

  getNowMs(): number {
    return this.nowMs;
  }

  getUptimeMs(): number {
    return this.nowMs - this.bootedAtMs;
  }

  getTimeZoneId(): string {
    return this.timeZoneId;
  }

  getUtcOffsetMs(epochMs: number): number {
    return this.timeZone.getUtcOffsetMs(epochMs);
  }

  getDaylightOffsetMs(epochMs: number): number {
    const year = new Date(epochMs).getUTCFullYear();
    const januaryOffsetMs = this.getUtcOffsetMs(Date.UTC(year, 0, 1));
    const julyOffsetMs = this.getUtcOffsetMs(Date.UTC(year, 6, 1));
    return this.getUtcOffsetMs(epochMs) - Math.min(januaryOffsetMs, julyOffsetMs);
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    if (delayMs > MAX_TIMER_DELAY_MS) {
      throw new RangeError(`delayMs must be at most ${MAX_TIMER_DELAY_MS}, received ${delayMs}`);
    }
    return this.addTimer({ dueAtMs: this.nowMs + delayMs, callback, isAppTimer: true });
  }

  /** A timer outside the app's process, for the simulated band and system. */
  startExternalTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer({ dueAtMs: this.nowMs + delayMs, callback, isAppTimer: false });
  }

  setWakeAlarm(epochMs: number): void {
    if (this.process.isAlive) this.wakeAlarmAtMs = epochMs;
  }

  /** Fires each timer and wake alarm at its own time, and lets the work that it starts finish. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await this.process.flushTasks();
    while (this.fireNextEvent(endMs)) await this.process.flushTasks();
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Advances time only as far as `task` needs to settle. */
  async advanceUntilSettled<Result>(task: Promise<Result>, maxDurationMs: number): Promise<Result> {
    const endMs = this.nowMs + maxDurationMs;
    const status = { isSettled: false };
    const markSettled = () => (status.isSettled = true);
    task.then(markSettled, markSettled);
    await this.process.flushTasks();
    while (!status.isSettled) {
      if (!this.fireNextEvent(endMs)) {
        throw new Error(`Task did not settle: maxDurationMs=${maxDurationMs}`);
      }
      await this.process.flushTasks();
    }
    return task;
  }

  /** Sets the system time as the owner would. Timers measure elapsed time, so they move with it. */
  setSystemTime(epochMs: number): void {
    for (const timer of this.timers) timer.dueAtMs += epochMs - this.nowMs;
    this.bootedAtMs += epochMs - this.nowMs;
    this.nowMs = epochMs;
    this.timeChanges.emit();
  }

  setTimeZone(timeZoneId: string): void {
    this.timeZoneId = timeZoneId;
    this.timeZone = createFakeTimeZone(timeZoneId);
    this.timeChanges.emit();
  }

  private addTimer(timer: PendingTimer): CancelTimer {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Returns false if nothing is due by `endMs`. */
  private fireNextEvent(endMs: number): boolean {
    let nextTimer: PendingTimer | undefined;
    for (const timer of this.timers) {
      if (timer.dueAtMs < (nextTimer?.dueAtMs ?? Infinity)) nextTimer = timer;
    }
    const dueAtMs = Math.min(nextTimer?.dueAtMs ?? Infinity, this.wakeAlarmAtMs ?? Infinity);
    if (dueAtMs > endMs) return false;
    this.nowMs = Math.max(this.nowMs, dueAtMs);
    if (nextTimer?.dueAtMs === dueAtMs) {
      this.timers.delete(nextTimer);
      nextTimer.callback();
    } else {
      this.wakeAlarmAtMs = null;
      this.firedWakeAlarmCount += 1;
      this.wakeAlarms.emit();
    }
    return true;
  }
}
