import { createPairedContext } from '../../../test/create-test-context';
import { BACKUP_REGISTRY } from './backup-registry';

/** A new store belongs either here, under its reason, or in BACKUP_REGISTRY. */
const DEVICE_ONLY_STORES = {
  credentialsAndConsent: ['automation-token', 'band', 'diagnostics-consent'],
  phoneSetup: ['forwarding-outages', 'health-acknowledgements', 'onboarding', 'watchdog-heartbeat'],
  history: ['history-bounds', 'history-entries', 'history-index', 'history-text-state'],
  bandState: ['alarm-slot-states', 'native-reminder-slots', 'pending-resource', 'upload-job'],
  alertsInProgress: [
    'active-calls',
    'alarm-screen',
    'alert-counter',
    'alert-queue',
    'band-call',
    'checked-posts',
    'delivered-alerts',
    'held-summaries',
    'last-app-alerts',
    'last-turns',
    'pending-posts',
    'recent-calls',
    'ringing-phone-alarms',
    'seen-app-content',
    'seen-notification-keys',
    'silenced-ringer',
  ],
  runtimeState: [
    'alert-pause',
    'anti-loss',
    'battery-thresholds',
    'clock-sample',
    'countdown',
    'find-band',
    'geofence-entries',
    'profile-override',
    'timer',
    'wake-session',
    'wake-up-last-ring',
    'wake-up-next-ring',
  ],
  derivedRecords: [
    'calendar-reminders',
    'contact-index',
    'deadline-summary',
    'deadlines',
    'geofences',
    'profile-selection',
    'reminder-schedule',
    'reminder-summary',
  ],
  storageInternals: ['quarantine', 'replacement-journal'],
};

test('every store is either backed up or listed as device-only', async () => {
  const context = await createPairedContext();
  const backedUpNames = BACKUP_REGISTRY.map(({ definition }) => definition.name);

  const openedNames = [...context.platform.keyValueStorage.stores.keys()];

  const classifiedNames = [...backedUpNames, ...Object.values(DEVICE_ONLY_STORES).flat()];
  expect(openedNames.sort()).toEqual(classifiedNames.sort());
});
