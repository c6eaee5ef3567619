import type { PermissionName } from '../../platform/permissions';
import type { BadgeAppearance } from '../../ui/icon-badge';

export const PERMISSION_APPEARANCES: Record<PermissionName, BadgeAppearance> = {
  notificationAccess: { icon: 'message-badge-outline', tone: 'primary' },
  bluetooth: { icon: 'bluetooth', tone: 'blue' },
  batteryExemption: { icon: 'battery-heart-outline', tone: 'amber' },
  postNotifications: { icon: 'bell-outline', tone: 'violet' },
  phone: { icon: 'phone-outline', tone: 'primary' },
  contacts: { icon: 'account-outline', tone: 'blue' },
  calendar: { icon: 'calendar-outline', tone: 'amber' },
  location: { icon: 'map-marker-outline', tone: 'blue' },
  backgroundLocation: { icon: 'map-marker-radius-outline', tone: 'blue' },
  exactAlarms: { icon: 'alarm', tone: 'blue' },
  doNotDisturbAccess: { icon: 'minus-circle-outline', tone: 'violet' },
  camera: { icon: 'camera-outline', tone: 'violet' },
  overlay: { icon: 'layers-outline', tone: 'primary' },
  tasker: { icon: 'flash-outline', tone: 'amber' },
};
