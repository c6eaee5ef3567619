import type { Emitter } from '../../src/platform/emitter';
import type {
  Coordinates,
  Geofence,
  GeofenceTransition,
  Geolocation,
} from '../../src/platform/geolocation';
import type { FakeProcess } from './fake-process';

const METERS_PER_DEGREE = 111_320;

export class FakeGeolocation implements Geolocation {
  readonly geofenceTransitions: Emitter<GeofenceTransition>;
  position: Coordinates | null = { latitude: 52.52, longitude: 13.405 };
  geofences: Geofence[] = [];

  constructor(process: FakeProcess) {
    this.geofenceTransitions = process.createEmitter();
  }

  setPosition(position: Coordinates | null): void {
    this.position = position;
    this.emitTransitions();
  }

  async getCurrentPosition(): Promise<Coordinates | null> {
    return this.position;
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    this.geofences = geofences;
    await Promise.resolve();
    this.emitTransitions();
  }

  private emitTransitions(): void {
    const { position } = this;
    if (!position) return;
    for (const { id, latitude, longitude, radiusMeters } of this.geofences) {
      const longitudeScale = Math.cos((latitude * Math.PI) / 180);
      const distanceDegrees = Math.hypot(
        position.latitude - latitude,
        (position.longitude - longitude) * longitudeScale,
      );
      const isInside = distanceDegrees * METERS_PER_DEGREE <= radiusMeters;
      this.geofenceTransitions.emit({ geofenceId: id, isInside });
    }
  }
}
