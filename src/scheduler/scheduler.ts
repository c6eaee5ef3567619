import type { CancelTimer, Clock } from '../platform/clock';
import type { ErrorLog } from '../platform/error-log';
import type { Database } from '../storage/database';
import { type Deadline, DeadlineStore } from './deadline-store';
import { MINUTE_MS, SECOND_MS } from './durations';

/** The wake alarm is never further ahead than this, so it also restarts a killed process. */
export const WATCHDOG_INTERVAL_MS = 30 * MINUTE_MS;

// Android delays an alarm that is less than about 5 s ahead, so a native timer covers that range.
const NEAR_DEADLINE_MS = 10 * SECOND_MS;

/**
 * Runs at or after `dueAtMs`, possibly days after. It runs again if the process dies before it
 * returns, so its effects must be idempotent. It may set a later deadline with the same key.
 */
export type DeadlineHandler = (deadline: Deadline) => void;

/** Persisted deadlines on one wake alarm. They survive process death and reboot. */
export class Scheduler {
  private readonly store: DeadlineStore;
  private readonly handlers = new Map<string, DeadlineHandler>();
  private wakeAlarmAtMs: number | null = null;
  private watchdogAtMs = 0;
  private cancelNearTimer: CancelTimer | null = null;
  private isRunningHandlers = false;

  constructor(
    database: Database,
    private readonly clock: Clock,
    private readonly errorLog: ErrorLog,
  ) {
    this.store = new DeadlineStore(database);
  }

  registerHandler(kind: string, handler: DeadlineHandler): void {
    if (this.handlers.has(kind)) throw new Error(`Handler is already registered: kind=${kind}`);
    this.handlers.set(kind, handler);
  }

  getDueAtMs(kind: string, key: string): number | null {
    return this.store.getDeadline(kind, key)?.dueAtMs ?? null;
  }

  /** Replaces the deadline that has the same `kind` and `key`. */
  setDeadline(kind: string, key: string, dueAtMs: number): void {
    if (this.getDueAtMs(kind, key) === dueAtMs) return;
    this.store.putDeadline({ kind, key, dueAtMs });
    this.scheduleWakeUp();
  }

  /** Does nothing if there is no such deadline. */
  shiftDeadline(kind: string, key: string, offsetMs: number): void {
    const dueAtMs = this.getDueAtMs(kind, key);
    if (dueAtMs !== null) this.setDeadline(kind, key, dueAtMs + offsetMs);
  }

  cancelDeadline(kind: string, key: string): void {
    if (this.getDueAtMs(kind, key) === null) return;
    this.store.removeDeadline(kind, key);
    this.scheduleWakeUp();
  }

  /** Runs every due handler, earliest first, then sets the next wake alarm. */
  runDueDeadlines(): void {
    if (this.isRunningHandlers) return;
    const nowMs = this.clock.getNowMs();
    this.isRunningHandlers = true;
    try {
      let deadline = this.store.findDueDeadline(nowMs);
      while (deadline) {
        this.runHandler(deadline);
        deadline = this.store.findDueDeadline(nowMs);
      }
    } finally {
      this.isRunningHandlers = false;
    }
    // The alarm may have fired or been cleared by a reboot, so it is always set again.
    this.wakeAlarmAtMs = null;
    this.scheduleWakeUp();
  }

  private runHandler(deadline: Deadline): void {
    const { kind, key, dueAtMs } = deadline;
    try {
      this.handlers.get(kind)?.(deadline);
    } catch (error) {
      this.errorLog.logError(`deadline:${kind}`, error);
    }
    if (this.getDueAtMs(kind, key) === dueAtMs) this.store.removeDeadline(kind, key);
  }

  private scheduleWakeUp(): void {
    if (this.isRunningHandlers) return;
    const nowMs = this.clock.getNowMs();
    const earliestDueAtMs = this.store.getEarliestDueAtMs() ?? Infinity;

    this.cancelNearTimer?.();
    const delayMs = Math.max(0, earliestDueAtMs - nowMs);
    this.cancelNearTimer =
      delayMs <= NEAR_DEADLINE_MS
        ? this.clock.startTimer(delayMs, () => this.runDueDeadlines())
        : null;

    // A pending watchdog keeps its time, or frequent deadline changes would postpone it forever.
    const pendingAtMs = this.watchdogAtMs > nowMs ? this.watchdogAtMs : Infinity;
    this.watchdogAtMs = Math.min(pendingAtMs, nowMs + WATCHDOG_INTERVAL_MS);
    const wakeAlarmAtMs = Math.min(nowMs + delayMs, this.watchdogAtMs);
    if (wakeAlarmAtMs === this.wakeAlarmAtMs) return;
    this.wakeAlarmAtMs = wakeAlarmAtMs;
    this.clock.setWakeAlarm(wakeAlarmAtMs);
  }
}
