import type { Permission } from 'react-native';

import type { PermissionName } from '../../permissions';

const ANDROID_10 = 29;
const ANDROID_12 = 31;
const ANDROID_13 = 33;

// The type lists only Android's own permissions, but a request accepts any name.
const TASKER_PERMISSION = 'net.dinglisch.android.tasker.PERMISSION_RUN_TASKS' as Permission;

export interface RuntimePermissions {
  required: Permission[];
  /** Requested together with `required`, but the feature works without them. */
  optional?: Permission[];
}

/** `required` is empty for a permission that has no dialog at `apiLevel`. */
export function getRuntimePermissions(name: PermissionName, apiLevel: number): RuntimePermissions {
  switch (name) {
    case 'bluetooth':
      return apiLevel >= ANDROID_12
        ? {
            required: ['android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_SCAN'],
          }
        : getRuntimePermissions('location', apiLevel);
    case 'postNotifications':
      return { required: apiLevel >= ANDROID_13 ? ['android.permission.POST_NOTIFICATIONS'] : [] };
    case 'phone':
      return {
        required: ['android.permission.READ_PHONE_STATE', 'android.permission.ANSWER_PHONE_CALLS'],
        // Without the number, the caller comes from the dialer's notification.
        optional: ['android.permission.READ_CALL_LOG'],
      };
    case 'contacts':
      return { required: ['android.permission.READ_CONTACTS'] };
    case 'calendar':
      return { required: ['android.permission.READ_CALENDAR'] };
    case 'location':
      return {
        required: [
          'android.permission.ACCESS_FINE_LOCATION',
          'android.permission.ACCESS_COARSE_LOCATION',
        ],
      };
    case 'backgroundLocation':
      return apiLevel >= ANDROID_10
        ? { required: ['android.permission.ACCESS_BACKGROUND_LOCATION'] }
        : getRuntimePermissions('location', apiLevel);
    case 'camera':
      return { required: ['android.permission.CAMERA', ...getGalleryPermissions(apiLevel)] };
    case 'tasker':
      return { required: [TASKER_PERMISSION] };
    default:
      return { required: [] };
  }
}

// Up to Android 10, expo-media-library saves a photo by copying it to shared storage.
function getGalleryPermissions(apiLevel: number): Permission[] {
  if (apiLevel > ANDROID_10) return [];
  return ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.WRITE_EXTERNAL_STORAGE'];
}
