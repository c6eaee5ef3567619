import type { CoreServices } from './core-services';
import type { ProfileServices } from './profile-services';

export type NotificationServices = ReturnType<typeof createNotificationServices>;

export function createNotificationServices(services: CoreServices & ProfileServices) {
  return { notificationPlatform: services.platform };
}
