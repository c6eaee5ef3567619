import type { CoreServices } from './core-services';
import type { UploadServices } from './upload-services';

export type ToolServices = ReturnType<typeof createToolServices>;

export function createToolServices(services: CoreServices & UploadServices) {
  return { toolPlatform: services.platform };
}
