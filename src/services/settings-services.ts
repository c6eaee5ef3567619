import { BackupStore } from '../features/backup/backup-store';
import { DeliveryTestStore } from '../features/health/delivery-test-store';
import { GapMonitor } from '../features/health/gap-monitor';
import { HealthStore } from '../features/health/health-store';
import { OutageMonitor } from '../features/health/outage-monitor';
import { APPEARANCE_SETTINGS } from '../features/settings/appearance-settings';
import { DiagnosticsStore } from '../features/settings/diagnostics-store';
import type { CoreServices } from './core-services';
import type { NotificationServices } from './notification-services';

/**
 * Call this after every other group and before the first reconcile. An interrupted restore is then
 * complete before any feature acts, and each feature updates its derived records from the changes.
 */
export function createSettingsServices(services: CoreServices & NotificationServices) {
  const { platform, database, pairedBandStore } = services;
  const diagnosticsStore = new DiagnosticsStore(database, platform.diagnostics, pairedBandStore);
  const backupStore = new BackupStore(services);
  backupStore.resumeRestore();

  return {
    appearanceSettings: database.openValue(APPEARANCE_SETTINGS),
    diagnosticsStore,
    backupStore,
    ...createHealthServices(services),
  };
}

function createHealthServices(services: CoreServices & NotificationServices) {
  const { platform, database, reconciler } = services;
  const gapMonitor = new GapMonitor(database, platform);
  const outageMonitor = new OutageMonitor(services);
  const healthStore = new HealthStore({ ...services, gapMonitor, outageMonitor });

  reconciler.addStep('heartbeat', () => gapMonitor.recordHeartbeat());
  reconciler.addStep('outages', () => outageMonitor.reconcileOutages());
  reconciler.addStep('health', () => healthStore.refreshPhoneState());

  return { gapMonitor, healthStore, deliveryTestStore: new DeliveryTestStore(services) };
}
