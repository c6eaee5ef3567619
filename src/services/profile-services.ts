import { GeofenceMonitor } from '../features/profiles/geofence-monitor';
import { ProfileSelector } from '../features/profiles/profile-selector';
import { ProfileStore } from '../features/profiles/profile-store';
import type { CoreServices } from './core-services';

export type ProfileServices = ReturnType<typeof createProfileServices>;

export function createProfileServices(services: CoreServices) {
  const { platform, database, scheduler, reconciler } = services;
  const geofenceMonitor = new GeofenceMonitor(services);
  const profileSelector = new ProfileSelector(database, scheduler, platform.clock, geofenceMonitor);
  const profileStore = new ProfileStore({ ...services, profileSelector });

  reconciler.addStep('geofences', () => geofenceMonitor.reconcileGeofences());
  reconciler.addStep('profile-selection', () => profileSelector.reconcileSelection());
  reconciler.addStep('profile-override', () => profileStore.reconcileOverride());
  services.timeAdjustments.subscribe((offsetMs) => profileStore.shiftOverride(offsetMs));

  return { profileStore };
}
