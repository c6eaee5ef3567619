import { z } from 'zod';

import type { Clock } from '../platform/clock';
import { Emitter } from '../platform/emitter';
import type { Database } from '../storage/database';
import type { RecordValue } from '../storage/record-value';
import { SECOND_MS } from './durations';

// The two clocks are read one after the other, so their difference varies slightly.
const MIN_ADJUSTMENT_MS = SECOND_MS;

const clockSampleSchema = z.object({ epochMs: z.number(), uptimeMs: z.number() });

type ClockSample = z.infer<typeof clockSampleSchema>;

/** Detects that the system time was set, also while the process was dead, by comparing uptime. */
export class SystemTimeMonitor {
  /** Emits the offset in milliseconds, which is negative if the time was set back. */
  readonly adjustments = new Emitter<number>();
  private readonly stored: RecordValue<{ sample: ClockSample | null }>;
  private isFirstCheck = true;

  constructor(
    database: Database,
    private readonly clock: Clock,
  ) {
    this.stored = database.openValue({
      name: 'clock-sample',
      schema: z.object({ sample: clockSampleSchema.nullable() }),
      defaultValue: { sample: null },
    });
  }

  checkSystemTime(): void {
    const current = { epochMs: this.clock.getNowMs(), uptimeMs: this.clock.getUptimeMs() };
    const previous = this.stored.get().sample ?? current;
    const offsetMs = current.epochMs - previous.epochMs - this.getElapsedMs(previous, current);
    this.isFirstCheck = false;
    // The sample is stored first, so that no adjustment is emitted twice if the process dies.
    this.stored.update({ sample: current });
    if (Math.abs(offsetMs) >= MIN_ADJUSTMENT_MS) this.adjustments.emit(offsetMs);
  }

  /** Uptime restarts at a reboot, so the system time is trusted wherever one is possible. */
  private getElapsedMs(previous: ClockSample, current: ClockSample): number {
    const bootedAtMs = current.epochMs - current.uptimeMs;
    const mayHaveRebooted =
      current.uptimeMs < previous.uptimeMs || (this.isFirstCheck && bootedAtMs >= previous.epochMs);
    return mayHaveRebooted
      ? Math.max(current.epochMs - previous.epochMs, current.uptimeMs)
      : current.uptimeMs - previous.uptimeMs;
  }
}
