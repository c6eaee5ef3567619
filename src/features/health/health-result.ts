export const FORWARDING_CHECK_IDS = [
  'notificationAccess',
  'listener',
  'pause',
  'bluetooth',
  'band',
] as const;

export const BACKGROUND_CHECK_IDS = [
  'batteryExemption',
  'exactAlarms',
  'autostart',
  'watchdog',
  'postNotifications',
  'storage',
] as const;

export type HealthCheckId =
  (typeof FORWARDING_CHECK_IDS)[number] | (typeof BACKGROUND_CHECK_IDS)[number];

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
