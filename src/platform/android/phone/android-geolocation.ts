import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';

import { Emitter } from '../../emitter';
import type { ErrorLog } from '../../error-log';
import type { Coordinates, Geofence, GeofenceTransition, Geolocation } from '../../geolocation';
import type { CallbackRunner } from '../runtime/android-background-runtime';

const TASK_NAME = 'geofence-transition';

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
  region: { identifier: string };
}

interface GeolocationDependencies {
  location: typeof Location;
  taskManager: Pick<
    typeof TaskManager,
    'defineTask' | 'isTaskRegisteredAsync' | 'unregisterTaskAsync'
  >;
  runtime: CallbackRunner;
  errorLog: ErrorLog;
}

export class AndroidGeolocation implements Geolocation {
  readonly geofenceTransitions = new Emitter<GeofenceTransition>();

  constructor(private readonly dependencies: GeolocationDependencies) {
    dependencies.taskManager.defineTask<GeofenceTaskData>(TASK_NAME, ({ data, error }) => {
      if (error) dependencies.errorLog.logError(TASK_NAME, error);
      else this.emitTransition(data);
      return Promise.resolve();
    });
  }

  async getCurrentPosition(): Promise<Coordinates | null> {
    const { location, errorLog } = this.dependencies;
    try {
      const { coords } = await location.getCurrentPositionAsync({
        accuracy: location.Accuracy.High,
      });
      return { latitude: coords.latitude, longitude: coords.longitude };
    } catch (error) {
      errorLog.logError('current-position', error);
      return null;
    }
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    const { location, taskManager } = this.dependencies;
    if (geofences.length > 0) {
      const regions = geofences.map(({ id, latitude, longitude, radiusMeters }) => ({
        identifier: id,
        latitude,
        longitude,
        radius: radiusMeters,
      }));
      await location.startGeofencingAsync(TASK_NAME, regions);
    } else if (await taskManager.isTaskRegisteredAsync(TASK_NAME)) {
      // Unlike stopGeofencingAsync, this also works after the permission was revoked.
      await taskManager.unregisterTaskAsync(TASK_NAME);
    }
  }

  private emitTransition({ eventType, region }: GeofenceTaskData): void {
    const { location, runtime } = this.dependencies;
    const isInside = eventType === location.GeofencingEventType.Enter;
    runtime.runCallback(TASK_NAME, () =>
      this.geofenceTransitions.emit({ geofenceId: region.identifier, isInside }),
    );
  }
}
