import type { CoreServices } from './core-services';
import type { ProfileServices } from './profile-services';
import type { NotificationServices } from './notification-services';
import type { ToolServices } from './tool-services';

export type RemoteServices = ReturnType<typeof createRemoteServices>;

export function createRemoteServices(
  services: CoreServices & ProfileServices & NotificationServices & ToolServices,
) {
  return { remotePlatform: services.platform };
}
