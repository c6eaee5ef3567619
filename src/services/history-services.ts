import type { CoreServices } from './core-services';
import type { NotificationServices } from './notification-services';

export type HistoryServices = ReturnType<typeof createHistoryServices>;

export function createHistoryServices(services: CoreServices & NotificationServices) {
  return { historyPlatform: services.platform };
}
