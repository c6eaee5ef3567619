import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

const PAUSE_DEADLINE = ['pause', 'end'] as const;

const pauseSchema = z.object({ isPaused: z.boolean(), untilMs: z.number().nullable() });

/** Mutes notifications and calls for a time. VIP contacts, alarms and reminders still alert. */
export class PauseStore {
  private readonly pause: RecordValue<z.infer<typeof pauseSchema>>;

  constructor(
    database: Database,
    private readonly scheduler: Scheduler,
    private readonly clock: Clock,
  ) {
    this.pause = database.openValue({
      name: 'alert-pause',
      schema: pauseSchema,
      defaultValue: { isPaused: false, untilMs: null },
    });
    scheduler.registerHandler(PAUSE_DEADLINE[0], () => {
      if (!this.isPaused) this.pause.reset();
    });
  }

  /** Observable. */
  get isPaused(): boolean {
    const { isPaused, untilMs } = this.pause.get();
    return isPaused && this.clock.getNowMs() < (untilMs ?? Infinity);
  }

  /** Observable. Null if alerts are not paused, or are paused until `resumeAlerts`. */
  get pausedUntilMs(): number | null {
    return this.isPaused ? this.pause.get().untilMs : null;
  }

  /** A `durationMs` of null pauses until `resumeAlerts`. */
  pauseAlerts(durationMs: number | null): void {
    const untilMs = durationMs === null ? null : this.clock.getNowMs() + durationMs;
    this.pause.update({ isPaused: true, untilMs });
    if (untilMs === null) this.scheduler.cancelDeadline(...PAUSE_DEADLINE);
    else this.scheduler.setDeadline(...PAUSE_DEADLINE, untilMs);
  }

  shiftPause(offsetMs: number): void {
    const { untilMs } = this.pause.get();
    if (untilMs === null) return;
    this.pause.update({ untilMs: untilMs + offsetMs });
    this.scheduler.shiftDeadline(...PAUSE_DEADLINE, offsetMs);
  }

  resumeAlerts(): void {
    this.pause.reset();
    this.scheduler.cancelDeadline(...PAUSE_DEADLINE);
  }
}
