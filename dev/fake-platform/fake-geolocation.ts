import { computeDistanceMeters } from '../../src/features/profiles/distance';
import type { Emitter } from '../../src/platform/emitter';
import type {
  Coordinates,
  Geofence,
  GeofenceTransition,
  Geolocation,
} from '../../src/platform/geolocation';
import type { FakeProcess } from './fake-process';

export const INITIAL_POSITION = { latitude: 52.52, longitude: 13.405 };

export class FakeGeolocation implements Geolocation {
  readonly geofenceTransitions: Emitter<GeofenceTransition>;
  position: Coordinates | null = INITIAL_POSITION;
  geofences: Geofence[] = [];

  constructor(private readonly process: FakeProcess) {
    this.geofenceTransitions = process.createEmitter();
  }

  /** Null switches Location off. As on Android, that drops the geofences and reports no exit. */
  setPosition(position: Coordinates | null): void {
    this.position = position;
    if (!position) this.geofences = [];
    this.emitTransitions();
  }

  async getCurrentPosition(): Promise<Coordinates | null> {
    return this.position;
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    if (!this.process.isAlive || !this.position) return;
    this.geofences = geofences;
    await Promise.resolve();
    this.emitTransitions();
  }

  private emitTransitions(): void {
    const { position } = this;
    if (!position) return;
    for (const geofence of this.geofences) {
      const isInside = computeDistanceMeters(position, geofence) <= geofence.radiusMeters;
      this.geofenceTransitions.emit({ geofenceId: geofence.id, isInside });
    }
  }
}
