import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// docs/android.md gives the reason for each permission.
const PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ANSWER_PHONE_CALLS',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.CAMERA',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_CALL_LOG',
  'android.permission.READ_CONTACTS',
  'android.permission.READ_PHONE_STATE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_COMPANION_RUN_IN_BACKGROUND',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'net.dinglisch.android.tasker.PERMISSION_RUN_TASKS',
];

const UP_TO_ANDROID_10 = { 'android:maxSdkVersion': '29', 'tools:node': 'replace' };
const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30', 'tools:node': 'replace' };

const LIMITED_PERMISSIONS = {
  'android.permission.BLUETOOTH': UP_TO_ANDROID_11,
  'android.permission.BLUETOOTH_ADMIN': UP_TO_ANDROID_11,
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  'android.permission.READ_EXTERNAL_STORAGE': UP_TO_ANDROID_10,
  'android.permission.WRITE_EXTERNAL_STORAGE': UP_TO_ANDROID_10,
};

/** Gradle would merge these in from the manifests of libraries. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The BLE library declares these a second time, as `uses-permission-sdk-23` elements. */
const BLOCKED_SDK_23_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** A permission makes its hardware a requirement for installing, unless it is listed here. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.telephony',
  // CompanionDeviceManager refuses an app that does not declare this feature.
  'android.software.companion_device_setup',
];

function createElement(name: string, attributes: Record<string, string> = {}) {
  return { $: { 'android:name': name, ...attributes } };
}

/** Replaces the permissions that the template and other plugins add with those that are used. */
const withPermissions: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const { manifest } = config.modResults;
    manifest['uses-permission'] = [
      ...PERMISSIONS.map((name) => createElement(name)),
      ...Object.entries(LIMITED_PERMISSIONS).map(([name, limits]) => createElement(name, limits)),
      ...BLOCKED_PERMISSIONS.map((name) => createElement(name, { 'tools:node': 'remove' })),
    ];
    manifest['uses-permission-sdk-23'] = BLOCKED_SDK_23_PERMISSIONS.map((name) =>
      createElement(name, { 'tools:node': 'remove' }),
    );
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return config;
  });

export default withPermissions;
