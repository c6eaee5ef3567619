import type { Subscribable } from './emitter';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geofence extends Coordinates {
  id: string;
  radiusMeters: number;
}

export interface GeofenceTransition {
  geofenceId: string;
  isInside: boolean;
}

export interface Geolocation {
  /** Each `setGeofences` call is followed by an initial transition for every geofence. */
  readonly geofenceTransitions: Subscribable<GeofenceTransition>;
  /** Resolves null if no position is available. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Replaces all geofences; an empty list stops monitoring. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
