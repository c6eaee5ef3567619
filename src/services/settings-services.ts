import type { CoreServices } from './core-services';
import type { NotificationServices } from './notification-services';
import type { HistoryServices } from './history-services';

export type SettingsServices = ReturnType<typeof createSettingsServices>;

export function createSettingsServices(
  services: CoreServices & NotificationServices & HistoryServices,
) {
  return { settingsPlatform: services.platform };
}
