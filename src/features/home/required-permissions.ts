import type { BandConnection } from '../../band/band-connection';
import type { PermissionName } from '../../platform/permissions';
import type { CallSettings } from '../../rules/call-settings';
import type { RecordValue } from '../../storage/record-value';
import type { ContactsStore } from '../contacts/contacts-store';
import type { CalendarSyncStore } from '../reminders/calendar-sync-store';

interface PermissionConsumer {
  readonly requiredPermissions: readonly PermissionName[];
}

export interface PermissionConsumers {
  bandConnection: BandConnection;
  callSettings: RecordValue<CallSettings>;
  contactsStore: ContactsStore;
  calendarSyncStore: CalendarSyncStore;
  profileStore: PermissionConsumer;
  actionPermissionsStore: PermissionConsumer;
}

/** The permissions that the features in use depend on, the most important first. */
export function listRequiredPermissions(consumers: PermissionConsumers): PermissionName[] {
  const { bandConnection, callSettings, contactsStore, calendarSyncStore } = consumers;
  // Bluetooth is absent because the connection reports it as its own error.
  const names: PermissionName[] = ['notificationAccess', 'batteryExemption'];
  if (bandConnection.errorCode !== 'notifications-blocked') names.push('postNotifications');
  if (callSettings.get().incoming.isEnabled && bandConnection.hasCapability('cellularCalls')) {
    names.push('phone');
  }
  names.push('exactAlarms');
  if (contactsStore.getAllRules().length > 0) names.push('contacts');
  if (calendarSyncStore.settings.isEnabled) names.push('calendar');
  return [
    ...names,
    ...consumers.profileStore.requiredPermissions,
    ...consumers.actionPermissionsStore.requiredPermissions,
  ];
}
