import type { CoreServices } from './core-services';

export type SetupServices = ReturnType<typeof createSetupServices>;

export function createSetupServices(services: CoreServices) {
  return { setupPlatform: services.platform };
}
