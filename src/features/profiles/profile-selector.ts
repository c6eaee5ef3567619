import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { RecordValue } from '../../storage/record-value';
import { type GeofenceMonitor, getGeofenceId } from './geofence-monitor';
import { compareProfiles, type Profile, PROFILES } from './profile';
import { type ScheduledProfile, selectScheduledProfile } from './week-schedule';

const DEADLINE = ['profile-boundary', 'next'] as const;

const cachedSelectionSchema = z.object({
  profileId: z.string().nullable(),
  evaluatedAtMs: z.number(),
  endsAtMs: z.number().nullable(),
  /** The time zone and the state of the geofences at `evaluatedAtMs`. */
  environmentKey: z.string(),
});

/**
 * Selects the profile whose conditions match. The result is stored with the interval in which it
 * holds, so that neither a notification nor a start-up within that interval reads other profiles.
 */
export class ProfileSelector {
  private readonly profiles: RecordCollection<Profile>;
  private readonly cache: RecordValue<z.infer<typeof cachedSelectionSchema>>;

  constructor(
    database: Database,
    private readonly scheduler: Scheduler,
    private readonly clock: Clock,
    private readonly geofenceMonitor: GeofenceMonitor,
  ) {
    this.profiles = database.openCollection(PROFILES);
    this.cache = database.openValue({
      name: 'profile-selection',
      schema: cachedSelectionSchema,
      // An empty interval, which is never current.
      defaultValue: { profileId: null, evaluatedAtMs: 0, endsAtMs: 0, environmentKey: '' },
    });
    this.profiles.changes.subscribe(() => this.refreshSelection());
    geofenceMonitor.transitions.subscribe(() => this.reconcileSelection());
    scheduler.registerHandler(DEADLINE[0], () => this.reconcileSelection());
  }

  /** Observable. Also correct while Android delays the wake alarm of a boundary. */
  get selection(): ScheduledProfile {
    return this.readCache() ?? this.evaluateProfiles(this.clock.getNowMs());
  }

  /** Precedes a profile write, so that a process killed right after it evaluates at start-up. */
  invalidateSelection(): void {
    this.cache.reset();
  }

  reconcileSelection(): void {
    const isSameEnvironment = this.cache.get().environmentKey === this.getEnvironmentKey();
    if (isSameEnvironment && this.readCache()) this.scheduleBoundary();
    else this.refreshSelection();
  }

  private readCache(): ScheduledProfile | null {
    const { profileId, evaluatedAtMs, endsAtMs } = this.cache.get();
    const nowMs = this.clock.getNowMs();
    if (nowMs < evaluatedAtMs || nowMs >= (endsAtMs ?? Infinity)) return null;
    const profile = profileId === null ? null : this.profiles.get(profileId);
    return profile === undefined ? null : { profile, endsAtMs };
  }

  private refreshSelection(): void {
    this.geofenceMonitor.setGeofences(
      this.listEnabledProfiles().flatMap(({ geofence }) => geofence ?? []),
    );
    const evaluatedAtMs = this.clock.getNowMs();
    const { profile, endsAtMs } = this.evaluateProfiles(evaluatedAtMs);
    const environmentKey = this.getEnvironmentKey();
    this.cache.update({ profileId: profile?.id ?? null, evaluatedAtMs, endsAtMs, environmentKey });
    this.scheduleBoundary();
  }

  private evaluateProfiles(nowMs: number): ScheduledProfile {
    const { enteredGeofenceIds } = this.geofenceMonitor;
    const candidates = this.listEnabledProfiles().filter(
      ({ geofence }) => !geofence || enteredGeofenceIds.includes(getGeofenceId(geofence)),
    );
    return selectScheduledProfile(candidates, nowMs, this.clock);
  }

  private scheduleBoundary(): void {
    const { endsAtMs } = this.cache.get();
    if (endsAtMs === null) this.scheduler.cancelDeadline(...DEADLINE);
    else this.scheduler.setDeadline(...DEADLINE, endsAtMs);
  }

  private listEnabledProfiles(): Profile[] {
    return this.profiles
      .getAll()
      .filter((profile) => profile.isEnabled)
      .sort(compareProfiles);
  }

  private getEnvironmentKey(): string {
    return `${this.clock.getTimeZoneId()};${this.geofenceMonitor.stateKey}`;
  }
}
