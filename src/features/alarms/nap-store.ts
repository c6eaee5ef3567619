import { action, makeObservable } from 'mobx';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import { createRangeSchema } from '../../storage/range-schema';
import type { ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';
import type { WakeSessionStore } from './wake-session-store';

export const NAP_MINUTES_RANGE = { min: 10, max: 90 };

const DEADLINE = ['nap', 'end'] as const;
const RAMP_MS = MINUTE_MS;

interface NapSettings {
  durationMinutes: number;
}

export const NAP_SETTINGS: ValueDefinition<NapSettings> = {
  name: 'nap-settings',
  schema: z.object({
    durationMinutes: createRangeSchema(NAP_MINUTES_RANGE),
  }),
  defaultValue: { durationMinutes: 20 },
};

/** The power nap. Its scheduler deadline is its only state. */
export class NapStore {
  private readonly settings: RecordValue<NapSettings>;

  constructor(
    database: Database,
    private readonly scheduler: Scheduler,
    private readonly clock: Clock,
    private readonly wakeSessionStore: WakeSessionStore,
  ) {
    this.settings = database.openValue(NAP_SETTINGS);
    makeObservable(this, { startNap: action, stopNap: action });
    scheduler.registerHandler(DEADLINE[0], ({ dueAtMs }) =>
      wakeSessionStore.startSession('nap', dueAtMs, RAMP_MS),
    );
  }

  get durationMinutes(): number {
    return this.settings.get().durationMinutes;
  }

  /** Observable. Null unless a nap is running. */
  get endsAtMs(): number | null {
    return this.scheduler.getDueAtMs(...DEADLINE);
  }

  setDuration(durationMinutes: number): void {
    this.settings.update({ durationMinutes });
  }

  startNap(): void {
    this.stopNap();
    const endsAtMs = this.clock.getNowMs() + this.durationMinutes * MINUTE_MS;
    this.scheduler.setDeadline(...DEADLINE, endsAtMs);
  }

  shiftNap(offsetMs: number): void {
    this.scheduler.shiftDeadline(...DEADLINE, offsetMs);
  }

  /** Also silences a nap that has ended. */
  stopNap(): void {
    this.scheduler.cancelDeadline(...DEADLINE);
    if (this.wakeSessionStore.session?.reason === 'nap') this.wakeSessionStore.stopSession();
  }
}
