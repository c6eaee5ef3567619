import type { Subscribable } from './emitter';

export const MAX_TIMER_DELAY_MS = 300_000;

export type CancelTimer = () => void;

export interface TimeZone {
  /** The offset of local time from UTC at `epochMs`, daylight saving included. */
  getUtcOffsetMs(epochMs: number): number;
}

export interface Clock extends TimeZone {
  readonly wakeAlarms: Subscribable<void>;
  /** Emits when the system time or the time zone is set, but not at a daylight-saving change. */
  readonly timeChanges: Subscribable<void>;
  getNowMs(): number;
  /** The time since boot, deep sleep included. Setting the system time does not change it. */
  getUptimeMs(): number;
  /** The part of the UTC offset at `epochMs` that is daylight saving. */
  getDaylightOffsetMs(epochMs: number): number;
  /** An IANA name such as `Europe/Berlin`. */
  getTimeZoneId(): string;
  /**
   * Works with the screen off, because it holds a wake lock until it fires or is cancelled.
   * `delayMs` is at most MAX_TIMER_DELAY_MS; use the Scheduler for anything longer or periodic.
   */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
  /** Replaces the app's only wake alarm. Only the Scheduler calls this. */
  setWakeAlarm(epochMs: number): void;
}
