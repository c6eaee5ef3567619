import { z } from 'zod';

import { Emitter } from '../../platform/emitter';
import type { Geofence, GeofenceTransition } from '../../platform/geolocation';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { RecordValue } from '../../storage/record-value';
import type { PermissionsStore } from '../permissions/permissions-store';
import { coordinatesSchema, type ProfileGeofence, radiusMetersSchema } from './profile';

/** Android's limit for one app. */
export const MAX_GEOFENCE_COUNT = 100;

/** In the order in which Android requires them to be requested. */
export const GEOFENCE_PERMISSIONS = ['location', 'backgroundLocation'] as const;

// Android drops geofences when Location is switched off, and reports no exit. Each registration
// makes it report the position again, so an entry that several renewals have not confirmed is stale.
const RENEWAL_INTERVAL_MS = 25 * MINUTE_MS;
const MAX_ENTRY_AGE_MS = 90 * MINUTE_MS;

const geofenceSchema = coordinatesSchema.extend({
  id: z.string(),
  radiusMeters: radiusMetersSchema,
});
const entrySchema = z.object({ geofenceId: z.string(), reportedAtMs: z.number() });

/** Derived from the circle, so that a report about a circle never applies to an edited one. */
export function getGeofenceId({ latitude, longitude, radiusMeters }: ProfileGeofence): string {
  return `${latitude}/${longitude}/${radiusMeters}`;
}

function joinIds(geofences: readonly Geofence[]): string {
  return geofences
    .map(({ id }) => id)
    .sort()
    .join();
}

interface GeofenceMonitorOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog' | 'geolocation'>;
  database: Database;
  permissionsStore: PermissionsStore;
}

/** Keeps the geofences registered with the system, and remembers which ones the phone is inside. */
export class GeofenceMonitor {
  /** Emits after a transition has been stored. */
  readonly transitions = new Emitter();
  private readonly monitored: RecordValue<{ geofences: Geofence[] }>;
  private readonly entries: RecordCollection<z.infer<typeof entrySchema>>;
  private registration: { joinedIds: string; registeredAtMs: number } | null = null;

  constructor(private readonly options: GeofenceMonitorOptions) {
    const { database, platform } = options;
    this.monitored = database.openValue({
      name: 'geofences',
      schema: z.object({ geofences: z.array(geofenceSchema) }),
      defaultValue: { geofences: [] },
    });
    this.entries = database.openCollection({
      name: 'geofence-entries',
      schema: entrySchema,
      getId: (entry) => entry.geofenceId,
    });
    platform.geolocation.geofenceTransitions.subscribe((event) => this.storeTransition(event));
  }

  /** Omits each geofence for which the position is unknown. */
  get enteredGeofenceIds(): string[] {
    return this.entries.getAll().map((entry) => entry.geofenceId);
  }

  /** Changes whenever the monitored or the entered geofences do. */
  get stateKey(): string {
    return `${joinIds(this.monitored.get().geofences)};${this.enteredGeofenceIds.sort().join()}`;
  }

  /** Monitors the first MAX_GEOFENCE_COUNT distinct circles. */
  setGeofences(circles: readonly ProfileGeofence[]): void {
    const circlesById = new Map(circles.map((circle) => [getGeofenceId(circle), circle]));
    const geofences = [...circlesById]
      .slice(0, MAX_GEOFENCE_COUNT)
      .map(([id, circle]) => ({ id, ...circle }));
    if (joinIds(geofences) === joinIds(this.monitored.get().geofences)) return;
    this.monitored.update({ geofences });
    this.reconcileGeofences();
  }

  reconcileGeofences(): void {
    const { platform } = this.options;
    const nowMs = platform.clock.getNowMs();
    for (const { geofenceId, reportedAtMs } of this.entries.getAll()) {
      const isStale = Math.abs(nowMs - reportedAtMs) >= MAX_ENTRY_AGE_MS;
      if (isStale || !this.isMonitored(geofenceId)) this.entries.remove(geofenceId);
    }

    const geofences = this.listPermittedGeofences();
    if (!this.needsRegistration(geofences, nowMs)) return;
    this.registration = { joinedIds: joinIds(geofences), registeredAtMs: nowMs };
    runBackgroundTask(platform, 'geofences', () => platform.geolocation.setGeofences(geofences));
  }

  private needsRegistration(geofences: readonly Geofence[], nowMs: number): boolean {
    if (this.registration?.joinedIds !== joinIds(geofences)) return true;
    const elapsedMs = Math.abs(nowMs - this.registration.registeredAtMs);
    return geofences.length > 0 && elapsedMs >= RENEWAL_INTERVAL_MS;
  }

  private listPermittedGeofences(): Geofence[] {
    const { permissionsStore } = this.options;
    const isPermitted = GEOFENCE_PERMISSIONS.every((name) => permissionsStore.isGranted(name));
    return isPermitted ? this.monitored.get().geofences : [];
  }

  private isMonitored(geofenceId: string): boolean {
    return this.listPermittedGeofences().some(({ id }) => id === geofenceId);
  }

  private storeTransition({ geofenceId, isInside }: GeofenceTransition): void {
    if (isInside && this.isMonitored(geofenceId)) {
      this.entries.put({ geofenceId, reportedAtMs: this.options.platform.clock.getNowMs() });
    } else {
      this.entries.remove(geofenceId);
    }
    this.transitions.emit();
  }
}
