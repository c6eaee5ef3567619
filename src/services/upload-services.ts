import type { CoreServices } from './core-services';

export type UploadServices = ReturnType<typeof createUploadServices>;

export function createUploadServices(services: CoreServices) {
  return { uploadPlatform: services.platform };
}
