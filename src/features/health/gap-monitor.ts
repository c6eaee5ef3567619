import { z } from 'zod';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { DAY_MS } from '../../scheduler/durations';
import { WATCHDOG_INTERVAL_MS } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

// Allows for an inexact wake alarm, which Android can deliver an hour late.
const MIN_GAP_MS = 4 * WATCHDOG_INTERVAL_MS;
const GAP_RETENTION_MS = 7 * DAY_MS;

const gapSchema = z.object({
  durationMs: z.number(),
  endedAtMs: z.number(),
  startsAtBoot: z.boolean(),
});

const heartbeatSchema = z.object({
  /** The phone's uptime at the last reconcile. Null before the first. */
  uptimeMs: z.number().nullable(),
  latestGap: gapSchema.nullable(),
});

type WatchdogGap = z.infer<typeof gapSchema>;

/**
 * Detects periods in which the phone was on but the watchdog alarm did not run the app. They are
 * measured in uptime, which a changed clock or a switched-off phone does not advance.
 */
export class GapMonitor {
  private readonly heartbeat: RecordValue<z.infer<typeof heartbeatSchema>>;

  constructor(
    database: Database,
    private readonly platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock'>,
  ) {
    this.heartbeat = database.openValue({
      name: 'watchdog-heartbeat',
      schema: heartbeatSchema,
      defaultValue: { uptimeMs: null, latestGap: null },
    });
    // Android starts no app before the first unlock, so a late boot broadcast is not a fault.
    platform.backgroundRuntime.reconcileTriggers.subscribe((trigger) => {
      if (trigger === 'boot' && this.latestGap?.startsAtBoot) this.dismissGap();
    });
  }

  /** Observable. */
  get latestGap(): WatchdogGap | null {
    return this.heartbeat.get().latestGap;
  }

  recordHeartbeat(): void {
    const nowMs = this.platform.clock.getNowMs();
    const uptimeMs = this.platform.clock.getUptimeMs();
    const previousUptimeMs = this.heartbeat.get().uptimeMs ?? uptimeMs;
    const startsAtBoot = uptimeMs < previousUptimeMs;
    const durationMs = startsAtBoot ? uptimeMs : uptimeMs - previousUptimeMs;
    const gap =
      durationMs >= MIN_GAP_MS ? { durationMs, endedAtMs: nowMs, startsAtBoot } : this.latestGap;
    const isRecent = gap !== null && nowMs - gap.endedAtMs < GAP_RETENTION_MS;
    this.heartbeat.update({ uptimeMs, latestGap: isRecent ? gap : null });
  }

  dismissGap(): void {
    this.heartbeat.update({ latestGap: null });
  }
}
