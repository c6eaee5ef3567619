export const PERMISSION_NAMES = [
  'notificationAccess',
  'bluetooth',
  'batteryExemption',
  'postNotifications',
  /** Call state, the caller's number and rejecting a call. */
  'phone',
  'contacts',
  'calendar',
  'location',
  'backgroundLocation',
  'exactAlarms',
  /** Needed to silence the ringer. */
  'doNotDisturbAccess',
  'camera',
  'overlay',
  /** Declared by Tasker, so it can be granted only while Tasker is installed. */
  'tasker',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface Permissions {
  isGranted(name: PermissionName): boolean;
  /**
   * Shows the system dialog, or the settings page where there is no dialog or the user has blocked
   * it. Resolves when the user is back in the app.
   */
  requestPermission(name: PermissionName): Promise<void>;
  /** Opens the page with the phone's Location switch, which a scan needs before Android 12. */
  openLocationSettings(): Promise<void>;
  /** Whether the phone's maker has its own autostart or battery manager page. */
  hasVendorPowerSettings(): Promise<boolean>;
  openVendorPowerSettings(): Promise<void>;
}
