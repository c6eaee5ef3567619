export const CHECK_IDS_BY_SECTION = {
  forwarding: ['notificationAccess', 'listener', 'pause', 'bluetooth', 'band'],
  background: [
    'batteryExemption',
    'exactAlarms',
    'watchdog',
    'autostart',
    'postNotifications',
    'storage',
  ],
} as const;

export type HealthSection = keyof typeof CHECK_IDS_BY_SECTION;
export type HealthCheckId = (typeof CHECK_IDS_BY_SECTION)[HealthSection][number];

/** `failed` stops alerts now, `warning` can stop or delay them, and `unknown` cannot be measured. */
export type HealthStatus = 'passed' | 'failed' | 'warning' | 'unknown' | 'running';

export const RESULT_STATUSES = {
  permissionGranted: 'passed',
  permissionRequired: 'failed',
  permissionAdvised: 'warning',
  listenerConnected: 'passed',
  listenerWithoutAccess: 'unknown',
  listenerRestarting: 'running',
  listenerStopped: 'failed',
  listenerRestartFailed: 'failed',
  alertsActive: 'passed',
  alertsPaused: 'warning',
  bluetoothOn: 'passed',
  bluetoothOff: 'failed',
  bandConnected: 'passed',
  bandRelayed: 'passed',
  bandConnecting: 'running',
  bandWithoutBluetooth: 'unknown',
  bandUnpaired: 'failed',
  bandDisconnected: 'failed',
  bandRefused: 'failed',
  autostartAbsent: 'passed',
  autostartConfirmed: 'passed',
  autostartUnconfirmed: 'unknown',
  watchdogRegular: 'passed',
  watchdogGap: 'warning',
  storageIntact: 'passed',
  storageDamaged: 'warning',
} as const satisfies Record<string, HealthStatus>;

export type HealthResultCode = keyof typeof RESULT_STATUSES;

export function isProblem(resultCode: HealthResultCode): boolean {
  const status = RESULT_STATUSES[resultCode];
  return status === 'failed' || status === 'warning';
}
