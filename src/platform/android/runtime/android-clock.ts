import type { ClockModule } from '../../../../modules/background-runtime';
import { type CancelTimer, type Clock, MAX_TIMER_DELAY_MS } from '../../clock';
import { Emitter } from '../../emitter';
import type { NativeEvents } from './native-event';

export class AndroidClock implements Clock {
  readonly wakeAlarms = new Emitter();
  readonly timeChanges = new Emitter();
  private readonly timerCallbacks = new Map<number, () => void>();
  private lastTimerId = 0;

  constructor(
    private readonly nativeModule: ClockModule,
    events: NativeEvents,
  ) {
    events.subscribe('wakeAlarm', () => this.wakeAlarms.emit());
    events.subscribe('timeChanged', () => this.timeChanges.emit());
    events.subscribe('timer', ({ timerId }) => {
      const callback = this.timerCallbacks.get(timerId);
      this.timerCallbacks.delete(timerId);
      callback?.();
    });
  }

  getNowMs(): number {
    // eslint-disable-next-line no-restricted-syntax -- This is the Clock that the rule refers to.
    return Date.now();
  }

  getUptimeMs(): number {
    return this.nativeModule.getUptimeMs();
  }

  getUtcOffsetMs(epochMs: number): number {
    return this.nativeModule.getUtcOffsetMs(epochMs);
  }

  getDaylightOffsetMs(epochMs: number): number {
    return this.nativeModule.getDaylightOffsetMs(epochMs);
  }

  getTimeZoneId(): string {
    return this.nativeModule.getTimeZoneId();
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    if (delayMs > MAX_TIMER_DELAY_MS) {
      throw new RangeError(`delayMs must be at most ${MAX_TIMER_DELAY_MS}, received ${delayMs}`);
    }
    this.lastTimerId += 1;
    const timerId = this.lastTimerId;
    this.timerCallbacks.set(timerId, callback);
    this.nativeModule.startTimer(timerId, Math.max(0, Math.ceil(delayMs)));
    return () => {
      if (this.timerCallbacks.delete(timerId)) this.nativeModule.cancelTimer(timerId);
    };
  }

  setWakeAlarm(epochMs: number): void {
    this.nativeModule.setWakeAlarm(Math.ceil(epochMs));
  }
}
